import {
  indexPoints,
  positionsAround,
  type PointIndex,
} from '../geo/pointIndex';
import type { Point } from '../geo/sphere';
import type { Check } from '../records/check';

export interface CheckIndex {
  checks: readonly Check[];
  tree: PointIndex;
}

/** Indexes the checks that can warn; a section is found by its start. */
export function indexChecks(all: readonly Check[]): CheckIndex {
  const checks = all.filter(({ type }) => type !== 'local');
  return { checks, tree: indexPoints(checks) };
}

export const areSameIndexes = (
  a: readonly CheckIndex[],
  b: readonly CheckIndex[],
) =>
  a.length === b.length && a.every((index, position) => index === b[position]);

/** The checks in the square that reaches `reachM` to each side of a point. */
export const checksAround = (
  { checks, tree }: CheckIndex,
  centre: Point,
  reachM: number,
) =>
  positionsAround(tree, centre, reachM).map(
    position => checks[position] as Check,
  );
