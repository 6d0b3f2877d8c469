import Supercluster from 'supercluster';
import type { Point } from '../geo/sphere';
import type { Check } from '../records/check';
import { covers, grownByShare, type Bounds } from './bounds';
import { pilesIn, type Pile } from './piles';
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

type Index = Supercluster<{ pile: Pile; count: number }, { count: number }>;

export const RADIUS_PT = { mobile: 40, cameras: 60 };
const MAX_ZOOM = 22;
/** In screens on each side, so that most moves find their clusters ready. */
const CLUSTERED_AHEAD = 1;

/** Piling up first leaves the library few points, however large the catalogue. */
function clustered(checks: readonly Check[], area: Viewport, radius: number) {
  const index: Index = new Supercluster({
    radius,
    extent: WORLD_PT,
    minZoom: area.zoom,
    maxZoom: area.zoom,
    map: ({ count }) => ({ count }),
    reduce(total, { count }) {
      total.count += count;
    },
  });
  return index.load(
    pilesIn(checks, area, radius / 2).map(pile => ({
      type: 'Feature',
      properties: { pile, count: pile.length },
      geometry: { type: 'Point', coordinates: [pile[0].lng, pile[0].lat] },
    })),
  );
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
      const { count } = properties;
      if ('pile' in properties && count === 1) {
        const [check] = properties.pile;
        return { key: `${check.type}:${check.id}`, check };
      }
      const [lng = 0, lat = 0] = geometry.coordinates;
      const members = () =>
        'pile' in properties
          ? properties.pile
          : index
              .getLeaves(properties.cluster_id, Infinity)
              .flatMap(leaf => leaf.properties.pile);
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
    const index = clustered(checks, { bounds: area, zoom }, RADIUS_PT[family]);
    levels.set(zoom, { area, index });
    return index;
  }

  return function spotsFor({ bounds, zoom }, atMost): MapSpot[] {
    const level = Math.max(0, Math.min(Math.round(zoom), MAX_ZOOM));
    const viewport = { bounds, zoom: level };
    const spots = spotsIn(indexFor(viewport), viewport, family);
    return spots.length > atMost && level > 0
      ? spotsFor({ bounds, zoom: level - 1 }, atMost)
      : spots;
  };
}
