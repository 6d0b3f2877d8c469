import { directionName, isDirectionInferred } from '../checks/directionName';
import { sectionEnd } from '../checks/placement';
import { isSameRoad } from '../checks/sameRoad';
import { angleBetweenDeg, metresBetween, type Point } from '../geo/sphere';
import type { Check } from '../records/check';
import { isEmpty } from './listedCamera';
import type { CameraField } from './storedCamera';

type Pole = Pick<Check, CameraField>;

/** Only a small difference in place can be told from another camera. */
export const SAME_POLE_WITHIN_M = 30;
/** A pin that is dropped in passing can be this far off. */
export const PIN_WITHIN_M = 150;
const SAME_HEADING_WITHIN_DEG = 45;
/** What rounding to four decimals can do. */
const ROUNDING_DEG = 0.000051;

export const isSameSpot = (a: Point, b: Point) =>
  Math.abs(a.lat - b.lat) <= ROUNDING_DEG &&
  Math.abs(a.lng - b.lng) <= ROUNDING_DEG;

const disagree = (a: unknown, b: unknown) =>
  !isEmpty(a) && !isEmpty(b) && a !== b;

const signpost = (pole: Pole) =>
  isDirectionInferred(pole) ? '' : directionName(pole.direction).toLowerCase();

/** Both sections or both not, and not facing different ways. */
export const standAlike = (a: Pole, b: Pole) =>
  (a.type === 'section') === (b.type === 'section') &&
  (a.heading === null ||
    b.heading === null ||
    angleBetweenDeg(a.heading, b.heading) <= SAME_HEADING_WITHIN_DEG);

/**
 * Whether two cameras that stand close together are one. Joining two real ones
 * would silence one of them, so any sign of a difference keeps them apart.
 */
export function isSamePole(
  a: Pole,
  b: Pole,
  endsWithinM = SAME_POLE_WITHIN_M,
): boolean {
  const [endOfA, endOfB] = [sectionEnd(a), sectionEnd(b)];
  const hasHeadings = a.heading !== null && b.heading !== null;
  // A service road's camera and a parallel carriageway's section differ in
  // little but their limit.
  const mayBeParallel = a.type !== b.type || a.type === 'section';
  return (
    standAlike(a, b) &&
    !disagree(a.roadNumber, b.roadNumber) &&
    (hasHeadings || !disagree(signpost(a), signpost(b))) &&
    !(mayBeParallel && disagree(a.speedLimit, b.speedLimit)) &&
    !(endOfA && endOfB && metresBetween(endOfA, endOfB) > endsWithinM)
  );
}

/** The same for a pin, whose reach takes in other streets. */
export const isPoleOfPin = (pole: Pole, pin: Pole) =>
  isSamePole(pole, pin, PIN_WITHIN_M) && isSameRoad(pole, pin) !== false;
