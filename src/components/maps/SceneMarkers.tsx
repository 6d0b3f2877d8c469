import { memo } from 'react';
import { sectionEnd } from '../../../domain/checks/placement';
import type { Cluster } from '../../../domain/maps/clusterer';
import type { mapScene } from '../../../domain/maps/mapScene';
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
  ({ scene, now, onOpen, onClusterPress }: Props) => (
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
            now={now}
            onOpen={onOpen}
          />
        ) : (
          <ClusterMarker
            key={spot.key}
            cluster={spot.cluster}
            onPress={onClusterPress}
          />
        ),
      )}
    </>
  ),
);
