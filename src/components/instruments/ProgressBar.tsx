import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../theme/metrics';

interface Props {
  share: number;
  color: string;
  trackColor: string;
}

/** Decoration only: a figure beside it says the same. */
export function ProgressBar({ share, color, trackColor }: Props) {
  const width =
    `${Math.round(100 * Math.min(1, Math.max(0, share)))}%` as const;
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: trackColor }]}>
      <View style={[styles.bar, { width, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignSelf: 'stretch', height: space.sm, borderRadius: radius.pill },
});
