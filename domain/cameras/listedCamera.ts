import type { Camera, ImportedCamera } from '../records/camera';
import { CAMERA_FIELDS, valuesOf } from './storedCamera';

/**
 * What a file says of a field, which decides what its value may overwrite:
 * - `corrected`: the operator changed it in a spreadsheet;
 * - `given`: the file has a value;
 * - `empty`: the file leaves it empty;
 * - `absent`: the file does not speak of it.
 */
export type Basis = 'corrected' | 'given' | 'empty' | 'absent';

export type FieldBases = Partial<Record<keyof Camera, Basis>>;

/** What a file tells of a camera besides its fields. */
export interface FileFacts {
  bases?: FieldBases;
  /** Left to the roads or to its other fields, whether those could tell or not. */
  inferredFields?: (keyof Camera)[];
  /** Its road is known, and is none of the main roads. */
  isOnSideStreet?: boolean;
  /** For a row of an export: its camera, and the catalogue's latest change then. */
  exported?: { checkId: string; updatedAt: number };
}

/** A camera as a file lists it. */
export type ListedCamera = ImportedCamera & FileFacts;

export const isEmpty = (value: unknown) => value === null || value === '';

export const basisOf = (
  camera: Camera & FileFacts,
  field: keyof Camera,
): Basis =>
  camera.bases?.[field] ?? (isEmpty(camera[field]) ? 'empty' : 'given');

export const isInferred = (camera: FileFacts, field: keyof Camera) =>
  camera.inferredFields?.includes(field) ?? false;

export const basedOn = (basis: Basis, fields: (keyof Camera)[]): FieldBases =>
  Object.fromEntries(fields.map(field => [field, basis]));

export const withoutFileFacts = (camera: ListedCamera): ImportedCamera => ({
  sourceId: camera.sourceId,
  ...valuesOf(camera, CAMERA_FIELDS),
});
