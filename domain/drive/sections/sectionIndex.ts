import { chainsOf, type Chain, type ChainMember } from '../../checks/chains';
import { lineOf } from '../../checks/sectionLine';
import { flatMetres } from '../../geo/flatMetres';
import { indexPoints, positionsAround } from '../../geo/pointIndex';
import type { Point } from '../../geo/sphere';
import { memoise } from '../../utils/memoise';
import type { CheckIndex } from '../checkIndex';

/** A section, with its place in its chain. */
export interface Part extends ChainMember {
  chain: Chain;
}

/** A section is found by its start, which lies at most the longest one away. */
const partsIn = memoise(({ checks }: CheckIndex) => {
  const sections = checks.filter(({ type }) => type === 'section');
  const chains = chainsOf(sections);
  const parts = sections.map(({ id }): Part => {
    const chain = chains.get(id) as Chain;
    return { ...(chain.members.get(id) as ChainMember), chain };
  });
  return {
    parts,
    byId: new Map(parts.map(part => [part.check.id, part])),
    starts: indexPoints(sections),
    longestM: sections.reduce(
      (most, check) => Math.max(most, lineOf(check).lengthM),
      0,
    ),
  };
});

export const findPart = (indexes: readonly CheckIndex[], id: string) =>
  indexes.map(index => partsIn(index).byId.get(id)).find(Boolean);

/** The sections of which some stretch may lie within reach. */
export function partsAround(
  index: CheckIndex,
  centre: Point,
  reachM: number,
): Part[] {
  const { parts, starts, longestM } = partsIn(index);
  return positionsAround(starts, centre, longestM + reachM)
    .sort((a, b) => a - b)
    .map(position => parts[position] as Part)
    .filter(
      ({ check }) =>
        flatMetres(centre, check) <= lineOf(check).lengthM + reachM,
    );
}
