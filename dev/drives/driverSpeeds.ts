import { KMH_PER_MPS } from '../../domain/geo/fix';
import { RAD_PER_DEG } from '../../domain/geo/sphere';

export const STEP_M = 5;
const CORNERING_MPS2 = 2.5;
const BRAKING_MPS2 = 1.5;

/** Holds each speed to what can be reached from the one before it. */
function gentle(speedsMps: number[]): number[] {
  let mps = Infinity;
  return speedsMps.map(wantedMps => {
    mps = Math.min(wantedMps, Math.sqrt(mps ** 2 + 2 * BRAKING_MPS2 * STEP_M));
    return mps;
  });
}

/** The km/h of a driver who brakes for bends, given the degrees turned at each step. */
export function driverSpeeds(
  turns: readonly number[],
  cruiseMps: (step: number) => number,
): (metres: number) => number {
  const wanted = turns.map((turnDeg, step) => {
    const radiusM = STEP_M / Math.abs(turnDeg * RAD_PER_DEG);
    return Math.min(cruiseMps(step), Math.sqrt(CORNERING_MPS2 * radiusM));
  });
  const speeds = gentle(gentle(wanted).reverse()).reverse();
  return metres => {
    const step = Math.min(speeds.length - 1, Math.floor(metres / STEP_M));
    return (speeds[step] as number) * KMH_PER_MPS;
  };
}
