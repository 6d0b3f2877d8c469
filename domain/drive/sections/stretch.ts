import { chordDeg, endOf } from '../../checks/placement';
import { lineOf, recordedLine } from '../../checks/sectionLine';
import { lineThrough, type Line } from '../../geo/line';
import { bearingDeg, type Point } from '../../geo/sphere';
import type { Check } from '../../records/check';
import { pointsOfPath } from '../../roads/paths';
import type { RoadNetwork, RoadPath } from '../../roads/roads.types';
import { sectionPath } from '../../roads/sectionPath';
import { memoise } from '../../utils/memoise';
import { entryDeg } from '../relevance';
import type { Gate } from './gate';

/** A line's very first and last steps may be a mapper's sidestep. */
const DIRECTION_OVER_M = 40;

/** Where a section runs, as well as that is known. */
export interface Stretch {
  line: Line;
  /** False when only its ends are known, and `line` is straight for want of better. */
  isTraced: boolean;
  start: Gate;
  end: Gate;
}

function traced(line: Line): Stretch {
  const { points, offsetsM, lengthM } = line;
  const [first, last] = [points[0], points[points.length - 1]] as [
    Point,
    Point,
  ];
  const inner = points.filter((_, index) => {
    const offsetM = offsetsM[index] as number;
    return Math.min(offsetM, lengthM - offsetM) >= DIRECTION_OVER_M;
  });
  return {
    line,
    isTraced: true,
    start: { ...first, facingDeg: bearingDeg(first, inner[0] ?? last) },
    end: { ...last, facingDeg: bearingDeg(inner.pop() ?? first, last) },
  };
}

const byRecord = memoise((check: Check): Stretch => {
  const line = recordedLine(check);
  return line
    ? traced(line)
    : {
        line: lineOf(check),
        isTraced: false,
        start: { lat: check.lat, lng: check.lng, facingDeg: entryDeg(check) },
        end: { ...endOf(check), facingDeg: chordDeg(check) },
      };
});

const byRoad = memoise((path: RoadPath) =>
  traced(lineThrough(pointsOfPath(path))),
);

/** By its own record if that has a path, or else by the map. */
export function stretchOf(check: Check, roads: RoadNetwork | null): Stretch {
  const stretch = byRecord(check);
  const path = stretch.isTraced || !roads ? null : sectionPath(roads, check);
  return path ? byRoad(path) : stretch;
}
