import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { kmhOver } from '../../../domain/watch/speeding';
import { usePalette } from '../../contexts/PaletteContext';
import { instrumentPaint } from '../../theme/instruments';
import { radius } from '../../theme/metrics';
import { speedLabel } from '../../utils/warningWording';
import { AppText } from '../common/AppText';
import { Numeral } from './Numeral';
import { TooFast } from './TooFast';

const TOP_KMH = 160;
const TICK_KMH = 4;
const LONG_TICK_KMH = 20;
const SWEEP_DEG = 240;
const TICKS_KMH = Array.from(
  { length: TOP_KMH / TICK_KMH + 1 },
  (_, index) => index * TICK_KMH,
);

/** The arc is open at the bottom, so the dial is less high than wide. */
export const DIAL_HEIGHT_SHARE = 0.8;

const { ink, track, alarm } = instrumentPaint;

const Tick = memo(
  ({
    kmh,
    color,
    diameter,
  }: {
    kmh: number;
    color: string;
    diameter: number;
  }) => {
    const width = diameter * 0.016;
    const height = diameter * (kmh % LONG_TICK_KMH === 0 ? 0.085 : 0.05);
    const placed = {
      width,
      height,
      left: (diameter - width) / 2,
      top: (diameter - height) / 2,
      backgroundColor: color,
      transform: [
        { rotate: `${(kmh / TOP_KMH - 0.5) * SWEEP_DEG}deg` },
        { translateY: (height - diameter) / 2 },
      ],
    };
    return <View style={[styles.tick, placed]} />;
  },
);

interface Props {
  speedKmh: number | null;
  limitsKmh: readonly number[];
  diameter: number;
}

export function SpeedDial({ speedKmh, limitsKmh, diameter }: Props) {
  const { t } = useTranslation();
  const { onHeroMuted } = usePalette();
  const overKmh = kmhOver(speedKmh, limitsKmh);
  const face = {
    width: diameter,
    height: diameter * DIAL_HEIGHT_SHARE,
    paddingTop: diameter * 0.25,
  };

  function tickColor(kmh: number) {
    if (!speedKmh || kmh > speedKmh) {
      return track;
    }
    return kmhOver(kmh, limitsKmh) > 0 ? alarm : ink;
  }

  return (
    <View
      accessible
      role="img"
      aria-label={speedLabel(speedKmh, overKmh)}
      style={[styles.dial, face]}
    >
      {TICKS_KMH.map(kmh => (
        <Tick key={kmh} kmh={kmh} color={tickColor(kmh)} diameter={diameter} />
      ))}
      <Numeral
        value={speedKmh ?? '–'}
        size={diameter * 0.36}
        color={overKmh > 0 ? alarm : ink}
      />
      {overKmh > 0 ? (
        <TooFast kmh={overKmh} />
      ) : (
        <AppText
          variant="card"
          color={onHeroMuted}
          maxFontSizeMultiplier={1.15}
        >
          {t('common.kmh')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: 'center' },
  tick: { position: 'absolute', borderRadius: radius.pill },
});
