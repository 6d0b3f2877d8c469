import { z } from 'zod';
import {
  checkAddressSchema,
  checkSchema,
  FLAG_REASONS,
} from '../records/check';
import { countField, idField, instantField } from '../records/fields';

/** A check with what the server remembers of the verdicts on it. */
export const judgedCheckSchema = checkSchema.extend({
  /** What it earned and what it cost its reporter, so that each can be undone. */
  trustGiven: countField.optional(),
  trustTaken: countField.optional(),
  isReviewed: z.boolean().optional(),
  /** It began unconfirmed, and no moderator has approved it. */
  needsConfirms: z.boolean().optional(),
  votedGoneAt: instantField.nullish(),
  /** Its text still needs a moderator's eye if a Gone vote is taken back. */
  flagBeforeGone: z.enum(FLAG_REASONS).nullish(),
  isGoneByModerator: z.boolean().optional(),
  /** Its reporter's word was taken back, so it stands on its confirms alone. */
  isDisowned: z.boolean().optional(),
  /** As its reporter gave it, once others' reports have been merged in. */
  ownAddress: checkAddressSchema.optional(),
  /** The authors of its additions, in a form that can be queried. */
  contributorIds: z.array(idField).optional(),
});

export type JudgedCheck = z.output<typeof judgedCheckSchema>;

/** What a vote or a review does. */
export interface Verdict {
  changes: Partial<JudgedCheck>;
  /** For the check's reporter, before trust's bounds apply. */
  trustChange?: number;
  /** Where the check notes how far the trust really moved. */
  notedAs?: 'trustGiven' | 'trustTaken';
}
