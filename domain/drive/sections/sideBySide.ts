import { endTogether, SAME_GANTRY_M } from '../../checks/chains';
import { flatMetres } from '../../geo/flatMetres';
import type { Check } from '../../records/check';
import { memoise } from '../../utils/memoise';
import { areOnMap, isJustBeyondTurn, sightAlongRoad } from '../alongRoad';
import { limitsOf } from '../limits';
import { entryDeg, leadsInto } from '../relevance';
import { canWarn, type Scene } from '../scene';
import type { Run } from './run';
import type { Part } from './sectionIndex';

// A car is in one section at a time, but GPS alone cannot tell a main
// carriageway from the parallel one, or from a slip road.

export const isSamePart = (a: Part, b: Part) => a.check.id === b.check.id;

export const follows = (later: Part, earlier: Part) =>
  later.before.some(({ id }) => id === earlier.check.id) ||
  earlier.onward.some(({ id }) => id === later.check.id);

/** Could the car be in either, rather than in one after the other? */
export const areRivals = (a: Part, b: Part) =>
  !isSamePart(a, b) && !follows(a, b) && !follows(b, a);

const lastDoubtAt = ({ entry, misfitAt }: Run) => (entry ? misfitAt : Infinity);

/** Of two ways in to one end, such as by a slip road, the car took the other. */
const cameOtherWay = (run: Run, other: Run) =>
  lastDoubtAt(other) < lastDoubtAt(run) &&
  run.part.chain.members.has(other.part.check.id) &&
  endTogether(run.part.check, other.part.check);

/** The runs that the car may really be in: the most trusted, then the oldest, first. */
export const likelyRuns = memoise((runs: readonly Run[]): readonly Run[] => {
  const trusted = runs.filter(({ trust }) => trust > 0);
  return trusted
    .filter(run => !trusted.some(other => cameOtherWay(run, other)))
    .sort((a, b) => b.trust - a.trust);
});

const startsBeside = (section: Check, other: Check) =>
  other.type === 'section' &&
  other.id !== section.id &&
  flatMetres(section, other) <= SAME_GANTRY_M &&
  leadsInto(other, entryDeg(section));

const mayLieAhead = (section: Check, scene: Scene) =>
  !areOnMap(section, scene) ||
  sightAlongRoad(section, scene) !== null ||
  isJustBeyondTurn(section, scene);

/** The sections at the same gantry that the car may enter instead. */
export const startingBeside = (section: Check, scene: Scene) =>
  scene.nearby.checks.filter(
    other =>
      startsBeside(section, other) &&
      canWarn(other, scene) &&
      mayLieAhead(other, scene),
  );

/** The limits at a check ahead: for a section, of each that the car may be in there. */
export function limitsAhead(
  check: Check,
  runs: readonly Run[],
  scene: Scene,
  neighbours: readonly Check[] = [],
): number[] {
  if (check.type !== 'section') {
    return limitsOf([check].concat(neighbours), scene.now);
  }
  const beyondM = flatMetres(scene.car, check) + SAME_GANTRY_M;
  const continuing = likelyRuns(runs)
    .filter(run => run.standing !== 'found' && run.remainingM > beyondM)
    .map(run => run.part.check);
  const beside = startingBeside(check, scene);
  const own = beside.length === 0 || mayLieAhead(check, scene) ? [check] : [];
  return limitsOf(own.concat(beside, continuing), scene.now);
}
