import type { Refusal } from '../contracts/refusal';
import { HOUR_MS } from '../time/durations';

/** How long a mobile check stands after it was last seen. */
export const MOBILE_LIFETIME_MS = 3 * HOUR_MS;

/** When the user tapped, and when the action is judged. */
export interface Timing {
  tappedAt: number;
  now: number;
}

export const timingOf = (ageMs: number | null, now: number): Timing => ({
  tappedAt: now - Math.floor(ageMs ?? 0),
  now,
});

export const ageRefusal = ({ tappedAt, now }: Timing): Refusal | null =>
  now - tappedAt >= MOBILE_LIFETIME_MS ? { reason: 'tooOld' } : null;
