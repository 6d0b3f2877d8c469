import { z } from 'zod';
import { idField, instantField, orNull, suggestionTextField } from './fields';

export const SUGGESTION_CATEGORIES = ['idea', 'problem', 'complaint'] as const;
export const SUGGESTION_STATUSES = ['new', 'read', 'done'] as const;

export const suggestionSchema = z.object({
  id: idField,
  userId: orNull(idField),
  category: z.enum(SUGGESTION_CATEGORIES),
  text: suggestionTextField,
  /** Empty when the sender chose not to attach it. */
  appVersion: z.string().max(40).default(''),
  createdAt: instantField,
  status: z.enum(SUGGESTION_STATUSES),
});

export type Suggestion = z.output<typeof suggestionSchema>;
