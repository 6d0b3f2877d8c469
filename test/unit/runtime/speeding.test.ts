import { driveThrough } from '../../../dev/drives/driveThrough';
import { withPhoneNoise } from '../../../dev/drives/phoneNoise';
import { seededRandom } from '../../../dev/drives/random';
import { buildNetwork } from '../../../domain/roads/buildNetwork';
import { roadsLoaded } from '../../../src/store/slices/roadsSlice';
import { aCamera, aMobileCheck } from '../../support/checks';
import { north } from '../../support/road';
import { along, expectBetween } from '../warnings/driving';
import { startCar } from './car';

const WARNING = 'Fixed camera in 500 metres. Limit 130.';
const checks = [aCamera({ speedLimit: 130 })];

const roadNorth = (
  ...stretches: [fromM: number, toM: number, kmh: number | null][]
) =>
  roadsLoaded(
    buildNetwork(
      stretches.map(([fromM, toM, speedLimit]) => ({
        points: [north(fromM), north(toM)],
        speedLimit,
      })),
    ),
  );

test.each([
  [125, 3, WARNING, []],
  [133, 3, WARNING, []],
  [134, 3, `${WARNING} Too fast.`, ['urgent']],
  [131, 0, `${WARNING} Too fast.`, ['urgent']],
  [140, 10, WARNING, []],
] as const)(
  '%d in a 130, with a margin of %d: “%s” %j',
  async (kmh, speedMarginKmh, text, tones) => {
    const car = await startCar({ checks, preferences: { speedMarginKmh } });
    await car.driveTo(-250, kmh);
    expect([car.spoken(), car.tones()]).toEqual([[text], []]);
    await car.driveTo(300, kmh);
    expect([car.spoken(), car.tones()]).toEqual([[text], tones]);
  },
);

test.each([
  [145, 128, []],
  [128, 145, ['urgent']],
])(
  'from %d at the warning to %d near the camera: %j',
  async (first, then, tones) => {
    const car = await startCar({ checks });
    await car.driveTo(-350, first);
    await car.driveTo(300, then);
    expect(car.tones()).toEqual(tones);
  },
);

test.each([
  [125, ['fixed']],
  [145, ['fixed', 'speeding', 'urgent']],
])('sound mode at %d plays %j', async (kmh, tones) => {
  const car = await startCar({ checks, preferences: { voice: false } });
  await car.driveTo(300, kmh);
  expect([car.spoken(), car.tones()]).toEqual([[], tones]);
});

test.each([
  [
    'two poles at one junction',
    [aCamera(), aCamera({ id: 'twin', ...north(60) })],
    1,
  ],
  [
    'two cameras 400 m apart',
    [aCamera(), aCamera({ id: 'next', ...north(400) })],
    2,
  ],
  ['a camera for other traffic', [aCamera({ heading: 180 })], 0],
  ['a check without a limit', [aMobileCheck()], 0],
])('the urgent tones for %s', async (_case, passed, count) => {
  const car = await startCar({ checks: passed });
  await car.driveTo(800, 145);
  expect(car.tones()).toHaveLength(count);
});

test.each([
  [100, 0, 2],
  [115, 97, 100],
])(
  'of 100 noisy phones at %d in a 100, from %d to %d play the urgent tone',
  (kmh, least, most) => {
    const fixes = along([-800, 50], { kmh });
    const urged = Array.from({ length: 100 }, (_, seed) =>
      withPhoneNoise(fixes, seededRandom(seed)),
    ).filter(noisy =>
      driveThrough(noisy, [aCamera()]).events.some(
        ({ kind }) => kind === 'speeding',
      ),
    );
    expectBetween(urged.length, least, most);
  },
);

test('keeping to the road’s limit toward a lower one is not called too fast', async () => {
  const car = await startCar({ checks: [aCamera({ speedLimit: 70 })] });
  car.dispatch(roadNorth([-3000, -300, 100], [-300, 3000, 70]));
  await car.driveTo(-400, 100);
  expect(car.spoken()).toEqual([
    'Fixed camera in 500 metres. Limit 70. Slow down.',
  ]);
});

describe('on any road', () => {
  async function carWithAlert(options = {}) {
    const car = await startCar({
      checks: [],
      preferences: { roadSpeedAlert: true },
      ...options,
    });
    car.dispatch(
      roadNorth([-3000, 2000, 100], [2000, 3000, 80], [3000, 6000, null]),
    );
    return car;
  }

  test('nothing sounds by default', async () => {
    const car = await carWithAlert({ preferences: {} });
    await car.go(30, 140);
    expect(car.spoken()).toEqual([]);
  });

  test('one alert for each spell of speeding, and another for a lower limit', async () => {
    const car = await carWithAlert();
    await car.go(3, 120);
    await car.go(3, 100);
    expect(car.spoken()).toEqual([]);
    for (const kmh of [105, 102, 105, 99, 105]) {
      await car.go(10, kmh);
    }
    expect(car.spoken()).toEqual(['Too fast. Limit 100.']);
    await car.go(25, 100);
    await car.driveTo(5500, 120);
    expect(car.spoken().slice(1)).toEqual([
      'Too fast. Limit 100.',
      'Too fast. Limit 80.',
    ]);
  });

  test('it does not repeat what a warning says', async () => {
    const car = await carWithAlert({ checks: [aCamera()] });
    await car.driveTo(-700, 100);
    await car.driveTo(1000, 120);
    expect(car.spoken()).toEqual([
      'Fixed camera in 500 metres. Limit 100. Too fast.',
    ]);
  });
});
