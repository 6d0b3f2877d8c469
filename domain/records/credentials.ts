import { z } from 'zod';
import { displayNameField } from './fields';

export const MIN_PASSWORD_LENGTH = 8;

export const emailSchema = z.object({
  email: z.string().trim().toLowerCase().pipe(z.email().max(254)),
});

export const signInSchema = emailSchema.extend({
  password: z.string().min(1),
  displayName: z.string(),
});

export const signUpSchema = emailSchema.extend({
  password: z.string().min(MIN_PASSWORD_LENGTH),
  displayName: displayNameField,
});
