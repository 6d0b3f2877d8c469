import { MOBILE_LIFETIME_MS, type Timing } from '../checks/lifetime';
import type { Refusal } from '../contracts/refusal';
import { DAY_MS, HOUR_MS } from '../time/durations';

const LIMITS = {
  report: { most: 5, perMs: HOUR_MS },
  vote: { most: 30, perMs: HOUR_MS },
  cameraGone: { most: 5, perMs: DAY_MS },
  suggestion: { most: 5, perMs: HOUR_MS },
  appeal: { most: 1, perMs: DAY_MS },
};

export type Limit = keyof typeof LIMITS;
export const LIMIT_NAMES = Object.keys(LIMITS) as Limit[];

/** When the accepted actions that count toward each limit were tapped. */
export type RecentTaps = Partial<Record<Limit, number[]>>;

/** The period slides. A queued tap may lie before others that have arrived. */
export function limitRefusal(
  limit: Limit,
  earlier: readonly number[],
  tappedAt: number,
): Refusal | null {
  const { most, perMs } = LIMITS[limit];
  const times = [...earlier, tappedAt];
  const isWithin = (start: number, time: number) =>
    start <= time && time < start + perMs;
  const isOver = times.some(
    start =>
      isWithin(start, tappedAt) &&
      times.filter(time => isWithin(start, time)).length > most,
  );
  return isOver ? { reason: `${limit}Limit` } : null;
}

/** Until when a tap can matter: the next one may be hours old when it arrives. */
export const countsUntil = (limit: Limit, tappedAt: number) =>
  tappedAt + LIMITS[limit].perMs + MOBILE_LIFETIME_MS;

export const withOneMore = (
  limit: Limit,
  earlier: readonly number[],
  { tappedAt, now }: Timing,
) => [...earlier.filter(time => countsUntil(limit, time) > now), tappedAt];
