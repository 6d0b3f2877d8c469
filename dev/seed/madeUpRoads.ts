import { snapPosts } from '../../domain/addresses/snapPosts';
import { lazy } from '../../domain/places/lazy';
import { buildNetwork } from '../../domain/roads/buildNetwork';
import type { Way } from '../../domain/roads/roads.types';
import { postsAlong } from '../roads/plantPosts';
import { dualCarriageway } from '../roads/sketch';
import { CORRIDORS, type Corridor } from './corridors';

function waysAlong({ road: number, route, limits, apartM }: Corridor): Way[] {
  const road = { number, ...limits };
  return apartM > 0
    ? dualCarriageway(route.vertices, road, apartM)
    : [{ ...road, points: [...route.vertices] }];
}

/** The roads on which the made-up checks stand. */
export const madeUpRoads = lazy(
  () =>
    snapPosts(
      buildNetwork(CORRIDORS.flatMap(waysAlong)),
      CORRIDORS.flatMap(({ road, route }) => postsAlong(road, route, 1000)),
    ).network,
);
