import fc from 'fast-check';
import { fixesAlong, momentAt } from '../../../dev/drives/fixesAlong';
import { routeThrough } from '../../../dev/drives/route';
import { buildNetwork } from '../../../domain/roads/buildNetwork';
import { MORNING } from '../../support/checks';
import { aSection, aTracedSection, bow, north } from '../../support/road';
import { along, drive, inTurn } from '../warnings/driving';

const EIGHTY = [aSection(0, 3000, { speedLimit: 80 })];

/** The drives start 1 km before the section. */
const locked = (fixes, fromM, toM) =>
  fixes.filter(({ alongM }) => alongM < fromM + 1000 || alongM > toM + 1000);

describe('with the phone locked', () => {
  test('across a wait before the start, the average counts from unlocking', () => {
    const kmh = (_, seconds) => (seconds >= 25 && seconds < 115 ? 0 : 100);
    const fixes = locked(along([-1000, 3300], { kmh }), -400, 1000);
    const unlockedAt = fixes.find(({ alongM }) => alongM > 1000).at;
    const { views, results, chainEnds } = drive(fixes, EIGHTY);
    const shown = views.flatMap(({ section }) => section ?? []);
    expect(shown.length).toBeGreaterThan(60);
    for (const section of shown) {
      expect(section).toMatchObject({
        averageKmh: expect.closeTo(100, 0),
        averageSince: unlockedAt,
        recovery: null,
      });
    }
    expect(results).toMatchObject([{ averageKmh: null }]);
    expect(chainEnds).toMatchObject([{ overKmh: 0, isWithinLimit: false }]);
  });

  test('across the end, speeding up afterwards accuses nobody', () => {
    const kmh = metres => (metres < 4000 ? 78 : 100);
    const fixes = locked(along([-1000, 5500], { kmh }), 1000, 5000);
    expect(drive(fixes, EIGHTY).chainEnds).toMatchObject([
      { averageKmh: null, overKmh: 0, isWithinLimit: false },
    ]);
  });

  test('until just past the end, the average is still known', () => {
    const kmh = metres => (metres < 3000 ? 60 : 90);
    const fixes = locked(along([-1000, 3500], { kmh }), 1000, 3030);
    expect(drive(fixes, EIGHTY).results[0].averageKmh).toBeCloseTo(67.5, 0);
  });

  test('beside a section on another road, there is no result', () => {
    const beside = aSection(0, 3000, { eastM: 200, speedLimit: 80 });
    const fixes = locked(along([-1000, 4000]), -500, 3500);
    expect(drive(fixes, [beside])).toMatchObject({
      results: [],
      chainEnds: [],
    });
  });

  test('anywhere, an average that is given is right', () => {
    const speed = fc.integer({ min: 30, max: 130 });
    const metres = fc.integer({ min: -900, max: 4500 });
    fc.assert(
      fc.property(
        speed,
        speed,
        metres,
        metres,
        metres,
        (first, then, changeM, a, b) => {
          const truth = along([-1000, 5000], {
            kmh: drivenM => (drivenM < changeM + 1000 ? first : then),
          });
          const trueKmh =
            (3000 * 3600) / (momentAt(truth, 4000) - momentAt(truth, 1000));
          const fixes = locked(truth, Math.min(a, b), Math.max(a, b));
          for (const { averageKmh } of drive(fixes, EIGHTY).results) {
            expect(Math.abs((averageKmh ?? trueKmh) - trueKmh)).toBeLessThan(
              1.5,
            );
          }
        },
      ),
      { seed: 1, numRuns: 100 },
    );
  });
});

describe.each([
  ['its path', aTracedSection(bow(3000, 800)), false],
  ['only its ends, and a road pack', aSection(0, 3000), true],
  ['only its ends', aSection(0, 3000), false],
])(
  'a section that bends 800 m from its line, with %s',
  (_, section, hasPack) => {
    const points = [north(-1000), ...bow(3000, 800), north(4000)];
    const roads = hasPack ? buildNetwork([{ points }]) : null;
    const route = routeThrough(points);
    const fixes = fixesAlong(route, { kmh: 90, startAt: MORNING });
    const isShown = views => inTurn(views, view => view.section !== null);

    test('holds to its end', () => {
      const { views, results } = drive(fixes, [section], {}, roads);
      expect(isShown(views)).toEqual([false, true, false]);
      expect(results).toMatchObject([{ averageKmh: expect.closeTo(90, 0) }]);
    });

    test('shows at once after a restart in the bend', () => {
      const later = fixes.filter(({ alongM }) => alongM > 2700);
      const { views, results } = drive(later, [section], {}, roads);
      expect(isShown(views)).toEqual([true, false]);
      expect(views[20].section).toMatchObject({
        limitsKmh: [100],
        averageKmh: expect.closeTo(90, 0),
        averageSince: later[0].at,
        isSure: hasPack || section.path !== null,
      });
      expect(results).toMatchObject([{ averageKmh: null }]);
    });

    test('never shows for the way back', () => {
      const back = routeThrough(points.slice().reverse());
      const { views } = drive(
        fixesAlong(back, { kmh: 90, startAt: MORNING }),
        [section],
        {},
        roads,
      );
      expect(isShown(views)).toEqual([false]);
    });
  },
);

test('the distance left follows the road', () => {
  const route = routeThrough([north(-1000), ...bow(3000, 800)]);
  const fixes = fixesAlong(route, { kmh: 90, startAt: MORNING });
  const { views } = drive(fixes, [aTracedSection(bow(3000, 800))]);
  expect(views[60].section!.remainingM).toBeCloseTo(
    route.lengthM - fixes[60].alongM,
    -1,
  );
});

test('leaving a chain midway gives the result of the parts that were finished', () => {
  const chain = [
    aTracedSection([north(0), north(2000)], { id: 'first' }),
    aTracedSection([north(2000), north(5000)], { id: 'second' }),
  ];
  const { results, chainEnds } = drive(
    along([-1000, 3000, [3800, 400]], { kmh: 90 }),
    chain,
  );
  expect(results).toMatchObject([{ check: { id: 'first' } }]);
  expect(chainEnds).toMatchObject([
    { part: { number: 1 }, isWithinLimit: true },
  ]);
});
