import { KMH_PER_MPS, type Fix } from '../../geo/fix';
import { metresBetween } from '../../geo/sphere';
import { SECOND_MS } from '../../time/durations';
import type { Motion } from '../drive.types';
import { motionAt } from './motionAt';
import { advanceOdometer, startOdometer, type Odometer } from './odometer';

const MEMORY_MS = 4.5 * SECOND_MS;
/** A fix that comes sooner than this after another says little that is new. */
const LEAST_SPACING_MS = 0.7 * SECOND_MS;

export const TOP_SPEED_MPS = 70;
const FAST_TRAFFIC_MPS = 42;
const SPEED_MARGIN_MPS = 10;
const ACCELERATION_MPS2 = 4;
const POSITION_MARGIN_M = 40;

export interface Waypoint {
  motion: Motion;
  odometer: Odometer;
}

/** A run of fixes that agree with each other, ending at its newest. */
export interface Trail extends Waypoint {
  accuracyM: number;
  /** The last few seconds, newest first. */
  recent: readonly Fix[];
  since: number;
  /** Where the car was before the gap or jump with which this trail began. */
  origin: Waypoint | null;
}

export const accuracyOf = (fix: Fix) => Math.max(0, fix.accuracyM ?? 0);

export const ageMs = (trail: Trail) => trail.motion.at - trail.since;

export const waypointOf = ({ motion, odometer }: Waypoint): Waypoint => ({
  motion,
  odometer,
});

export function startTrail(fix: Fix, origin: Waypoint | null): Trail {
  const motion = motionAt(fix, [], null);
  return {
    motion,
    odometer: origin
      ? advanceOdometer(origin.odometer, motion)
      : startOdometer(motion),
    accuracyM: accuracyOf(fix),
    recent: [fix],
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

export function extendTrail(trail: Trail, fix: Fix): Trail {
  const motion = motionAt(fix, trail.recent, trail.motion.courseDeg);
  return {
    motion,
    odometer: advanceOdometer(trail.odometer, motion),
    accuracyM: accuracyOf(fix),
    recent: remember(trail.recent, fix),
    since: trail.since,
    origin: trail.origin,
  };
}

function fastestMeanMps({ speedKmh }: Motion, fix: Fix, seconds: number) {
  if (speedKmh === null) {
    return TOP_SPEED_MPS;
  }
  const knownMps =
    Math.max(speedKmh / KMH_PER_MPS, fix.speedMps || 0) + SPEED_MARGIN_MPS;
  const acceleratedMps = knownMps + ACCELERATION_MPS2 * seconds;
  return Math.max(knownMps, Math.min(acceleratedMps, FAST_TRAFFIC_MPS));
}

/** Could a car at the trail's end have got to this fix in the time between? */
export function canReach(trail: Trail, fix: Fix): boolean {
  const seconds = (fix.at - trail.motion.at) / SECOND_MS;
  const reachM =
    fastestMeanMps(trail.motion, fix, seconds) * seconds +
    POSITION_MARGIN_M +
    trail.accuracyM +
    accuracyOf(fix);
  return seconds > 0 && metresBetween(trail.motion, fix) <= reachM;
}
