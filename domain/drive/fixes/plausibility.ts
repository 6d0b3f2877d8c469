import { KMH_PER_MPS, type Fix } from '../../geo/fix';
import { pointAt } from '../../geo/sphere';
import { SECOND_MS } from '../../time/durations';
import type { Motion } from '../drive.types';
import { flatMetres } from '../../geo/flatMetres';

const TOP_SPEED_MPS = 70;
const FAST_TRAFFIC_MPS = 42;
const SPEED_MARGIN_MPS = 10;
const ACCELERATION_MPS2 = 4;
const POSITION_MARGIN_M = 40;
const SURPRISE_M = 300;
/** In less time than this, a surprise is simply out of reach. */
const SHORTEST_GAP_SECONDS = 3;

const secondsBetween = (from: { at: number }, to: { at: number }) =>
  (to.at - from.at) / SECOND_MS;

export const accuracyOf = ({ accuracyM }: Fix) =>
  accuracyM !== null && accuracyM > 0 ? accuracyM : 0;

function fastestMeanMps({ speedKmh }: Motion, fix: Fix, seconds: number) {
  if (speedKmh === null) {
    return TOP_SPEED_MPS;
  }
  const knownMps =
    Math.max(speedKmh / KMH_PER_MPS, fix.speedMps || 0) + SPEED_MARGIN_MPS;
  const acceleratedMps = knownMps + ACCELERATION_MPS2 * seconds;
  return Math.max(knownMps, Math.min(acceleratedMps, FAST_TRAFFIC_MPS));
}

/** Could the car have got to this fix in the time between? */
export function canReach(
  { motion, accuracyM }: { motion: Motion; accuracyM: number },
  fix: Fix,
): boolean {
  const seconds = secondsBetween(motion, fix);
  const drivenM =
    flatMetres(motion, fix) - POSITION_MARGIN_M - accuracyM - accuracyOf(fix);
  return (
    seconds > 0 &&
    (drivenM <= 0 || drivenM <= fastestMeanMps(motion, fix, seconds) * seconds)
  );
}

/** After a gap, is this fix far from where driving straight on would lead? */
export function isSurprising(last: Motion, fix: Fix): boolean {
  const seconds = secondsBetween(last, fix);
  if (seconds < SHORTEST_GAP_SECONDS) {
    return false;
  }
  const drivenM = ((last.speedKmh ?? 0) / KMH_PER_MPS) * seconds;
  const expected = pointAt(last, last.courseDeg ?? 0, drivenM);
  return flatMetres(expected, fix) > SURPRISE_M;
}

/** No car drives this fast: the position was corrected, so times mean nothing. */
export const isJump = (from: Motion, to: Motion) =>
  flatMetres(from, to) >
  TOP_SPEED_MPS * secondsBetween(from, to) + POSITION_MARGIN_M;
