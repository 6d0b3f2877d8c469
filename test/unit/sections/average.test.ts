import { aCamera, MORNING } from '../../support/checks';
import { aSection, north } from '../../support/road';
import {
  along,
  drive,
  expectBetween,
  inTurn,
  withoutMotion,
} from '../warnings/driving';

const sectionsShown = views => inTurn(views, view => view.section?.check.id);
const averages = results =>
  results.map(({ averageKmh }) => Math.round(averageKmh));
const outside =
  (fromM, toM) =>
  ({ alongM }) =>
    alongM < fromM || alongM > toM;

/** A road that bows 450 m east of the 3 km line between its ends. */
const BOW = Array.from({ length: 81 }, (_, step) => {
  const share = (step - 10) / 60;
  return [3000 * share, 1800 * share * (1 - share)];
});

test('Scenario 14: the average is distance over time, 96 and not 100', () => {
  const fixes = along([-1010, 4500], {
    kmh: metres => (metres < 3010 ? 120 : 80),
  });
  const { levels, views, results } = drive(fixes, [aSection(0, 4000)]);
  expect(levels).toEqual(['full']);
  views.forEach(({ section }, position) => {
    const leftM = 5010 - fixes[position].alongM;
    expect(section?.remainingM).toEqual(
      leftM > 0 && leftM < 4000 ? expect.closeTo(leftM, 0) : undefined,
    );
  });
  expect(views[80].section).toMatchObject({
    averageKmh: expect.closeTo(120, 0),
    limitsKmh: [100],
  });
  expect(averages(results)).toEqual([96]);
});

describe('Scenario 15: tunnel', () => {
  test('the section stays open, and a camera beyond warns at the first fix', () => {
    const before = along([-560, 701], {
      kmh: 100.8,
      startAt: MORNING - 20_000,
    });
    const after = along([7300, 8300], { startAt: MORNING + 289_000 });
    const { views, warnings, results } = drive(
      [...before, ...after],
      [aSection(0, 8000), aCamera(north(7600))],
    );
    expect(sectionsShown(views)).toEqual([null, 'section', null]);
    expect(views[before.length].section?.averageKmh).toBeCloseTo(91, 0);
    expect(warnings[1]).toMatchObject({
      check: { id: 'camera' },
      level: 'full',
      at: after[0].at,
    });
    expect(averages(results)).toEqual([92]);
  });

  test.each([
    ['start', 500, 6500],
    ['end', 3000, 9500],
    ['whole', 500, 9500],
  ])('the %s may lie underground', (_, fromM, toM) => {
    const fixes = along([-1000, 9000], { kmh: 90 }).filter(outside(fromM, toM));
    expect(averages(drive(fixes, [aSection(0, 8000)]).results)).toEqual([90]);
  });

  test('a bent tunnel counts for more than its chord', () => {
    const { results } = drive(along(BOW).filter(outside(800, 3500)), [
      aSection(0, 3000),
    ]);
    expectBetween(results[0].averageKmh, 99, 101);
  });

  test('a position that sticks at the entrance costs nothing', () => {
    const stuck = { ...north(500), speedMps: 0 };
    const fixes = along([-500, 4500]).map(fix =>
      outside(1000, 3500)(fix) ? fix : { ...fix, ...stuck },
    );
    expect(averages(drive(fixes, [aSection(0, 4000)]).results)).toEqual([100]);
  });

  test.each([
    ['aside', north(3500, 1400)],
    ['beyond the end', north(4900)],
  ])('nor does a first fix after it that is 1,400 m %s', (_, place) => {
    const fixes = along([-500, 4500], { kmh: 80 }).filter(outside(1000, 4000));
    Object.assign(
      fixes.find(({ alongM }) => alongM > 4000)!,
      place,
    );
    expect(averages(drive(fixes, [aSection(0, 4000)]).results)).toEqual([80]);
  });
});

