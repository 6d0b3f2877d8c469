import fc from 'fast-check';
import { amsterdamTime } from '../../../domain/time/amsterdam';
import { DAY_MS, HOUR_MS } from '../../../domain/time/durations';
import { nextCivilMoment } from '../../../domain/tracking/civilHour';
import {
  selectIsMuted,
  selectMotion,
  selectWarnings,
} from '../../../src/store/selectors/driveSelectors';
import { selectWarningStatus } from '../../../src/store/selectors/healthSelectors';
import { screenChanged } from '../../../src/store/slices/phoneSlice';
import { preferencesChanged } from '../../../src/store/slices/preferencesSlice';
import { switchMute, switchPause } from '../../../src/store/thunks/driveThunks';
import { aCamera, MORNING } from '../../support/checks';
import { aSection } from '../../support/road';
import { IN_BACKGROUND_TOO, startCar, wait } from './car';

async function drivingCar(options: object = IN_BACKGROUND_TOO) {
  const car = await startCar({ checks: [aCamera()], ...options });
  await car.go(10, 100);
  return car;
}

describe.each([
  ['paused', switchPause(true), switchPause(false)],
  [
    'with every type off',
    preferencesChanged({ warnTypes: [] }),
    preferencesChanged({ warnTypes: ['fixed'] }),
  ],
])('%s', (_state, action, resume) => {
  test('and resumed at a red light, locking the phone says that warnings stop', async () => {
    const car = await drivingCar({});
    await car.go(10, 0);
    car.dispatch(action);
    car.dispatch(resume);
    await car.go(10, 0);
    await car.change({ foreground: false });
    expect(car.notices()).toMatchObject([{ title: 'Warnings have stopped' }]);
  });

  test('the GPS and the service rest, and no old position stays on show', async () => {
    const car = await drivingCar();
    car.dispatch(action);
    expect(car.see(selectMotion)).toBeNull();
    const resting = {
      watch: null,
      service: null,
      screenAwake: false,
      notices: [],
    };
    expect(car.activity.get()).toEqual(resting);
    await car.change({ foreground: false });
    expect(car.activity.get()).toEqual(resting);
  });

  test('a screen that needs the position gets it, and nothing sounds', async () => {
    const car = await drivingCar({
      checks: [aSection(-1500, -800), aCamera()],
    });
    await car.driveTo(-1200);
    const before = car.spoken();
    car.dispatch(screenChanged({ showsPosition: true }));
    car.dispatch(action);
    await car.driveTo(-100, 140);
    expect(car.see(selectMotion)).not.toBeNull();
    expect(car.see(selectWarnings)).toEqual([]);
    expect([...car.spoken(), ...car.tones()]).toEqual(before);
    await car.change({ foreground: false });
    expect(car.activity.get().watch).toBeNull();
  });
});

test.each([
  ['a tap', car => car.dispatch(switchPause(false))],
  ['opening the app', car => car.changeInSettings({})],
])('%s ends a pause', async (_how, resume) => {
  const car = await drivingCar();
  car.dispatch(switchPause(true));
  await car.go(20, 100);
  expect(car.see(selectWarningStatus)).toBe('paused');
  resume(car);
  await car.driveTo(-300);
  expect(car.see(selectWarningStatus)).toBe('on');
  expect(car.spoken()).toHaveLength(1);
});

test('muted, a warning shows and notifies without a sound, also after a stop and a glance away', async () => {
  const car = await drivingCar({});
  car.dispatch(switchMute(true));
  await car.go(120, 0);
  car.changeInSettings({});
  await car.driveTo(-300);
  expect(car.see(selectWarnings)).toMatchObject([{ level: 'full' }]);
  expect(car.notices()).toHaveLength(1);
  expect([...car.spoken(), ...car.tones()]).toEqual([]);
});

test('a mute ends with parking, also one that began there', async () => {
  const car = await drivingCar();
  for (let round = 0; round < 2; round++) {
    car.dispatch(switchMute(true));
    await car.go(9 * 60, 0);
    expect(car.see(selectWarningStatus)).toBe('muted');
    await car.go(2 * 60, 0);
    expect(car.see(selectIsMuted)).toBe(false);
  }
});

test('a mute ends with a drive whose end the app did not see', async () => {
  const car = await drivingCar({});
  car.dispatch(switchMute(true));
  await car.change({ foreground: false });
  await wait(3600);
  await car.change({ foreground: true });
  await car.driveTo(-300);
  expect(car.spoken()).toHaveLength(1);
});

describe('a reminder waits for a civil hour', () => {
  test.each([
    ['2027-01-11T14:20+01:00', '2027-01-11T14:20+01:00'],
    ['2027-01-11T21:00+01:00', '2027-01-12T07:00+01:00'],
    ['2027-01-15T23:30+01:00', '2027-01-16T09:00+01:00'],
    ['2027-03-27T22:10+01:00', '2027-03-28T09:00+02:00'],
  ])('from %s until %s', (from, until) => {
    expect(nextCivilMoment(Date.parse(from))).toBe(Date.parse(until));
  });

  test('and never longer than a night', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: MORNING, max: MORNING + 366 * DAY_MS }),
        at => {
          const civil = nextCivilMoment(at);
          const time = amsterdamTime(civil);
          return (
            civil >= at &&
            civil <= at + 13 * HOUR_MS &&
            time >= '07:00' &&
            time < '21:00'
          );
        },
      ),
      { seed: 1 },
    );
  });
});
