import { metresBetween } from '../../geo/sphere';
import type { Check } from '../../records/check';
import type { Scene } from '../scene';
import { isBackOnCourse, type Encounter } from './encounter';
import { mayFaceCar } from './rightSide';
import { checksInRange } from './warningRule';

/** Checks of one type this close together, as at a junction, sound as one. */
const NEIGHBOUR_M = 150;

const speaksFor = (neighbour: Encounter, check: Check) =>
  neighbour.wasAnnounced &&
  neighbour.check.type === check.type &&
  (neighbour.isShown || neighbour.distanceM <= NEIGHBOUR_M) &&
  metresBetween(neighbour.check, check) <= NEIGHBOUR_M;

/** A check warns once per approach, and once more if quiet turns full. */
export function raiseWarnings(
  before: readonly Encounter[],
  scene: Scene,
): { encounters: readonly Encounter[]; raised: Encounter[] } {
  let encounters = before;
  const raised: Encounter[] = [];
  const replace = (known: Encounter | undefined, encounter: Encounter) => {
    encounters = encounters.filter(other => other !== known).concat(encounter);
  };
  for (const sighting of checksInRange(scene)) {
    const { check, distanceM } = sighting;
    const known = encounters.find(other => other.check.id === check.id);
    const isFull = known?.level === 'full' || mayFaceCar(sighting, scene.car);
    const level = isFull ? 'full' : 'quiet';
    if (known?.level !== level) {
      const encounter: Encounter = {
        check,
        level,
        wasAnnounced:
          isFull && !encounters.some(other => speaksFor(other, check)),
        isShown: true,
        distanceM,
        closestM: distanceM,
      };
      raised.push(encounter);
      replace(known, encounter);
    } else if (isBackOnCourse(known)) {
      replace(known, { ...known, check, isShown: true });
    }
  }
  return { encounters, raised };
}
