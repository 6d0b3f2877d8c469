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

/** The fields in which a moderator's word stands above a file's. */
export const heldFields = ({ editedFields = [] }: StoredCamera) =>
  editedFields.flatMap(field => [field, ...(HELD_WITH[field] ?? [])]);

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
  const { lat, lng, movedFrom = { lat, lng }, editedFields = [] } = stored;
  const isMoved = camera.lat !== lat || camera.lng !== lng;
  return {
    ...valuesOf(camera, fields),
    ...(isMoved && { movedFrom }),
    editedFields: [...new Set([...editedFields, ...fields])],
  };
}

export function decideRetirement(stored: StoredCamera): Partial<StoredCamera> {
  requireInCatalogue(stored);
  return RETIRED;
}
