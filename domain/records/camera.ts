import { z } from 'zod';
import { CAMERA_TYPES, checkSchema } from './check';

/** What a moderator or a file says about a camera; the server adds the rest. */
export const cameraSchema = checkSchema
  .pick({
    lat: true,
    lng: true,
    endLat: true,
    endLng: true,
    path: true,
    roadNumber: true,
    street: true,
    hectometre: true,
    direction: true,
    inferredDirection: true,
    province: true,
    heading: true,
    speedLimit: true,
    nightSpeedLimit: true,
    note: true,
  })
  .extend({ type: z.enum(CAMERA_TYPES) })
  .refine(
    ({ type, endLat, endLng }) =>
      [endLat, endLng].every(end => (end !== null) === (type === 'section')),
    { path: ['endLat'], error: 'a section, and only a section, has an end' },
  );

export const importedCameraSchema = cameraSchema.safeExtend({
  sourceId: z.string().min(1).max(200),
});

/** Only a moderator can give a camera an end: the last moment of a movable pole. */
export const editedCameraSchema = cameraSchema.safeExtend({
  expiresAt: checkSchema.shape.expiresAt,
});

export const editableField = editedCameraSchema.keyof();

export type EditedCamera = z.output<typeof editedCameraSchema>;
export type EditableField = keyof EditedCamera;
export type Camera = z.output<typeof cameraSchema>;
export type ImportedCamera = z.output<typeof importedCameraSchema>;
