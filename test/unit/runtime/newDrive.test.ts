import {
  selectNextCheck,
  selectOpenFullWarning,
  selectPhase,
} from '../../../src/store/selectors/driveSelectors';
import { warningsClosed } from '../../../src/store/slices/driveSlice';
import { aCamera } from '../../support/checks';
import { north, aSection } from '../../support/road';
import { IN_BACKGROUND_TOO, startCar, wait } from './car';

test('standing 200 m short of a camera, its warning makes way, and is back on driving on', async () => {
  const car = await startCar({ checks: [aCamera()] });
  await car.driveTo(-200, 90);
  await car.go(20, 0);
  expect(car.see(selectOpenFullWarning)).toBeDefined();
  await car.go(15, 0);
  expect(car.see(selectOpenFullWarning)).toBeUndefined();
  expect(car.see(selectNextCheck)?.distanceM).toBeCloseTo(200, 0);
  await car.go(3, 30);
  expect(car.see(selectOpenFullWarning)).toBeDefined();
  expect(car.spoken()).toHaveLength(1);
});

test('a closed warning stays closed, and does not hide the next', async () => {
  const car = await startCar({
    checks: [aCamera(), aCamera({ id: 'next', ...north(400) })],
  });
  await car.driveTo(-400);
  car.dispatch(warningsClosed());
  await car.driveTo(-150);
  expect(car.see(selectOpenFullWarning)).toBeUndefined();
  await car.driveTo(-60);
  expect(car.see(selectOpenFullWarning)?.check.id).toBe('next');
});

test.each([
  ['on', IN_BACKGROUND_TOO],
  ['off', {}],
])(
  'with background warnings %s, a camera 800 m from home warns again next morning',
  async (_case, options) => {
    const car = await startCar({ ...options, checks: [aCamera()] });
    await car.driveTo(800, 90);
    await car.go(5, 0);
    await car.change({ foreground: false });
    await wait(3600);
    await car.change({ foreground: true });
    for (let metres = 790; metres > 300; metres -= 14) {
      await wait(1);
      car.emitFix({ ...north(metres), speedMps: 14, headingDeg: 180 });
    }
    expect(car.spoken()).toEqual(
      Array(2).fill('Fixed camera in 500 metres. Limit 100.'),
    );
  },
);

test('a noisy speed reading keeps nothing awake, and does not use up a warning', async () => {
  const car = await startCar({ ...IN_BACKGROUND_TOO, checks: [aCamera()] });
  await car.driveTo(-400, 90);
  await car.go(5, 0);
  for (let round = 0; round < 3; round++) {
    await wait(8 * 60);
    car.emitFix({ ...north(-375), speedMps: 7, headingDeg: 1 });
    await car.go(3, 0);
  }
  expect(car.see(selectPhase)).toBe('parked');
  expect(car.activity.get()).toMatchObject({
    watch: 'parked',
    screenAwake: false,
  });
  expect(car.spoken()).toHaveLength(1);
  await car.go(6, 36);
  expect(car.spoken().at(-1)).toBe('Fixed camera in 400 metres. Limit 100.');
});

test('creeping along in a jam is not parking', async () => {
  const car = await startCar({ checks: [] });
  await car.go(10, 100);
  await car.go(12 * 60, 7);
  await car.change({ foreground: false });

  expect(car.notices()).toMatchObject([{ title: 'Warnings have stopped' }]);
});

test('a section has its end after a long stop just before it', async () => {
  const car = await startCar({ checks: [aSection(0, 2000)] });
  await car.driveTo(1980, 72);
  await car.go(11 * 60, 0);
  await car.driveTo(2400, 36);

  expect(car.spoken().at(-1)).toMatch(/^End of section control/);
});
