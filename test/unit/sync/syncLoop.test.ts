import { driveBehindAnotherApp } from '../../../dev/automation/backgroundDrive';
import { createSimulatedDevice } from '../../../dev/hardware/simulatedDevice';
import { HOUR_MS, MINUTE_MS } from '../../../domain/time/durations';
import { withDeadline } from '../../../src/api/deadline';
import { phoneLoop } from '../../../src/runtime/phoneLoop';
import { syncLoop } from '../../../src/runtime/sync/syncLoop';
import { trackingLoop } from '../../../src/runtime/tracking/trackingLoop';
import { createStore } from '../../../src/store/createStore';
import { selectLiveMobile } from '../../../src/store/selectors/checkSelectors';
import { selectSyncStatus } from '../../../src/store/selectors/syncSelectors';
import { refreshChecks } from '../../../src/store/thunks/syncThunks';
import { aCamera, aMobileCheck, MORNING } from '../../support/checks';

const wait = seconds => jest.advanceTimersByTimeAsync(seconds * 1000);
const stall = () => withDeadline(new Promise(() => {}));

beforeEach(() => {
  jest.useFakeTimers({ now: MORNING });
  jest.spyOn(console, 'warn').mockImplementation();
});
afterEach(() => jest.clearAllTimers());

/** These tests are about timing; test/backend/sync has the real queries. */
async function synced({ live = [aMobileCheck()], ...conditions } = {}) {
  const hardware = createSimulatedDevice(conditions);
  const serverTime = () => MORNING + hardware.device.uptimeMs();
  const listeners = new Set();
  const backend = {
    setOnline: jest.fn(),
    call: jest.fn(async () => ({ now: serverTime() })),
    checks: {
      pack: jest.fn(async group => ({
        checks: group === 'mobile' ? live : [],
        readAt: serverTime(),
      })),
      camerasChanged: async () => [],
      changedAfter: jest.fn(async () => []),
      observeAfter: jest.fn((_cursor, hear, lose) => {
        const listener = { hear, lose };
        listeners.add(listener);
        setTimeout(() => hear([]));
        return () => listeners.delete(listener);
      }),
    },
  };
  const adapters = { device: hardware.device, backend };
  const store = createStore(adapters);
  [phoneLoop, syncLoop, trackingLoop].forEach(loop => loop(store, adapters));
  await wait(0);
  const { changedAfter, observeAfter } = backend.checks;
  const count = (...mocks) => mocks.flatMap(({ mock }) => mock.calls).length;
  return {
    backend,
    store,
    hardware,
    listener: () => [...listeners][0],
    polls: () => count(changedAfter),
    requests: () =>
      count(changedAfter, observeAfter, backend.checks.pack, backend.call),
    status: () => selectSyncStatus(store.getState()),
    liveIds: () => selectLiveMobile(store.getState()).map(({ id }) => id),
  };
}

test('polls after 60 s without an answer, from the listener too', async () => {
  const { listener, polls } = await synced();
  await wait(30);
  listener().hear([]);
  await wait(59);
  expect(polls()).toBe(0);
  await wait(1);
  expect(polls()).toBe(1);
});

test('behind another app it listens while the car drives, and rests while it is parked', async () => {
  const phone = await synced();
  const { listener, polls, requests, backend } = phone;
  const [car] = await Promise.all([driveBehindAnotherApp(phone), wait(2)]);
  await wait(9 * 60);
  expect([polls(), listener()]).toEqual([1, expect.anything()]);

  await wait(6 * 60);
  const onArrival = requests();
  await wait(60 * 60);
  expect([requests(), listener()]).toEqual([onArrival, undefined]);
  expect(backend.setOnline).toHaveBeenLastCalledWith(false);

  car.driveOff();
  await wait(1);
  expect(listener()).toBeDefined();
  expect(phone.store.getState().checks.digestAt).toBeCloseTo(Date.now(), -4);
});

