import { StyleSheet, Text } from 'react-native';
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
  return (
    <Text allowFontScaling={false} style={[styles.figure, figure]}>
      {value}
      {unit ? (
        <Text style={[styles.unit, { fontSize: Math.max(16, size * 0.38) }]}>
          {' '}
          {unit}
        </Text>
      ) : null}
    </Text>
  );
}

export function DistanceNumeral({
  metres,
  ...look
}: Look & { metres: number }) {
  const [value = '', unit] = distanceText(metres).split(' ');
  return <Numeral value={value} unit={unit} {...look} />;
}

const styles = StyleSheet.create({
  figure: {
    fontWeight: '800',
    fontVariant: ['tabular-nums'],
    includeFontPadding: false,
  },
  unit: { fontWeight: '600', letterSpacing: 0 },
});
