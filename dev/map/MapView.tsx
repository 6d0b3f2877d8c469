import {
  control,
  latLngBounds,
  map as createMap,
  svg,
  type FitBoundsOptions,
  type Map,
} from 'leaflet';
import {
  useEffectEvent,
  useId,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type Ref,
} from 'react';
import { View } from 'react-native';
import type { MapViewProps, Region } from 'react-native-maps';
import { toBounds, toRegion } from '../../src/components/maps/coordinates';
import { MapContext } from './contexts';
import { emit } from './events';
import { addLand } from './land';
import { paintOf } from './paint';
import { addRoads } from './roads';
import { addTowns } from './towns';

interface Props extends MapViewProps {
  initialRegion: Region;
  ref?: Ref<{ animateToRegion(region: Region): void }>;
}

const FLIGHT_S = 0.5;

function cornersOf(region: Region) {
  const { south, west, north, east } = toBounds(region);
  return latLngBounds([south, west], [north, east]);
}

function regionOf(map: Map): Region {
  const view = map.getBounds();
  return toRegion({
    south: view.getSouth(),
    west: view.getWest(),
    north: view.getNorth(),
    east: view.getEast(),
  });
}

const clearOf = ({ mapPadding }: Props): FitBoundsOptions => ({
  paddingTopLeft: [0, mapPadding?.top ?? 0],
  paddingBottomRight: [0, mapPadding?.bottom ?? 0],
});

function openMap(element: HTMLElement, props: Props): Map {
  const map = createMap(element, {
    attributionControl: false,
    zoomControl: false,
    trackResize: false,
    renderer: svg({ padding: 1 }),
    zoomSnap: 0,
    wheelPxPerZoomLevel: 40,
    minZoom: props.minZoomLevel,
    maxZoom: props.maxZoomLevel,
    dragging: props.scrollEnabled,
    keyboard: props.scrollEnabled,
    touchZoom: props.zoomEnabled,
    scrollWheelZoom: props.zoomEnabled,
    doubleClickZoom: props.zoomEnabled,
  }).fitBounds(cornersOf(props.initialRegion), clearOf(props));
  control.scale({ imperial: false, maxWidth: 72 }).addTo(map);
  return map;
}

export function MapView({ ref, ...props }: Props) {
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<Map>();
  const isCommanded = useRef(false);
  const latest = useEffectEvent(() => props);

  useLayoutEffect(() => {
    const element = container.current as HTMLElement;
    const opened = openMap(element, latest());
    const stopTowns = addTowns(opened, addLand(opened));
    addRoads(opened);
    const reportRegion = () =>
      latest().onRegionChangeComplete?.(regionOf(opened), {});
    opened.on('moveend', reportRegion);
    opened.on('movestart', () =>
      latest().onRegionChangeStart?.(regionOf(opened), {
        isGesture: !isCommanded.current,
      }),
    );
    opened.on('click', ({ latlng }) => emit(latest().onPress, latlng));
    // A screen that is out of view has no size; the map keeps its last one.
    const resizes = new ResizeObserver(
      () => element.clientWidth > 0 && opened.invalidateSize(),
    );
    resizes.observe(element);
    reportRegion();
    setMap(opened);
    return () => {
      resizes.disconnect();
      stopTowns();
      opened.off('moveend', reportRegion).remove();
    };
  }, []);

  useImperativeHandle(ref, () => ({
    animateToRegion(region) {
      isCommanded.current = true;
      map?.flyToBounds(cornersOf(region), {
        ...clearOf(props),
        duration: FLIGHT_S,
      });
      isCommanded.current = false;
    },
  }));

  const townFade = useId();
  const variables = {
    '--town-fade': `url(#${townFade})`,
    ...paintOf(props.customMapStyle ?? []),
    '--covered': `${props.mapPadding?.bottom ?? 0}px`,
  };
  return (
    <View style={props.style}>
      <div
        ref={container}
        role="region"
        aria-label={props.accessibilityLabel}
        className="map"
        style={variables}
      />
      <svg aria-hidden width={0} height={0}>
        <radialGradient
          id={townFade}
          className="map-town-fade"
          style={variables}
        >
          <stop offset={0.45} />
          <stop offset={1} stopOpacity={0} />
        </radialGradient>
      </svg>
      {map && <MapContext value={map}>{props.children}</MapContext>}
    </View>
  );
}
