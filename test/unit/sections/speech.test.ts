import {
  selectNextCheck,
  selectSection,
  selectSectionResult,
} from '../../../src/store/selectors/driveSelectors';
import { preferencesChanged } from '../../../src/store/slices/preferencesSlice';
import { aCamera } from '../../support/checks';
import { aSection, north } from '../../support/road';
import { startCar, wait } from '../runtime/car';

const chainOf = (...limits) =>
  limits.map((speedLimit, index) =>
    aSection(2000 * index, 2000 * (index + 1), {
      id: `part-${index + 1}`,
      speedLimit,
    }),
  );

const ANNOUNCED = 'Section control in 500 metres, for 6 kilometres. Limit 100.';

test('a chain is announced once, and its one end names the worst part', async () => {
  const car = await startCar({
    checks: [...chainOf(100, 100, 100), aCamera(north(8000))],
  });
  await car.driveTo(2000, 90);
  await car.driveTo(3700, 100);
  expect(car.see(selectSection)).toMatchObject({
    part: { number: 2, count: 3 },
    averageKmh: expect.closeTo(100, 0),
    remainingM: expect.closeTo(2300, -2),
  });
  expect(car.see(selectNextCheck)).toBeNull();
  expect(car.notices()).toEqual([]);
  await car.driveTo(4000, 100);
  await car.driveTo(6100, 80);
  expect(car.spoken()).toEqual([
    ANNOUNCED,
    'End of section control. Worst average 100 in part 2.',
  ]);
  expect(car.see(selectSectionResult)).toMatchObject({ isWithinLimit: true });
});

test('a join speaks only of another limit, and the worst part is the furthest over its own', async () => {
  const car = await startCar({ checks: chainOf(100, 80, 80) });
  await car.driveTo(1400, 100);
  await car.driveTo(4000, 80);
  await car.driveTo(6100, 90);
  expect(car.spoken()).toEqual([
    ANNOUNCED,
    'New limit in 500 metres. Limit 80.',
    'Average too fast. Limit 80.',
    'End of section control. Worst average 90 in part 3, over the limit of 80.',
  ]);
});

test('too fast is said once, and again only after a lawful part', async () => {
  const car = await startCar({ checks: chainOf(100, 100, 100, 100) });
  const said = () => car.spoken().filter(text => /^Average/.test(text)).length;
  await car.driveTo(-100, 100);
  await car.driveTo(300, 120);
  expect(said()).toBe(1);
  await car.driveTo(4000, 120);
  await car.driveTo(6000, 95);
  expect(said()).toBe(1);
  await car.driveTo(7000, 120);
  expect(said()).toBe(2);
});

test('a restart inside a chain says where the driver is, once', async () => {
  const car = await startCar({
    checks: [aSection(-3000, 0, { id: 'behind' }), ...chainOf(100)],
  });
  await car.driveTo(2100, 90);
  expect(car.spoken()).toEqual([
    'Section control, 4 kilometres to go. Limit 100.',
    'End of section control. Worst known average 90 in part 2.',
  ]);
  expect(car.see(selectSectionResult)).toMatchObject({
    isWithinLimit: false,
    overKmh: 0,
  });
});

test('a part entered in a tunnel shows, without an average', async () => {
  const car = await startCar({ checks: chainOf(100, 100, 100) });
  await car.driveTo(1800, 90);
  await car.tunnel(20, 90);
  expect(car.see(selectSection)).toMatchObject({
    part: { number: 2 },
    averageKmh: null,
    remainingM: expect.closeTo(3700, -2),
  });
  expect(car.spoken()).toEqual([ANNOUNCED]);
});

test('switching sections off midway is not the end of the control', async () => {
  const car = await startCar({ checks: chainOf(100, 100, 100) });
  await car.driveTo(3000);
  car.dispatch(preferencesChanged({ warnTypes: ['fixed', 'mobile'] }));
  await car.driveTo(4000);
  expect(car.spoken()).toEqual([ANNOUNCED]);
});

test.each([
  ['beyond its end', 300, north(9000)],
  ['at home next morning', 50_000, north(30_000, 9000)],
])(
  'a phone locked in a section shows no average %s',
  async (_case, seconds, place) => {
    const car = await startCar({ checks: [aSection(0, 6000)] });
    await car.driveTo(3000);
    await car.change({ foreground: false });
    await wait(seconds);
    await car.change({ foreground: true });
    car.emitFix({ ...place, speedMps: 0 });
    expect(car.see(selectSection)).toBeNull();
  },
);

test('a drive that begins at the gantry, without a course, has its average', async () => {
  const car = await startCar({ checks: [aSection(-1975, 0)] });
  await car.driveTo(100, 90);
  expect(car.spoken().at(-1)).toBe('End of section control. Average 90.');
});
