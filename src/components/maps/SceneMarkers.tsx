import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { sectionEnd } from '../../../domain/checks/placement';
import type { Cluster } from '../../../domain/maps/clusterer';
import type { mapScene } from '../../../domain/maps/mapScene';
import { nameText } from '../../utils/checkWording';
import { CheckMarker } from './CheckMarker';
import { ClusterMarker } from './ClusterMarker';
import { SectionLine } from './SectionLine';

interface Props {
  scene: ReturnType<typeof mapScene>;
  now: number;
  onOpen: (checkId: string) => void;
  onClusterPress: (cluster: Cluster) => void;
}

export const SceneMarkers = memo(
  ({ scene, now, onOpen, onClusterPress }: Props) => {
    const { t } = useTranslation();
    const nameOf = ({ family, count }: Cluster) =>
      t(`map.cluster.${family}`, { count });
    return (
      <>
        {scene.sections.map(section => (
          <SectionLine
            key={section.id}
            start={section}
            end={sectionEnd(section) ?? section}
            onPress={() => onOpen(section.id)}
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
