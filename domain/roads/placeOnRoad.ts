import { angleBetweenDeg, type Point } from '../geo/sphere';
import { isOpposite, isSameRoad } from './links';
import { positionsNear } from './positionsNear';
import type { NearPosition, RoadNetwork } from './roads.types';

/** Further from every road than this, a point is off the map. */
export const ROADSIDE_M = 35;
/** A road this much further off than the nearest is still as likely. */
const AS_NEAR_M = 10;
const ALONG_DEG = 45;

export interface Placement {
  best: NearPosition;
  /** All that are about as likely, the best first. */
  candidates: NearPosition[];
  isRoadCertain: boolean;
  isDirectionCertain: boolean;
}

export const runsAlong = (
  { headingDeg }: Pick<NearPosition, 'headingDeg'>,
  courseDeg: number,
) => angleBetweenDeg(headingDeg, courseDeg) <= ALONG_DEG;

/** The road that a point lies on or beside; null when it is off the map. */
export function placeOnRoad(
  network: RoadNetwork,
  point: Point,
  courseDeg: number | null = null,
): Placement | null {
  const near = positionsNear(network, point, ROADSIDE_M + AS_NEAR_M).filter(
    position => courseDeg === null || runsAlong(position, courseDeg),
  );
  const best = near[0];
  if (!best || best.distanceM > ROADSIDE_M) {
    return null;
  }
  const candidates = near.filter(
    ({ distanceM }) => distanceM <= best.distanceM + AS_NEAR_M,
  );
  return {
    best,
    candidates,
    isRoadCertain: candidates.every(
      ({ link }) =>
        link === best.link ||
        isOpposite(link, best.link) ||
        isSameRoad(link.road, best.link.road),
    ),
    isDirectionCertain: candidates.every(position =>
      runsAlong(position, best.headingDeg),
    ),
  };
}
