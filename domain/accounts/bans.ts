import type { Refusal } from '../contracts/refusal';
import { isBanned, type Profile } from '../records/profile';

export type Ban = Pick<Profile, 'bannedUntil' | 'banReason'>;

export const NO_BAN: Ban = { bannedUntil: null, banReason: null };

/** A ban blocks every write but an appeal and deleting the account. */
export const banRefusal = (
  { bannedUntil, banReason }: Ban,
  now: number,
): Refusal | null =>
  isBanned({ bannedUntil }, now)
    ? { reason: 'banned', banReason, bannedUntil }
    : null;
