import { divIcon, marker as createMarker } from 'leaflet';
import {
  useContext,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import type { MapMarkerProps } from 'react-native-maps';
import { MapContext, MarkerContext } from './contexts';
import { emit } from './events';
import { MARKERS_CHANGED } from './towns';

/** Leaflet stacks markers by their height on screen; a layer outranks that. */
const LAYER_STEP = 10_000;

export function Marker(props: MapMarkerProps) {
  const { coordinate, draggable, zIndex = 0, children } = props;
  const { latitude, longitude } = coordinate;
  const label = props.accessibilityLabel ?? '';
  const map = useContext(MapContext);
  const latest = useEffectEvent(() => props);
  const face = useRef<HTMLDivElement>(null);
  const [marker] = useState(() =>
    createMarker([latitude, longitude], {
      zIndexOffset: zIndex * LAYER_STEP,
      autoPanOnFocus: false,
      draggable,
    }),
  );

  useLayoutEffect(() => {
    const press = () => emit(latest().onPress, marker.getLatLng());
    const icon = divIcon({
      html: face.current as HTMLElement,
      className: `map-marker ${latest().anchor?.y === 1 ? 'on-tip' : ''}`,
      iconSize: undefined,
    });
    marker.setIcon(icon).addTo(map);
    marker.on({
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

  // Leaflet takes the face away; a portal would add all of React's listeners to it.
  return (
    <div hidden>
      <div ref={face}>
        <MarkerContext value={marker}>{children}</MarkerContext>
      </div>
    </div>
  );
}
