import { sightAlongRoad } from '../alongRoad';
import type { DriveEvent } from '../drive.types';
import { currentRecord, type Scene } from '../scene';
import { isPassed, mayWarnAgain, remeasure, type Encounter } from './encounter';

/** Counts warnings down, ends those passed or withdrawn, and re-arms far ones. */
export function followEncounters(
  before: readonly Encounter[],
  scene: Scene,
): { encounters: Encounter[]; events: DriveEvent[] } {
  const encounters: Encounter[] = [];
  const events: DriveEvent[] = [];
  for (const known of before) {
    const encounter = remeasure(known, scene.leg);
    if (
      encounter.isShown &&
      isPassed(encounter, scene.car) &&
      !sightAlongRoad(known.check, scene)
    ) {
      const { check, level, closestM } = encounter;
      events.push({ kind: 'passed', check, level, closestM });
      encounter.isShown = false;
    } else if (encounter.isShown) {
      const current = currentRecord(known.check, scene);
      encounter.check = current ?? known.check;
      encounter.isShown = current !== null;
    }
    if (!mayWarnAgain(encounter, scene.sureLegs)) {
      encounters.push(encounter);
    }
  }
  return { encounters, events };
}
