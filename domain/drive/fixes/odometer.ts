import {
  bearingDeg,
  metresBetween,
  RAD_PER_DEG,
  turnDeg,
} from '../../geo/sphere';
import type { Motion } from '../drive.types';

/** Summing every fix would count GPS jitter as driving, most of all in a jam. */
const STRIDE_M = 80;
/** A longer stride spans missing fixes, so its bend has to be estimated. */
const LONGEST_STRAIGHT_STRIDE_M = 200;
const SHARPEST_BEND_DEG = 75;

export interface Odometer {
  totalM: number;
  /** Where the last whole stride ended, and the total there. */
  mark: Motion;
  markM: number;
  /** The direction of that stride: steadier than the course, but behind it. */
  trendDeg: number | null;
}

export const startOdometer = (mark: Motion): Odometer => ({
  totalM: 0,
  mark,
  markM: 0,
  trendDeg: null,
});

function slantRad(chordDeg: number, { courseDeg }: Motion): number {
  const slantDeg = turnDeg(chordDeg, courseDeg ?? chordDeg);
  const cappedDeg = Math.min(SHARPEST_BEND_DEG, Math.abs(slantDeg));
  return Math.sign(slantDeg) * cappedDeg * RAD_PER_DEG;
}

/** How much longer than its chord a smooth curve with these two courses is. */
function bendFactor(from: Motion, to: Motion): number {
  const chordDeg = bearingDeg(from, to);
  const entry = slantRad(chordDeg, from);
  const exit = slantRad(chordDeg, to);
  return 1 + (2 * entry * entry - entry * exit + 2 * exit * exit) / 30;
}

export function advanceOdometer(
  { mark, markM, trendDeg }: Odometer,
  to: Motion,
): Odometer {
  const chordM = metresBetween(mark, to);
  if (chordM < STRIDE_M) {
    return { totalM: markM + chordM, mark, markM, trendDeg };
  }
  const factor = chordM > LONGEST_STRAIGHT_STRIDE_M ? bendFactor(mark, to) : 1;
  const totalM = markM + chordM * factor;
  return { totalM, mark: to, markM: totalM, trendDeg: bearingDeg(mark, to) };
}
