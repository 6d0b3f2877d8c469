import { aCamera } from '../../support/checks';
import { north } from '../../support/road';
import { along, drive, expectBetween, inTurn } from './driving';

const northbound = along([-2010, 500]);

describe('Scenario 1: plain approach', () => {
  test.each([
    ['northbound', northbound],
    ['southbound', along([2010, -500])],
  ])('one full warning at about 500 m, %s', (_, fixes) => {
    const { warnings } = drive(fixes);
    expect(warnings).toMatchObject([
      {
        level: 'full',
        announce: true,
        check: { type: 'fixed' },
        limitsKmh: [100],
      },
    ]);
    expectBetween(warnings[0].distanceM, 472, 500);
  });

  test('an unknown limit is left out', () => {
    const { warnings } = drive(northbound, [aCamera({ speedLimit: null })]);
    expect(warnings).toMatchObject([{ limitsKmh: [] }]);
  });
});

describe('Scenario 2: opposite carriageway', () => {
  test.each([
    [180, 'quiet'],
    [0, 'full'],
    [355, 'full'],
  ])('heading %d is %s', (heading, level) => {
    const { warnings } = drive(northbound, [
      aCamera({ ...north(0, -20), heading }),
    ]);
    expect(warnings).toMatchObject([{ level, announce: level === 'full' }]);
  });

  test('it sounds for a driver who turns round and joins that carriageway', () => {
    const cameras = [
      aCamera({ id: 'up', heading: 0 }),
      aCamera({ id: 'down', ...north(0, -20), heading: 180 }),
    ];
    const { warnings } = drive(
      along([-2000, 700, [700, -20], [-300, -20]]),
      cameras,
    );
    expect(
      warnings.filter(({ announce }) => announce).map(({ check }) => check.id),
    ).toEqual(['up', 'down']);
  });
});

describe('Scenario 3: crossing road', () => {
  test.each([0, 10, 60])(
    'a camera %d m along the viaduct is quiet, and its limit is not ours',
    eastM => {
      const { warnings, views } = drive(northbound, [
        aCamera({ ...north(0, eastM), heading: 90, speedLimit: 50 }),
      ]);
      expect(warnings).toMatchObject([{ level: 'quiet', limitsKmh: [] }]);
      expect(
        views.flatMap(view =>
          view.warnings.flatMap(({ limitsKmh }) => limitsKmh),
        ),
      ).toEqual([]);
      expect(inTurn(views, view => view.next)).toEqual([null]);
    },
  );

  test('it turns full, once, when the driver brakes to turn into that road', () => {
    const fixes = along([-1000, 0, [0, 300]], {
      kmh: metres => (metres > 900 ? 28 : 80),
    });
    const { warnings, levels } = drive(fixes, [
      aCamera({ ...north(0, 50), heading: 90 }),
    ]);
    expect(levels).toEqual(['quiet', 'full']);
    expect(warnings[1].distanceM).toBeGreaterThan(80);
  });
});

describe('Scenario 4: parallel road', () => {
  test.each([
    [60, null, ['full']],
    [60, 0, ['full']],
    [200, 0, ['quiet']],
    [400, null, []],
  ])('%d m east with heading %s gives %j', (eastM, heading, levels) => {
    expect(
      drive(northbound, [aCamera({ ...north(0, eastM), heading })]).levels,
    ).toEqual(levels);
  });
});

describe('Scenario 5: already passed', () => {
  test('nothing when the first fix is 50 m beyond', () => {
    expect(drive(along([50, 1500])).warnings).toEqual([]);
  });

  test('a warning counts down and leaves the screen at the first fix beyond', () => {
    const { views, passes } = drive(northbound);
    views.forEach(({ warnings }, position) => {
      const leftM = 2010 - northbound[position].alongM;
      expect(warnings.map(({ distanceM }) => distanceM)).toEqual(
        leftM > 0 && leftM <= 500 ? [expect.closeTo(leftM, 0)] : [],
      );
    });
    expect(passes).toMatchObject([
      { level: 'full', closestM: expect.closeTo(0, 0) },
    ]);
  });

  test('it also leaves when the driver turns off, which is no close pass', () => {
    const { views, passes } = drive(along([-1000, -300, [-300, 400]]));
    expect(views.at(-1)?.warnings).toEqual([]);
    expect(passes).toMatchObject([{ closestM: expect.closeTo(300, -1) }]);
  });

  test('it returns without a sound when a detour leads back to the check', () => {
    const { views, levels } = drive(
      along([-1000, -300, [-300, 400], [0, 400], [0, -200]]),
    );
    expect(levels).toEqual(['full']);
    expect(inTurn(views, view => view.warnings.length)).toEqual([
      0, 1, 0, 1, 0,
    ]);
  });
});

describe('Scenario 6: traffic jam', () => {
  test('nothing at exactly 20 km/h', () => {
    expect(drive(along([-800, 100], { kmh: 20 })).warnings).toEqual([]);
  });

  test('full on reaching 21 km/h at 300 m', () => {
    const { warnings } = drive(
      along([-800, 100], { kmh: metres => (metres < 500 ? 20 : 21) }),
    );
    expect(warnings).toMatchObject([{ level: 'full' }]);
    expectBetween(warnings[0].distanceM, 294, 300);
  });

  test('no repeat after stopping and pulling away five times', () => {
    const kmh = (_, seconds) => (seconds % 20 < 10 ? 30 : 0);
    expect(drive(along([-510, 100], { kmh })).levels).toEqual(['full']);
  });
});

describe('Scenario 7: turning back', () => {
  test.each([
    [900, ['full']],
    [1100, ['full', 'full']],
  ])('turning %d m beyond gives %j', (turnM, levels) => {
    expect(drive(along([-2000, turnM, -500])).levels).toEqual(levels);
  });

  test('wavering around 1 km repeats nothing at the 1000 m setting', () => {
    const fixes = along([-1500, -970, -1040, -970, -1040, 100], { kmh: 30 });
    expect(drive(fixes, [aCamera()], { warnDistanceM: 1000 }).levels).toEqual([
      'full',
    ]);
  });
});

describe('Scenario 8: warning distance', () => {
  const firedAtM = (warnDistanceM, kmh) =>
    drive(along([-3010, 100], { kmh }), [aCamera()], { warnDistanceM })
      .warnings[0].distanceM;

  test.each([300, 500, 1000])(
    '%d m fires at most 37 m inside, at 130 km/h',
    metres => {
      expectBetween(firedAtM(metres, 130), metres - 37, metres);
    },
  );

  test.each([80, 130])('Automatic fires 20 s ahead at %d km/h', kmh => {
    expectBetween(firedAtM('auto', kmh) / (kmh / 3.6), 19, 20);
  });

  test('Automatic stays within 300 to 1000 m', () => {
    expectBetween(firedAtM('auto', 30), 290, 300);
    expectBetween(firedAtM('auto', 220), 935, 1000);
  });
});