test.each(['foreground', 'online'])(
  'back %s, the delta is read once: by the new listener',
  async condition => {
    const { requests, listener, hardware } = await synced();
    hardware.set({ [condition]: false });
    const before = requests();
    expect(listener()).toBeUndefined();

    hardware.set({ [condition]: true });
    await wait(30);
    expect([requests() - before, listener()]).toEqual([1, expect.anything()]);
  },
);

test('a lost listener keeps the checks, and is replaced within seconds', async () => {
  const { listener, status, liveIds } = await synced();
  listener().lose(new Error('unavailable'));

  expect([status(), liveIds()]).toEqual(['unreachable', ['mobile']]);
  await wait(11);
  expect([status(), listener()]).toEqual(['current', expect.anything()]);
});

describe('a connection that stalls', () => {
  async function stalled() {
    const phone = await synced();
    phone.backend.checks.changedAfter.mockImplementationOnce(stall);
    phone.backend.setOnline.mockClear();
    await wait(69);
    expect(phone.status()).toBe('current');
    await wait(1);
    expect(phone.status()).toBe('unreachable');
    return phone;
  }

  test('shows 10 s after the missed refresh, and is replaced before the next', async () => {
    const { status, backend } = await stalled();
    await wait(45);
    expect(status()).toBe('current');
    expect(backend.setOnline.mock.calls).toEqual([[false], [true]]);
  });

  test('is replaced at once when the user asks', async () => {
    const { status, store } = await stalled();
    await Promise.all([store.dispatch(refreshChecks()), wait(1)]);
    expect(status()).toBe('current');
  });
});

test('while the phone says offline, the server decides', async () => {
  const { backend, status, listener } = await synced({ online: false });
  backend.checks.pack.mockRejectedValueOnce(new Error('unavailable'));
  await wait(61);
  expect(status()).toBe('offline');
  expect(backend.setOnline).toHaveBeenLastCalledWith(false);

  await wait(60);
  expect(status()).toBe('current');

  listener().lose(new Error('unavailable'));
  expect(status()).toBe('offline');
});

test('no check shows without a time at which it was current', async () => {
  const { backend, hardware, liveIds, status } = await synced({
    online: false,
  });
  backend.checks.observeAfter.mockReturnValueOnce(jest.fn());
  hardware.set({ online: true });
  await wait(5);
  expect([status(), liveIds()]).toEqual(['loading', []]);
});

test('the cursor passes an import as soon as that is safe', async () => {
  const { listener, store } = await synced();
  listener().hear(
    Array.from({ length: 30 }, (_, index) => aCamera({ id: `new-${index}` })),
  );
  await wait(12);
  expect(store.getState().checks.cursor).toBe(MORNING);
});

test('offline, a check expires unaided', async () => {
  const { hardware, liveIds, backend } = await synced();
  backend.call.mockImplementation(stall);
  backend.checks.pack.mockImplementation(stall);
  hardware.set({ online: false });
  jest.setSystemTime(aMobileCheck().expiresAt);
  await wait(10);
  expect(liveIds()).toEqual([]);
});

describe.each([HOUR_MS, -HOUR_MS, 30 * HOUR_MS])(
  'with a clock that is %i ms ahead, the live checks show and no others',
  leadMs => {
    const live = [130, 181].map(age =>
      aMobileCheck({ id: `age-${age}`, reportedAt: MORNING - age * MINUTE_MS }),
    );

    test('from the first sync', async () => {
      jest.setSystemTime(MORNING + leadMs);
      const { liveIds, status } = await synced({ live });
      expect([status(), liveIds()]).toEqual(['current', ['age-130']]);
    });

    test('when it is set so, and put right, while the app runs', async () => {
      const { liveIds, backend } = await synced({ live });
      for (const changeMs of [leadMs, -leadMs]) {
        jest.setSystemTime(Date.now() + changeMs);
        await wait(10);
        expect(liveIds()).toEqual(['age-130']);
      }
      await wait(20 * 60);
      expect(backend.call).toHaveBeenCalledTimes(3);
    });
  },
);
