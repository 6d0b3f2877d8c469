import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../contexts/PaletteContext';
import { instrumentPaint } from '../../theme/instruments';
import { radius, space } from '../../theme/metrics';
import { SpeedReading, type Speed } from './SpeedReading';

const { well, alarm, onAlarm } = instrumentPaint;
const RIM = 2;

/** The speed where a dial has no room. Over the limit it lights up; at night only its rim does. */
export function SpeedTile(props: Speed & { size: number; inline?: boolean }) {
  const { isDark } = usePalette();
  const isTooFast = props.overKmh > 0;
  return (
    <View
      style={[
        styles.tile,
        props.inline && styles.inline,
        isTooFast && styles.rimmed,
        isTooFast && !isDark && styles.lit,
      ]}
    >
      <SpeedReading {...props} tooFastColor={isDark ? alarm : onAlarm} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    paddingVertical: space.sm - RIM,
    borderRadius: radius.sheet,
    borderWidth: RIM,
    borderColor: 'transparent',
    backgroundColor: well,
  },
  inline: { paddingVertical: 0 },
  rimmed: { borderColor: alarm },
  lit: { backgroundColor: alarm },
});
