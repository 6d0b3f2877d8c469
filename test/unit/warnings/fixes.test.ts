import { seededRandom } from '../../../dev/drives/random';
import { aCamera, MORNING } from '../../support/checks';
import { north } from '../../support/road';
import { along, drive, expectBetween, inTurn, withoutMotion } from './driving';

const southbound = along([2010, -500]);
const changed = (positions, change) =>
  southbound.map((fix, position) =>
    positions.includes(position) ? { ...fix, ...change } : fix,
  );
const farEast = north(300, 1400);

function expectUndisturbed(fixes) {
  const { warnings, views } = drive(fixes);
  expect(warnings).toMatchObject([{ level: 'full' }]);
  expectBetween(warnings[0].distanceM, 472, 500);
  expect(inTurn(views, view => view.warnings.length)).toEqual([0, 1, 0]);
  for (const { motion } of views.filter(view => view.warnings.length)) {
    expectBetween(motion?.speedKmh ?? 0, 90, 110);
    expectBetween(motion?.courseDeg ?? 0, 170, 190);
  }
}

describe('a warning is the same', () => {
  test.each([null, 0, -1, NaN])('with %s for speed and heading', unknown => {
    expectUndisturbed(withoutMotion(southbound, unknown));
  });

  test('with a heading that has stuck', () => {
    expectUndisturbed(southbound.map(fix => ({ ...fix, headingDeg: 10 })));
  });

  test('with pairs 0.1 s apart, the second 5 m aside', () => {
    const pairs = southbound.flatMap(fix => [
      fix,
      { ...fix, ...north(2007 - fix.alongM, 5), at: fix.at + 100 },
    ]);
    expectUndisturbed(withoutMotion(pairs));
  });

  test('with old fixes delivered again', () => {
    expectUndisturbed(
      southbound.flatMap((fix, position) => [
        fix,
        fix,
        southbound[position - 3] ?? fix,
        southbound[0],
      ]),
    );
  });

  test.each([1400, 5, null])(
    'with an outlier 1,400 m off that claims accuracy %s',
    accuracyM => {
      expectUndisturbed(changed([60], { ...farEast, accuracyM }));
      expectUndisturbed(
        withoutMotion(changed([60], { ...farEast, accuracyM })),
      );
    },
  );

  test.each([null, 27])(
    'with a mast’s position six times over, at speed %s',
    speedMps => {
      expectUndisturbed(
        changed([60, 61, 62, 63, 64, 65], { ...farEast, speedMps }),
      );
    },
  );

  test.each([{ lat: NaN }, { lat: 0, lng: 0 }, { at: NaN }, { at: 0 }])(
    'with a fix of %p',
    change => {
      expectUndisturbed(changed([60], change));
    },
  );

  test('after a fix dated tomorrow', () => {
    expectUndisturbed(changed([40], { at: MORNING + 86_400_000 }));
  });

  test('after the clock is set back an hour', () => {
    expectUndisturbed(
      southbound.map((fix, position) =>
        position < 30 ? fix : { ...fix, at: fix.at - 3_600_000 },
      ),
    );
  });

  test('after a very first fix that is 1,400 m off', () => {
    expectUndisturbed(changed([52], farEast).slice(52));
  });
});

test('an outlier beside a camera does not warn of it', () => {
  const { warnings } = drive(changed([30], farEast), [aCamera(north(0, 1400))]);
  expect(warnings).toEqual([]);
});

test('a true jump is believed within 3 s', () => {
  const elsewhere = along([50_000, 49_000]);
  const startAt = elsewhere.at(-1)!.at + 1000;
  const { warnings } = drive([
    ...elsewhere,
    ...along([450, -100], { startAt }),
  ]);
  expect(warnings).toMatchObject([{ at: startAt + 3000 }]);
});

test('the first fix after a gap of a minute warns, without speed or heading', () => {
  const fixes = withoutMotion([
    ...southbound.slice(0, 3),
    ...southbound.slice(62),
  ]);
  expect(drive(fixes).warnings).toMatchObject([{ at: southbound[62].at }]);
});

test('a check passed during a gap counts as a close pass', () => {
  const { passes } = drive([
    ...southbound.slice(0, 60),
    ...southbound.slice(85),
  ]);
  expect(passes).toMatchObject([{ closestM: expect.closeTo(0, 0) }]);
});

test('coarse fixes still warn when there are no better ones', () => {
  expect(
    drive(withoutMotion(southbound).map(fix => ({ ...fix, accuracyM: 65 })))
      .levels,
  ).toEqual(['full']);
});

test.each([0, null])(
  'ten minutes of jitter beside a camera, at speed %s, warn of nothing',
  unknown => {
    const random = seededRandom(1);
    const parked = Array.from({ length: 600 }, (_, second) => ({
      ...southbound[0],
      ...north(200 + random.noise(5), random.noise(5)),
      at: MORNING + second * 1000,
    }));
    expect(drive(withoutMotion(parked, unknown)).warnings).toEqual([]);
  },
);
