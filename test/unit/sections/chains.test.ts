import fc from 'fast-check';
import { chainsOf, partNumber } from '../../../domain/checks/chains';
import { onePerChain } from '../../../domain/lists/chainRows';
import { aSection, aTracedSection, north } from '../../support/road';

const part = (id, fromM, toM, fields = {}) =>
  aSection(fromM, toM, { id, ...fields });

const ways = sections =>
  [...new Set(chainsOf(sections).values())]
    .map(({ parts }) => parts.map(({ id }) => id).join(''))
    .sort();

test('adjoining parts are one chain, in driving order however they are listed', () => {
  const parts = [
    part('A', 0, 3000),
    part('B', 3000, 4000),
    part('C', 4100, 9000),
    part('D', 8950, 12_000),
  ];
  fc.assert(
    fc.property(fc.shuffledSubarray(parts, { minLength: 4 }), listed => {
      expect(ways(listed)).toEqual(['ABCD']);
    }),
    { seed: 1, numRuns: 20 },
  );
  expect(chainsOf(parts).get('C')!.lengthM).toBeCloseTo(11_950, -1);
});

test.each([
  ['the way back', part('B', 3000, 0)],
  ['one that starts 800 m on', part('B', 3800, 6000)],
  ['the parallel carriageway', part('B', 0, 3000, { eastM: 17 })],
])('%s is a chain of its own', (_, other) => {
  expect(ways([part('A', 0, 3000), other])).toEqual(['A', 'B']);
});

test('two carriageways under the same gantries stay apart', () => {
  expect(
    ways([
      part('A', 0, 2000),
      part('B', 2000, 4000),
      part('C', 0, 2000, { eastM: 17 }),
      part('D', 2000, 4000, { eastM: 17 }),
    ]),
  ).toEqual(['AB', 'CD']);
});

test('a section from or to a slip road belongs to the chain, and adds no length', () => {
  const on = aTracedSection([north(2600, 25), north(4000)], { id: 'on' });
  const off = aTracedSection([north(0), north(900, 25)], { id: 'off' });
  const sections = [on, off, part('A', 0, 2000), part('B', 2000, 4000)];
  expect(ways(sections)).toEqual(['AB']);
  const chain = chainsOf(sections).get('on')!;
  expect([off, on].map(each => partNumber(chain, each))).toEqual([1, 2]);
});

test('a ring road is driven once round', () => {
  const corner = (step: number) =>
    north(
      3000 * Math.sin((step * Math.PI) / 4),
      3000 * Math.cos((step * Math.PI) / 4),
    );
  const ring = [...'ABCDEFGH'].map((id, step) =>
    aTracedSection([corner(step), corner(step + 1)], { id }),
  );
  expect(ways(ring)).toEqual(['ABCDEFGH']);
});

test('in the List a chain is one row: its first part, or else the nearest', () => {
  const sections = [
    part('B', 3000, 6000),
    part('A', 0, 3000),
    part('C', 7000, 9000),
  ];
  const rows = (found, from) =>
    onePerChain(found, chainsOf(sections), from).map(({ id }) => id);
  expect(rows(sections, null)).toEqual(['A', 'C']);
  expect(rows(sections, north(5000))).toEqual(['B', 'C']);
  expect(rows(sections.slice(0, 1), null)).toEqual(['B']);
});
