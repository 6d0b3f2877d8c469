import type { Point } from '../geo/sphere';
import type { Check } from '../records/check';
import { flatMetres } from '../geo/flatMetres';
import { areSameIndexes, checksAround, type CheckIndex } from './checkIndex';
import { partsAround, type Part } from './sections/sectionIndex';

/** How far ahead the Dashboard looks. */
export const HORIZON_M = 3000;
export const LONGEST_WARNING_M = 1000;
const REFRESH_AFTER_M = 400;
/** After a tunnel, a section may have begun this far back. */
const LONGEST_TUNNEL_M = 12_000;

/** The checks around the car, kept so that most fixes need no search. */
export interface Surroundings {
  centre: Point;
  indexes: readonly CheckIndex[];
  checks: readonly Check[];
  /** Those of them that may come within warning distance before a refresh. */
  close: readonly Check[];
  /** The sections that the car may be in, or come into. */
  parts: readonly Part[];
}

export function surroundingsAt(
  known: Surroundings | null,
  centre: Point,
  indexes: readonly CheckIndex[],
): Surroundings {
  const movedM = known ? flatMetres(known.centre, centre) : 0;
  if (
    known &&
    movedM < REFRESH_AFTER_M &&
    areSameIndexes(known.indexes, indexes)
  ) {
    return known;
  }
  const reachM = HORIZON_M + REFRESH_AFTER_M;
  const partsReachM = LONGEST_WARNING_M + Math.min(movedM, LONGEST_TUNNEL_M);
  const checks = indexes.flatMap(index => checksAround(index, centre, reachM));
  return {
    centre,
    indexes,
    checks,
    close: checks.filter(
      check => flatMetres(centre, check) <= LONGEST_WARNING_M + REFRESH_AFTER_M,
    ),
    parts: indexes.flatMap(index => partsAround(index, centre, partsReachM)),
  };
}
