import { createSimulatedDevice } from '../../../dev/hardware/simulatedDevice';
import { HOUR_MS } from '../../../domain/time/durations';
import { phoneLoop } from '../../../src/runtime/phoneLoop';
import { syncLoop } from '../../../src/runtime/sync/syncLoop';
import { createStore } from '../../../src/store/createStore';
import { selectLiveMobile } from '../../../src/store/selectors/checkSelectors';
import { selectSyncStatus } from '../../../src/store/selectors/syncSelectors';
import { clockTicked } from '../../../src/store/slices/phoneSlice';
import { aMobileCheck, MORNING } from '../../support/checks';

const wait = seconds => jest.advanceTimersByTimeAsync(seconds * 1000);

beforeEach(() => jest.useFakeTimers({ now: MORNING }));
afterEach(() => jest.clearAllTimers());

/** These tests are about timing; test/backend/sync has the real queries. */
async function synced() {
  const feed = {
    newestUpdate: async () => MORNING,
    open: jest.fn(async group => (group === 'mobile' ? [aMobileCheck()] : [])),
    changedAfter: jest.fn(async () => []),
    observeAfter: jest.fn(() => jest.fn()),
  };
  const { device, set } = createSimulatedDevice();
  const adapters = {
    device,
    backend: { checks: feed, setOnline: async () => {} },
  };
  const store = createStore(adapters);
  phoneLoop(store, adapters);
  syncLoop(store, adapters);
  await wait(0);
  return {
    feed,
    store,
    polls: () => feed.changedAfter.mock.calls.length,
    set,
  };
}

test('polls after 60 s without an answer, from the listener too', async () => {
  const { feed, polls } = await synced();
  await wait(30);
  feed.observeAfter.mock.calls[0][1]([]);
  await wait(59);
  expect(polls()).toBe(0);
  await wait(1);
  expect(polls()).toBe(1);
});

test('in the background it stops listening, and polls every 5 minutes', async () => {
  const { feed, polls, set } = await synced();
  set({ foreground: false });
  expect(feed.observeAfter.mock.results[0].value).toHaveBeenCalled();
  await wait(11 * 60);
  expect(polls()).toBe(2);
});

test.each(['foreground', 'online'])(
  'refreshes at once when back %s',
  async condition => {
    const { polls, set } = await synced();
    set({ [condition]: false });
    set({ [condition]: true });
    expect(polls()).toBe(1);
  },
);

test('a failure keeps the checks, and is retried sooner with a new listener', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const { feed, store } = await synced();
  feed.observeAfter.mock.calls[0][2]();
  feed.changedAfter.mockRejectedValueOnce(new Error('unavailable'));

  await wait(60);
  expect(selectSyncStatus(store.getState())).toBe('unreachable');
  expect(selectLiveMobile(store.getState())).toHaveLength(1);
  await wait(10);
  expect(selectSyncStatus(store.getState())).toBe('current');
  expect(feed.observeAfter).toHaveBeenCalledTimes(2);
});

test('offline a check expires unaided; hours later only what is live is read', async () => {
  const { feed, store, set } = await synced();
  set({ online: false });
  jest.setSystemTime(aMobileCheck().expiresAt);
  store.dispatch(clockTicked(Date.now()));
  expect(selectLiveMobile(store.getState())).toEqual([]);

  feed.open.mockClear();
  set({ online: true });
  await wait(0);
  expect(feed.open.mock.calls).toEqual([['mobile']]);
  expect(feed.changedAfter.mock.calls).toEqual([
    [expect.any(Number), 'cameras'],
  ]);
});

describe('once a change has been heard live', () => {
  async function withClockOffBy(offsetMs) {
    jest.setSystemTime(MORNING + offsetMs);
    const { feed, store } = await synced();
    return (id, at, clockAt = at + offsetMs) => {
      const hear = feed.observeAfter.mock.calls[0][1];
      jest.setSystemTime(clockAt);
      hear([aMobileCheck({ id, reportedAt: at, updatedAt: at })]);
      store.dispatch(clockTicked(clockAt));
      return selectLiveMobile(store.getState()).map(check => check.id);
    };
  }

  test('a fast clock expires nothing early, nor late once it is put right', async () => {
    const liveAfter = await withClockOffBy(5 * HOUR_MS);
    expect(liveAfter('new', MORNING + 1)).toEqual(['mobile', 'new']);
    liveAfter('new', MORNING + 2, MORNING + 2);
    expect(liveAfter('new', MORNING + 2, MORNING + 4 * HOUR_MS)).toEqual([]);
  });

  test('a slow clock keeps nothing past its time', async () => {
    const liveAfter = await withClockOffBy(-5 * HOUR_MS);
    expect(liveAfter('new', MORNING + 3 * HOUR_MS)).toEqual(['new']);
  });
});
