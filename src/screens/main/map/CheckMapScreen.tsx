import type { RouteProp } from '@react-navigation/native';
import { useCallback, useEffect, useReducer, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  SafeAreaView,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import type { Point } from '../../../../domain/geo/sphere';
import {
  frameAround,
  WHOLE_COUNTRY,
  type Bounds,
} from '../../../../domain/maps/bounds';
import type { Cluster } from '../../../../domain/maps/clusterer';
import { stepMapView } from '../../../../domain/maps/stepMapView';
import { zoomToSeparate } from '../../../../domain/maps/zoomToSeparate';
import type { Check } from '../../../../domain/records/check';
import { Column, Row } from '../../../components/common/Layout';
import { BaseMap, type MapHandle } from '../../../components/maps/BaseMap';
import { themedStyles } from '../../../contexts/PaletteContext';
import { useOpenCheck } from '../../../hooks/useOpenCheck';
import { useStoreValue } from '../../../hooks/useStore';
import {
  selectIsInSection,
  selectHasPosition,
  selectMotion,
} from '../../../store/selectors/driveSelectors';
import { space } from '../../../theme/metrics';
import type { TabRoutes } from '../../../types/routes.types';
import { SectionCard } from '../drive/cruise/SectionCard';
import { ChecksLayer } from './ChecksLayer';
import { Legend, LEGEND_HEIGHT } from './Legend';
import { LocatingNotice } from './LocatingNotice';
import { MapButton } from './MapButton';
import { MapNotice } from './MapNotice';
import { OwnPosition } from './OwnPosition';
import { SameSpotSheet } from './SameSpotSheet';

const OPENING_MARGIN_M = 8000;

const keepFirst = () => true;

export function CheckMapScreen({
  route,
}: {
  route: RouteProp<TabRoutes, 'CheckMap'>;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const open = useOpenCheck();
  const isInSection = useStoreValue(selectIsInSection);
  const [footHeight, setFootHeight] = useState(LEGEND_HEIGHT);
  const map = useRef<MapHandle>(null);
  const asked = route.params?.bounds;
  const openedAt = useStoreValue(selectMotion, keepFirst);
  const opening =
    asked ??
    (openedAt ? frameAround([openedAt], OPENING_MARGIN_M) : WHOLE_COUNTRY);
  const [view, tell] = useReducer(stepMapView, { bounds: opening });
  const { bounds, followMarginM } = view;
  const isFollowing = followMarginM !== undefined;
  const hasPosition = useStoreValue(selectHasPosition);
  const [idsAtSpot, setIdsAtSpot] = useState<string[] | null>(null);
  const letGo = () => tell({ type: 'released' });

  const show = useCallback((frame: Bounds) => {
    tell({ type: 'released' });
    map.current?.show(frame);
  }, []);
  useEffect(() => asked && show(asked), [asked, show]);

  const follow = useCallback(
    (position: Point) => {
      if (followMarginM !== undefined) {
        map.current?.show(frameAround([position], followMarginM));
      }
    },
    [followMarginM],
  );

  const choose = useCallback(
    (checks: Check[]) => {
      const ids = checks.map(check => check.id);
      return ids.length === 1 ? open(ids[0] as string) : setIdsAtSpot(ids);
    },
    [open],
  );

  const openCluster = useCallback(
    (cluster: Cluster) => {
      const members = cluster.members();
      const frame = zoomToSeparate(members);
      return frame ? show(frame) : choose(members);
    },
    [show, choose],
  );

  return (
    <Column fill>
      <BaseMap
        ref={map}
        label={t('map.label')}
        opensOn={opening}
        covered={{ top, bottom: footHeight + space.lg }}
        onMoved={moved => tell({ type: 'moved', bounds: moved })}
        onGesture={() => tell({ type: 'touched' })}
        onMarkerPress={letGo}
      >
        <OwnPosition onFound={follow} />
        <ChecksLayer
          bounds={bounds}
          onClusterPress={openCluster}
          onLinePress={choose}
        />
      </BaseMap>
      <View style={[styles.behindStatusBar, { height: top }]} />
      <SafeAreaView edges={['top', 'left', 'right']} style={styles.overlay}>
        <Row gap="md" style={styles.top}>
          <Column fill gap="sm" style={styles.seeThrough}>
            {isFollowing && !hasPosition ? <LocatingNotice /> : <MapNotice />}
          </Column>
          <MapButton
            icon="my-location"
            label={t(isFollowing ? 'map.stopFollowing' : 'map.locate')}
            isOn={isFollowing}
            onPress={isFollowing ? letGo : () => tell({ type: 'located' })}
          />
        </Row>
        <Column gap="md" style={styles.seeThrough}>
          <MapButton
            icon="zoom-out-map"
            label={t('map.wholeCountry')}
            onPress={() => show(WHOLE_COUNTRY)}
            style={styles.right}
          />
          <View
            onLayout={({ nativeEvent }) =>
              setFootHeight(nativeEvent.layout.height)
            }
            style={styles.seeThrough}
          >
            {isInSection ? <SectionCard /> : <Legend />}
          </View>
        </Column>
      </SafeAreaView>
      {idsAtSpot && (
        <SameSpotSheet
          checkIds={idsAtSpot}
          onClose={() => setIdsAtSpot(null)}
        />
      )}
    </Column>
  );
}

const useStyles = themedStyles(palette => ({
  behindStatusBar: {
    position: 'absolute',
    width: '100%',
    backgroundColor: palette.card,
    opacity: 0.85,
  },
  overlay: {
    flex: 1,
    justifyContent: 'space-between',
    padding: space.lg,
    pointerEvents: 'box-none',
  },
  top: { alignItems: 'flex-start', pointerEvents: 'box-none' },
  right: { alignSelf: 'flex-end' },
  seeThrough: { pointerEvents: 'box-none' },
}));
