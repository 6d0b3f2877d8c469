import { nearestOnLine } from '../geo/line';
import type { Point } from '../geo/sphere';
import type { Link, NearPosition, RoadNetwork } from './roads.types';

/** Where a link passes closest to a point; null if that is out of reach. */
export function nearestOnLink(
  link: Link,
  point: Point,
  reachM: number,
): NearPosition | null {
  const { alongM, distanceM, headingDeg, rightM } = nearestOnLine(link, point);
  return distanceM <= reachM
    ? { link, alongM, distanceM, headingDeg, rightM }
    : null;
}

/** Where each link within reach passes a point, nearest first. */
export const positionsNear = (
  network: RoadNetwork,
  point: Point,
  reachM: number,
): NearPosition[] =>
  network
    .linksAround(point, reachM)
    .map(link => nearestOnLink(link, point, reachM))
    .filter(position => position !== null)
    .sort((a, b) => a.distanceM - b.distanceM);
