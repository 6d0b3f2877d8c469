import { z } from 'zod';
import { checkSchema } from '../records/check';
import { countField } from '../records/fields';

/** A check with what the server remembers of the verdicts on it. */
export const judgedCheckSchema = checkSchema.extend({
  /** What its withdrawal cost the reporter, for Keep to give back. */
  trustTaken: countField.optional(),
  isReviewed: z.boolean().optional(),
});

export type JudgedCheck = z.output<typeof judgedCheckSchema>;

/** What a vote or a review does. */
export interface Verdict {
  changes: Partial<JudgedCheck>;
  /** For the check's reporter, before trust's bounds apply. */
  trustChange: number;
}
