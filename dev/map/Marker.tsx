import { divIcon, marker as createMarker } from 'leaflet';
import { useContext, useEffectEvent, useLayoutEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import type { MapMarkerProps } from 'react-native-maps';
import { MapContext, MarkerContext } from './contexts';
import { emit } from './events';
import { MARKERS_CHANGED } from './towns';

/** Leaflet stacks markers by their height on screen; a layer outranks that. */
const LAYER_STEP = 10_000;

export function Marker(props: MapMarkerProps) {
  const { coordinate, anchor, draggable, zIndex = 0, children } = props;
  const { latitude, longitude } = coordinate;
  const label = props.accessibilityLabel ?? '';
  const map = useContext(MapContext);
  const latest = useEffectEvent(() => props);
  const [face] = useState(() => document.createElement('div'));
  const [marker] = useState(() => {
    const className = `map-marker ${anchor?.y === 1 ? 'on-tip' : ''}`;
    return createMarker([latitude, longitude], {
      icon: divIcon({ html: face, className, iconSize: undefined }),
      zIndexOffset: zIndex * LAYER_STEP,
      autoPanOnFocus: false,
      draggable,
    });
  });

  useLayoutEffect(() => {
    const press = () => emit(latest().onPress, marker.getLatLng());
    marker.addTo(map).on({
      click: press,
      keypress: ({ originalEvent }) => originalEvent.key === 'Enter' && press(),
      dragend: () => emit(latest().onDragEnd, marker.getLatLng()),
    });
    return () => {
      marker.remove();
      map.fire(MARKERS_CHANGED);
    };
  }, [map, marker]);

  useLayoutEffect(() => {
    marker.setLatLng([latitude, longitude]);
    marker.getElement()?.setAttribute('aria-label', label);
    map.fire(MARKERS_CHANGED);
  }, [map, marker, latitude, longitude, label]);

  return createPortal(
    <MarkerContext value={marker}>{children}</MarkerContext>,
    face,
  );
}
