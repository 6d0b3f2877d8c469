import { z } from 'zod';
import { instantField } from '../records/fields';
import { isBanned, profileSchema, type Profile } from '../records/profile';
import { DAY_MS } from '../time/durations';
import { NO_BAN, type Ban } from './bans';
import { STARTING_TRUST } from './trust';

/** A profile as the server keeps it. */
export const accountSchema = profileSchema.extend({
  /** When the actions that count toward the hourly limits arrived. */
  recent: z
    .partialRecord(
      z.enum(['report', 'vote', 'suggestion']),
      z.array(instantField),
    )
    .optional(),
});

export type Account = z.output<typeof accountSchema>;

interface Newcomer {
  id: string;
  displayName: string | null;
  /** Left by a deleted account with the same e-mail address. */
  keptBan?: Ban;
}

export const newAccount = (
  { id, displayName, keptBan = NO_BAN }: Newcomer,
  now: number,
): Account => ({
  id,
  displayName: displayName ?? `Spotter ${id.slice(-4).toUpperCase()}`,
  role: 'user',
  createdAt: now,
  reportCount: 0,
  trustScore: STARTING_TRUST,
  ...(isBanned(keptBan, now) ? keptBan : NO_BAN),
});

export const isNewAccount = (
  { createdAt }: Pick<Profile, 'createdAt'>,
  now: number,
) => now - createdAt < DAY_MS;
