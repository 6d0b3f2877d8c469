import { KMH_PER_MPS, type Fix } from '../geo/fix';
import { metresBetween } from '../geo/sphere';
import { MINUTE_MS } from '../time/durations';

export const PARKED_AFTER_MS = 10 * MINUTE_MS;

const WALKING_KMH = 10;
const CAR_PARK_M = 80;

export const isDrivingSpeed = (speedKmh: number | null) =>
  speedKmh !== null && speedKmh > WALKING_KMH;

/** Low-power fixes are coarse and often lack a speed, so distance counts too. */
export function hasDrivenOff(spot: Fix, fix: Fix): boolean {
  const doubtM = (spot.accuracyM ?? 0) + (fix.accuracyM ?? 0);
  return (
    isDrivingSpeed((fix.speedMps ?? 0) * KMH_PER_MPS) ||
    metresBetween(spot, fix) > Math.max(CAR_PARK_M, doubtM)
  );
}
