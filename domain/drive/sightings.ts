import {
  bearingDeg,
  M_PER_DEG_LAT,
  metresPerDegLng,
  RAD_PER_DEG,
  type Point,
} from '../geo/sphere';
import type { Check } from '../records/check';
import { flatMetres } from '../geo/flatMetres';
import { canWarn, type Scene } from './scene';

/** A check as seen from the car. */
export interface Sighting {
  check: Check;
  distanceM: number;
  bearingDeg: number;
}

export const sight = (car: Point, check: Check): Sighting => ({
  check,
  distanceM: flatMetres(car, check),
  bearingDeg: bearingDeg(car, check),
});

/** The watched checks within `rangeM` and `coneDeg` of the course, nearest first. */
export function sightAhead(
  checks: readonly Check[],
  scene: Scene,
  rangeM: number,
  coneDeg: number,
): Sighting[] {
  const { lat, lng, courseDeg } = scene.car;
  if (courseDeg === null || checks.length === 0) {
    return [];
  }
  // This runs over every nearby check at every fix, so it does without angles.
  const lngScale = metresPerDegLng(lat);
  const courseEast = Math.sin(courseDeg * RAD_PER_DEG);
  const courseNorth = Math.cos(courseDeg * RAD_PER_DEG);
  const coneShare = Math.cos(coneDeg * RAD_PER_DEG);
  const rangeSquared = rangeM * rangeM;
  const isAhead = (check: Check) => {
    const east = (check.lng - lng) * lngScale;
    const north = (check.lat - lat) * M_PER_DEG_LAT;
    const squared = east * east + north * north;
    return (
      squared <= rangeSquared &&
      east * courseEast + north * courseNorth >=
        coneShare * Math.sqrt(squared) &&
      canWarn(check, scene)
    );
  };
  return checks
    .filter(isAhead)
    .map(check => sight(scene.car, check))
    .sort((a, b) => a.distanceM - b.distanceM);
}
