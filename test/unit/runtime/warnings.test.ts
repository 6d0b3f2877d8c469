import KDBush from 'kdbush';
import { HOUR_MS } from '../../../domain/time/durations';
import { selectMobileCount } from '../../../src/store/selectors/checkSelectors';
import {
  selectMotion,
  selectIsMocked,
  selectQuestion,
  selectSectionResult,
  selectWarnings,
} from '../../../src/store/selectors/driveSelectors';
import { selectOwnActions } from '../../../src/store/selectors/outboxSelectors';
import { clockLeadMeasured } from '../../../src/store/slices/checksSlice';
import { preferencesChanged } from '../../../src/store/slices/preferencesSlice';
import { answerStillThere } from '../../../src/store/thunks/spotterThunks';
import { aCamera, aMobileCheck, MORNING } from '../../support/checks';
import { aSection, north } from '../../support/road';
import { startCar, wait } from './car';

test('Scenario 10: off means off, also after a restart', async () => {
  const before = await startCar({
    checks: [
      aMobileCheck(),
      aCamera({ id: 'local', type: 'local', ...north(1000) }),
      aCamera(north(2000)),
    ],
    preferences: { warnTypes: ['fixed', 'section'] },
  });
  await wait(2);
  before.quit();

  const car = await startCar({ storage: before.device.storage, online: false });
  await car.driveTo(2200);
  expect(car.spoken()).toEqual(['Fixed camera in 500 metres. Limit 100.']);
});

test('nothing is located before the disclaimer is accepted', async () => {
  const car = await startCar({ preferences: { disclaimerAccepted: false } });
  expect(car.activity.get().watch).toBeNull();
});

test('driving writes nothing to disk', async () => {
  const car = await startCar({
    checks: [aMobileCheck(), aSection(1000, 3000)],
    userId: 'driver',
  });
  await wait(5);
  const writes = [
    jest.spyOn(car.device.storage, 'setItem'),
    jest.spyOn(car.device.storage, 'setMany'),
  ];
  await car.driveTo(4000);
  expect(car.spoken()).toHaveLength(3);
  expect(writes.flatMap(write => write.mock.calls as unknown[])).toEqual([]);
});

test('an index is rebuilt only when its own checks change', async () => {
  const car = await startCar({
    checks: [aCamera(), aCamera({ id: 'second', ...north(5000) })],
  });
  await car.go(1, 100);
  const indexed = jest.spyOn(KDBush.prototype, 'add');
  await car.go(10, 100);
  car.deliver([]);
  await car.go(10, 100);
  expect(indexed).not.toHaveBeenCalled();
  car.deliver([aMobileCheck()]);
  await car.go(10, 100);
  expect(indexed).toHaveBeenCalledTimes(1);
});

test('a full warning has a notification until its check is passed', async () => {
  const car = await startCar({
    checks: [aCamera({ roadNumber: 'A2', direction: 'Utrecht' })],
  });
  await car.driveTo(-50);
  expect(car.notices()).toMatchObject([
    {
      title: 'Fixed camera in 500 metres',
      body: 'Limit 100. A2 direction Utrecht',
      channel: { id: 'warnings' },
    },
  ]);
  await car.driveTo(50);
  expect(car.notices()).toEqual([]);
  expect(car.logged('notified')).toHaveLength(1);
});

test('a check that is withdrawn takes its notification along', async () => {
  const car = await startCar({
    checks: [aMobileCheck({ direction: '{{name}} $t(common.back)' })],
  });
  await car.driveTo(-300);
  expect(car.notices()).toMatchObject([
    { body: 'Direction {{name}} $t(common.back)' },
  ]);
  car.deliver([aMobileCheck({ status: 'withdrawn', updatedAt: MORNING + 1 })]);
  await car.go(1, 100);
  expect(car.notices()).toEqual([]);
});

test('a mocked position stays flagged for as long as it is the one in use', async () => {
  const car = await startCar({ mocked: true });
  await car.go(20, 100);
  const mockedPosition = car.see(selectMotion);
  await car.change({ mocked: false });
  await wait(1);
  car.emitFix(north(50_000));
  expect(car.see(selectMotion)).toBe(mockedPosition);
  expect(car.see(selectIsMocked)).toBe(true);
});

test('the count is of active mobile checks in the chosen provinces', async () => {
  const car = await startCar({
    checks: [
      aCamera(),
      aMobileCheck(),
      aMobileCheck({ id: 'elsewhere', province: 'Limburg' }),
      aMobileCheck({ id: 'unconfirmed', status: 'pending' }),
      aMobileCheck({ id: 'expiring', expiresAt: MORNING + 5000 }),
    ],
    preferences: { roadFilter: ['A12'] },
  });
  expect(car.see(selectMobileCount)).toBe(3);
  car.dispatch(preferencesChanged({ provinces: ['Utrecht'] }));
  expect(car.see(selectMobileCount)).toBe(2);
  await wait(15);
  expect(car.see(selectMobileCount)).toBe(1);
});

