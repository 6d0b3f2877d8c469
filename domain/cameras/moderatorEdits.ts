import { RefusalError } from '../contracts/refusal';
import {
  cameraSchema,
  editableField,
  type Camera,
  type EditableField,
  type EditedCamera,
} from '../records/camera';
import type { Check } from '../records/check';
import { requireSoundPlace } from './admission';
import { valuesOf, type CameraField, type StoredCamera } from './storedCamera';

export const RETIRED = { status: 'removed', flagReason: null } as const;

/** Well within what the database can store. */
const LAST_INSTANT = Date.UTC(3000, 0);

const PLACE: CameraField[] = ['lat', 'lng', 'province'];
const SHAPE: CameraField[] = ['type', 'endLat', 'endLng'];

/**
 * Fields that only make sense together. The type follows from the limit and the
 * road, so an overruled limit of 50 must not make the camera a silent local one.
 */
const HELD_WITH: Partial<Record<CameraField, CameraField[]>> = {
  lat: PLACE,
  lng: PLACE,
  type: SHAPE,
  endLat: SHAPE,
  endLng: SHAPE,
  speedLimit: SHAPE,
  roadNumber: SHAPE,
};

/** The fields that a list may not change, once a person has changed `fields`. */
export const heldFields = (fields: CameraField[] = []) =>
  fields.flatMap(field => [field, ...(HELD_WITH[field] ?? [])]);

/** Its list goes on giving the old place, so a moved camera remembers that. */
export function rememberPlace(stored: StoredCamera, changed: CameraField[]) {
  const { lat, lng, movedFrom = { lat, lng } } = stored;
  return changed.includes('lat') || changed.includes('lng')
    ? { movedFrom }
    : {};
}

function requireInCatalogue({ type, status }: StoredCamera): void {
  if (type === 'mobile') {
    throw new RefusalError({ reason: 'invalidInput', field: 'checkId' });
  }
  if (status === 'removed') {
    throw new RefusalError({ reason: 'alreadyHandled' });
  }
}

export function requireFutureEnd(expiresAt: number | null, now: number): void {
  if (expiresAt !== null && (expiresAt <= now || expiresAt > LAST_INSTANT)) {
    throw new RefusalError({ reason: 'invalidInput', field: 'expiresAt' });
  }
}

/** A camera with some fields of another. Refused if those no longer go together. */
export function withFieldsOf(
  stored: Check,
  camera: Camera,
  fields: CameraField[],
): Camera {
  const { data } = cameraSchema.safeParse({
    ...stored,
    ...valuesOf(camera, fields),
  });
  if (!data) {
    throw new RefusalError({ reason: 'invalidInput', field: 'fields' });
  }
  requireSoundPlace(data, 'camera');
  return data;
}

/** A caller that names no fields may not know of these, and must not clear them. */
const OPTIONAL: EditableField[] = [
  'street',
  'inferredDirection',
  'path',
  'expiresAt',
];

/** What an edit of `fields` changes; null when it changes nothing. */
export function decideEdit(
  stored: StoredCamera,
  camera: EditedCamera,
  fields = editableField.options.filter(
    field => camera[field] !== null || !OPTIONAL.includes(field),
  ),
): Partial<StoredCamera> | null {
  requireInCatalogue(stored);
  const changed = fields.filter(field => stored[field] !== camera[field]);
  if (changed.length === 0) {
    return null;
  }
  const edited = changed.filter(field => field !== 'expiresAt');
  const { editedFields = [] } = stored;
  return {
    ...valuesOf(withFieldsOf(stored, camera, edited), edited),
    ...(changed.includes('expiresAt') && { expiresAt: camera.expiresAt }),
    ...rememberPlace(stored, edited),
    editedFields: [...new Set([...editedFields, ...edited])],
  };
}

export function decideRetirement(stored: StoredCamera): Partial<StoredCamera> {
  requireInCatalogue(stored);
  return RETIRED;
}
