import {
  selectMotion,
  selectWarnings,
} from '../../../src/store/selectors/driveSelectors';
import {
  selectLimitations,
  selectWarningStatus,
} from '../../../src/store/selectors/healthSelectors';
import { preferencesChanged } from '../../../src/store/slices/preferencesSlice';
import { switchBackground } from '../../../src/store/thunks/serviceThunks';
import { aCamera } from '../../support/checks';
import { north } from '../../support/road';
import { IN_BACKGROUND_TOO, startCar, wait } from './car';

test('Scenario 21: a phone that has been locked for 20 minutes still warns', async () => {
  const car = await startCar({
    ...IN_BACKGROUND_TOO,
    checks: [aCamera(north(33_000))],
  });
  await car.change({ foreground: false });
  await car.go(20 * 60, 100);
  expect(car.log).toEqual([]);
  await car.driveTo(32_600);
  expect(car.spoken()).toEqual(['Fixed camera in 500 metres. Limit 100.']);
  expect(car.notices()).toMatchObject([
    { title: 'Fixed camera in 500 metres' },
  ]);
});

test('Scenario 21: with only "while using", it is said beforehand that the app must stay open', async () => {
  const car = await startCar({
    checks: [aCamera()],
    refusals: { always: 'denied' },
  });
  await car.dispatch(switchBackground(true));
  await car.go(3, 0);
  expect(car.see(selectWarningStatus)).toBe('whileOpen');
  expect(car.see(selectLimitations)).toEqual(['needsAlways']);

  await car.change({ foreground: false });
  expect(car.activity.get()).toMatchObject({
    watch: null,
    service: null,
    notices: [],
  });

  await car.change({ location: 'always' });
  await car.change({ foreground: true });
  await car.go(3, 0);
  expect(car.see(selectWarningStatus)).toBe('on');
  expect(car.see(selectLimitations)).toEqual([]);
});

test('the switch asks for what it needs, and starts and stops the service', async () => {
  const car = await startCar({ location: 'denied', notifications: false });
  await car.dispatch(switchBackground(true));
  expect(car.logged('asked').map(({ prompt }) => prompt)).toEqual([
    'whileUsing',
    'notifications',
    'always',
  ]);
  expect(car.activity.get().service).toMatchObject({
    title: 'Waiting for GPS…',
    buttons: [{ label: 'Stop' }],
  });

  car.dispatch(preferencesChanged({ language: 'nl' }));
  expect(car.activity.get().service).toMatchObject({
    title: 'Wacht op gps…',
  });

  await car.dispatch(switchBackground(false));
  await car.change({ foreground: false });
  expect(car.activity.get()).toMatchObject({ watch: null, service: null });
});

test('Stop in the notification ends this drive quietly, and the next one is watched again', async () => {
  const car = await startCar({ ...IN_BACKGROUND_TOO, checks: [] });
  await car.go(5, 100);
  await car.change({ foreground: false });
  car.pressButton('Stop');
  await wait(3600);
  expect(car.activity.get()).toMatchObject({ watch: null, service: null });
  expect(car.logged('notified')).toEqual([]);
  await wait(3600);
  expect(car.notices()).toMatchObject([
    { body: expect.stringMatching(/pause ends/) },
  ]);
  expect(jest.getTimerCount()).toBe(0);

  await car.change({ foreground: true });
  expect(car.activity.get()).toMatchObject({
    watch: 'driving',
    service: expect.anything(),
  });
  expect(car.see(selectMotion)).toBeNull();
  expect(car.see(selectWarningStatus)).toBe('searching');
});

test('a glance at another app does not repeat a warning', async () => {
  const car = await startCar({ checks: [aCamera()] });
  await car.driveTo(-450);
  await car.change({ foreground: false });
  await car.go(3, 100);
  await car.change({ foreground: true });
  await car.go(2, 100);
  expect(car.see(selectWarnings)).toHaveLength(1);
  expect(car.spoken()).toHaveLength(1);
});

describe('parking', () => {
  async function parkedCar(atM = -1500) {
    const car = await startCar({ ...IN_BACKGROUND_TOO, checks: [aCamera()] });
    await car.driveTo(atM);
    await car.change({ foreground: false });
    await car.go(9 * 60, 0);
    expect(car.activity.get().watch).toBe('driving');
    await car.go(70, 0);
    return car;
  }

  test('drops to low power after 10 minutes, and resumes when the car moves', async () => {
    const car = await parkedCar();
    await wait(8 * 3600);
    expect(car.activity.get().watch).toBe('parked');
    expect(car.see(selectWarningStatus)).toBe('parked');
    await car.driveTo(0);
    expect(car.activity.get().watch).toBe('driving');
    expect(car.logged('notified')).toMatchObject([
      { title: 'Fixed camera in 500 metres' },
    ]);
  });

  test('a coarse fix resumes only when it lies beyond its own doubt', async () => {
    const car = await parkedCar();
    car.emitFix({ ...north(-1100), speedMps: null, accuracyM: 800 });
    expect(car.activity.get().watch).toBe('parked');
    car.emitFix({ ...north(-1100), speedMps: null, accuracyM: 200 });
    expect(car.activity.get().watch).toBe('driving');
  });

  test('opening the app resumes too, for another 10 minutes', async () => {
    const car = await parkedCar();
    await car.change({ foreground: true });
    await car.go(9 * 60, 0);
    expect(car.activity.get().watch).toBe('driving');
  });

  test('ends the warning of a camera just down the street', async () => {
    const car = await parkedCar(-300);
    expect(car.logged('notified')).toHaveLength(1);
    expect(car.notices()).toEqual([]);
  });

  test('stop-and-go traffic is not parking', async () => {
    const car = await startCar({ checks: [] });
    for (let round = 0; round < 4; round++) {
      await car.go(5, 15);
      await car.go(5 * 60, 0);
      expect(car.activity.get().watch).toBe('driving');
    }
  });
});

test('the screen stays awake from driving off until parked, while the app is in view', async () => {
  const car = await startCar({ ...IN_BACKGROUND_TOO, checks: [] });
  const isAwake = () => car.activity.get().screenAwake;
  await car.go(10, 0);
  expect(isAwake()).toBe(false);
  await car.go(10, 50);
  await car.go(120, 0);
  expect(isAwake()).toBe(true);
  await car.change({ foreground: false });
  expect(isAwake()).toBe(false);
  await car.change({ foreground: true });
  expect(isAwake()).toBe(true);
  await car.go(610, 0);
  expect(isAwake()).toBe(false);
});
