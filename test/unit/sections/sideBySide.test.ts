import { commutesIn } from '../../../dev/bench/sections/commute';
import { generatedRegion } from '../../../dev/bench/sections/generatedRegion';
import { faultsOn } from '../../../dev/bench/sections/score';
import { seededRandom } from '../../../dev/drives/random';
import { buildNetwork } from '../../../domain/roads/buildNetwork';
import { aTracedSection, north } from '../../support/road';
import { along, drive, inTurn } from '../warnings/driving';

const through = stops => stops.map(([northM, eastM]) => north(northM, eastM));
const MAIN = [
  [-2000, 0],
  [-400, 0],
  [3400, 0],
  [4000, 0],
];
const PARALLEL = [
  [-400, 0],
  [-250, 17],
  [3250, 17],
  [3400, 0],
];
const VIA_PARALLEL = [MAIN[0], ...PARALLEL, MAIN[3]];

const ROADS = buildNetwork(
  [MAIN, PARALLEL].map((stops, index) => ({
    kind: 'motorway',
    number: 'A12',
    isOneWay: true,
    speedLimit: index ? 80 : 100,
    points: through(stops),
  })),
);

const SECTIONS = [
  aTracedSection([north(0), north(3000)], { id: 'main' }),
  aTracedSection([north(50, 17), north(1500, 17)], {
    id: 'first',
    speedLimit: 80,
  }),
  aTracedSection([north(1500, 17), north(2700, 17)], {
    id: 'second',
    speedLimit: 80,
  }),
];

const limitsShown = views =>
  inTurn(views, view => view.section?.limitsKmh.join());
const ids = events => events.map(({ check }) => check.id);
const sounded = warnings => warnings.filter(({ announce }) => announce);

describe('without a road pack', () => {
  test.each([
    [78, { overKmh: 0, isWithinLimit: true }],
    [98, { overKmh: 0, isWithinLimit: false }],
    [110, { overKmh: 10, isWithinLimit: false }],
  ])(
    'both limits hold to the end, and %d km/h is judged by both',
    (kmh, verdict) => {
      const { views, warnings, chainEnds, speedings } = drive(
        along(MAIN, { kmh }),
        SECTIONS,
      );
      expect(limitsShown(views)).toEqual([null, '80,100', null]);
      expect(sounded(warnings)).toMatchObject([{ limitsKmh: [80, 100] }]);
      expect(speedings).toHaveLength(verdict.overKmh ? 1 : 0);
      expect(chainEnds).toMatchObject([verdict]);
    },
  );

  test('a burst within a shorter section beside the car’s own accuses nobody', () => {
    const kmh = metres => (metres < 3500 ? 88 : 108);
    expect(drive(along(MAIN, { kmh }), SECTIONS).chainEnds).toMatchObject([
      { check: { id: 'main' }, overKmh: 0 },
    ]);
  });
});

describe('with a road pack, the split that the car took decides', () => {
  test('for the main carriageway', () => {
    const { views, warnings, results, chainEnds } = drive(
      along(MAIN, { kmh: 98 }),
      SECTIONS,
      {},
      ROADS,
    );
    expect(sounded(warnings)).toMatchObject([{ limitsKmh: [100] }]);
    expect(limitsShown(views)).toEqual([null, '100', null]);
    expect(ids(results)).toEqual(['main']);
    expect(chainEnds).toMatchObject([{ isWithinLimit: true }]);
  });

  test('for the parallel one, whose limit is then said too', () => {
    const { views, warnings, joins, results, chainEnds } = drive(
      along(VIA_PARALLEL, { kmh: 98 }),
      SECTIONS,
      {},
      ROADS,
    );
    expect([...sounded(warnings), ...joins]).toMatchObject([
      { limitsKmh: [100] },
      { limitsKmh: [80] },
    ]);
    expect(limitsShown(views).slice(-2)).toEqual(['80', null]);
    expect(ids(results)).toEqual(['first', 'second']);
    expect(chainEnds).toMatchObject([{ overKmh: 18 }]);
  });

  test('also when a poor receiver drifts right over to the other one', () => {
    const drifting = [
      MAIN[0],
      [300, 0],
      [500, 21],
      [1000, 21],
      [1200, 0],
      MAIN[3],
    ];
    const fixes = along(drifting, { kmh: 98 }).map(fix => ({
      ...fix,
      accuracyM: fix.alongM > 2300 ? 14 : 5,
    }));
    const { views, results } = drive(fixes, SECTIONS, {}, ROADS);
    expect(limitsShown(views)).toEqual([null, '100', null]);
    expect(ids(results)).toEqual(['main']);
  });

  test('but a restart between them leaves both possible', () => {
    const { views, speedings } = drive(
      along(
        [
          [500, 8],
          [1400, 8],
        ],
        { kmh: 98 },
      ),
      SECTIONS,
      {},
      ROADS,
    );
    expect(limitsShown(views)).toEqual(['80,100']);
    expect(speedings).toEqual([]);
  });
});

test('a car that passes the end on a slip road gets no result', () => {
  const slip = [
    [2000, 0],
    [2200, 28],
    [3200, 28],
    [3400, 0],
  ];
  const roads = buildNetwork(
    [[MAIN[0], slip[0], slip[3], MAIN[3]], slip].map(stops => ({
      number: 'A12',
      isOneWay: true,
      isSlipRoad: stops === slip,
      points: through(stops),
    })),
  );
  const resultsOf = stops =>
    ids(drive(along(stops), [SECTIONS[0]], {}, roads).results);
  expect(resultsOf(MAIN)).toEqual(['main']);
  expect(resultsOf([MAIN[0], ...slip, MAIN[3]])).toEqual([]);
});

test('noisy commutes hear no end at a join, and get no result for another carriageway', () => {
  const random = seededRandom(1);
  const { roads, sections } = generatedRegion(1, random);
  const region = { roads, sections: sections.slice(0, 16) };
  const faults = commutesIn(region, random).map(commute =>
    faultsOn(commute, region),
  );
  expect(faults.length).toBeGreaterThan(5);
  expect(faults.flatMap(({ earlyEnds }) => earlyEnds)).not.toContain(true);
  expect(faults.flatMap(({ strayResults }) => strayResults)).not.toContain(
    true,
  );
});
