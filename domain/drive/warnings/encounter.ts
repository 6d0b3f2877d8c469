import { lineThrough, nearestOnLine } from '../../geo/line';
import { angleBetweenDeg, bearingDeg } from '../../geo/sphere';
import type { Check } from '../../records/check';
import type { Motion, Warning } from '../drive.types';
import type { Leg } from '../fixes/tracker';
import { flatMetres } from '../../geo/flatMetres';

/** Closer than this, the car went by the check rather than turned off. */
const DROVE_BY_M = 40;
/** Further than a roundabout takes a car back. */
const RECEDED_M = 40;
/** Further than GPS jitter moves a car. */
const CLEARLY_RECEDED_M = 100;
const REARM_BEYOND_M = 1000;

/** A check that has warned, remembered until it may warn again. */
export interface Encounter {
  check: Check;
  level: Warning['level'];
  wasAnnounced: boolean;
  /** Those that its announcement speaks for. */
  neighbours: readonly Check[];
  isShown: boolean;
  distanceM: number;
  closestM: number;
}

/** Measured to the whole leg, since the closest point lies between two fixes. */
const closestOnLegM = (check: Check, { from, to }: Leg) =>
  nearestOnLine(lineThrough([from.motion, to.motion]), check).distanceM;

export function remeasure(encounter: Encounter, leg: Leg): Encounter {
  const { check, level, wasAnnounced, neighbours, isShown, closestM } =
    encounter;
  return {
    check,
    level,
    wasAnnounced,
    neighbours,
    isShown,
    distanceM: flatMetres(leg.to.motion, check),
    closestM: isShown
      ? Math.min(closestM, closestOnLegM(check, leg))
      : closestM,
  };
}

export function isPassed(
  { check, distanceM, closestM }: Encounter,
  car: Motion,
): boolean {
  const recededM = distanceM - closestM;
  if (recededM > CLEARLY_RECEDED_M) {
    return true;
  }
  return (
    (closestM <= DROVE_BY_M || recededM > RECEDED_M) &&
    car.courseDeg !== null &&
    angleBetweenDeg(car.courseDeg, bearingDeg(car, check)) > 90
  );
}

/** The road led away from the check, as a loop does, and now comes back. */
export const isBackOnCourse = ({ isShown, distanceM, closestM }: Encounter) =>
  !isShown && closestM > DROVE_BY_M && distanceM < closestM;

export function mayWarnAgain(
  { check, distanceM, closestM }: Encounter,
  sureLegs: readonly Leg[],
): boolean {
  const awayM = Math.max(REARM_BEYOND_M, closestM + CLEARLY_RECEDED_M);
  return (
    distanceM > awayM &&
    sureLegs.some(({ to }) => flatMetres(to.motion, check) > awayM)
  );
}
