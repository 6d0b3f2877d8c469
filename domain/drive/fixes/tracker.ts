import type { Fix } from '../../geo/fix';
import { SECOND_MS } from '../../time/durations';
import {
  accuracyOf,
  ageMs,
  canReach,
  extendTrail,
  startTrail,
  waypointOf,
  type Trail,
  type Waypoint,
} from './trail';

const WORST_ACCURACY_M = 150;
/** A fix this much coarser than the last is used only once that one is stale. */
const COARSER_BY_M = 40;
const STALE_AFTER_MS = 5 * SECOND_MS;
/** A fix further in the past than this may mean that the clock was set back. */
const LATEST_DELIVERY_MS = 10 * SECOND_MS;
/** After a gap this long, even a wild fix can look within reach. */
const GAP_MS = 12 * SECOND_MS;
const MOVING_RIVAL_WINS_MS = 2.5 * SECOND_MS;
/** Longer, since a phone that falls back on a mast repeats that one place. */
const SETTLED_MS = 10 * SECOND_MS;

/**
 * Fixes that the trusted trail cannot reach form a rival. Outliers die out; a
 * true jump, or the truth after a bad first fix, lasts and takes over.
 */
export interface Tracker {
  trusted: Trail | null;
  rival: Trail | null;
}

/** The stretch driven between two trusted fixes. */
export interface Leg {
  from: Waypoint;
  to: Waypoint;
  /** It spans a gap or a jump, so the next fixes may yet disown its end. */
  isLeap: boolean;
}

interface Tracked {
  tracker: Tracker;
  leg: Leg | null;
}

export const initialTracker: Tracker = { trusted: null, rival: null };

const isUsable = (fix: Fix) =>
  Number.isFinite(fix.at) &&
  Math.abs(fix.lat) <= 90 &&
  Math.abs(fix.lng) <= 180 &&
  accuracyOf(fix) <= WORST_ACCURACY_M;

function addsNothing(trusted: Trail, fix: Fix): boolean {
  const sinceMs = fix.at - trusted.motion.at;
  if (sinceMs <= 0) {
    return -sinceMs <= LATEST_DELIVERY_MS;
  }
  const isCoarser = accuracyOf(fix) > trusted.accuracyM + COARSER_BY_M;
  return isCoarser && sinceMs < STALE_AFTER_MS;
}

const trust = (to: Trail, from: Waypoint, isLeap: boolean): Tracked => ({
  tracker: { trusted: to, rival: null },
  leg: { from, to, isLeap },
});

function follow(trusted: Trail, fix: Fix): Tracked {
  const trail = extendTrail(trusted, fix);
  if (fix.at - trusted.motion.at < GAP_MS) {
    return trust(trail, trusted, false);
  }
  const origin = waypointOf(trusted);
  return trust({ ...trail, since: fix.at, origin }, origin, true);
}

function challenge(trusted: Trail, rival: Trail | null, fix: Fix): Tracked {
  const lastSure =
    trusted.origin && ageMs(trusted) < SETTLED_MS
      ? trusted.origin
      : waypointOf(trusted);
  const trail =
    rival && canReach(rival, fix)
      ? extendTrail(rival, fix)
      : startTrail(fix, lastSure);
  const patienceMs = trail.motion.speedKmh ? MOVING_RIVAL_WINS_MS : SETTLED_MS;
  return ageMs(trail) > Math.min(ageMs(trusted), patienceMs)
    ? trust(trail, lastSure, true)
    : { tracker: { trusted, rival: trail }, leg: null };
}

/** Takes a fix as the phone gave it. No leg means that it is not believed. */
export function trackFix(tracker: Tracker, fix: Fix): Tracked {
  const { trusted, rival } = tracker;
  if (!isUsable(fix) || (trusted && addsNothing(trusted, fix))) {
    return { tracker, leg: null };
  }
  if (!trusted) {
    const trail = startTrail(fix, null);
    return trust(trail, trail, true);
  }
  if (canReach(trusted, fix)) {
    return follow(trusted, fix);
  }
  return rival && addsNothing(rival, fix)
    ? { tracker, leg: null }
    : challenge(trusted, rival, fix);
}

/** For verdicts that cannot be undone: after a leap, both ends must agree. */
export const surely = (leg: Leg, holds: (at: Waypoint) => boolean) =>
  holds(leg.to) && (!leg.isLeap || holds(leg.from));
