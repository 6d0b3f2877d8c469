import { banRefusal, type Ban } from '../accounts/bans';
import { limitRefusal } from '../accounts/hourlyLimits';
import type { Refusal } from '../contracts/refusal';

/** Why this user may not report now, given when their earlier reports arrived. */
export const reportRefusal = (
  reporter: Ban,
  reportTimes: readonly number[],
  now: number,
): Refusal | null =>
  banRefusal(reporter, now) ?? limitRefusal('report', reportTimes, now);
