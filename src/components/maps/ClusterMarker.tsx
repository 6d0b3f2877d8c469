import type { Cluster } from '../../../domain/maps/clusterer';
import { ClusterPill } from './ClusterPill';
import { DrawnMarker } from './DrawnMarker';

interface Props {
  cluster: Cluster;
  name: string;
  onPress: (cluster: Cluster) => void;
}

export const ClusterMarker = ({ cluster, name, onPress }: Props) => (
  <DrawnMarker
    at={cluster}
    anchor="centre"
    layer={cluster.family}
    accessibilityLabel={name}
    onPress={() => onPress(cluster)}
  >
    <ClusterPill family={cluster.family} count={cluster.count} />
  </DrawnMarker>
);
