import type { Fix } from '../../geo/fix';
import { SECOND_MS } from '../../time/durations';
import { accuracyOf, canReach, isSurprising } from './plausibility';
import {
  ageMs,
  extendTrail,
  isUnderWay,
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
const MOVING_RIVAL_WINS_MS = 2.5 * SECOND_MS;
/** Longer, since a phone that falls back on a mast repeats that one place. */
const SETTLED_MS = 10 * SECOND_MS;

/** The stretch driven between two trusted fixes. */
export interface Leg {
  from: Waypoint;
  to: Waypoint;
}

/**
 * Fixes that the trusted trail cannot reach form a rival. Outliers die out; a
 * true jump, or the truth after a bad first fix, lasts and takes over.
 */
export interface Tracker {
  trusted: Trail | null;
  rival: Trail | null;
  /** A leg over a gap, after which even an outlier can seem within reach. */
  doubted: Leg | null;
}

interface Tracked {
  tracker: Tracker;
  /** Null when the fix is not believed. */
  leg: Leg | null;
  /** For verdicts that cannot be undone. A doubted leg comes one fix late. */
  sureLegs: readonly Leg[];
}

export const initialTracker: Tracker = {
  trusted: null,
  rival: null,
  doubted: null,
};

const isUsable = (fix: Fix) =>
  Number.isFinite(fix.at) &&
  Math.abs(fix.lat) <= 90 &&
  Math.abs(fix.lng) <= 180 &&
  accuracyOf(fix) <= WORST_ACCURACY_M;

function addsNothing(trail: Trail | null, fix: Fix): boolean {
  if (!trail) {
    return false;
  }
  const sinceMs = fix.at - trail.motion.at;
  if (sinceMs <= 0) {
    return -sinceMs <= LATEST_DELIVERY_MS;
  }
  const isCoarser = accuracyOf(fix) > trail.accuracyM + COARSER_BY_M;
  return isCoarser && sinceMs < STALE_AFTER_MS;
}

const ignore = (tracker: Tracker): Tracked => ({
  tracker,
  leg: null,
  sureLegs: [],
});

function trust(from: Waypoint, to: Trail, borneOut: Leg | null): Tracked {
  const leg = { from, to };
  return {
    tracker: { trusted: to, rival: null, doubted: null },
    leg,
    sureLegs: borneOut ? [borneOut, leg] : [leg],
  };
}

function follow(trusted: Trail, { doubted }: Tracker, fix: Fix): Tracked {
  const trail = extendTrail(trusted, fix);
  if (!isSurprising(trusted.motion, fix)) {
    return trust(trusted, trail, doubted);
  }
  const origin = waypointOf(trusted);
  const leg = { from: origin, to: { ...trail, since: fix.at, origin } };
  return {
    tracker: { trusted: leg.to, rival: null, doubted: leg },
    leg,
    sureLegs: doubted ? [doubted] : [],
  };
}

function challenge(trusted: Trail, tracker: Tracker, fix: Fix): Tracked {
  const lastSure =
    trusted.origin && ageMs(trusted) < SETTLED_MS
      ? trusted.origin
      : waypointOf(trusted);
  const rival =
    tracker.rival && canReach(tracker.rival, fix)
      ? extendTrail(tracker.rival, fix)
      : startTrail(fix, lastSure);
  const patienceMs = isUnderWay(rival) ? MOVING_RIVAL_WINS_MS : SETTLED_MS;
  return ageMs(rival) > Math.min(ageMs(trusted), patienceMs)
    ? trust(lastSure, rival, null)
    : ignore({ ...tracker, rival });
}

/** Takes a fix as the phone gave it. */
export function trackFix(tracker: Tracker, fix: Fix): Tracked {
  const { trusted, rival } = tracker;
  if (!isUsable(fix) || addsNothing(trusted, fix)) {
    return ignore(tracker);
  }
  if (!trusted) {
    const trail = startTrail(fix, null);
    return trust(trail, trail, null);
  }
  if (canReach(trusted, fix)) {
    return follow(trusted, tracker, fix);
  }
  return addsNothing(rival, fix)
    ? ignore(tracker)
    : challenge(trusted, tracker, fix);
}
