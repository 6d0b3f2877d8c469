import { useEffect, useState } from 'react';
import { Marker, type MapMarkerProps } from 'react-native-maps';
import type { Point } from '../../../domain/geo/sphere';
import { usePalette } from '../../contexts/PaletteContext';
import type { Palette } from '../../theme/palettes';
import { toLatLng } from './coordinates';

/** From the bottom up. */
const LAYERS = ['position', 'cameras', 'mobile'] as const;
const ANCHORS = { centre: { x: 0.5, y: 0.5 }, tip: { x: 0.5, y: 1 } };
const DRAWN_WITHIN_MS = 500;

interface Props extends Omit<MapMarkerProps, 'coordinate' | 'anchor'> {
  at: Point;
  anchor: keyof typeof ANCHORS;
  layer?: (typeof LAYERS)[number];
}

/**
 * A marker drawn from views. Google's map copies them into a bitmap over and
 * over while it tracks changes, so it tracks only until they have been drawn.
 */
export function DrawnMarker({
  at,
  anchor,
  layer = 'cameras',
  ...marker
}: Props) {
  const palette = usePalette();
  const [drawnIn, setDrawnIn] = useState<Palette>();
  useEffect(() => {
    const timer = setTimeout(() => setDrawnIn(palette), DRAWN_WITHIN_MS);
    return () => clearTimeout(timer);
  }, [palette]);
  return (
    <Marker
      {...marker}
      coordinate={toLatLng(at)}
      anchor={ANCHORS[anchor]}
      zIndex={LAYERS.indexOf(layer)}
      tracksViewChanges={drawnIn !== palette}
    />
  );
}