test('Scenario 16: chained sections close and start afresh', () => {
  const fixes = along([-1000, 6500], {
    kmh: metres => (metres < 4000 ? 110 : 90),
  });
  const chain = [
    aSection(0, 3000, { id: 'A' }),
    aSection(3000, 6000, { id: 'B', speedLimit: 80 }),
  ];
  const { warnings, views, results } = drive(fixes, chain);
  const each = [
    { check: { id: 'A' }, limitsKmh: [100] },
    { check: { id: 'B' }, limitsKmh: [80] },
  ];
  expect(warnings).toMatchObject(each.map(one => ({ ...one, announce: true })));
  expect(results).toMatchObject(each);
  expect(averages(results)).toEqual([110, 90]);
  expect(
    inTurn(
      views,
      ({ section }) =>
        section && `${section.check.id} ${Math.round(section.averageKmh)}`,
    ),
  ).toEqual([null, 'A 110', 'B 90', null]);
});

test.each([
  ['drives 1 km east', [-500, 2000, [2000, 1000]]],
  ['turns back', [-500, 2000, 1500]],
  [
    'goes on along a road 200 m beside it',
    [-500, 2000, [2300, 200], [6000, 200]],
  ],
])(
  'Scenario 17: no result for a driver who exits midway and %s',
  (_, stops) => {
    const { views, results } = drive(along(stops), [aSection(0, 5000)]);
    expect(sectionsShown(views)).toEqual([null, 'section', null]);
    expect(results).toEqual([]);
  },
);

test.each([
  [
    'the other carriageway',
    [
      [4000, -20],
      [-1000, -20],
    ],
  ],
  [
    'a road across its start',
    [
      [0, -1000],
      [1, 1000],
    ],
  ],
])(
  'a section without a heading is quiet for %s, and never starts',
  (_, stops) => {
    const { views, levels } = drive(along(stops), [aSection(0, 3000)]);
    expect(levels).toEqual(['quiet']);
    expect(sectionsShown(views)).toEqual([null]);
  },
);

test('nor does it sound when the other carriageway swerves toward its start', () => {
  const fixes = along(
    [
      [1000, -60],
      [200, -60],
      [100, -20],
      [-500, -20],
    ],
    { kmh: 60 },
  );
  expect(drive(fixes, [aSection(0, 3000, { eastM: 40 })]).levels).toEqual([
    'quiet',
  ]);
});

test('a section holds where the road strays 450 m from its line', () => {
  const { levels, results } = drive(withoutMotion(along(BOW)), [
    aSection(0, 3000, { heading: 0 }),
  ]);
  expect(levels).toEqual(['full']);
  expect(averages(results)).toEqual([100]);
});

test('standing in a jam adds time and no distance', () => {
  const kmh = (_, seconds) => (seconds >= 60 && seconds < 360 ? 0 : 108);
  const fixes = along([-500, 3500], { kmh }).map((fix, second) => ({
    ...fix,
    ...north(fix.alongM - 500, 6 * (second % 2)),
  }));
  expect(averages(drive(fixes, [aSection(0, 3000)]).results)).toEqual([27]);
});

test('a section that is switched off shows no average', () => {
  const { views } = drive(along([-500, 3500]), [aSection(0, 3000)], {
    warnTypes: ['fixed'],
  });
  expect(sectionsShown(views)).toEqual([null]);
});

test('an hour without fixes across the end gives no result', () => {
  const fixes = [
    ...along([-500, 1000]),
    ...along([3500, 4000], { startAt: MORNING + 3_600_000 }),
  ];
  const { views, results } = drive(fixes, [aSection(0, 3000)]);
  expect(sectionsShown(views)).toEqual([null, 'section', null]);
  expect(results).toEqual([]);
});

test('sections side by side show both limits, and are announced once', () => {
  const pair = [
    aSection(0, 3000),
    aSection(60, 3040, { id: 'parallel', eastM: 17, speedLimit: 80 }),
  ];
  const { warnings, views, chainEnds } = drive(along([-1000, 3500]), pair);
  expect(warnings).toMatchObject([
    { announce: true, limitsKmh: [80, 100] },
    { announce: false },
  ]);
  expect(inTurn(views, view => view.section?.limitsKmh.join())).toEqual([
    null,
    '80,100',
    null,
  ]);
  expect(chainEnds).toMatchObject([{ limitsKmh: [80, 100] }]);
});
