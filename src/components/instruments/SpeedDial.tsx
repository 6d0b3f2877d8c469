import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { instrumentPaint } from '../../theme/instruments';
import { radius } from '../../theme/metrics';
import { SpeedReading, type Speed } from './SpeedReading';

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

export function SpeedDial({
  speedKmh,
  overKmh,
  diameter,
}: Speed & { diameter: number }) {
  const face = {
    width: diameter,
    height: diameter * DIAL_HEIGHT_SHARE,
    paddingTop: diameter * 0.25,
  };

  function tickColor(kmh: number) {
    if (!speedKmh || kmh > speedKmh) {
      return track;
    }
    return kmh > speedKmh - overKmh ? alarm : ink;
  }

  return (
    <View style={face}>
      {TICKS_KMH.map(kmh => (
        <Tick key={kmh} kmh={kmh} color={tickColor(kmh)} diameter={diameter} />
      ))}
      <SpeedReading
        speedKmh={speedKmh}
        overKmh={overKmh}
        size={diameter * 0.36}
        tooFastColor={alarm}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tick: { position: 'absolute', borderRadius: radius.pill },
});
