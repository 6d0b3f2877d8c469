import type { Check } from '../../records/check';
import { checksRoundLoop, mayBeForCar } from '../relevance';
import type { Scene } from '../scene';
import type { Sighting } from '../sightings';
import { isBackOnCourse, type Encounter } from './encounter';
import { neighboursOf, speaksFor } from './neighbours';
import { checksInRange, isCrawling } from './warningRule';

const encounterOf = ({ id }: Check, encounters: readonly Encounter[]) =>
  encounters.find(({ check }) => check.id === id);

export const including = (others: readonly Encounter[], encounter: Encounter) =>
  others
    .filter(({ check }) => check.id !== encounter.check.id)
    .concat(encounter);

function encounterWith(
  { check, distanceM }: Sighting,
  level: Encounter['level'],
  others: readonly Encounter[],
  scene: Scene,
): Encounter {
  const wasAnnounced =
    level === 'full' && !others.some(other => speaksFor(other, check));
  return {
    check,
    level,
    wasAnnounced,
    neighbours: wasAnnounced ? neighboursOf(check, scene) : [],
    isShown: true,
    distanceM,
    closestM: distanceM,
  };
}

/** Checks that warned quietly, and that the road is now looping round to. */
const quietOnLoop = (encounters: readonly Encounter[], scene: Scene) =>
  encounters.length === 0
    ? []
    : checksRoundLoop(scene).filter(
        ({ check }) => encounterOf(check, encounters)?.level === 'quiet',
      );

/** A check warns once per approach, and once more if quiet turns full. */
export function raiseWarnings(
  before: readonly Encounter[],
  scene: Scene,
): { encounters: readonly Encounter[]; raised: Encounter[] } {
  let encounters = before;
  const raised: Encounter[] = [];
  if (scene.nearby.close.length === 0 || isCrawling(scene.car)) {
    return { encounters, raised };
  }
  const onLoop = quietOnLoop(before, scene);
  for (const sighting of onLoop.concat(checksInRange(scene))) {
    const known = encounterOf(sighting.check, encounters);
    const isFull =
      known?.level === 'full' ||
      onLoop.includes(sighting) ||
      mayBeForCar(sighting, scene);
    const level = isFull ? 'full' : 'quiet';
    if (known?.level !== level) {
      const encounter = encounterWith(sighting, level, encounters, scene);
      raised.push(encounter);
      encounters = including(encounters, encounter);
    } else if (isBackOnCourse(known)) {
      encounters = including(encounters, { ...known, isShown: true });
    }
  }
  return { encounters, raised };
}
