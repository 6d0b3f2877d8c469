import { z } from 'zod';
import { cameraSchema, type Camera } from '../records/camera';
import { checkSchema } from '../records/check';

export type CameraField = keyof Camera;

export const CAMERA_FIELDS = Object.keys(cameraSchema.shape) as CameraField[];

/** A camera with what the next import needs to know of its past. */
export const storedCameraSchema = checkSchema.extend({
  /** Shared by the cameras of one file and of its newer editions. */
  sourceList: z.string().optional(),
  /** What moderators changed. */
  editedFields: z.enum(CAMERA_FIELDS).array().optional(),
  /** Where its file put it, once a moderator has moved it. */
  movedFrom: checkSchema.pick({ lat: true, lng: true }).optional(),
  /** Retired for leaving its file, and so not by a moderator. */
  isDelisted: z.boolean().optional(),
});

export type StoredCamera = z.output<typeof storedCameraSchema>;

export const differingFields = (stored: StoredCamera, camera: Camera) =>
  CAMERA_FIELDS.filter(field => stored[field] !== camera[field]);

export const valuesOf = (
  camera: Camera,
  fields: CameraField[],
): Partial<Camera> =>
  Object.fromEntries(fields.map(field => [field, camera[field]]));
