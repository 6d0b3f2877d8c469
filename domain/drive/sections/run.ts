import { metresToCheck, chordDeg, endOf } from '../../checks/placement';
import { KMH_PER_MPS } from '../../geo/fix';
import { bearingDeg, M_PER_DEG_LAT } from '../../geo/sphere';
import type { Check } from '../../records/check';
import { HOUR_MS, SECOND_MS } from '../../time/durations';
import type { Leg } from '../fixes/tracker';
import { flatMetres } from '../../geo/flatMetres';
import { entryDeg, leadsInto } from '../relevance';
import { canWarn, type Scene } from '../scene';
import { isCrawling } from '../warnings/warningRule';
import { passageThrough, type Passage } from './gate';

/** Dutch sections stray up to 450 m from the line between their ends. */
const CORRIDOR_M = 700;
const TURNED_AWAY_M = 300;
/** Outlasts any jam: the driver has parked along the way. */
const LONGEST_RUN_MS = 2 * HOUR_MS;
/** A start further than this beyond a leg's own length was not passed on it. */
const GATE_SEARCH_M = 100;
/** A leg this long shows the direction better than the course at its end. */
const TELLING_LEG_M = 100;

/** One section that the car is driving through. */
export interface Run {
  check: Check;
  entry: Passage;
  closestToEndM: number;
}

export const metresLeft = ({ check }: Run, { car }: Scene) =>
  flatMetres(car, endOf(check));

export const averageKmh = (from: Passage, to: Passage) =>
  ((to.odometerM - from.odometerM) / (to.at - from.at)) *
  SECOND_MS *
  KMH_PER_MPS;

function directionDeg({ from, to }: Leg, legM: number): number | null {
  if (legM >= TELLING_LEG_M) {
    return bearingDeg(from.motion, to.motion);
  }
  const { stride } = to.odometer;
  return (stride && isCrawling(to.motion) ? stride : to.motion).courseDeg;
}

/** The sections whose start the car drove through on this leg. */
export function runsEntered(leg: Leg, scene: Scene): Run[] {
  const car = leg.to.motion;
  const legM = flatMetres(leg.from.motion, car);
  const latReach = (legM + GATE_SEARCH_M) / M_PER_DEG_LAT;
  const isCandidate = (check: Check) =>
    Math.abs(check.lat - car.lat) <= latReach && canWarn(check, scene);
  return scene.nearby.sections.filter(isCandidate).flatMap(check => {
    const entry = passageThrough(check, entryDeg(check), leg);
    const courseDeg = directionDeg(leg, legM);
    return entry && courseDeg !== null && leadsInto(check, courseDeg)
      ? { check, entry, closestToEndM: flatMetres(check, endOf(check)) }
      : [];
  });
}

export function exitOf({ check, entry }: Run, leg: Leg): Passage | null {
  const exit = passageThrough(endOf(check), chordDeg(check), leg);
  return exit && exit.at > entry.at ? exit : null;
}

/** The run one leg later; null once the driver has left the section midway. */
export function continueRun(run: Run, { from, to }: Leg): Run | null {
  const { check, entry } = run;
  const car = to.motion;
  const toEndM = flatMetres(car, endOf(check));
  const closestToEndM = Math.min(run.closestToEndM, toEndM);
  const hasLeft =
    metresToCheck(car, check) > CORRIDOR_M ||
    toEndM > closestToEndM + TURNED_AWAY_M;
  const isTimeLost =
    car.at < from.motion.at || car.at - entry.at > LONGEST_RUN_MS;
  return hasLeft || isTimeLost ? null : { check, entry, closestToEndM };
}
