import { KMH_PER_MPS } from '../../geo/fix';
import type { Motion } from '../drive.types';
import type { Scene } from '../scene';
import { sightAhead } from '../sightings';
import { LONGEST_WARNING_M } from '../surroundings';

const CONE_DEG = 45;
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

/** The checks close enough ahead to warn of, nearest first. */
export const checksInRange = (scene: Scene) =>
  sightAhead(scene.nearby.close, scene, rangeM(scene), CONE_DEG);
