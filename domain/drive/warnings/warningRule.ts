import { KMH_PER_MPS } from '../../geo/fix';
import { angleBetweenDeg } from '../../geo/sphere';
import { isJustBeyondTurn, sightAlongRoad } from '../alongRoad';
import type { Motion } from '../drive.types';
import type { Scene } from '../scene';
import { sightAhead, type Sighting } from '../sightings';
import { LONGEST_WARNING_M } from '../surroundings';

const CONE_DEG = 45;
const ALL_ROUND_DEG = 180;
const CRAWLING_KMH = 20;
const AUTOMATIC = { leadSeconds: 20, leastM: 300, mostM: LONGEST_WARNING_M };

/** Judged in whole km/h, as the Dashboard shows it. */
export const isCrawling = ({ speedKmh }: Motion) =>
  Math.round(speedKmh ?? 0) <= CRAWLING_KMH;

function rangeM({ car, settings }: Scene): number {
  if (settings.warnDistanceM !== 'auto') {
    return settings.warnDistanceM;
  }
  const leadM = ((car.speedKmh ?? 0) / KMH_PER_MPS) * AUTOMATIC.leadSeconds;
  return Math.min(AUTOMATIC.mostM, Math.max(AUTOMATIC.leastM, leadM));
}

/** The checks close enough to warn of, ahead or round a bend; nearest first. */
export function checksInRange(scene: Scene): Sighting[] {
  const { nearby, match, car } = scene;
  const withinM = rangeM(scene);
  if (!match) {
    return sightAhead(nearby.close, scene, withinM, CONE_DEG);
  }
  return sightAhead(nearby.close, scene, withinM, ALL_ROUND_DEG).filter(
    ({ check, bearingDeg }) =>
      angleBetweenDeg(bearingDeg, car.courseDeg ?? bearingDeg) <= CONE_DEG ||
      (sightAlongRoad(check, scene)?.distanceM ?? Infinity) <= withinM ||
      isJustBeyondTurn(check, scene),
  );
}
