import { z } from 'zod';
import { checkAddressSchema } from './check';
import { countField, idField, instantField } from './fields';

export const voteSchema = z.object({
  id: z.string(),
  checkId: idField,
  userId: idField,
  kind: z.enum(['confirm', 'gone']),
  createdAt: instantField,
  distanceM: countField,
  /** The check's, when this was cast. */
  goneRound: countField.optional(),
  /** As the voter gave it, in a report that was merged into the check. */
  address: checkAddressSchema.optional(),
});

export type Vote = z.output<typeof voteSchema>;
export type VoteKind = Vote['kind'];

/** The document id, which is what makes a vote unique. */
export const voteId = (checkId: string, userId: string, kind: VoteKind) =>
  `${checkId}_${userId}_${kind}`;
