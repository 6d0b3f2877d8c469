import { EVERY_WARNING } from '../../../dev/drives/driveThrough';
import { plantCheck, plantSection } from '../../../dev/drives/plantCheck';
import { at } from '../../../dev/roads/sketch';
import { indexChecks } from '../../../domain/drive/checkIndex';
import { initialDriveState, stepDrive } from '../../../domain/drive/stepDrive';
import { pointAt } from '../../../domain/geo/sphere';
import { buildNetwork } from '../../../domain/roads/buildNetwork';
import { HOUR_MS } from '../../../domain/time/durations';
import { MORNING } from '../../support/checks';
import { expectBetween, inTurn } from '../warnings/driving';
import { A12, drive, fixesOn, motorway, N201, way } from './sketches';

const camera = (eastM, northM, fields = {}) =>
  plantCheck(`${eastM},${northM}`, at(eastM, northM), fields);
const report = (eastM, northM, fields = {}) =>
  camera(eastM, northM, { type: 'mobile', speedLimit: null, ...fields });
const limitsShown = views =>
  inTurn(views, ({ road }) => road?.limitsKmh.join()).filter(Boolean);

describe('driving north on a motorway', () => {
  test.each([
    ['a camera on its verge', camera(6, 10_000), 'full'],
    ['a camera in the central reservation', camera(-12, 10_000), 'full'],
    ['a report for both sides, made on the other', report(-24, 10_000), 'full'],
    [
      'a report for this side, made on the other',
      report(-24, 10_000, { heading: 0 }),
      'full',
    ],
    ['a camera halfway to the service road', camera(32, 10_000), 'full'],
    ['a camera off the map', camera(150, 10_000), 'full'],
    [
      'a report of the A12, pinned beside it',
      report(55, 10_000, { roadNumber: 'A12' }),
      'full',
    ],
    [
      'a camera on the viaduct that was taken for the N201’s',
      camera(2, 9000, { roadNumber: 'N201' }),
      'full',
    ],
    [
      'a camera that faces the other way',
      camera(-26, 10_000, { heading: 180 }),
      'quiet',
    ],
    ['a camera on the service road', camera(64, 10_000), 'quiet'],
    [
      'a northbound report on the service road',
      report(60, 10_000, { heading: 0 }),
      'quiet',
    ],
    ['a camera on the crossing road', camera(-70, 9004), 'quiet'],
    [
      'a report of the N201, right overhead',
      report(0, 9000, { roadNumber: 'N201' }),
      'quiet',
    ],
  ])('past %s', (_, check, level) => {
    const { levels, warnings } = drive(motorway, fixesOn('0,7000 0,11000'), [
      check,
    ]);
    expect(levels).toEqual([level]);
    expectBetween(warnings[0].distanceM, 465, 502);
  });

  test('a report takes the limit of its road, by day and by night', () => {
    const limitsAt = startAt =>
      drive(motorway, fixesOn('0,7000 0,11000', 100, startAt), [
        report(3, 10_000),
      ]).warnings[0].limitsKmh;
    expect([limitsAt(MORNING), limitsAt(MORNING + 13 * HOUR_MS)]).toEqual([
      [100],
      [130],
    ]);
  });

  test('a camera keeps its own limit', () => {
    const roadworks = camera(6, 10_000, { speedLimit: 70 });
    expect(
      drive(motorway, fixesOn('0,7000 0,11000'), [roadworks]).warnings[0]
        .limitsKmh,
    ).toEqual([70]);
  });
});

describe('with a parallel carriageway 17 m away', () => {
  const sections = [
    plantSection('main', at(0, 3500), at(0, 5000)),
    plantSection('parallel', at(17, 3500), at(17, 5000), { speedLimit: 80 }),
  ];
  const sounded = ({ warnings }) =>
    warnings
      .filter(({ level }) => level === 'full')
      .map(({ check }) => check.id);

  test.each([
    ['main', '0,1000 0,2700 11,2900 11,5200', ['100']],
    ['parallel', '0,1000 0,2000 17,2200 17,2700 6,2900 6,5200', ['100', '80']],
  ])(
    'a car that took the %s one stays on it as the GPS drifts over',
    (id, pairs, limits) => {
      const driven = drive(motorway, fixesOn(pairs, 80), sections);
      expect(sounded(driven)).toEqual([id]);
      expect(
        limitsShown(driven.views).filter(shown => shown !== '80,100'),
      ).toEqual(limits);
      expect(driven.views.at(-1).road.limitsKmh.join()).toBe(limits.at(-1));
    },
  );

  test('a drive that starts between the two gets both limits and both warnings', () => {
    const driven = drive(motorway, fixesOn('8,2500 8,4000'), sections);
    expect(limitsShown(driven.views)).toEqual(['80,100']);
    expect(sounded(driven).sort()).toEqual(['main', 'parallel']);
  });

  test('a tunnel does not make it forget', () => {
    const fixes = fixesOn('0,1000 0,2700 9,4500 9,5000').filter(
      ({ alongM }) => alongM < 1700 || alongM > 3500,
    );
    expect(limitsShown(drive(motorway, fixes).views)).toEqual(['100']);
  });

  test('nor does one fix that points the wrong way', () => {
    const fixes = fixesOn('0,1000 0,2700 9,2900 9,3500', 40).map(
      (fix, index) => (index === 200 ? { ...fix, headingDeg: 90 } : fix),
    );
    expect(limitsShown(drive(motorway, fixes).views).at(-1)).toBe('100');
  });
});

