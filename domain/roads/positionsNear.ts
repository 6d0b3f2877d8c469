import {
  M_PER_DEG_LAT,
  metresPerDegLng,
  RAD_PER_DEG,
  wrapDeg,
  type Point,
} from '../geo/sphere';
import type { Link, NearPosition, RoadNetwork } from './roads.types';

/** Where a link passes closest to a point; null if that is out of reach. */
export function nearestOnLink(
  link: Link,
  { lat, lng }: Point,
  reachM: number,
): NearPosition | null {
  const { points, offsetsM } = link;
  const lngScale = metresPerDegLng(lat);
  let nearest: NearPosition | null = null;
  let leastSquared = reachM * reachM;
  let from = points[0] as Point;
  for (let index = 1; index < points.length; index++) {
    const to = points[index] as Point;
    const east = (lng - from.lng) * lngScale;
    const north = (lat - from.lat) * M_PER_DEG_LAT;
    const runEast = (to.lng - from.lng) * lngScale;
    const runNorth = (to.lat - from.lat) * M_PER_DEG_LAT;
    const runSquared = runEast * runEast + runNorth * runNorth;
    const projected = (east * runEast + north * runNorth) / runSquared;
    const share = projected < 0 ? 0 : projected > 1 ? 1 : projected;
    const offEast = east - share * runEast;
    const offNorth = north - share * runNorth;
    const squared = offEast * offEast + offNorth * offNorth;
    if (squared <= leastSquared) {
      const fromM = offsetsM[index - 1] as number;
      const runM = (offsetsM[index] as number) - fromM;
      leastSquared = squared;
      nearest = {
        link,
        alongM: fromM + share * runM,
        distanceM: Math.sqrt(squared),
        headingDeg: wrapDeg(Math.atan2(runEast, runNorth) / RAD_PER_DEG),
        rightM: (east * runNorth - north * runEast) / runM,
      };
    }
    from = to;
  }
  return nearest;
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
