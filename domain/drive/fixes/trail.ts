import type { Fix } from '../../geo/fix';
import { SECOND_MS } from '../../time/durations';
import type { Motion } from '../drive.types';
import { flatMetres } from '../../geo/flatMetres';
import { motionAt } from './motionAt';
import { advanceOdometer, startOdometer, type Odometer } from './odometer';
import { accuracyOf } from './plausibility';

const MEMORY_MS = 4.5 * SECOND_MS;
/** A fix that comes sooner than this after another says little that is new. */
const LEAST_SPACING_MS = 0.7 * SECOND_MS;
const UNDER_WAY_M = 15;

export interface Waypoint {
  motion: Motion;
  odometer: Odometer;
}

/** A run of fixes that agree with each other, ending at its newest. */
export interface Trail extends Waypoint {
  accuracyM: number;
  /** The last few seconds, newest first. */
  recent: readonly Fix[];
  /** What was made of them, and of any that came in between. */
  motions: readonly Motion[];
  since: number;
  /** Where the car was before the gap or jump with which this trail began. */
  origin: Waypoint | null;
}

export const ageMs = (trail: Trail) => trail.motion.at - trail.since;

export const isUnderWay = ({ motion, recent }: Trail) =>
  recent.some(fix => flatMetres(fix, motion) > UNDER_WAY_M);

export const waypointOf = ({ motion, odometer }: Waypoint): Waypoint => ({
  motion,
  odometer,
});

export function startTrail(fix: Fix, origin: Waypoint | null): Trail {
  const motion = motionAt(fix, {
    earlier: [],
    lastCourseDeg: null,
    strideDeg: null,
    slowestKmh: Infinity,
  });
  return {
    motion,
    odometer: origin
      ? advanceOdometer(origin.odometer, motion)
      : startOdometer(motion),
    accuracyM: accuracyOf(fix),
    recent: [fix],
    motions: [motion],
    since: fix.at,
    origin,
  };
}

function remember(recent: readonly Fix[], fix: Fix): readonly Fix[] {
  if (recent[0] && fix.at - recent[0].at < LEAST_SPACING_MS) {
    return recent;
  }
  return [fix].concat(recent.filter(({ at }) => fix.at - at < MEMORY_MS));
}

const slower = (kmh: number, { speedKmh }: Motion) =>
  Math.min(kmh, speedKmh ?? kmh);

export function extendTrail(trail: Trail, fix: Fix): Trail {
  const motions = trail.motions.filter(({ at }) => fix.at - at < MEMORY_MS);
  const motion = motionAt(fix, {
    earlier: trail.recent,
    lastCourseDeg: trail.motion.courseDeg,
    strideDeg: trail.odometer.stride?.courseDeg ?? null,
    slowestKmh: motions.reduce(slower, Infinity),
  });
  return {
    motion,
    odometer: advanceOdometer(trail.odometer, motion),
    accuracyM: accuracyOf(fix),
    recent: remember(trail.recent, fix),
    motions: motions.concat(motion),
    since: trail.since,
    origin: trail.origin,
  };
}
