import type { Refusal } from '../contracts/refusal';
import { HOUR_MS } from '../time/durations';
import type { Account } from './account';

const PER_HOUR = { report: 5, vote: 30, suggestion: 5 };

type Limited = keyof typeof PER_HOUR;

const inLastHour = (times: readonly number[], now: number) =>
  times.filter(time => now - time < HOUR_MS);

/** `times` are those of earlier accepted actions; the hour slides. */
export const limitRefusal = (
  action: Limited,
  times: readonly number[],
  now: number,
): Refusal | null =>
  inLastHour(times, now).length >= PER_HOUR[action]
    ? { reason: `${action}Limit` }
    : null;

export const withOneMore = (times: readonly number[], now: number) => [
  ...inLastHour(times, now),
  now,
];

export const timesOf = ({ recent }: Account, action: Limited) =>
  recent?.[action] ?? [];

/** The change to an account that counts one more action. */
export const counted = (account: Account, action: Limited, now: number) => ({
  recent: {
    ...account.recent,
    [action]: withOneMore(timesOf(account, action), now),
  },
});
