import { seededRandom } from '../../../dev/drives/random';
import { createSimulatedDevice } from '../../../dev/hardware/simulatedDevice';
import { hasOpenStatus } from '../../../domain/checks/liveness';
import { newestUpdateOf } from '../../../domain/sync/cachedChecks';
import { COMMIT_DELAY_MS } from '../../../domain/sync/cursor';
import { MINUTE_MS } from '../../../domain/time/durations';
import { phoneLoop } from '../../../src/runtime/phoneLoop';
import { syncLoop } from '../../../src/runtime/sync/syncLoop';
import { createStore } from '../../../src/store/createStore';
import { refreshRequested } from '../../../src/store/slices/checksSlice';
import { aCamera, aMobileCheck, MORNING } from '../../support/checks';

// What the storm on the emulators cannot stage: answers that take many seconds,
// overtake each other and outlive their connection.

const groupOf = check => (check.type === 'mobile' ? 'mobile' : 'cameras');
const byId = list => [...list].sort((a, b) => (a.id < b.id ? -1 : 1));

function slowServer(random) {
  const stored = new Map();
  const packs = {};
  const listeners = new Set();
  const all = () => [...stored.values()];
  const open = group =>
    all().filter(check => groupOf(check) === group && hasOpenStatus(check));
  const after = ms => all().filter(check => check.updatedAt > ms);
  const travel = () =>
    new Promise(resolve => setTimeout(resolve, random.oneOf([9, 900, 9000])));
  const slowly = answer => async question => {
    const answered = await travel().then(() => answer(question));
    await travel();
    return random.chance(0.05) ? Promise.reject(new Error('lost')) : answered;
  };

  function observeAfter(ms, hear) {
    let stream = travel().then(() => {
      listeners.add(send);
      send(after(ms));
    });
    function send(changes) {
      const matching = changes.filter(check => check.updatedAt > ms);
      stream = stream.then(() => hear?.(matching));
    }
    return () => (hear = null);
  }

  return {
    open,
    write(check) {
      setTimeout(
        () => {
          if (check.updatedAt > (stored.get(check.id)?.updatedAt ?? 0)) {
            stored.set(check.id, check);
            listeners.forEach(send => send([check]));
          }
        },
        random.between(0, COMMIT_DELAY_MS),
      );
    },
    publish: group =>
      (packs[group] = { checks: open(group), readAt: Date.now() }),
    setOnline() {},
    call: slowly(() => ({ now: Date.now() })),
    checks: {
      observeAfter,
      pack: slowly(group => packs[group] ?? null),
      newestUpdate: slowly(() => newestUpdateOf(all())),
      openMobile: slowly(() => open('mobile')),
      changedAfter: slowly(after),
      camerasChanged: slowly(span => {
        const changed = after(span.after).filter(
          check => check.type !== 'mobile' && check.updatedAt <= span.until,
        );
        return changed.length >= span.tooMany ? null : changed;
      }),
    },
  };
}

afterEach(() => jest.clearAllTimers());

test.each([1, 2, 3, 4, 5, 6])('slow storm %i misses nothing', async seed => {
  jest.useFakeTimers({ now: MORNING });
  jest.spyOn(console, 'warn').mockImplementation();
  const random = seededRandom(seed);
  const server = slowServer(random);
  const { device, set } = createSimulatedDevice();
  const adapters = { device, backend: server };
  const store = createStore(adapters);
  [phoneLoop, syncLoop].forEach(loop => loop(store, adapters));

  const kinds = [aCamera(), aMobileCheck()];
  function write(kind = random.oneOf(kinds)) {
    server.write({
      ...kind,
      id: `${kind.id}-${Math.floor(random.between(0, 150))}`,
      status: random.oneOf(['active', 'active', 'removed']),
      updatedAt: Date.now(),
    });
  }
  const mishaps = [
    () => Array.from({ length: 30 }, () => write(kinds[0])),
    () => server.publish(random.oneOf(['mobile', 'cameras'])),
    () => store.dispatch(refreshRequested()),
    () => set({ online: random.chance(0.7) }),
    () => set({ foreground: random.chance(0.6) }),
    () => jest.advanceTimersByTimeAsync(random.between(0, 4 * MINUTE_MS)),
  ];

  for (let round = 0; round < 8; round++) {
    for (let step = 0; step < 40; step++) {
      await (random.chance(0.5) ? write() : random.oneOf(mishaps)());
      await jest.advanceTimersByTimeAsync(random.between(0, 4000));
    }
    set({ online: true, foreground: true });
    await jest.advanceTimersByTimeAsync(3 * MINUTE_MS);
    for (const group of ['mobile', 'cameras']) {
      expect(byId(store.getState().checks[group])).toEqual(
        byId(server.open(group)),
      );
    }
  }
});
