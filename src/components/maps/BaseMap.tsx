import {
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE } from 'react-native-maps';
import type { Point } from '../../../domain/geo/sphere';
import type { Bounds } from '../../../domain/maps/bounds';
import { usePalette } from '../../contexts/PaletteContext';
import { mapStyles } from '../../theme/mapStyles';
import { toBounds, toPoint, toRegion } from './coordinates';

export interface MapHandle {
  show(bounds: Bounds): void;
}

interface Props {
  label: string;
  /** Read once; `show` moves the map afterwards. */
  opensOn: Bounds;
  /** What other views cover. Google's logo must stay clear of it. */
  covered: { top: number; bottom: number };
  isStill?: boolean;
  onMoved?: (bounds: Bounds) => void;
  /** The user starts to pan or zoom. */
  onGesture?: () => void;
  onMarkerPress?: () => void;
  onTap?: (point: Point) => void;
  ref: Ref<MapHandle>;
  children: ReactNode;
}

const MIN_ZOOM = 5;
const MAX_ZOOM = 19;

/** Google's map, north up, in the app's colours. */
export function BaseMap({
  label,
  opensOn,
  covered,
  isStill = false,
  onMoved,
  onGesture,
  onMarkerPress,
  onTap,
  ref,
  children,
}: Props) {
  const scheme = usePalette().isDark ? 'dark' : 'light';
  const [initialRegion] = useState(() => toRegion(opensOn));
  const map = useRef<MapView>(null);
  const wanted = useRef<Bounds>(null);

  function show(bounds: Bounds) {
    wanted.current = bounds;
    map.current?.animateToRegion(toRegion(bounds));
  }
  useImperativeHandle(ref, () => ({ show }));

  // Android drops a move asked for too early.
  function repeatEarlyMove() {
    if (wanted.current) {
      show(wanted.current);
    }
  }

  return (
    <MapView
      ref={map}
      accessibilityLabel={label}
      provider={PROVIDER_GOOGLE}
      initialRegion={initialRegion}
      customMapStyle={mapStyles[scheme]}
      userInterfaceStyle={scheme}
      mapPadding={{ ...covered, left: 0, right: 0 }}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      scrollEnabled={!isStill}
      zoomEnabled={!isStill}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      showsIndoors={false}
      onMapReady={repeatEarlyMove}
      onMarkerPress={onMarkerPress}
      onRegionChangeStart={(_region, { isGesture }) =>
        isGesture && onGesture?.()
      }
      onRegionChangeComplete={region => onMoved?.(toBounds(region))}
      onPress={({ nativeEvent }) => {
        // Presses on markers, callouts and lines bubble up, some without a place.
        if (nativeEvent.action === 'press') {
          onTap?.(toPoint(nativeEvent.coordinate));
        }
      }}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </MapView>
  );
}
