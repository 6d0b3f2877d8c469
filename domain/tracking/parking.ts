import type { Fix } from '../geo/fix';
import { metresBetween } from '../geo/sphere';
import { MINUTE_MS, SECOND_MS } from '../time/durations';

export const HALTED_AFTER_MS = 30 * SECOND_MS;
export const PARKED_AFTER_MS = 10 * MINUTE_MS;

const WALKING_KMH = 10;
const CREEPING_KMH = 6;
/** With the speed to bear it out, a few car lengths will do, as in a jam. */
const MOVED_M = { atSpeed: 20, otherwise: 80 };

export const isDrivingSpeed = (speedKmh: number | null) =>
  speedKmh !== null && speedKmh > WALKING_KMH;

/** Too slow to start a drive, but enough to keep one going in a jam. */
export const isCreepingSpeed = (speedKmh: number | null) =>
  speedKmh !== null && speedKmh > CREEPING_KMH;

const doubtM = ({ accuracyM }: Fix) => accuracyM ?? 0;

/** Speed alone is not enough: a phone that lies still gives a wild reading now and then. */
export const hasMoved = (spot: Fix, fix: Fix, isAtSpeed: boolean) =>
  metresBetween(spot, fix) >
  Math.max(
    MOVED_M[isAtSpeed ? 'atSpeed' : 'otherwise'],
    doubtM(spot) + doubtM(fix),
  );

/** Of two fixes of one spot; a coarse one would hide the first kilometre of a drive. */
export const sharperOf = (spot: Fix, fix: Fix) =>
  doubtM(fix) < doubtM(spot) / 2 ? fix : spot;
