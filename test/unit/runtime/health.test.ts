import {
  selectMotion,
  selectSection,
  selectSpeedKmh,
} from '../../../src/store/selectors/driveSelectors';
import {
  selectLimitations,
  selectOutage,
  selectWarningStatus,
} from '../../../src/store/selectors/healthSelectors';
import { allowNotifications } from '../../../src/store/thunks/permissionThunks';
import { serviceRestartRequested } from '../../../src/store/slices/driveSlice';
import { aSection } from '../../support/road';
import { IN_BACKGROUND_TOO, startCar, wait } from './car';

async function drivingCar(options = {}) {
  const car = await startCar({ ...IN_BACKGROUND_TOO, checks: [], ...options });
  await car.go(5, 100);
  return car;
}

describe('Scenario 22: the cause is told until it is mended', () => {
  test.each([
    ['locationOff', { gps: false }, { gps: true }],
    ['noPermission', { location: 'blocked' }, { location: 'always' }],
    ['approximate', { preciseLocation: false }, { preciseLocation: true }],
  ] as const)('%s', async (outage, broken, mended) => {
    const car = await drivingCar();
    expect(car.see(selectWarningStatus)).toBe('on');
    await car.change(broken);
    await car.go(6, 100);
    expect(car.see(selectOutage)).toBe(outage);
    await car.go(15 * 60, 100);
    expect(car.see(selectOutage)).toBe(outage);
    expect(car.see(selectWarningStatus)).toBe('off');
    expect(car.see(selectMotion)).toBeNull();

    await car.change(mended);
    await car.go(10, 100);
    expect(car.see(selectWarningStatus)).toBe('on');
    expect(car.logged('notified')).toEqual([]);
  });

  test('no fix for 60 s, and long before that the speed is withdrawn', async () => {
    const car = await drivingCar();
    expect(car.see(selectSpeedKmh)).toBe(100);
    await car.tunnel(6);
    expect(car.see(selectSpeedKmh)).toBeNull();
    expect(car.see(selectWarningStatus)).toBe('searching');
    await car.tunnel(55);
    expect(car.see(selectOutage)).toBe('noGps');
    expect(car.see(selectMotion)).toBeNull();
    await car.go(1, 100);
    expect(car.see(selectWarningStatus)).toBe('on');
  });

  test('notifications denied', async () => {
    const car = await drivingCar({
      notifications: false,
      refusals: { notifications: 'blocked' },
    });
    expect(car.see(selectLimitations)).toEqual(['notificationsBlocked']);
    await car.dispatch(allowNotifications());
    expect(car.logged('settingsOpened')).toHaveLength(1);
    await car.change({ notifications: true });
    await car.go(6, 100);
    expect(car.see(selectLimitations)).toEqual([]);
  });

  test('background service stopped', async () => {
    const car = await drivingCar();
    car.killService();
    await car.go(6, 100);
    expect(car.see(selectLimitations)).toEqual(['serviceStopped']);
    expect(car.see(selectWarningStatus)).toBe('whileOpen');
    car.dispatch(serviceRestartRequested());
    await car.go(6, 100);
    expect(car.see(selectLimitations)).toEqual([]);
  });

  test('old data', async () => {
    const car = await drivingCar({ online: false });
    await wait(20 * 60);
    expect(car.see(selectLimitations)).toEqual([]);
    await wait(11 * 60);
    expect(car.see(selectLimitations)).toEqual(['oldData']);
    await car.change({ online: true });
    car.deliver([]);
    expect(car.see(selectLimitations)).toEqual([]);
  });

  test.each([
    ['noChecks', { checks: undefined, online: false }],
    ['allTypesOff', { preferences: { warnTypes: [] } }],
  ])('%s', async (outage, options) => {
    expect((await drivingCar(options)).see(selectOutage)).toBe(outage);
  });
});

test('granting location late starts a search, not a complaint about GPS', async () => {
  const car = await startCar({ checks: [], location: 'blocked' });
  await wait(300);
  await car.change({ foreground: false, location: 'whileUsing' });
  await car.change({ foreground: true });
  expect(car.see(selectWarningStatus)).toBe('searching');
});

