import type { Check } from '../records/check';
import { mayBeOffRoad, sightAlongRoad, type RoadSighting } from './alongRoad';
import { currentRoad } from './currentRoad';
import type { Approach } from './drive.types';
import { limitsOf } from './limits';
import type { Scene } from './scene';

/** A driver who passes an exit by is not too fast for the camera on it. */
function withFasterRoad(check: Check, limitsKmh: number[], scene: Scene) {
  const isInDoubt = check.type !== 'section' && mayBeOffRoad(check, scene);
  const roadKmh = (isInDoubt && currentRoad(scene)?.limitsKmh) || [];
  return limitsKmh.concat(roadKmh.filter(kmh => kmh > Math.max(...limitsKmh)));
}

/** On the car's road, a check is as far as the road is long, and has its limit. */
export function approachTo(
  seen: RoadSighting | Omit<RoadSighting, 'road'>,
  ownLimitsKmh: number[],
  scene: Scene,
): Approach {
  const { check } = seen;
  const onRoad = 'road' in seen ? seen : sightAlongRoad(check, scene);
  const limitsKmh =
    onRoad && ownLimitsKmh.length === 0
      ? limitsOf([onRoad.road], scene.now)
      : ownLimitsKmh;
  return {
    check,
    distanceM: (onRoad ?? seen).distanceM,
    limitsKmh:
      'road' in seen || limitsKmh.length === 0
        ? limitsKmh
        : withFasterRoad(check, limitsKmh, scene),
  };
}
