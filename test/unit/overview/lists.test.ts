import fc from 'fast-check';
import { madeUpChecks } from '../../../dev/seed/madeUpChecks';
import { pointAt } from '../../../domain/geo/sphere';
import { clearing, filterChecks } from '../../../domain/lists/filters';
import { sortByRanks } from '../../../domain/lists/sortByRanks';
import { orderOf, sortChecks } from '../../../domain/lists/sorting';
import {
  firstNonRoadIn,
  typedRoadsField,
} from '../../../domain/lists/typedRoads';
import { LIST_SORTS } from '../../../domain/preferences/preferences';
import { aMobileCheck, MORNING, ON_THE_A2 } from '../../support/checks';

describe('sorting', () => {
  const inOrder = {
    date: [
      { reportedAt: MORNING + 1000 },
      { number: 9 },
      { number: 8 },
      { reportedAt: 0 },
    ],
    road: [
      { roadNumber: 'A2', hectometre: 9.9 },
      { roadNumber: 'A2', hectometre: 999.9 },
      { roadNumber: 'A2' },
      { roadNumber: 'A10', hectometre: 0 },
      { roadNumber: 'N11' },
      { roadNumber: 'N201' },
      { roadNumber: 'S100' },
      { province: 'Drenthe' },
      { province: 'Zeeland' },
    ],
    number: [
      { numberDay: '2027-01-10', number: 310 },
      { number: 2 },
      { number: 10 },
    ],
    nearest: [5, 900, 901.5, 250_000].map(metres =>
      pointAt(ON_THE_A2, metres, metres),
    ),
  };

  test.each(LIST_SORTS)('by %s', sort => {
    const checks = inOrder[sort].map(fields => aMobileCheck(fields));
    expect(sortChecks([...checks].reverse(), sort, ON_THE_A2)).toEqual(checks);
  });

  test.each(LIST_SORTS)(
    'by %s does not depend on the order of arrival',
    sort => {
      const checks = madeUpChecks(1000, { now: MORNING }).filter(
        ({ type }) => type === 'mobile',
      );
      const sorted = sortChecks(checks, sort, ON_THE_A2);
      expect(sortChecks([...checks].reverse(), sort, ON_THE_A2)).toEqual(
        sorted,
      );
    },
  );

  test('packed ranks give the order of a plain comparison', () => {
    const rank = fc.oneof(fc.integer({ min: -2, max: 2 }), fc.integer());
    fc.assert(
      fc.property(fc.array(fc.tuple(rank, rank), { size: 'medium' }), pairs => {
        expect(sortByRanks(pairs, [pair => pair[0], pair => pair[1]])).toEqual(
          [...pairs].sort((a, b) => a[0] - b[0] || a[1] - b[1]),
        );
      }),
      { seed: 4 },
    );
  });

  test.each([
    ['mobile', true, 'nearest'],
    ['mobile', false, 'date'],
    ['fixed', true, 'nearest'],
    ['fixed', false, 'road'],
    ['section', true, 'nearest'],
    ['section', false, 'road'],
    ['local', true, 'nearest'],
    ['local', false, 'province'],
  ])(
    'with Nearest chosen, %s (position: %s) is sorted by %s',
    (type, hasPosition, order) => {
      expect(orderOf(type, 'nearest', hasPosition)).toBe(order);
    },
  );
});

describe('filtering', () => {
  const checks = [
    aMobileCheck({ roadNumber: 'A12' }),
    aMobileCheck({ roadNumber: 'A1' }),
    aMobileCheck(),
    aMobileCheck({ roadNumber: 'A12', province: 'Gelderland' }),
  ];

  test.each([
    ['mobile', 1],
    ['fixed', 3],
    ['section', 4],
    ['local', 4],
  ])('Utrecht and A12 leave %s the first %i', (type, count) => {
    const filters = { provinces: ['Utrecht'], roadFilter: ['A12'] };
    expect(filterChecks(checks, type, filters)).toEqual(checks.slice(0, count));
  });

  test('no filter means all', () => {
    expect(
      filterChecks(checks, 'mobile', { provinces: [], roadFilter: [] }),
    ).toBe(checks);
  });

  test('clearing the provinces keeps the roads', () => {
    expect(clearing(['provinces'])).toStrictEqual({ provinces: [] });
  });
});

describe('typed roads', () => {
  test('any roads, spelt and separated in any usual way, are all read', () => {
    const typedRoad = fc.tuple(
      fc.constantFrom(...'AaNnSs'),
      fc.constantFrom('', ' ', '-'),
      fc.integer({ min: 1, max: 999 }),
      fc.constantFrom(
        '',
        ' ',
        ',',
        ' , ',
        '; ',
        '/',
        '. ',
        ' en ',
        ' and ',
        '\n',
      ),
    );
    fc.assert(
      fc.property(fc.array(typedRoad), roads => {
        expect(typedRoadsField.parse(`${roads.flat().join('')}a2`)).toEqual([
          ...roads.map(([letter, , number]) => letter.toUpperCase() + number),
          'A2',
        ]);
      }),
      { seed: 4 },
    );
  });

  test.each([
    ['a2, E35', 'E35'],
    ['A1234', 'A1234'],
    ['a2, 12', '12'],
    ['a2 12', 'a2 12'],
    ['Utrecht', 'Utrecht'],
  ])('"%s" is refused because of "%s"', (typed, culprit) => {
    expect(typedRoadsField.safeParse(typed).success).toBe(false);
    expect(firstNonRoadIn(typed)).toBe(culprit);
  });
});
