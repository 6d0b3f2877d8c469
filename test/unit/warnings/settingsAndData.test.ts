import { EVERY_WARNING } from '../../../dev/drives/driveThrough';
import { indexChecks } from '../../../domain/drive/checkIndex';
import { initialDriveState, stepDrive } from '../../../domain/drive/stepDrive';
import { aCamera, aMobileCheck, MORNING } from '../../support/checks';
import { north } from '../../support/road';
import { along, drive, inTurn } from './driving';

const northbound = along([-2010, 2500]);
const idsOf = warnings => warnings.map(({ check }) => check.id);

/** One step for each list of mobile checks, from 300 m before the check. */
function driveWithRefreshes(...refreshes) {
  const cameras = indexChecks([]);
  const fixes = along([-306, 0]);
  let state = initialDriveState;
  return refreshes.map((mobile, position) => {
    const indexes = [cameras, indexChecks(mobile)];
    const step = stepDrive(state, fixes[position], {
      indexes,
      settings: EVERY_WARNING,
      now: MORNING,
    });
    state = step.state;
    return step;
  });
}

test('Scenario 9: the List’s filters silence nothing', () => {
  const check = aMobileCheck({ province: 'Limburg', roadNumber: 'A2' });
  const filters = { provinces: ['Utrecht'], roadFilter: ['A12'] };
  expect(drive(northbound, [check], filters).levels).toEqual(['full']);
});

describe('Scenario 10: off means off', () => {
  const checks = [
    aMobileCheck(),
    aCamera({ id: 'local', type: 'local', ...north(1000) }),
    aCamera({ id: 'fixed', ...north(2000) }),
  ];

  test('with mobile off, only the fixed camera warns or shows', () => {
    const { warnings, views } = drive(northbound, checks, {
      warnTypes: ['fixed', 'section'],
    });
    expect(idsOf(warnings)).toEqual(['fixed']);
    expect(inTurn(views, view => view.next?.check.id)).toEqual([
      null,
      'fixed',
      null,
    ]);
  });

  test('a local camera warns under no setting', () => {
    expect(
      drive(northbound, checks, { warnTypes: ['local'] }).warnings,
    ).toEqual([]);
  });
});

describe('Scenario 11: new check', () => {
  test('it warns at the next fix, and a confirm repeats nothing', () => {
    const [, , arrival, confirm] = driveWithRefreshes(
      [],
      [],
      [aMobileCheck()],
      [aMobileCheck({ confirmCount: 1 })],
    );
    expect(arrival.events).toMatchObject([
      { level: 'full', distanceM: expect.closeTo(250, 0) },
    ]);
    expect(confirm.events).toEqual([]);
    expect(confirm.view.warnings).toMatchObject([
      { check: { confirmCount: 1 } },
    ]);
  });

  test('a withdrawn check leaves the screen without being passed', () => {
    const [, warned, withdrawn] = driveWithRefreshes(
      [],
      [aMobileCheck()],
      [aMobileCheck({ status: 'withdrawn' })],
    );
    expect(warned.view.warnings).toHaveLength(1);
    expect(withdrawn).toMatchObject({
      events: [],
      view: { warnings: [], next: null },
    });
  });

  test('an unconfirmed report does not warn', () => {
    expect(
      drive(northbound, [aMobileCheck({ status: 'pending' })]).warnings,
    ).toEqual([]);
  });
});

test.each([
  ['09:58', ['full']],
  ['10:01', []],
])(
  'Scenario 12: at %s, a check that expires at 10:00 gives %j',
  (time, levels) => {
    const check = aMobileCheck({
      expiresAt: Date.parse('2027-01-11T10:00+01:00'),
    });
    const startAt = Date.parse(`2027-01-11T${time}+01:00`);
    expect(drive(along([-600, 100], { startAt }), [check]).levels).toEqual(
      levels,
    );
  },
);

describe.each([
  ['2027-01-11', '+01:00'],
  ['2027-07-12', '+02:00'],
])('Scenario 18: day and night on %s', (day, offset) => {
  test.each([
    ['05:59', 130],
    ['06:00', 100],
    ['18:59', 100],
    ['19:00', 130],
  ])('%s gives %d', (time, limit) => {
    const fixes = along([-600, -100], {
      startAt: Date.parse(`${day}T${time}${offset}`),
    });
    const { warnings, views } = drive(fixes, [
      aCamera({ nightSpeedLimit: 130 }),
    ]);
    expect(warnings).toMatchObject([{ limitsKmh: [limit] }]);
    expect(views.at(-1)?.next?.limitsKmh).toEqual([limit]);
  });
});

describe('neighbours', () => {
  const announced = checks =>
    idsOf(
      drive(northbound, checks).warnings.filter(({ announce }) => announce),
    );
  const cameraAt = metres => aCamera({ id: `at${metres}`, ...north(metres) });

  test('cameras within 150 m all warn, and are announced once', () => {
    const junction = [0, 10, 140].map(cameraAt);
    expect(drive(northbound, junction).levels).toEqual([
      'full',
      'full',
      'full',
    ]);
    expect(announced(junction)).toEqual(['at0']);
  });

  test.each([
    [100, null, [80, 100]],
    [null, null, [80]],
    [100, 90, [100]],
  ])(
    'a limit of %p, before one of 80 with heading %p, is announced as %p',
    (speedLimit, heading, limitsKmh) => {
      const further = { ...cameraAt(100), speedLimit: 80, heading };
      const { warnings } = drive(northbound, [
        aCamera({ speedLimit }),
        further,
      ]);
      expect(warnings.filter(({ announce }) => announce)).toMatchObject([
        { limitsKmh },
      ]);
    },
  );

  test('silence is not handed down a row of cameras', () => {
    expect(announced([0, 140, 280].map(cameraAt))).toEqual(['at0', 'at280']);
  });

  test('checks of two types are both announced, nearest first', () => {
    expect(announced([cameraAt(5), aMobileCheck()])).toEqual(['mobile', 'at5']);
  });

  test('a quiet camera silences nobody, and stands below on the screen', () => {
    const checks = [aCamera({ heading: 180 }), cameraAt(40)];
    expect(announced(checks)).toEqual(['at40']);
    expect(
      idsOf(drive(along([-600, -100]), checks).views.at(-1)?.warnings),
    ).toEqual(['at40', 'camera']);
  });
});
