import { z } from 'zod';
import type { Check } from '../records/check';
import { idField, instantField } from '../records/fields';
import { profileSchema, type Profile } from '../records/profile';
import { DAY_MS } from '../time/durations';
import { NO_BAN } from './bans';
import { tapSchema } from './jumps';
import { LIMIT_NAMES } from './limits';
import { STARTING_TRUST, TRUSTED_FROM } from './trust';

/** A profile as the server keeps it. */
export const accountSchema = profileSchema.extend({
  recent: z
    .partialRecord(z.enum(LIMIT_NAMES), z.array(instantField))
    .optional(),
  lastTap: tapSchema.optional(),
  /** Set with a new name, until that is on the user's live reports. */
  isRenamed: z.boolean().optional(),
  /** Actions that the user has discarded, and that may still be on their way. */
  discardedIds: z.array(idField).optional(),
});

export type Account = z.output<typeof accountSchema>;

export const defaultName = (userId: string) =>
  `Spotter ${userId.slice(-4).toUpperCase()}`;

export const newAccount = (
  { id, displayName }: { id: string; displayName: string | null },
  now: number,
): Account => ({
  id,
  displayName: displayName ?? defaultName(id),
  role: 'user',
  createdAt: now,
  reportCount: 0,
  trustScore: STARTING_TRUST,
  ...NO_BAN,
});

/** Why moderators should see what this user writes; null if they need not. */
export function flagFor(author: Profile, now: number): Check['flagReason'] {
  if (author.trustScore < TRUSTED_FROM) {
    return 'lowTrust';
  }
  if (now - author.createdAt < DAY_MS) {
    return 'newAccount';
  }
  return author.flaggedAt ? 'flaggedAccount' : null;
}
