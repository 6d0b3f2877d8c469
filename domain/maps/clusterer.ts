import Supercluster, { type PointFeature } from 'supercluster';
import type { Point } from '../geo/sphere';
import type { Check } from '../records/check';
import { covers, grownByShare, holds, type Bounds } from './bounds';
import { WORLD_PT, type Viewport } from './viewport';

export interface Cluster extends Point {
  family: 'mobile' | 'cameras';
  count: number;
  members(): Check[];
}

/** A key stays the same for as long as its marker looks the same. */
export type MapSpot = { key: string } & (
  { check: Check } | { cluster: Cluster }
);

export type Clusterer = (viewport: Viewport, atMost: number) => MapSpot[];

type Index = Supercluster<Check, object>;

export const RADIUS_PT = { mobile: 30, cameras: 56 };
const MAX_ZOOM = 22;
/** In screens on each side, so that most moves find their clusters ready. */
const CLUSTERED_AHEAD = 1;

export const featureOf = (check: Check): PointFeature<Check> => ({
  type: 'Feature',
  properties: check,
  geometry: { type: 'Point', coordinates: [check.lng, check.lat] },
});

function clustered(checks: Check[], zoom: number, radius: number): Index {
  const options = { radius, extent: WORLD_PT, minZoom: zoom, maxZoom: zoom };
  return new Supercluster<Check, object>(options).load(checks.map(featureOf));
}

function spotsIn(
  index: Index,
  { bounds, zoom }: Viewport,
  family: Cluster['family'],
): MapSpot[] {
  const { west, south, east, north } = bounds;
  return index
    .getClusters([west, south, east, north], zoom)
    .map(({ geometry, properties }) => {
      if (!('cluster' in properties)) {
        return {
          key: `${properties.type}:${properties.id}`,
          check: properties,
        };
      }
      const [lng = 0, lat = 0] = geometry.coordinates;
      const count = properties.point_count;
      const members = () =>
        index
          .getLeaves(properties.cluster_id, count)
          .map(leaf => leaf.properties);
      return {
        key: `${family}:${count}@${lat},${lng}`,
        cluster: { family, lat, lng, count, members },
      };
    });
}

/** Clusters only the zoom levels and the surroundings that are looked at. */
export function clustererOf(
  checks: readonly Check[],
  family: Cluster['family'],
): Clusterer {
  const levels = new Map<number, { area: Bounds; index: Index }>();

  function indexFor({ bounds, zoom }: Viewport): Index {
    const level = levels.get(zoom);
    if (level && covers(level.area, bounds)) {
      return level.index;
    }
    const area = grownByShare(bounds, CLUSTERED_AHEAD);
    const inArea = checks.filter(check => holds(area, check));
    const index = clustered(inArea, zoom, RADIUS_PT[family]);
    levels.set(zoom, { area, index });
    return index;
  }

  return function spotsFor({ bounds, zoom }, atMost): MapSpot[] {
    const viewport = { bounds, zoom: Math.max(0, Math.min(zoom, MAX_ZOOM)) };
    const spots = spotsIn(indexFor(viewport), viewport, family);
    return spots.length > atMost && viewport.zoom > 0
      ? spotsFor({ bounds, zoom: viewport.zoom - 1 }, atMost)
      : spots;
  };
}
