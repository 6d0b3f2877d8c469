import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Bounds } from '../../../../domain/maps/bounds';
import { clustererOf, type Cluster } from '../../../../domain/maps/clusterer';
import { cameraLayerOf, mapScene } from '../../../../domain/maps/mapScene';
import { viewportOf } from '../../../../domain/maps/viewport';
import type { Check } from '../../../../domain/records/check';
import { HOUR_MS } from '../../../../domain/time/durations';
import { SceneMarkers } from '../../../components/maps/SceneMarkers';
import { useOpenCheck } from '../../../hooks/useOpenCheck';
import { useValueInView } from '../../../hooks/useValueInView';
import {
  selectCameras,
  selectShownMobile,
} from '../../../store/selectors/checkSelectors';
import { selectNow } from '../../../store/selectors/timeSelectors';
import type { StoreState } from '../../../store/store.types';

interface Props {
  bounds: Bounds;
  onClusterPress: (cluster: Cluster) => void;
  onLinePress: (sections: Check[]) => void;
}

/** A callout's limit and date change only on the hour. */
const selectHour = (state: StoreState) =>
  Math.floor(selectNow(state) / HOUR_MS) * HOUR_MS;

/** The pins, clusters and lines within `bounds`. */
export function ChecksLayer({ bounds, ...handlers }: Props) {
  const open = useOpenCheck();
  const { width, height } = useWindowDimensions();
  const hour = useValueInView(selectHour);
  const mobile = useValueInView(selectShownMobile);
  const cameras = useValueInView(selectCameras);
  const mobileLayer = useMemo(() => clustererOf(mobile, 'mobile'), [mobile]);
  const cameraLayer = useMemo(() => cameraLayerOf(cameras), [cameras]);
  const scene = useMemo(
    () =>
      mapScene(mobileLayer, cameraLayer, viewportOf(bounds, { width, height })),
    [mobileLayer, cameraLayer, bounds, width, height],
  );
  return <SceneMarkers scene={scene} now={hour} onOpen={open} {...handlers} />;
}
