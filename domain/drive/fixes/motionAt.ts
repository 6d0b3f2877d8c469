import { KMH_PER_MPS, type Fix } from '../../geo/fix';
import { angleBetweenDeg, bearingDeg } from '../../geo/sphere';
import { SECOND_MS } from '../../time/durations';
import type { Motion } from '../drive.types';
import { flatMetres } from '../../geo/flatMetres';

/** Over less than this, position noise swamps a derived speed and course. */
const BASELINE_M = 30;
const BASELINE_MS = 1.8 * SECOND_MS;
/** A standing phone wanders less far than this, in zigzags or in one hop. */
const JITTER_M = 25;
const LEAST_STRAIGHTNESS = 0.6;
const LARGEST_HOP_SHARE = 0.75;
const STANDING_AFTER_MS = 4 * SECOND_MS;
/** Below this, the heading that a phone gives is noise. */
const WALKING_MPS = 2;
const ABSURD_MPS = 120;
const CONTRADICTED_DEG = 60;

interface Past {
  /** Newest first. */
  earlier: readonly Fix[];
  lastCourseDeg: number | null;
  strideDeg: number | null;
  slowestKmh: number;
}

type Timed = Pick<Fix, 'lat' | 'lng' | 'at'>;

export const speedBetweenMps = (from: Timed, to: Timed) =>
  (flatMetres(from, to) * SECOND_MS) / (to.at - from.at);

/** Walks back through the earlier fixes until they span a usable baseline. */
function baselineOf(fix: Fix, earlier: readonly Fix[]) {
  const neededM = Math.max(BASELINE_M, 3 * (fix.accuracyM ?? 0));
  let start = fix;
  let hops = 0;
  let pathM = 0;
  let longestHopM = 0;
  for (const previous of earlier) {
    const hopM = flatMetres(previous, start);
    start = previous;
    hops += 1;
    pathM += hopM;
    longestHopM = Math.max(longestHopM, hopM);
    if (pathM >= neededM && fix.at - start.at >= BASELINE_MS) {
      break;
    }
  }
  const chordM = flatMetres(start, fix);
  const isJitter =
    chordM < Math.max(JITTER_M, fix.accuracyM ?? 0) ||
    chordM < LEAST_STRAIGHTNESS * pathM ||
    (hops > 3 && longestHopM > LARGEST_HOP_SHARE * chordM);
  return { start, isJitter };
}

function derive(fix: Fix, earlier: readonly Fix[]) {
  const { start, isJitter } = baselineOf(fix, earlier);
  if (isJitter) {
    const isStanding = fix.at - start.at >= STANDING_AFTER_MS;
    return { speedMps: isStanding ? 0 : null, courseDeg: null };
  }
  return {
    speedMps: speedBetweenMps(start, fix),
    courseDeg: bearingDeg(start, fix),
  };
}

/** For "unknown", iOS gives a negative speed and heading, and Android gives 0. */
const ifKnown = (reading: number | null, bound: number) =>
  reading !== null && reading > 0 && reading < bound ? reading : null;

function givenSpeedMps(fix: Fix, previous: Fix | undefined): number | null {
  if (fix.speedMps === 0) {
    return previous && speedBetweenMps(previous, fix) > WALKING_MPS ? null : 0;
  }
  return ifKnown(fix.speedMps, ABSURD_MPS);
}

/** A heading at odds with both the last stride and the last hop has stuck. */
function givenCourseDeg(fix: Fix, { earlier, strideDeg }: Past): number | null {
  const headingDeg = ifKnown(fix.headingDeg, 360);
  const previous = earlier[0];
  if (headingDeg === null || strideDeg === null || !previous) {
    return headingDeg;
  }
  const hasStuck =
    angleBetweenDeg(headingDeg, strideDeg) > CONTRADICTED_DEG &&
    fix.at - previous.at <= BASELINE_MS &&
    flatMetres(previous, fix) > JITTER_M / 2 &&
    angleBetweenDeg(headingDeg, bearingDeg(previous, fix)) > CONTRADICTED_DEG;
  return hasStuck ? null : headingDeg;
}

/**
 * A fix's own speed and course, or else those that the fixes before it imply.
 * A standing car keeps the course that it had.
 */
export function motionAt(fix: Fix, past: Past): Motion {
  const { earlier, lastCourseDeg } = past;
  let speedMps = givenSpeedMps(fix, earlier[0]);
  const isSpeedMeasured = speedMps !== null;
  let courseDeg = givenCourseDeg(fix, past);
  if (speedMps === null || courseDeg === null) {
    const derived = derive(fix, earlier);
    speedMps ??= derived.speedMps;
    courseDeg ??= derived.courseDeg;
  }
  const isMoving = speedMps !== null && speedMps >= WALKING_MPS;
  const speedKmh = speedMps === null ? null : speedMps * KMH_PER_MPS;
  return {
    lat: fix.lat,
    lng: fix.lng,
    at: fix.at,
    speedKmh,
    sustainedKmh: Math.min(speedKmh ?? 0, past.slowestKmh),
    isSpeedMeasured,
    courseDeg: isMoving ? (courseDeg ?? lastCourseDeg) : lastCourseDeg,
  };
}
