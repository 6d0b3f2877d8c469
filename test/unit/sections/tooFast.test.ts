import { withPhoneNoise } from '../../../dev/drives/phoneNoise';
import { seededRandom } from '../../../dev/drives/random';
import { HOUR_MS, MINUTE_MS } from '../../../domain/time/durations';
import { MORNING } from '../../support/checks';
import { aSection, aTracedSection, north } from '../../support/road';
import { along, drive, inTurn } from '../warnings/driving';

const SECTION = [aTracedSection([north(0), north(4000)])];

test('the advised speed brings the average back to the limit', () => {
  const { recovery } = drive(
    along([-1000, 1001], { kmh: 120 }),
    SECTION,
  ).views.at(-1)!.section!;
  expect(recovery).toEqual({ kmh: 94, forM: expect.closeTo(3000, -1) });
  const kmh = metres => (metres < 1999 ? 120 : recovery!.kmh);
  const { chainEnds, speedings, views } = drive(
    along([-1000, 4100], { kmh }),
    SECTION,
  );
  expect(chainEnds).toMatchObject([{ isWithinLimit: true }]);
  expect(speedings).toHaveLength(1);
  const withinMargin = views.find(
    ({ section }) => Math.round(section?.averageKmh ?? 0) === 102,
  );
  expect(withinMargin!.section).toMatchObject({
    overKmh: 0,
    recovery: { kmh: expect.any(Number) },
  });
});

test('no speed is advised that is over 20 km/h below the limit', () => {
  const { views } = drive(along([-1000, 3900], { kmh: 120 }), SECTION);
  const advised = views.flatMap(({ section }) => section?.recovery?.kmh ?? []);
  expect(Math.min(...advised)).toBe(80);
  expect(views.at(-1)!.section).toMatchObject({ overKmh: 20, recovery: null });
});

test.each([
  [103, 3, 0],
  [104, 3, 1],
  [102, 0, 1],
])(
  '%d km/h with a margin of %d is said %d times',
  (kmh, speedMarginKmh, times) => {
    const { speedings } = drive(along([-1000, 4100], { kmh }), SECTION, {
      speedMarginKmh,
    });
    expect(speedings).toHaveLength(times);
  },
);

test('GPS noise does not accuse a driver at the limit', () => {
  for (let seed = 0; seed < 30; seed++) {
    const fixes = withPhoneNoise(along([-1000, 1500]), seededRandom(seed));
    expect(drive(fixes, SECTION).speedings).toEqual([]);
  }
});

test('when the day limit begins midway, it holds from the next part', () => {
  const chain = [0, 3000].map(fromM =>
    aSection(fromM, fromM + 3000, {
      id: `from-${fromM}`,
      nightSpeedLimit: 130,
    }),
  );
  const startAt = MORNING - 3 * HOUR_MS - MINUTE_MS;
  const fixes = along([-1000, 6100], {
    kmh: metres => (metres < 3900 ? 128 : 100),
    startAt,
  });
  const { views, warnings, speedings } = drive(fixes, chain);
  expect(inTurn(views, view => view.section?.limitsKmh.join())).toEqual([
    null,
    '130',
    '100,130',
    '100',
    null,
  ]);
  expect(warnings).toMatchObject([
    { limitsKmh: [130] },
    { limitsKmh: [100], chain: { isUnderWay: true } },
  ]);
  expect(speedings).toEqual([]);
});
