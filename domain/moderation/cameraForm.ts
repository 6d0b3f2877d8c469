import { z } from 'zod';
import { provinceOfCamera } from '../cameras/provinceOfCamera';
import { sectionEnd } from '../checks/placement';
import type { Point } from '../geo/sphere';
import type { Province } from '../places/provinces';
import { cameraSchema } from '../records/camera';
import type { CameraType, Check } from '../records/check';

const typed = (value?: string | number | null) => String(value ?? '');

/** The camera form's values: empty, or those of the camera being edited. */
export const cameraFormOf = (camera?: Check) => ({
  type: (camera?.type ?? 'fixed') as CameraType,
  start: (camera ? { lat: camera.lat, lng: camera.lng } : null) as Point | null,
  end: camera ? sectionEnd(camera) : null,
  path: camera?.path ?? null,
  /** Cleared when the pin moves, so that it follows from the new place. */
  province: (camera?.province ?? null) as Province | null,
  roadNumber: typed(camera?.roadNumber),
  direction: typed(camera?.direction),
  inferredDirection: camera?.inferredDirection ?? null,
  street: typed(camera?.street),
  hectometre: typed(camera?.hectometre),
  heading: typed(camera?.heading),
  speedLimit: typed(camera?.speedLimit),
  nightSpeedLimit: typed(camera?.nightSpeedLimit),
  note: typed(camera?.note),
});

export type CameraForm = ReturnType<typeof cameraFormOf>;

/** Null while a pin is missing or abroad. */
export function placementOf({
  type,
  start,
  end,
  province,
}: Pick<CameraForm, 'type' | 'start' | 'end' | 'province'>) {
  const farEnd = type === 'section' ? end : { lat: null, lng: null };
  if (!start || !farEnd) {
    return null;
  }
  const place = { ...start, endLat: farEnd.lat, endLng: farEnd.lng };
  const found = provinceOfCamera(place);
  return found && { ...place, province: province ?? found };
}

export const cameraFormSchema = z
  .custom<CameraForm>()
  .transform((form): unknown => ({ ...form, ...placementOf(form) }))
  .pipe(cameraSchema);
