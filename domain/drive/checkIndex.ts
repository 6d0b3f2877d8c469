import KDBush from 'kdbush';
import { M_PER_DEG_LAT, metresPerDegLng, type Point } from '../geo/sphere';
import type { Check } from '../records/check';

/** Without a JIT, scanning the library's default of 64 costs more than it saves. */
const LEAF_SIZE = 16;

export interface CheckIndex {
  checks: readonly Check[];
  tree: KDBush;
}

/** Indexes the checks that can warn; a section is found by its start. */
export function indexChecks(all: readonly Check[]): CheckIndex {
  const checks = all.filter(({ type }) => type !== 'local');
  const tree = new KDBush(checks.length, LEAF_SIZE);
  for (const { lng, lat } of checks) {
    tree.add(lng, lat);
  }
  return { checks, tree: tree.finish() };
}

export const areSameIndexes = (
  a: readonly CheckIndex[],
  b: readonly CheckIndex[],
) =>
  a.length === b.length && a.every((index, position) => index === b[position]);

/** The checks in the square that reaches `reachM` to each side of a point. */
export function checksAround(
  { checks, tree }: CheckIndex,
  { lat, lng }: Point,
  reachM: number,
): Check[] {
  const latReach = reachM / M_PER_DEG_LAT;
  const lngReach = reachM / metresPerDegLng(lat);
  return tree
    .range(lng - lngReach, lat - latReach, lng + lngReach, lat + latReach)
    .map(position => checks[position] as Check);
}
