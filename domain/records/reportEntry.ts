import { z } from 'zod';
import { checkSchema } from './check';
import { idField, instantField } from './fields';

/** A line of a spotter's private history: `users/{uid}/reports/{actionId}`. */
export const reportEntrySchema = z.object({
  id: idField,
  checkId: idField,
  merged: z.boolean(),
  reportedAt: instantField,
  /** For a merged report: the check as it was then, in this spotter's words. */
  sighting: checkSchema.optional(),
});

export type ReportEntry = z.output<typeof reportEntrySchema>;
