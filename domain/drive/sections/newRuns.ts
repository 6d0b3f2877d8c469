import { flatMetres } from '../../geo/flatMetres';
import { nearestOnLine } from '../../geo/line';
import { bearingDeg, M_PER_DEG_LAT } from '../../geo/sphere';
import type { Leg } from '../fixes/tracker';
import { leadsInto } from '../relevance';
import type { Scene } from '../scene';
import { isCrawling } from '../warnings/warningRule';
import { firstMark } from './average';
import { FIT, fitOf } from './fit';
import { passageThrough, type Passage } from './gate';
import type { Run } from './run';
import type { Part } from './sectionIndex';
import { stretchOf, type Stretch } from './stretch';

/** A start further than this beyond a leg's own length was not passed on it. */
const GATE_SEARCH_M = 100;
/** A leg this long shows the direction better than the course at its end. */
const TELLING_LEG_M = 100;
/** The first fixes of a drive may have no course yet. */
const FIRST_LEG_M = 15;

function runFrom(
  part: Part,
  stretch: Stretch,
  passage: Passage,
  now: number,
): Run {
  const { odometerM } = passage;
  const entry = firstMark(passage, stretch.isTraced ? 0 : odometerM);
  return {
    part,
    stretch,
    began: { now, odometerM },
    entry,
    followedFrom: null,
    here: entry,
    remainingM: stretch.line.lengthM,
    leastRemainingM: Infinity,
    asideM: 0,
    trust: Number.MIN_VALUE,
    standing: passage.isSupposed ? 'found' : 'entered',
    misfitAt: 0,
  };
}

function directionDeg({ from, to }: Leg, legM: number): number | null {
  const hasCourse = to.motion.courseDeg !== null;
  if (legM >= (hasCourse ? TELLING_LEG_M : FIRST_LEG_M)) {
    return bearingDeg(from.motion, to.motion);
  }
  const { stride } = to.odometer;
  return (stride && isCrawling(to.motion) ? stride : to.motion).courseDeg;
}

/** If the car drove through the section's start on this leg. */
function enter(part: Part, leg: Leg, legM: number, scene: Scene): Run | null {
  const northM = Math.abs(part.check.lat - leg.to.motion.lat) * M_PER_DEG_LAT;
  if (northM > legM + GATE_SEARCH_M) {
    return null;
  }
  const stretch = stretchOf(part.check, scene.roads);
  const passage = passageThrough(stretch.start, leg);
  const courseDeg = directionDeg(leg, legM);
  return passage &&
    courseDeg !== null &&
    leadsInto({ ...part.check, heading: stretch.start.facingDeg }, courseDeg)
    ? runFrom(part, stretch, passage, scene.now)
    : null;
}

/** If the car is found in the section, after a restart or from a slip road. */
function join(part: Part, { to }: Leg, scene: Scene): Run | null {
  const stretch = stretchOf(part.check, scene.roads);
  const found = { part, stretch, entry: null, standing: 'found' } as const;
  const here = {
    at: to.motion.at,
    errorMs: 0,
    odometerM: to.odometer.totalM,
    isSupposed: true,
  };
  return fitOf(found, nearestOnLine(stretch.line, to.motion), scene) > FIT.off
    ? { ...runFrom(part, stretch, here, scene.now), ...found }
    : null;
}

/** The runs that begin on this leg, as they stood at their beginning. */
export function newRuns(parts: readonly Part[], leg: Leg, scene: Scene): Run[] {
  const legM = flatMetres(leg.from.motion, leg.to.motion);
  // Looking around once a stride is enough.
  const { stride, mark } = leg.to.odometer;
  const isDue = !stride || mark === leg.to.motion;
  return parts.flatMap(
    part =>
      enter(part, leg, legM, scene) ??
      (isDue ? join(part, leg, scene) : null) ??
      [],
  );
}
