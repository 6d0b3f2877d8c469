import { RefusalError } from '../contracts/refusal';
import type { Camera } from '../records/camera';
import {
  differingFields,
  valuesOf,
  type CameraField,
  type StoredCamera,
} from './storedCamera';

export const RETIRED = { status: 'removed', flagReason: null } as const;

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

/** What a moderator's edit changes; null when it changes nothing. */
export function decideEdit(
  stored: StoredCamera,
  camera: Camera,
): Partial<StoredCamera> | null {
  requireInCatalogue(stored);
  const fields = differingFields(stored, camera);
  if (fields.length === 0) {
    return null;
  }
  const { editedFields = [] } = stored;
  return {
    ...valuesOf(camera, fields),
    ...rememberPlace(stored, fields),
    editedFields: [...new Set([...editedFields, ...fields])],
  };
}

export function decideRetirement(stored: StoredCamera): Partial<StoredCamera> {
  requireInCatalogue(stored);
  return RETIRED;
}
