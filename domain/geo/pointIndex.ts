import KDBush from 'kdbush';
import { M_PER_DEG_LAT, metresPerDegLng, type Point } from './sphere';

/** Without a JIT, scanning the library's default of 64 costs more than it saves. */
const LEAF_SIZE = 16;

export type PointIndex = KDBush;

export function indexPoints(points: readonly Point[]): PointIndex {
  const tree = new KDBush(points.length, LEAF_SIZE);
  for (const { lng, lat } of points) {
    tree.add(lng, lat);
  }
  return tree.finish();
}

/** Which of the points lie in the square that reaches `reachM` to each side of one. */
export function positionsAround(
  tree: PointIndex,
  { lat, lng }: Point,
  reachM: number,
): number[] {
  const latReach = reachM / M_PER_DEG_LAT;
  const lngReach = reachM / metresPerDegLng(lat);
  return tree.range(
    lng - lngReach,
    lat - latReach,
    lng + lngReach,
    lat + latReach,
  );
}
