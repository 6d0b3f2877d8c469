import { KMH_PER_MPS } from '../../geo/fix';
import type { WarnDistance } from '../drive.types';
import type { Scene } from '../scene';
import { sightAhead, type Sighting } from '../sightings';

const CONE_DEG = 45;
const SILENT_UP_TO_KMH = 20;
const AUTOMATIC = { leadSeconds: 20, leastM: 300, mostM: 1000 };

function rangeM(setting: WarnDistance, speedKmh: number): number {
  if (setting !== 'auto') {
    return setting;
  }
  const leadM = (speedKmh / KMH_PER_MPS) * AUTOMATIC.leadSeconds;
  return Math.min(AUTOMATIC.mostM, Math.max(AUTOMATIC.leastM, leadM));
}

/** The checks close enough ahead to warn of, nearest first. */
export function checksInRange(scene: Scene): Sighting[] {
  // Whole km/h, as the Dashboard shows it.
  const speedKmh = Math.round(scene.car.speedKmh ?? 0);
  if (speedKmh <= SILENT_UP_TO_KMH) {
    return [];
  }
  const { warnDistanceM } = scene.settings;
  return sightAhead(scene, rangeM(warnDistanceM, speedKmh), CONE_DEG);
}
