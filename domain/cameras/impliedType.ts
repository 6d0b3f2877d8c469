import type { Camera } from '../records/camera';

export const TOWN_LIMIT_KMH = 50;

/** The type of a camera whose file gives none. In doubt, it is one that warns. */
export function impliedType({
  endLat,
  speedLimit,
  roadNumber,
}: Pick<Camera, 'endLat' | 'speedLimit' | 'roadNumber'>): Camera['type'] {
  if (endLat !== null) {
    return 'section';
  }
  const isSlow = speedLimit !== null && speedLimit <= TOWN_LIMIT_KMH;
  return isSlow && !/^[AN]/.test(roadNumber ?? '') ? 'local' : 'fixed';
}
