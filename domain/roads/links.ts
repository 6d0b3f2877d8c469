import { lineThrough } from '../geo/line';
import { bearingDeg, type Point } from '../geo/sphere';
import type { HectometrePost, Link, Road, RoadPosition } from './roads.types';

/** The links of one line: along it and, on a two-way road, against it. */
export function linksAlong(
  lineId: number,
  road: Road,
  points: readonly Point[],
  posts: readonly HectometrePost[],
): Link[] {
  const { offsetsM, lengthM } = lineThrough(points);
  const forward = { id: lineId * 2, road, points, offsetsM, lengthM, posts };
  if (road.isOneWay) {
    return [forward];
  }
  const backward = {
    id: lineId * 2 + 1,
    road,
    points: points.slice().reverse(),
    offsetsM: offsetsM.map(offsetM => lengthM - offsetM).reverse(),
    lengthM,
    posts: posts
      .map(post => ({ ...post, alongM: lengthM - post.alongM }))
      .reverse(),
  };
  return [forward, backward];
}

/** Are these the two directions of one two-way link? */
export const isOpposite = (a: Link, b: Link) =>
  a.id !== b.id && Math.floor(a.id / 2) === Math.floor(b.id / 2);

export const startOf = ({ points }: Link) => points[0] as Point;
export const endOf = ({ points }: Link) => points[points.length - 1] as Point;

/** By number where both have one, or else by name. */
export const isSameRoad = (a: Road, b: Road) =>
  a.number !== null && b.number !== null
    ? a.number === b.number
    : a.name !== null && a.name === b.name;

/** The place of a position, and the way that the road runs there. */
export function pointOn({
  link: { points, offsetsM },
  alongM,
}: RoadPosition): Point & { headingDeg: number } {
  let next = 1;
  while (next < points.length - 1 && (offsetsM[next] as number) < alongM) {
    next++;
  }
  const from = points[next - 1] as Point;
  const to = points[next] as Point;
  const fromM = offsetsM[next - 1] as number;
  const share = (alongM - fromM) / ((offsetsM[next] as number) - fromM);
  return {
    lat: from.lat + share * (to.lat - from.lat),
    lng: from.lng + share * (to.lng - from.lng),
    headingDeg: bearingDeg(from, to),
  };
}
