import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { instrumentPaint } from '../../theme/instruments';
import { space } from '../../theme/metrics';
import { GaugeLabel } from './GaugeLabel';
import { Numeral } from './Numeral';
import { TooFast } from './TooFast';

export interface Speed {
  speedKmh: number | null;
  overKmh: number;
}

interface Props extends Speed {
  size: number;
  tooFastColor: string;
  /** Puts the unit beside the figure. */
  inline?: boolean;
}

export function SpeedReading({
  speedKmh,
  overKmh,
  size,
  tooFastColor,
  inline,
}: Props) {
  const { t } = useTranslation();
  const speed =
    speedKmh === null
      ? t('drive.speedUnknown')
      : t('drive.speed', { kmh: speedKmh });
  const label =
    overKmh > 0 ? `${speed}, ${t('drive.tooFast', { kmh: overKmh })}` : speed;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.reading, inline && styles.inline]}
    >
      <Numeral
        value={speedKmh ?? '–'}
        size={size}
        color={overKmh > 0 ? tooFastColor : instrumentPaint.ink}
      />
      <View style={!inline && styles.below}>
        {overKmh > 0 ? (
          <TooFast kmh={overKmh} />
        ) : (
          <GaugeLabel>{t('common.kmh')}</GaugeLabel>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  reading: { alignItems: 'center' },
  inline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.sm,
  },
  below: { minHeight: 28 },
});
