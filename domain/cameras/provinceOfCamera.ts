import { sectionEnd } from '../checks/placement';
import { provinceAt } from '../places/provinceAt';
import type { Province } from '../places/provinces';
import type { Camera } from '../records/camera';

/** The province in which a camera starts; null when either end is abroad. */
export function provinceOfCamera(
  camera: Pick<Camera, 'lat' | 'lng' | 'endLat' | 'endLng'>,
): Province | null {
  const end = sectionEnd(camera);
  return end && !provinceAt(end) ? null : provinceAt(camera);
}
