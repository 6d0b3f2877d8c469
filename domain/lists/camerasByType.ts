import type { CameraType, Check } from '../records/check';

export function camerasByType(cameras: readonly Check[]) {
  const groups: Record<CameraType, Check[]> = {
    fixed: [],
    section: [],
    local: [],
  };
  cameras.forEach(camera => groups[camera.type as CameraType].push(camera));
  return groups;
}
