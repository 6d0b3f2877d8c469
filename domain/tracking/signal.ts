import { MINUTE_MS, SECOND_MS } from '../time/durations';

/**
 * `stale` still has a position but no speed. `searching` has neither, and has
 * only just begun to look. `longLost` has lasted longer than a tunnel does.
 */
export type Signal = 'live' | 'stale' | 'searching' | 'lost' | 'longLost';

/** A phone that stands still may go quiet for a while. */
const SPEED_KEEPS_MS = { moving: 5 * SECOND_MS, standing: 30 * SECOND_MS };
const POSITION_KEEPS_MS = MINUTE_MS;
/** The Westerschelde tunnel, the country's longest, at 50 km/h. */
export const LONGEST_TUNNEL_MS = 8 * MINUTE_MS;

interface Silence {
  sinceFixMs: number;
  /** How long the position has been asked for at full power. */
  watchedMs: number;
  isMoving: boolean;
}

export function signalAfter({
  sinceFixMs,
  watchedMs,
  isMoving,
}: Silence): Signal {
  if (sinceFixMs < SPEED_KEEPS_MS[isMoving ? 'moving' : 'standing']) {
    return 'live';
  }
  if (sinceFixMs < POSITION_KEEPS_MS) {
    return 'stale';
  }
  if (watchedMs < POSITION_KEEPS_MS) {
    return 'searching';
  }
  return Math.min(sinceFixMs, watchedMs) < LONGEST_TUNNEL_MS
    ? 'lost'
    : 'longLost';
}
