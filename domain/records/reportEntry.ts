import { z } from 'zod';
import { idField, instantField } from './fields';

/** A line of a spotter's private history: `users/{uid}/reports/{actionId}`. */
export const reportEntrySchema = z.object({
  id: idField,
  checkId: idField,
  merged: z.boolean(),
  reportedAt: instantField,
});

export type ReportEntry = z.output<typeof reportEntrySchema>;
