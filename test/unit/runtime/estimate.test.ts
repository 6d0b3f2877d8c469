import fc from 'fast-check';
import { buildNetwork } from '../../../domain/roads/buildNetwork';
import {
  selectFullWarning,
  selectIsEstimate,
  selectMotion,
  selectNextCheck,
  selectQuestion,
  selectSection,
} from '../../../src/store/selectors/driveSelectors';
import { selectOutage } from '../../../src/store/selectors/healthSelectors';
import { roadsLoaded } from '../../../src/store/slices/roadsSlice';
import { aCamera, aMobileCheck } from '../../support/checks';
import { aSection, north } from '../../support/road';
import { startCar, wait } from './car';

const ESTIMATED = 'Fixed camera in about 500 metres. Limit 100.';

test('with GPS lost 300 m before a camera, the countdown goes on and ends', async () => {
  const car = await startCar({ checks: [aCamera()] });
  await car.driveTo(-300, 90);
  const { lat, lng } = car.see(selectMotion)!;
  await car.tunnel(8, 90);
  expect(car.see(selectIsEstimate)).toBe(true);
  expect(car.see(selectFullWarning)?.distanceM).toBeCloseTo(100, -1);
  expect(car.see(selectMotion)).toMatchObject({ lat, lng, speedKmh: null });
  await car.tunnel(6, 90);
  expect(car.see(selectFullWarning)).toBeUndefined();
  expect(car.notices()).toEqual([]);
  await car.tunnel(50, 90);
  expect(car.see(selectOutage)).toBe('noGps');
});

test.each([
  ['800 m into a tunnel', -800, 60],
  ['just past a tunnel’s exit', -1900, 65],
])('a camera %s warns once', async (_case, entranceM, seconds) => {
  const car = await startCar({ checks: [aCamera()] });
  await car.driveTo(entranceM);
  await car.tunnel(seconds);
  expect(car.spoken()).toEqual([ESTIMATED]);
  await car.go(20, 100);
  expect(car.spoken()).toHaveLength(1);
  expect(car.logged('notified')).toMatchObject([
    { title: 'Fixed camera in about 500 metres' },
  ]);
  expect(car.see(selectFullWarning)).toBeUndefined();
});

test('with the roads known, it follows the tunnel round a bend and for its whole length', async () => {
  const car = await startCar({
    checks: [
      aCamera({ id: 'overhead', ...north(900), speedLimit: 50 }),
      aCamera({ id: 'exit', ...north(0, 6500) }),
    ],
  });
  const bend = [north(-500), north(-150, 150), north(0, 500), north(0, 6400)];
  car.dispatch(
    roadsLoaded(
      buildNetwork([
        { points: [north(-3000), north(-500)] },
        { points: bend, isTunnel: true },
        { points: [north(0, 6400), north(0, 8000)] },
      ]),
    ),
  );
  await car.driveTo(-520);
  await car.tunnel(240);
  expect(car.spoken()).toEqual([ESTIMATED]);
});

test.each([
  ['three minutes', 100, 4000],
  ['half a minute at a car park’s speed', 25, -1100],
])('the estimate ends after %s', async (_case, kmh, cameraM) => {
  const car = await startCar({ checks: [aCamera(north(cameraM))] });
  await car.go(10, kmh);
  await car.tunnel(300);
  expect(car.spoken()).toEqual([]);
  expect(car.see(selectNextCheck)).toBeNull();
});

test('an estimate judges no speed, asks no question and ends no section', async () => {
  const car = await startCar({
    checks: [aSection(-1900, 500), aMobileCheck({ speedLimit: 50 })],
    userId: 'driver',
  });
  await car.driveTo(-1000);
  const saidBefore = car.spoken().length;
  await car.tunnel(18);
  expect(car.see(selectSection)?.remainingM).toBeCloseTo(1000, -2);
  await car.tunnel(40);
  expect(car.spoken().slice(saidBefore)).toEqual([
    'Mobile check in about 500 metres. Limit 50.',
  ]);
  expect(car.tones()).toEqual([]);
  expect(car.see(selectQuestion)).toBeNull();
});

test('a camera that the estimate reached far too soon warns again', async () => {
  const car = await startCar({ checks: [aCamera()] });
  await car.driveTo(-1800);
  await car.tunnel(90, 30);
  await car.go(5, 100);
  expect(car.see(selectFullWarning)).toBeUndefined();
  await car.driveTo(-400);
  expect(car.spoken()).toEqual([
    ESTIMATED,
    'Fixed camera in 500 metres. Limit 100.',
  ]);
});

test('so does one that it announced minutes ago, before a jam in the tunnel', async () => {
  const car = await startCar({ checks: [aCamera()] });
  await car.driveTo(-1500);
  await car.tunnel(300, 10);
  await car.driveTo(-400);
  expect(car.spoken()).toEqual([
    ESTIMATED,
    'Fixed camera in 500 metres. Limit 100.',
  ]);
});

test.each([
  ['a section’s start', [aSection(0, 5000)], 1],
  [
    'a new limit',
    [aSection(-1400, 0), aSection(0, 5000, { id: 'next', speedLimit: 120 })],
    2,
  ],
])('%s in a tunnel is not told again beyond it', async (_case, checks, n) => {
  const car = await startCar({ checks });
  await car.driveTo(-800);
  await car.tunnel(80);
  expect(car.spoken()).toHaveLength(n);
  await car.go(20, 100);
  expect(car.see(selectSection)?.isSure).toBe(true);
  expect(car.spoken()).toHaveLength(n);
});

test.each([
  ['is withdrawn if only the estimate entered it', 0, false],
  ['stays if the car was seen in it', -1500, true],
])('once the estimate has run out, a section %s', async (_, startM, stays) => {
  const car = await startCar({ checks: [aSection(startM, 9000)] });
  await car.driveTo(-800);
  await car.tunnel(100);
  expect(car.see(selectSection)).not.toBeNull();
  await car.tunnel(100);
  expect(car.see(selectSection) !== null).toBe(stays);
});

test('in a jam with long gaps between fixes, a camera shows at each and notifies once', async () => {
  const lone = fc.record({
    seconds: fc.integer({ min: 3, max: 80 }),
    speedMps: fc.nat(12),
  });
  const jam = fc.asyncProperty(
    fc.array(lone, { minLength: 5, maxLength: 7 }),
    async fixes => {
      const car = await startCar({ checks: [aCamera(north(-1500))] });
      await car.go(6, 40);
      for (const [index, { seconds, speedMps }] of fixes.entries()) {
        await wait(seconds);
        car.emitFix({ ...north(-1900 + 30 * index), speedMps, headingDeg: 1 });
        expect(car.see(selectFullWarning)?.distanceM).toBeCloseTo(
          400 - 30 * index,
          0,
        );
      }
      await wait(1);
      car.quit();
      expect(car.logged('notified')).toHaveLength(1);
      expect(car.spoken()).toHaveLength(1);
    },
  );
  const examples = [[Array(5).fill({ seconds: 70, speedMps: 7 })]] as any;
  await fc.assert(jam, { seed: 1, numRuns: 8, examples });
});
