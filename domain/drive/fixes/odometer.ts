import { KMH_PER_MPS } from '../../geo/fix';
import { angleBetweenDeg, bearingDeg, RAD_PER_DEG } from '../../geo/sphere';
import type { Motion } from '../drive.types';
import { flatMetres } from '../../geo/flatMetres';
import { speedBetweenMps } from './motionAt';

/** Summing every fix would count GPS jitter as driving, most of all in a jam. */
const STRIDE_M = 80;
const TUNNEL_M = 300;
/** A sharper turn between strides is a junction, not a bend. */
const SHARPEST_BEND_DEG = 75;

/** The motion between two marks: steadier than a fix's, but behind it. */
interface Stride {
  chordM: number;
  courseDeg: number;
  speedKmh: number;
}

export interface Odometer {
  totalM: number;
  /** The last whole stride, where it ended, and the total there. */
  stride: Stride | null;
  mark: Motion;
  markM: number;
}

export const startOdometer = (mark: Motion): Odometer => ({
  totalM: 0,
  stride: null,
  mark,
  markM: 0,
});

/**
 * What a smooth curve through two strides adds to their chords. The longer
 * takes more of the turn, so a tunnel bends to meet the road at both its ends.
 */
function bendM(before: Stride, chordM: number, courseDeg: number): number {
  const bendDeg = angleBetweenDeg(before.courseDeg, courseDeg);
  const radPerM =
    (Math.min(SHARPEST_BEND_DEG, bendDeg) * RAD_PER_DEG) /
    (before.chordM + chordM);
  return ((before.chordM ** 3 + chordM ** 3) * radPerM ** 2) / 12;
}

export function advanceOdometer(odometer: Odometer, to: Motion): Odometer {
  let { stride, mark, markM } = odometer;
  let chordM = flatMetres(mark, to);
  if (chordM >= STRIDE_M) {
    const courseDeg = bearingDeg(mark, to);
    const speedKmh = speedBetweenMps(mark, to) * KMH_PER_MPS;
    markM += chordM + (stride ? bendM(stride, chordM, courseDeg) : 0);
    stride = { chordM, courseDeg, speedKmh };
    mark = to;
    chordM = 0;
  }
  // A section may end just outside a tunnel, before the next stride is whole.
  const pendingM =
    stride && stride.chordM > TUNNEL_M && to.courseDeg !== null
      ? bendM(stride, chordM, to.courseDeg)
      : 0;
  return { totalM: markM + chordM + pendingM, stride, mark, markM };
}