describe('the next check', () => {
  const checks = [
    camera(6, 30_000),
    camera(64, 10_000),
    camera(-26, 12_000, { heading: 180 }),
  ];

  test('is the next on this road, from 20 km ahead', () => {
    const { views } = drive(motorway, fixesOn('0,7000 0,31000'), checks);
    expect(inTurn(views, ({ next }) => next?.check.id)).toEqual([
      null,
      '6,30000',
      null,
    ]);
    expectBetween(
      views.find(({ next }) => next).next.distanceM,
      19_950,
      20_000,
    );
  });

  test('follows a report that comes and goes, and a new edition of the map', () => {
    const redrawn = buildNetwork([way('0,6500 0,40000', A12)]);
    const fixes = fixesOn('0,15000 0,16000');
    let state = initialDriveState;
    const nextWith = (now, roads) => {
      const context = {
        indexes: [indexChecks(now)],
        roads,
        settings: EVERY_WARNING,
        now: MORNING,
      };
      for (const fix of fixes.splice(0, 5)) {
        state = stepDrive(state, fix, context).state;
      }
      return state.view.next.check.id;
    };
    expect([
      nextWith(checks, motorway),
      nextWith([...checks, report(0, 25_000)], motorway),
      nextWith(checks, motorway),
      nextWith(checks, redrawn),
    ]).toEqual(['6,30000', '0,25000', '6,30000', '6,30000']);
  });
});

test('a camera round a hairpin sounds by the road’s length, and shows until passed', () => {
  const hairpin = '0,0 0,1200 20,1250 60,1270 100,1250 120,1200 120,0';
  const { events, warnings, views } = drive(
    buildNetwork([way(hairpin, N201)]),
    fixesOn(hairpin, 60).slice(48),
    [camera(115, 900, { heading: 180 })],
  );
  const shownM = views.flatMap(view =>
    view.warnings.map(({ distanceM }) => distanceM),
  );
  expect(events.map(({ kind }) => kind)).toEqual(['warning', 'passed']);
  expect(warnings[0].level).toBe('full');
  expectBetween(shownM[0], 480, 500);
  expect(shownM).toEqual([...shownM].sort((a, b) => b - a));
  expect(shownM.at(-1)).toBeLessThan(20);
});

describe('at a crossroads with a camera 300 m down the side road', () => {
  const check = camera(360, 9005);

  test('going straight on is quiet', () => {
    expect(
      drive(motorway, fixesOn('60,8000 60,10000', 60), [check]).levels,
    ).toEqual(['quiet']);
  });

  test('turning in sounds', () => {
    const { warnings } = drive(
      motorway,
      fixesOn('60,8000 60,9000 600,9000', 40),
      [check],
    );
    expect(warnings.at(-1).level).toBe('full');
    expect(warnings.at(-1).distanceM).toBeGreaterThan(250);
  });
});

test('a camera just round a corner sounds 8 s ahead', () => {
  const { warnings, events } = drive(
    motorway,
    fixesOn('60,8000 60,9000 600,9000', 30),
    [camera(100, 9005)],
  );
  const passed = events.find(({ kind }) => kind === 'passed');
  expect(warnings.at(-1).level).toBe('full');
  expect(passed.at - warnings.at(-1).at).toBeGreaterThanOrEqual(8000);
});

test('one that leaves time to see the turn is quiet for traffic that crosses', () => {
  const check = camera(145, 9005);
  const crossing = fixesOn('60,8000 60,10000', 50);
  expect(drive(motorway, crossing, [check]).levels).toEqual(['quiet']);
});

