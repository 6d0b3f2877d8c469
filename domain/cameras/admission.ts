import { sectionEnd } from '../checks/placement';
import { RefusalError } from '../contracts/refusal';
import { metresBetween, type Point } from '../geo/sphere';
import type { Camera, ImportedCamera } from '../records/camera';
import { provinceOfCamera } from './provinceOfCamera';

const MIN_SECTION_M = 10;

export const endsAtStart = (start: Point, end: Point | null) =>
  end !== null && metresBetween(start, end) < MIN_SECTION_M;

/** `field` is where the camera stands in the caller's payload. */
export function requireSoundPlace(camera: Camera, field: string): void {
  if (!provinceOfCamera(camera)) {
    throw new RefusalError({ reason: 'outsideCountry', field });
  }
  if (endsAtStart(camera, sectionEnd(camera))) {
    throw new RefusalError({
      reason: 'invalidInput',
      field: `${field}.endLat`,
    });
  }
}

export function requireImportable(cameras: ImportedCamera[]): void {
  const seen = new Set<string>();
  cameras.forEach((camera, index) => {
    requireSoundPlace(camera, `cameras.${index}`);
    if (seen.has(camera.sourceId)) {
      const field = `cameras.${index}.sourceId`;
      throw new RefusalError({ reason: 'invalidInput', field });
    }
    seen.add(camera.sourceId);
  });
}
