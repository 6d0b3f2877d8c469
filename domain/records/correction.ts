import { z } from 'zod';
import { cameraSchema } from './camera';
import { checkSchema } from './check';
import { countField, idField, instantField } from './fields';

export const POLE_KINDS = ['permanent', 'movable'] as const;

/** The limit, direction and place, and what follows from those. */
export const correctableField = cameraSchema
  .keyof()
  .exclude(['type', 'note', 'path']);

/** A spotter's word on a camera, or on a new pole, for a moderator to accept. */
export const correctionSchema = z.object({
  id: idField,
  userId: idField,
  /** The camera or, for a new pole, the report that warns of it meanwhile. */
  checkId: idField,
  number: countField,
  /** Null for a camera that exists. */
  pole: z.enum(POLE_KINDS).nullable(),
  /** As it would be. */
  camera: cameraSchema,
  /** Those that would change in a camera that exists. */
  fields: correctableField.array(),
  /** For the moderators; it never becomes the camera's note. */
  note: checkSchema.shape.note,
  status: z.enum(['waiting', 'accepted', 'declined']),
  createdAt: instantField,
});

export type Correction = z.output<typeof correctionSchema>;