describe('Still there?', () => {
  test('is asked after a close pass, and going away by itself is no vote', async () => {
    const car = await startCar({ checks: [aMobileCheck()], userId: 'driver' });
    await car.driveTo(-50);
    expect(car.see(selectQuestion)).toBeNull();
    await car.driveTo(50);
    expect(car.see(selectQuestion)).toMatchObject({ id: 'mobile' });
    await car.go(15, 100);
    expect(car.see(selectQuestion)).toBeNull();
    expect(car.see(selectOwnActions)).toEqual([]);
  });

  test.each(['confirm', 'gone'] as const)(
    'queues one %s, however often it is tapped',
    async kind => {
      const car = await startCar({
        checks: [aMobileCheck()],
        userId: 'driver',
      });
      await car.driveTo(50);
      void car.dispatch(answerStillThere(kind));
      void car.dispatch(answerStillThere(kind));
      await wait(1);
      expect(car.see(selectQuestion)).toBeNull();
      expect(car.see(selectOwnActions)).toMatchObject([
        { kind, payload: { checkId: 'mobile' } },
      ]);
    },
  );

  test.each([
    ['signed out', aMobileCheck(), undefined],
    ['of its reporter', aMobileCheck(), 'reporter'],
    ['of a fixed camera', aCamera(), 'driver'],
    ['of a check for other traffic', aMobileCheck({ heading: 180 }), 'driver'],
    ['of a check passed out of sight', aMobileCheck(north(0, 200)), 'driver'],
  ])('is not asked %s', async (_case, check, userId) => {
    const car = await startCar({ checks: [check], userId });
    await car.driveTo(-250);
    expect(car.see(state => state.drive.view.warnings)).toHaveLength(1);
    await car.driveTo(250);
    expect(car.see(state => state.drive.view.warnings)).toHaveLength(0);
    expect(car.see(selectQuestion)).toBeNull();
  });

  test('waits for another warning to end', async () => {
    const car = await startCar({
      checks: [aMobileCheck(), aCamera(north(150))],
      userId: 'driver',
    });
    await car.driveTo(60);
    expect(car.see(selectQuestion)).toBeNull();
    await car.driveTo(200, 21);
    expect(car.see(selectQuestion)).toMatchObject({ id: 'mobile' });
  });

  test('is dropped when warnings keep it waiting until a vote would be refused', async () => {
    const cameras = Array.from({ length: 14 }, (_, index) =>
      aCamera({ id: `camera-${index}`, ...north(400 * (index + 1)) }),
    );
    const car = await startCar({
      checks: [aMobileCheck(), ...cameras],
      userId: 'driver',
    });
    await car.driveTo(5700);
    expect(car.see(selectWarnings)).toEqual([]);
    expect(car.see(selectQuestion)).toBeNull();
  });
});

test('a section’s result outlasts a warning and a locked screen, and then has its time', async () => {
  const car = await startCar({
    checks: [aSection(-1000, 1000), aCamera(north(1490))],
  });
  await car.driveTo(1450, 60);
  expect(car.see(selectSectionResult)).toBeNull();
  await car.driveTo(1550, 60);
  await car.change({ foreground: false });
  await car.go(60, 60);
  await car.change({ foreground: true });
  await car.go(14, 60);
  expect(car.see(selectSectionResult)?.averageKmh).toBeCloseTo(60, 0);
  await car.go(2, 60);
  expect(car.see(selectSectionResult)).toBeNull();
});

test("a hidden reporter's check warns without their words", async () => {
  const car = await startCar({
    checks: [aMobileCheck({ direction: 'Rude words' })],
    preferences: { hiddenReporterIds: ['reporter'] },
  });
  await car.driveTo(-300);
  expect(car.see(selectWarnings)).toMatchObject([
    { level: 'full', check: { direction: '' } },
  ]);
});

test('a phone whose clock runs hours ahead still warns of a new report', async () => {
  jest.setSystemTime(MORNING + 5 * HOUR_MS);
  const car = await startCar({ checks: [aCamera(north(9000))] });
  car.dispatch(clockLeadMeasured(5 * HOUR_MS));
  car.deliver([aMobileCheck({ updatedAt: MORNING + 1 })]);
  await car.driveTo(-300);
  expect(car.spoken()).toEqual(['Mobile check in 500 metres.']);
});
