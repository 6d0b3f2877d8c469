import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { radius } from '../../theme/metrics';
import { signPaint } from '../../theme/palettes';

/** The Dutch speed limit sign: black digits in a red ring. */
export function LimitSign({ kmh, size = 44 }: { kmh: number; size?: number }) {
  const { t } = useTranslation();
  const ring = { width: size, height: size, borderWidth: size * 0.115 };
  const digits = { fontSize: size * (kmh >= 100 ? 0.37 : 0.45) };
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.limit', { kmh })}
      style={[styles.sign, ring]}
    >
      <Text allowFontScaling={false} style={[styles.digits, digits]}>
        {kmh}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  sign: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderColor: signPaint.red,
    backgroundColor: signPaint.white,
  },
  digits: {
    fontWeight: '800',
    color: signPaint.black,
    includeFontPadding: false,
  },
});
