import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  SafeAreaView,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import type { Point } from '../../../../domain/geo/sphere';
import { frameAround, WHOLE_COUNTRY } from '../../../../domain/maps/bounds';
import type { Cluster } from '../../../../domain/maps/clusterer';
import { zoomToSeparate } from '../../../../domain/maps/zoomToSeparate';
import type { Check } from '../../../../domain/records/check';
import { Column, Row } from '../../../components/common/Layout';
import { BaseMap, type MapHandle } from '../../../components/maps/BaseMap';
import { themedStyles } from '../../../contexts/PaletteContext';
import { useStoreValue } from '../../../hooks/useStore';
import { selectMotion } from '../../../store/selectors/driveSelectors';
import { space } from '../../../theme/metrics';
import { ChecksLayer } from './ChecksLayer';
import { Legend, LEGEND_HEIGHT } from './Legend';
import { LocatingNotice } from './LocatingNotice';
import { MapButton } from './MapButton';
import { MapNotice } from './MapNotice';
import { OwnPosition } from './OwnPosition';
import { SameSpotSheet } from './SameSpotSheet';

const MARGIN_M = { opening: 8000, located: 3000 };

const keepFirst = () => true;

export function CheckMapScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const map = useRef<MapHandle>(null);
  const openedAt = useStoreValue(selectMotion, keepFirst);
  const opening = openedAt
    ? frameAround([openedAt], MARGIN_M.opening)
    : WHOLE_COUNTRY;
  const [bounds, setBounds] = useState(opening);
  const [isLocating, setLocating] = useState(false);
  const [atSameSpot, setAtSameSpot] = useState<Check[] | null>(null);

  function showPosition(position: Point) {
    setLocating(false);
    map.current?.show(frameAround([position], MARGIN_M.located));
  }

  const openCluster = useCallback((cluster: Cluster) => {
    const members = cluster.members();
    const frame = zoomToSeparate(members);
    if (frame) {
      map.current?.show(frame);
    } else {
      setAtSameSpot(members);
    }
  }, []);

  return (
    <Column fill>
      <BaseMap
        ref={map}
        label={t('map.label')}
        opensOn={opening}
        covered={{ top, bottom: LEGEND_HEIGHT + space.lg }}
        onMoved={setBounds}
        onTap={() => setLocating(false)}
      >
        <OwnPosition onFound={isLocating ? showPosition : undefined} />
        <ChecksLayer bounds={bounds} onClusterPress={openCluster} />
      </BaseMap>
      <View style={[styles.behindStatusBar, { height: top }]} />
      <SafeAreaView edges={['top', 'left', 'right']} style={styles.overlay}>
        <Row gap="md" style={styles.top}>
          <Column fill gap="sm" style={styles.seeThrough}>
            {isLocating ? <LocatingNotice /> : <MapNotice />}
          </Column>
          <MapButton
            icon="my-location"
            label={t('map.locate')}
            onPress={() => setLocating(!isLocating)}
          />
        </Row>
        <Column gap="md" style={styles.seeThrough}>
          <MapButton
            icon="zoom-out-map"
            label={t('map.wholeCountry')}
            onPress={() => map.current?.show(WHOLE_COUNTRY)}
            style={styles.right}
          />
          <Legend />
        </Column>
      </SafeAreaView>
      {atSameSpot && (
        <SameSpotSheet
          checks={atSameSpot}
          onClose={() => setAtSameSpot(null)}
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
