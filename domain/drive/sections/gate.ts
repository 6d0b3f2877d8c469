import {
  M_PER_DEG_LAT,
  metresPerDegLng,
  RAD_PER_DEG,
  type Point,
} from '../../geo/sphere';
import { MINUTE_MS } from '../../time/durations';
import { isJump } from '../fixes/plausibility';
import type { Leg } from '../fixes/tracker';
import { passingTime, type Timing } from './passingTime';

/** A wide carriageway, a loosely placed record and GPS error together. */
export const HALF_WIDTH_M = 70;
const HALF_DEPTH_M = 2;
/** How far a road may bend away from a leg, per metre from the nearer fix. */
const STRAY_PER_M = 0.5;
/** Over a longer gap, the car may have gone any way. */
const LONGEST_GAP_MS = 10 * MINUTE_MS;

/** A line across the road, for traffic that goes one way. */
export interface Gate extends Point {
  facingDeg: number;
}

/** When, and at what odometer reading, the car went through a gate. */
export interface Passage extends Timing {
  odometerM: number;
  /** Only a bend that no fix shows would have taken it there. */
  isSupposed: boolean;
}

function offsetFrom(gate: Gate, car: Point) {
  const east = (car.lng - gate.lng) * metresPerDegLng(gate.lat);
  const north = (car.lat - gate.lat) * M_PER_DEG_LAT;
  const sin = Math.sin(gate.facingDeg * RAD_PER_DEG);
  const cos = Math.cos(gate.facingDeg * RAD_PER_DEG);
  return { pastM: east * sin + north * cos, asideM: east * cos - north * sin };
}

const canBeTimed = ({ from, to }: Leg) =>
  to.motion.at - from.motion.at <= LONGEST_GAP_MS &&
  !isJump(from.motion, to.motion);

/** Where a leg crosses a gate, going forward. */
export function passageThrough(gate: Gate, leg: Leg): Passage | null {
  const after = offsetFrom(gate, leg.to.motion);
  if (after.pastM < -HALF_DEPTH_M) {
    return null;
  }
  const before = offsetFrom(gate, leg.from.motion);
  const advanceM = after.pastM - before.pastM;
  if (before.pastM > HALF_DEPTH_M || advanceM <= 0 || !canBeTimed(leg)) {
    return null;
  }
  const share = Math.min(1, Math.max(0, -before.pastM / advanceM));
  const atGate = (from: number, to: number) => from + share * (to - from);
  const strayM = STRAY_PER_M * advanceM * Math.min(share, 1 - share);
  const asideM = Math.abs(atGate(before.asideM, after.asideM));
  if (asideM > HALF_WIDTH_M + strayM) {
    return null;
  }
  return {
    ...passingTime(leg, share),
    isSupposed: asideM > HALF_WIDTH_M,
    odometerM: atGate(leg.from.odometer.totalM, leg.to.odometer.totalM),
  };
}
