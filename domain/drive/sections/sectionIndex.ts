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

const sectionsIn = memoise(({ checks }: CheckIndex) =>
  checks.filter(({ type }) => type === 'section'),
);

const chainsIn = memoise((index: CheckIndex) => chainsOf(sectionsIn(index)));

/** A section is found by its start, which lies at most the longest one away. */
const startsIn = memoise((index: CheckIndex) => {
  const sections = sectionsIn(index);
  const tree = indexPoints(sections);
  const longestM = sections.reduce(
    (most, check) => Math.max(most, lineOf(check).lengthM),
    0,
  );
  return (centre: Point, reachM: number) =>
    positionsAround(tree, centre, longestM + reachM)
      .sort((a, b) => a - b)
      .flatMap(position => sections[position] ?? []);
});

function partIn(index: CheckIndex, id: string): Part[] {
  const chain = chainsIn(index).get(id);
  const member = chain?.members.get(id);
  return chain && member ? [{ ...member, chain }] : [];
}

export const findPart = (indexes: readonly CheckIndex[], id: string) =>
  indexes.flatMap(index => partIn(index, id))[0];

/** The sections of which some stretch may lie within reach. */
export const partsAround = (
  index: CheckIndex,
  centre: Point,
  reachM: number,
): Part[] =>
  startsIn(index)(centre, reachM)
    .filter(
      check => flatMetres(centre, check) <= lineOf(check).lengthM + reachM,
    )
    .flatMap(({ id }) => partIn(index, id));
