import type { Check } from '../../records/check';
import { flatMetres } from '../../geo/flatMetres';
import { limitsOf } from '../limits';
import { entryDeg, leadsInto } from '../relevance';
import { canWarn, type Scene } from '../scene';
import { metresLeft, type Run } from './run';

/** Starts and ends this close together stand at the same gantry. */
export const SAME_GANTRY_M = 150;

const startsBeside = (section: Check, other: Check) =>
  other !== section &&
  flatMetres(section, other) <= SAME_GANTRY_M &&
  leadsInto(other, entryDeg(section));

/**
 * The limits at a check ahead. GPS cannot tell a main carriageway from the
 * parallel one, so a section also has the limits of those that run beside it.
 */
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
  const continuing = runs
    .filter(run => metresLeft(run, scene) > beyondM)
    .map(run => run.check);
  const starting = scene.nearby.sections.filter(
    other => startsBeside(check, other) && canWarn(other, scene),
  );
  return limitsOf([check, ...continuing, ...starting], scene.now);
}
