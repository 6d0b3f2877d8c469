import { setTimeout as wait } from 'node:timers/promises';
import { startHeadlessApp } from '../../../dev/automation/headlessApp';
import { seededRandom } from '../../../dev/drives/random';
import { createMemoryStorage } from '../../../dev/hardware/memoryStorage';
import { storeStamped } from '../../../dev/seed/storeChecks';
import { hasOpenStatus } from '../../../domain/checks/liveness';
import { COMMIT_DELAY_MS } from '../../../domain/sync/cursor';
import { HOUR_MS } from '../../../domain/time/durations';
import { checks } from '../../../server/store/collections';
import { db } from '../../../server/store/firebase';
import { phoneLoop } from '../../../src/runtime/phoneLoop';
import { syncLoop } from '../../../src/runtime/sync/syncLoop';
import { preferencesChanged } from '../../../src/store/slices/preferencesSlice';
import { refreshChecks } from '../../../src/store/thunks/syncThunks';
import { resetEmulators } from '../../emulator/clearEmulators';
import { closeClients } from '../../emulator/clients';
import { aCamera, aMobileCheck, MORNING } from '../../support/checks';

let phone;
const start = async (storage?) => {
  phone = await startHeadlessApp({ loops: [phoneLoop, syncLoop], storage });
};
const kill = async () => {
  await closeClients();
  phone.stop();
};
const byId = list => [...list].sort((a, b) => a.id.localeCompare(b.id));
const held = () => {
  const { mobile, cameras } = phone.store.getState().checks;
  return byId([...mobile, ...cameras]);
};

async function refresh() {
  await phone.until(state => !state.checks.isRefreshing);
  await phone.store.dispatch(refreshChecks());
}

/** The emulator now and then garbles a busy stream, which fails that refresh. */
async function reconnect() {
  do {
    phone.hardware.set({ online: false });
    phone.hardware.set({ online: true });
    await refresh();
  } while (phone.store.getState().checks.hasFailed);
}

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(console, 'error').mockImplementation();
  await resetEmulators();
});
afterEach(async () => {
  await kill();
  jest.restoreAllMocks();
});

test.each([1, 2, 3])(
  'storm %i ends with the phone equal to the server',
  async seed => {
    const random = seededRandom(seed);
    const storage = createMemoryStorage();
    const realClock = Date.now;
    const phoneClock = jest.spyOn(Date, 'now');
    const stamps = new Map();
    // The phone's clock can then be set a day behind the server's, or a day ahead.
    let skippedMs = -24 * HOUR_MS;

    function write() {
      // Whole seconds give equal stamps; a stamp in the past is a late commit.
      const lateMs = random.chance(0.4)
        ? random.between(0, COMMIT_DELAY_MS / 2)
        : 0;
      const stamp = Math.ceil((realClock() + skippedMs - lateMs) / 1000) * 1000;
      const make = random.oneOf([aCamera, aMobileCheck]);
      const id = `${make().id}-${Math.floor(random.between(0, 40))}`;
      stamps.set(id, Math.max(stamp, stamps.get(id) + 1 || 0));
      const status = random.oneOf(['active', 'active', 'pending', 'withdrawn']);
      return storeStamped([
        make({ id, status, reportedAt: stamp, updatedAt: stamps.get(id) }),
      ]);
    }

    const mishaps = [
      () => Promise.race([refresh(), wait(1000)]),
      () => (skippedMs += random.between(0, 60_000)),
      () => phone.hardware.set({ online: random.chance(0.7) }),
      () => phone.hardware.set({ foreground: random.chance(0.6) }),
      () => {
        const behindMs = random.oneOf([0, 24, 24, 24, 25, 48]) * HOUR_MS;
        phoneClock.mockImplementation(() => realClock() - behindMs);
      },
      () => random.chance(0.3) && kill().then(() => start(storage)),
    ];

    await start(storage);
    for (let round = 0; round < 8; round++) {
      for (let step = 0; step < 30; step++) {
        await (random.chance(0.65) ? write() : random.oneOf(mishaps)());
      }
      await reconnect();
      const stored = (await checks.get()).docs.map(found => found.data());
      expect(held()).toEqual(byId(stored.filter(hasOpenStatus)));
    }
  },
);

test('more than a page of changes with one stamp all arrive', async () => {
  await start();
  phone.hardware.set({ foreground: false });
  await refresh();
  await storeStamped(
    Array.from({ length: 1100 }, (_, index) =>
      aCamera({ id: `camera-${index}` }),
    ),
  );

  await refresh();

  expect(held()).toHaveLength(1100);
});

test('a malformed document is skipped and logged', async () => {
  await storeStamped([
    aCamera(),
    aCamera({ id: 'no-place' }),
    aCamera({ id: 'no-stamp' }),
  ]);
  await db.doc('checks/no-place').update({ lat: 'north' });
  await db.doc('checks/no-stamp').update({ updatedAt: 'today' });

  await start();
  await refresh();

  expect(held()).toEqual([aCamera()]);
  expect(console.warn).toHaveBeenCalledWith(
    'Skipped document no-place',
    expect.stringContaining('lat'),
  );
});

test('an unreachable server is no sync, and the listener catches up by itself', async () => {
  await storeStamped([aCamera()]);
  await start();
  await refresh();

  phone.link.setConnected(false);
  await storeStamped([aMobileCheck({ updatedAt: MORNING + 1 })]);
  const { syncedAt } = phone.store.getState().checks;
  await refresh();
  expect(phone.store.getState().checks).toMatchObject({
    hasFailed: true,
    syncedAt,
    cameras: [aCamera()],
    mobile: [],
  });

  phone.link.setConnected(true);
  await phone.until(state => state.checks.mobile.length === 1);
});

test('a damaged cache is fetched again, and the settings stay', async () => {
  const disk = new Map();
  await storeStamped([aCamera()]);
  await start(createMemoryStorage(disk));
  phone.store.dispatch(preferencesChanged({ roadFilter: ['A12'] }));
  await refresh();
  await phone.store.dispatch((_dispatch, _getState, extra) =>
    extra.disk.save('preferences'),
  );
  await kill();

  await start(
    createMemoryStorage(new Map(disk).set('checks:index', '{"version":')),
  );
  await refresh();

  expect(held()).toEqual([aCamera()]);
  expect(phone.store.getState().preferences.roadFilter).toEqual(['A12']);
});
