import { KMH_PER_MPS } from '../../geo/fix';
import { SECOND_MS } from '../../time/durations';
import type { Motion } from '../drive.types';
import type { Leg } from '../fixes/tracker';

/** Between fixes this close together, a car's pace is as good as even. */
const EVEN_PACE_MS = 3 * SECOND_MS;
/** Even a steady driver's speed varies by this share, unseen. */
const UNSEEN_VARIATION = 0.03;
const BRAKING_MPS2 = 1.5;

export interface Timing {
  at: number;
  /** How far off `at` may be. */
  errorMs: number;
}

const speedMps = ({ speedKmh }: Motion) => (speedKmh ?? 0) / KMH_PER_MPS;

const msToCover = (metres: number, motion: Motion) =>
  speedMps(motion) > 0 ? (metres / speedMps(motion)) * SECOND_MS : Infinity;

/** The time that braking all the way would add; endless if the car could stop. */
function brakingDelayMs(metres: number, motion: Motion): number {
  const squared = speedMps(motion) ** 2 - 2 * BRAKING_MPS2 * metres;
  const seconds = (speedMps(motion) - Math.sqrt(squared)) / BRAKING_MPS2;
  return squared > 0
    ? seconds * SECOND_MS - msToCover(metres, motion)
    : Infinity;
}

/** When the car had driven this share of a leg. */
export function passingTime({ from, to }: Leg, share: number): Timing {
  const legMs = to.motion.at - from.motion.at;
  const at = from.motion.at + share * legMs;
  if (legMs <= EVEN_PACE_MS) {
    return { at, errorMs: 0 };
  }
  const legM = to.odometer.totalM - from.odometer.totalM;
  const nearShare = Math.min(share, 1 - share);
  // Time that the speeds at both ends do not explain was spent on either side.
  const unexplainedMs = Math.max(
    Math.abs(legMs - msToCover(legM, from.motion)),
    Math.abs(legMs - msToCover(legM, to.motion)),
  );
  const errorMs = Math.min(
    (1 - nearShare) * legMs,
    unexplainedMs + UNSEEN_VARIATION * nearShare * legMs,
  );
  // Close to either fix, the speed at that fix tells more.
  const [near, sign] = share < 0.5 ? [from.motion, 1] : [to.motion, -1];
  const nearM = nearShare * legM;
  const delayMs = brakingDelayMs(nearM, near);
  return delayMs < errorMs
    ? { at: near.at + sign * msToCover(nearM, near), errorMs: delayMs }
    : { at, errorMs };
}
