import type { z } from 'zod';
import { instantField } from '../records/fields';
import { isBanned } from '../records/profile';
import { DAY_MS } from '../time/durations';
import { accountSchema, type Account } from './account';
import { NO_BAN, type Ban } from './bans';
import { countsUntil, LIMIT_NAMES } from './limits';
import { STARTING_TRUST } from './trust';

const DISTRUST_KEPT_MS = 90 * DAY_MS;

/** What follows an e-mail address, so that signing up anew wipes no slate. */
export const formerAccountSchema = accountSchema
  .pick({
    bannedUntil: true,
    banReason: true,
    trustScore: true,
    flaggedAt: true,
    recent: true,
  })
  .extend({ distrustedUntil: instantField, deleteAt: instantField });

export type FormerAccount = z.output<typeof formerAccountSchema>;

const banInForce = ({ bannedUntil, banReason }: Ban, now: number) =>
  isBanned({ bannedUntil }, now) ? { bannedUntil, banReason } : NO_BAN;

/** Null when a deleted account leaves nothing that matters. */
export function leftBehind(
  account: Account,
  now: number,
): FormerAccount | null {
  const { recent = {}, flaggedAt = null } = account;
  const ban = banInForce(account, now);
  const trustScore = Math.min(account.trustScore, STARTING_TRUST);
  const distrustedUntil =
    trustScore < STARTING_TRUST || flaggedAt ? now + DISTRUST_KEPT_MS : now;
  const deleteAt = Math.max(
    distrustedUntil,
    ban.bannedUntil ?? now,
    ...LIMIT_NAMES.flatMap(limit =>
      (recent[limit] ?? []).map(time => countsUntil(limit, time)),
    ),
  );
  return deleteAt > now
    ? { ...ban, trustScore, flaggedAt, recent, distrustedUntil, deleteAt }
    : null;
}

/** What a new account with the same address starts with. */
export function inherited(
  former: FormerAccount,
  now: number,
): Partial<Account> {
  const { recent = {}, trustScore, flaggedAt = null } = former;
  return {
    recent,
    ...banInForce(former, now),
    ...(now < former.distrustedUntil && { trustScore, flaggedAt }),
  };
}
