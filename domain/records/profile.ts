import { z } from 'zod';
import { countField, idField, instantField, orNull } from './fields';

/** `bannedUntil` of a permanent ban. */
export const BANNED_FOR_GOOD = Date.UTC(9999, 0, 1);

export const profileSchema = z.object({
  id: idField,
  displayName: z.string(),
  role: z.enum(['user', 'moderator']),
  createdAt: instantField,
  reportCount: countField,
  trustScore: z.int().min(0).max(100),
  bannedUntil: orNull(instantField),
  banReason: orNull(z.string()),
  /** Set by a jump that no car can make, until a moderator has looked. */
  flaggedAt: instantField.nullish(),
});

export type Profile = z.output<typeof profileSchema>;

export const isBanned = (profile: Pick<Profile, 'bannedUntil'>, now: number) =>
  profile.bannedUntil !== null && profile.bannedUntil > now;
