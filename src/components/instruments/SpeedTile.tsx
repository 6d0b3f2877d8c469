import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { kmhOver } from '../../../domain/watch/speeding';
import { instrumentPaint } from '../../theme/instruments';
import { radius, space } from '../../theme/metrics';
import { speedLabel } from '../../utils/warningWording';
import { AppText } from '../common/AppText';
import { Numeral } from './Numeral';
import { TooFast } from './TooFast';

const { ink, well, alarm, onAlarm } = instrumentPaint;

interface Props {
  speedKmh: number | null;
  limitsKmh: readonly number[];
  size: number;
}

/** The car's speed during a warning. Over the limit, the whole tile lights up. */
export function SpeedTile({ speedKmh, limitsKmh, size }: Props) {
  const { t } = useTranslation();
  const overKmh = kmhOver(speedKmh, limitsKmh);
  return (
    <View
      accessible
      role="img"
      aria-label={speedLabel(speedKmh, overKmh)}
      style={[styles.tile, overKmh > 0 && styles.lit]}
    >
      <Numeral
        value={speedKmh ?? '–'}
        size={size}
        color={overKmh > 0 ? onAlarm : ink}
      />
      {overKmh > 0 ? (
        <TooFast kmh={overKmh} />
      ) : (
        <AppText
          variant="label"
          color={ink}
          maxFontSizeMultiplier={1.15}
          style={styles.unit}
        >
          {t('common.kmh')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: space.sm,
    borderRadius: radius.sheet,
    backgroundColor: well,
  },
  lit: { backgroundColor: alarm },
  unit: { paddingVertical: space.xs },
});