test('a watch that began with Location off is started again until a fix comes', async () => {
  const car = await drivingCar({ gps: false });
  const watch = jest.spyOn(car.device.position, 'watch');
  await wait(30);
  expect(watch).toHaveBeenCalledTimes(3);
  await car.change({ gps: true });
  await car.go(30, 100);
  expect(watch).toHaveBeenCalledTimes(3);
});

describe('in the background', () => {
  test.each([
    [
      'Location is switched off',
      (car: any) => car.set({ gps: false }),
      /Switch Location on/,
    ],
    [
      'the permission is taken away',
      (car: any) => car.set({ location: 'blocked' }),
      /Allow location/,
    ],
    [
      'the system ends the service',
      (car: any) => car.killService(),
      /battery saving/,
    ],
  ])('one notification says so when %s', async (_case, breakIt, cause) => {
    const car = await drivingCar();
    await car.change({ foreground: false });
    breakIt(car);
    await wait(10);
    expect(car.notices()).toMatchObject([
      {
        title: 'Warnings have stopped',
        body: expect.stringMatching(cause),
        channel: { id: 'status' },
      },
    ]);
    await wait(3600);
    expect(car.logged('notified')).toHaveLength(1);
    await car.change({ foreground: true });
    expect(car.notices()).toEqual([]);
  });

  test('a driver who leaves the app with Background warnings off is told', async () => {
    const car = await drivingCar({ preferences: { background: false } });
    await car.change({ foreground: false });
    expect(car.notices()).toMatchObject([
      { body: expect.stringMatching(/only while it is open/) },
    ]);
  });

  test('a notice is left for if the app is killed, and postponed while the car moves', async () => {
    const car = await drivingCar();
    const showLater = jest.spyOn(car.device.notifier, 'showLater');
    await car.change({ foreground: false });
    await car.go(20 * 60, 100);
    expect(showLater).toHaveBeenCalledTimes(20);
    expect(car.logged('notified')).toEqual([]);

    // From here on the phone hears nothing more of the app.
    showLater.mockResolvedValue();
    await car.go(10 * 60, 100);
    expect(car.notices()).toMatchObject([
      { body: expect.stringMatching(/closed during your drive/) },
    ]);
  });

  test('an app that starts unseen adds no notice, and clears an old one once opened', async () => {
    const car = await startCar({ ...IN_BACKGROUND_TOO, foreground: false });
    const dismiss = jest.spyOn(car.device.notifier, 'dismiss');
    await wait(60);
    expect(car.logged('notified')).toEqual([]);
    await car.change({ foreground: true });
    expect(dismiss).toHaveBeenCalledWith('killed');
  });

  test('a tunnel does not nag, and its section holds', async () => {
    const car = await drivingCar({ checks: [aSection(0, 8000)] });
    await car.change({ foreground: false });
    await car.driveTo(700, 90);
    await car.tunnel(264, 90);
    expect(car.see(selectSection)).not.toBeNull();
    await car.driveTo(8200, 90);
    expect(car.logged('notified')).toMatchObject([
      { channel: { id: 'warnings' } },
    ]);
    expect(car.spoken().at(-1)).toBe('End of section control. Average 90.');
  });

  test('GPS that stays away longer than any tunnel is told once, until it is back', async () => {
    const car = await drivingCar();
    await car.change({ foreground: false });
    await car.tunnel(30 * 60);
    expect(car.logged('notified')).toMatchObject([
      { body: expect.stringMatching(/GPS/) },
    ]);
    expect(car.notices()).toHaveLength(1);
    await car.go(2, 100);
    expect(car.notices()).toEqual([]);
    expect(car.activity.get().watch).toBe('driving');
  });

  test('a phone that is carried indoors does not nag', async () => {
    const car = await drivingCar();
    await car.change({ foreground: false });
    await car.go(60, 4);
    await wait(3600);
    expect(car.logged('notified')).toEqual([]);
    expect(car.activity.get().watch).toBe('parked');
  });
});
