import { z } from 'zod';
import { idField, instantField, orNull, suggestionTextField } from './fields';

export const SUGGESTION_CATEGORIES = ['idea', 'problem', 'complaint'] as const;
export const SUGGESTION_STATUSES = ['new', 'read', 'done'] as const;

/** The words on a check that a complaint is about. */
export const complaintSubjectSchema = z.object({
  checkId: idField,
  /** Such as "#12 A2". */
  label: z.string(),
  authorId: orNull(idField),
  authorName: orNull(z.string().max(40)),
  /** As the sender's phone showed them. */
  text: z.string().max(5000),
});

export const suggestionSchema = z.object({
  id: idField,
  userId: orNull(idField),
  category: z.enum(SUGGESTION_CATEGORIES),
  text: suggestionTextField,
  /** Empty when the sender chose not to attach it. */
  appVersion: z.string().max(40).default(''),
  subject: complaintSubjectSchema.optional(),
  /** A complaint from a banned account. */
  isAppeal: z.boolean().optional(),
  createdAt: instantField,
  status: z.enum(SUGGESTION_STATUSES),
});

export type Suggestion = z.output<typeof suggestionSchema>;
export type ComplaintSubject = z.output<typeof complaintSubjectSchema>;
