import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Cluster } from '../../../domain/maps/clusterer';
import type { mapScene } from '../../../domain/maps/mapScene';
import type { Check } from '../../../domain/records/check';
import { nameText } from '../../utils/checkWording';
import { CheckMarker } from './CheckMarker';
import { ClusterMarker } from './ClusterMarker';
import { SectionLine } from './SectionLine';

interface Props {
  scene: ReturnType<typeof mapScene>;
  now: number;
  onOpen: (checkId: string) => void;
  onClusterPress: (cluster: Cluster) => void;
  /** Gets every section that is drawn along the pressed line. */
  onLinePress: (sections: Check[]) => void;
}

export const SceneMarkers = memo(
  ({ scene, now, onOpen, onClusterPress, onLinePress }: Props) => {
    const { t } = useTranslation();
    const nameOf = ({ family, count }: Cluster) =>
      t(`map.cluster.${family}`, { count });
    return (
      <>
        {scene.lines.map(({ section, points, sectionsAlong }) => (
          <SectionLine
            key={section.id}
            points={points}
            onPress={() => onLinePress(sectionsAlong())}
          />
        ))}
        {scene.spots.map(spot =>
          'check' in spot ? (
            <CheckMarker
              key={spot.key}
              check={spot.check}
              name={nameText(spot.check)}
              now={now}
              onOpen={onOpen}
            />
          ) : (
            <ClusterMarker
              key={spot.key}
              cluster={spot.cluster}
              name={nameOf(spot.cluster)}
              onPress={onClusterPress}
            />
          ),
        )}
      </>
    );
  },
);
