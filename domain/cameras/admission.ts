import { RefusalError } from '../contracts/refusal';
import type { Camera, ImportedCamera } from '../records/camera';
import { provinceOfCamera } from './provinceOfCamera';

export function requireInCountry(camera: Camera, field?: string): void {
  if (!provinceOfCamera(camera)) {
    throw new RefusalError({
      reason: 'outsideCountry',
      ...(field && { field }),
    });
  }
}

export function requireImportable(cameras: ImportedCamera[]): void {
  const seen = new Set<string>();
  cameras.forEach((camera, index) => {
    requireInCountry(camera, `cameras.${index}`);
    if (seen.has(camera.sourceId)) {
      const field = `cameras.${index}.sourceId`;
      throw new RefusalError({ reason: 'invalidInput', field });
    }
    seen.add(camera.sourceId);
  });
}
