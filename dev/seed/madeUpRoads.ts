import { lazy } from '../../domain/places/lazy';
import { buildNetwork } from '../../domain/roads/buildNetwork';
import type { Way } from '../../domain/roads/roads.types';
import { dualCarriageway } from '../roads/sketch';
import { CORRIDORS, type Corridor } from './corridors';

function waysAlong({ road: number, route, limits, apartM }: Corridor): Way[] {
  const road = { number, ...limits };
  return apartM > 0
    ? dualCarriageway(route.vertices, road, apartM)
    : [{ ...road, points: [...route.vertices] }];
}

/** The roads on which the made-up checks stand. */
export const madeUpRoads = lazy(() =>
  buildNetwork(CORRIDORS.flatMap(waysAlong)),
);