describe('while the car’s road is in doubt', () => {
  /** Driving north, with the fixes from 450 m before the camera 30 m off. */
  const straying = forM =>
    fixesOn('0,19000 0,21000').map(fix =>
      fix.alongM > 550 && fix.alongM < 550 + forM
        ? { ...fix, ...pointAt(fix, 90, 30) }
        : fix,
    );
  const roads = buildNetwork([
    way('0,18000 0,22000', A12),
    way('-150,18000 -150,22000', N201),
  ]);

  test.each([
    ['a moment’s doubt leaves another road’s camera quiet', 100, ['quiet']],
    ['a doubt that lasts sounds for it', 1000, ['quiet', 'full']],
  ])('%s', (_, forM, levels) => {
    const driven = drive(roads, straying(forM), [camera(-146, 20_000)]);
    expect(driven.levels).toEqual(levels);
    expect(driven.warnings.at(-1).distanceM).toBeGreaterThan(290);
  });

  test('a camera on every road that it may be on does not wait', () => {
    const { warnings } = drive(roads, straying(200), [camera(6, 20_100)]);
    expect(warnings).toMatchObject([{ level: 'full' }]);
    expectBetween(warnings[0].distanceM, 465, 502);
  });
});

test('a report inside a junction that the map lacks a piece of still sounds', () => {
  const roads = buildNetwork([
    way('0,0 0,1000 0,2000', { name: 'Dorpsweg' }),
    way('10,1010 500,1500', N201),
  ]);
  const fixes = fixesOn('0,500 0,1000 14,1014', 40);
  const { warnings } = drive(roads, fixes, [report(14, 1014, { heading: 50 })]);
  expect(warnings.at(-1).level).toBe('full');
  expect(warnings.at(-1).distanceM).toBeGreaterThan(15);
});

test('a camera dead ahead, on a road that crosses beyond a T-junction, is quiet', () => {
  const roads = buildNetwork([
    way('0,0 0,2000', { name: 'Dorpsweg' }),
    way('-1000,2000 0,2000 1000,2000', N201),
    way('-1000,2050 1000,2050', A12),
  ]);
  const fixes = fixesOn('0,1000 0,2000 600,2000', 30);
  expect(drive(roads, fixes, [camera(0, 2054)]).levels).toEqual(['quiet']);
});

describe('a 50 camera just down an exit', () => {
  const roads = buildNetwork([
    way('0,0 0,2000 0,4000', A12),
    way('0,2000 30,2100 100,2300', {
      ...A12,
      isSlipRoad: true,
      speedLimit: 50,
    }),
  ]);
  const driveBy = pairs =>
    drive(roads, fixesOn(pairs, 95), [camera(58, 2170, { speedLimit: 50 })]);

  test('does not accuse a lawful driver who stays on the motorway', () => {
    const { warnings, events } = driveBy('0,1000 0,3000');
    expect(warnings.at(-1)).toMatchObject({
      level: 'full',
      limitsKmh: [50, 100],
    });
    expect(events.filter(({ kind }) => kind === 'speeding')).toEqual([]);
  });

  test('has only its own limit for one who takes the exit', () => {
    const { views } = driveBy('0,1000 0,2000 30,2100 50,2160');
    expect(views.at(-1).warnings[0].limitsKmh).toEqual([50]);
  });
});

describe('where the map is wrong', () => {
  test('a car off it hears what it would without a map, and sees no road', () => {
    const { levels, views } = drive(motorway, fixesOn('-120,9500 -120,11000'), [
      camera(64, 10_500),
    ]);
    expect(levels).toEqual(['full']);
    expect(views.filter(({ road }) => road)).toEqual([]);
  });

  test.each([
    ['beyond a gap in the road', '0,0 0,1990', null],
    [
      'that faces the car, where the map’s road bends away',
      '0,0 0,1990 -1000,3000',
      0,
    ],
  ])('a camera dead ahead %s sounds 8 s ahead', (_, pairs, heading) => {
    const wrong = buildNetwork([way(pairs, N201), way('0,2020 0,3000', N201)]);
    const { warnings } = drive(wrong, fixesOn('0,1000 0,2500', 80), [
      camera(4, 2080, { heading }),
    ]);
    expect(warnings.at(-1).level).toBe('full');
    expect(warnings.at(-1).distanceM).toBeGreaterThan(190);
  });
});

test('a road without a limit shows its name and no limit', () => {
  expect(
    drive(motorway, fixesOn('60,7500 60,8000', 60)).views.at(-1).road,
  ).toMatchObject({
    number: null,
    name: 'Ventweg',
    limitsKmh: [],
  });
});
