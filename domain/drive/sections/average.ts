import { KMH_PER_MPS } from '../../geo/fix';
import { angleBetweenDeg, bearingDeg, RAD_PER_DEG } from '../../geo/sphere';
import { SECOND_MS } from '../../time/durations';
import type { Motion } from '../drive.types';
import type { Leg } from '../fixes/tracker';
import type { Timing } from './passingTime';

/** An average that a gap in the fixes may put further off than this is not given. */
const TOLERANCE_KMH = 1;
/** How far off two fixes put the distance between them. */
export const POSITION_ERROR_M = { usual: 10, large: 20, most: 40 };
/** And how far off the speeds between them put it. */
const SPEED_ERROR = { noiseMps: 0.4, biasShare: 0.004 };
const SPEED_HOLDS_MS = 5 * SECOND_MS;
/** In a shorter leg, no bend can hide. */
const BLIND_LEG_M = 300;
/** The odometer allows for a bend, so only this share of its length is in doubt. */
const BEND_DOUBT = 0.5;

/** How far the car had come at some moment. The distances all add up on the way. */
export interface Mark extends Timing {
  metres: number;
  errorM: number;
  /** By the speeds that the phone measured, which GPS drift does not touch. */
  bySpeedM: number;
  lastMeasured: Motion | null;
}

export const kmhOf = (metres: number, ms: number) =>
  (metres / ms) * SECOND_MS * KMH_PER_MPS;

export const firstMark = ({ at, errorMs }: Timing, metres: number): Mark => ({
  at,
  errorMs,
  metres,
  errorM: 0,
  bySpeedM: 0,
  lastMeasured: null,
});

export function nextMark(
  from: Mark,
  { at, errorMs }: Timing,
  { metres, errorM }: Pick<Mark, 'metres' | 'errorM'>,
  car: Motion,
): Mark {
  const last = car.isSpeedMeasured ? car : from.lastMeasured;
  const first = from.lastMeasured ?? last;
  const isGauged = first && at - Math.min(first.at, from.at) <= SPEED_HOLDS_MS;
  const mps =
    ((first?.speedKmh ?? 0) + (last?.speedKmh ?? 0)) / 2 / KMH_PER_MPS;
  const stepM = isGauged
    ? (mps * (at - from.at)) / SECOND_MS
    : metres - from.metres;
  return {
    at,
    errorMs,
    metres,
    errorM: from.errorM + errorM,
    bySpeedM: from.bySpeedM + stepM,
    lastMeasured: last,
  };
}

/** Over a short way the speeds tell the distance best, over a long one the positions. */
function metresDriven(from: Mark, to: Mark): number {
  const metres = to.metres - from.metres;
  const { usual, most } = POSITION_ERROR_M;
  const speedVariance =
    (SPEED_ERROR.noiseMps ** 2 * (to.at - from.at)) / SECOND_MS +
    (SPEED_ERROR.biasShare * metres) ** 2;
  const extraM = Math.max(
    -most,
    Math.min(most, to.bySpeedM - from.bySpeedM - metres),
  );
  return metres + (extraM * usual ** 2) / (usual ** 2 + speedVariance);
}

/** Null when the times or the distance are not known well enough. */
export function averageBetween(from: Mark | null, to: Mark): number | null {
  if (!from) {
    return null;
  }
  const ms = Math.max(1, to.at - from.at);
  const kmh = Math.max(0, kmhOf(metresDriven(from, to), ms));
  const errorKmh =
    (kmh * (from.errorMs + to.errorMs)) / ms +
    kmhOf(to.errorM - from.errorM, ms);
  return errorKmh <= TOLERANCE_KMH ? kmh : null;
}

/**
 * How far off the odometer may be over a gap in the fixes: little where the
 * road runs straight, or where the car's speed bears it out.
 */
export function odometerErrorM({ from, to }: Leg): number {
  const legM = to.odometer.totalM - from.odometer.totalM;
  if (legM < BLIND_LEG_M) {
    return 0;
  }
  const legDeg = bearingDeg(from.motion, to.motion);
  const legKmh = kmhOf(legM, to.motion.at - from.motion.at);
  const shares = [from.motion, to.motion].map(({ courseDeg, speedKmh }) => {
    const bendRad = angleBetweenDeg(courseDeg ?? legDeg, legDeg) * RAD_PER_DEG;
    return Math.min(
      (BEND_DOUBT * bendRad ** 2) / 6,
      Math.abs((speedKmh ?? 0) / legKmh - 1),
    );
  });
  return legM * Math.max(...shares);
}
