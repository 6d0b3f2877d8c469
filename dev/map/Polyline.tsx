import { polyline } from 'leaflet';
import { useContext, useEffect, useEffectEvent, useState } from 'react';
import type { MapPolylineProps } from 'react-native-maps';
import { toPoint } from '../../src/components/maps/coordinates';
import { MapContext } from './contexts';
import { emit } from './events';

export function Polyline(props: MapPolylineProps) {
  const { coordinates, strokeColor, strokeWidth, tappable } = props;
  const map = useContext(MapContext);
  const latest = useEffectEvent(() => props);
  const [line] = useState(() =>
    polyline([], { className: 'map-line', interactive: tappable }),
  );

  useEffect(() => {
    line
      .setLatLngs(coordinates.map(toPoint))
      .setStyle({ color: strokeColor, weight: strokeWidth });
  }, [line, coordinates, strokeColor, strokeWidth]);

  useEffect(() => {
    line.addTo(map).on('click', ({ latlng }) => emit(latest().onPress, latlng));
    return () => {
      line.remove();
    };
  }, [map, line]);

  return null;
}
