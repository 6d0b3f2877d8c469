import type { Point } from '../geo/sphere';
import { pointOn } from './links';
import type { Link, RoadPath, RoadPosition } from './roads.types';

/** Where a car is after so many metres; it stops at the path's ends. */
export function positionOnPath(path: RoadPath, metres: number): RoadPosition {
  let alongM = path.startM + Math.min(path.lengthM, Math.max(0, metres));
  let index = 0;
  let link = path.links[0] as Link;
  while (alongM > link.lengthM && index < path.links.length - 1) {
    alongM -= link.lengthM;
    link = path.links[++index] as Link;
  }
  return { link, alongM };
}

/** How far along a path a position lies; null when it is not on it. */
export function metresAlongPath(
  path: RoadPath,
  position: RoadPosition,
): number | null {
  let metres = position.alongM - path.startM;
  for (const link of path.links) {
    if (link.id === position.link.id && metres >= 0) {
      return metres <= path.lengthM ? metres : null;
    }
    metres += link.lengthM;
  }
  return null;
}

/** The line that a path draws, from its start to its end. */
export function pointsOfPath(path: RoadPath): Point[] {
  const pointAfter = (metres: number): Point => {
    const { lat, lng } = pointOn(positionOnPath(path, metres));
    return { lat, lng };
  };
  let linkStartM = -path.startM;
  const between = path.links.flatMap(({ points, offsetsM, lengthM }) => {
    const inside = points.filter((_, index) => {
      const metres = linkStartM + (offsetsM[index] as number);
      return index > 0 && metres > 0 && metres < path.lengthM;
    });
    linkStartM += lengthM;
    return inside;
  });
  return [pointAfter(0), ...between, pointAfter(path.lengthM)];
}
