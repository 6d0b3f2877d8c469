import { sightAlongRoad, type RoadSighting } from './alongRoad';
import type { Approach } from './drive.types';
import { limitsOf } from './limits';
import type { Scene } from './scene';

/** On the car's road, a check is as far as the road is long, and has its limit. */
export function approachTo(
  seen: RoadSighting | Omit<RoadSighting, 'road'>,
  ownLimitsKmh: number[],
  scene: Scene,
): Approach {
  const onRoad = 'road' in seen ? seen : sightAlongRoad(seen.check, scene);
  return {
    check: seen.check,
    distanceM: (onRoad ?? seen).distanceM,
    limitsKmh:
      onRoad && ownLimitsKmh.length === 0
        ? limitsOf([onRoad.road], scene.now)
        : ownLimitsKmh,
  };
}
