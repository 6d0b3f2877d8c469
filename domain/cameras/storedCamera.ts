import { z } from 'zod';
import { cameraSchema, type Camera } from '../records/camera';
import { checkSchema } from '../records/check';

export type CameraField = keyof Camera;

export const CAMERA_FIELDS = Object.keys(cameraSchema.shape) as CameraField[];

const fieldName = z.enum(CAMERA_FIELDS);
const placeSchema = checkSchema.pick({ lat: true, lng: true });

const originSchema = z.object({
  list: z.string().nullable(),
  isInferred: z.boolean(),
});

/** A camera with what the next import needs to know of its past. */
export const storedCameraSchema = checkSchema.extend({
  /** Shared by the cameras of one file and of its newer editions. */
  sourceList: z.string().optional(),
  /** The other lists that hold the same pole, with its id and place there. */
  otherSources: placeSchema
    .extend({ list: z.string(), id: z.string() })
    .array()
    .optional(),
  /** Where the values come from that its own list did not give. */
  origins: z.partialRecord(fieldName, originSchema).optional(),
  /** What moderators changed. */
  editedFields: fieldName.array().optional(),
  /** What the operator changed in a spreadsheet. */
  correctedFields: fieldName.array().optional(),
  /** Where its file put it, once someone has moved it. */
  movedFrom: placeSchema.optional(),
  /** Retired by an import, and so not by a moderator. */
  isDelisted: z.boolean().optional(),
  /** The import was an export without its row, so no list brings it back. */
  isDeletedFromExport: z.boolean().optional(),
});

export type StoredCamera = z.output<typeof storedCameraSchema>;
export type Origin = z.output<typeof originSchema>;

export interface CameraUpdate {
  stored: StoredCamera;
  changes: Partial<StoredCamera>;
}

export const differingFields = (
  stored: Pick<StoredCamera, CameraField>,
  camera: Camera,
) => CAMERA_FIELDS.filter(field => stored[field] !== camera[field]);

export const valuesOf = <Field extends CameraField>(
  camera: Camera,
  fields: readonly Field[],
) =>
  Object.fromEntries(fields.map(field => [field, camera[field]])) as Pick<
    Camera,
    Field
  >;
