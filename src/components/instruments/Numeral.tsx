import { StyleSheet, Text, View } from 'react-native';
import { distanceText } from '../../utils/formatting';

interface Look {
  size: number;
  color: string;
}

/** A large figure with a small unit. It is large enough for any text setting. */
export function Numeral({
  value,
  unit,
  size,
  color,
}: Look & { value: string | number; unit?: string }) {
  const figure = {
    color,
    fontSize: size,
    lineHeight: size * 1.12,
    letterSpacing: size * -0.02,
  };
  const small = { color, fontSize: Math.max(16, size * 0.38) };
  return (
    <View accessible style={styles.reading}>
      <Text allowFontScaling={false} style={[styles.figure, figure]}>
        {value}
      </Text>
      {unit ? (
        <Text
          allowFontScaling={false}
          style={[styles.unit, small]}
        >{` ${unit}`}</Text>
      ) : null}
    </View>
  );
}

export function DistanceNumeral({
  metres,
  isEstimate,
  ...look
}: Look & { metres: number; isEstimate?: boolean }) {
  const [value = '', unit] = distanceText(metres).split(' ');
  return (
    <Numeral value={isEstimate ? `~${value}` : value} unit={unit} {...look} />
  );
}

const styles = StyleSheet.create({
  reading: { flexDirection: 'row', alignItems: 'baseline' },
  figure: {
    fontWeight: '800',
    fontVariant: ['tabular-nums'],
    includeFontPadding: false,
  },
  unit: { fontWeight: '600' },
});
