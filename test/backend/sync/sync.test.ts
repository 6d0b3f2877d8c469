import { setTimeout as wait } from 'node:timers/promises';
import { seededRandom } from '../../../dev/drives/random';
import { createMemoryStorage } from '../../../dev/hardware/memoryStorage';
import { storeStamped } from '../../../dev/seed/storeChecks';
import { COMMIT_DELAY_MS } from '../../../domain/sync/cursor';
import { HOUR_MS, MINUTE_MS } from '../../../domain/time/durations';
import { publishCheckPacks } from '../../../server/store/checkPacks';
import { db } from '../../../server/store/firebase';
import { publishPack } from '../../../server/store/packs';
import { selectNow } from '../../../src/store/selectors/timeSelectors';
import { preferencesChanged } from '../../../src/store/slices/preferencesSlice';
import { refreshChecks } from '../../../src/store/thunks/syncThunks';
import { aCamera, aMobileCheck } from '../../support/checks';
import {
  aPhone,
  cameras,
  killPhones,
  openOnServer,
  reports,
  skip,
  withFastClock,
} from './harness';

withFastClock();

test.each([1, 2, 3])(
  'storm %i ends with the phone equal to the server',
  async seed => {
    const random = seededRandom(seed);
    const storage = createMemoryStorage();
    const serverTime = Date.now;
    const phoneClock = jest.spyOn(Date, 'now');
    const stamps = new Map();
    let phone;

    function write() {
      // Whole seconds give equal stamps; a stamp in the past is a late commit.
      const lateMs = random.chance(0.4)
        ? random.between(0, COMMIT_DELAY_MS / 2)
        : 0;
      const stamp = Math.ceil((serverTime() - lateMs) / 1000) * 1000;
      const make = random.oneOf([aCamera, aMobileCheck]);
      const id = `${make().id}-${Math.floor(random.between(0, 40))}`;
      stamps.set(id, Math.max(stamp, stamps.get(id) + 1 || 0));
      const status = random.oneOf(['active', 'active', 'pending', 'withdrawn']);
      return storeStamped([
        make({ id, status, reportedAt: stamp, updatedAt: stamps.get(id) }),
      ]);
    }

    async function restart() {
      await killPhones();
      phone = await aPhone({ storage });
    }

    await restart();

    const mishaps = [
      () => Promise.race([phone.store.dispatch(refreshChecks()), wait(1000)]),
      () => skip(random.between(0, MINUTE_MS)),
      () => skip(random.between(0, 20 * MINUTE_MS)),
      () => phone.hardware.set({ online: random.chance(0.7) }),
      () => phone.hardware.set({ foreground: random.chance(0.6) }),
      () => {
        const behindMs = random.oneOf([-24, 0, 0, 0, 1, 24]) * HOUR_MS;
        phoneClock.mockImplementation(() => serverTime() - behindMs);
      },
      () => random.chance(0.3) && restart(),
      publishCheckPacks,
      publishCheckPacks,
    ];

    for (let round = 0; round < 8; round++) {
      for (let step = 0; step < 35; step++) {
        await (random.chance(0.55) ? write() : random.oneOf(mishaps)());
      }
      phone.hardware.set({ online: false, foreground: false });
      phone.hardware.set({ online: true, foreground: true });
      await phone.untilCurrent();
      expect(phone.held()).toEqual(await openOnServer());
    }
  },
);

test('more than a page of changes with one stamp all arrive', async () => {
  const updatedAt = Date.now() - HOUR_MS;
  await storeStamped([
    ...cameras(600, 'camera', { updatedAt }),
    ...reports(1, 'later'),
  ]);

  expect((await aPhone()).held()).toHaveLength(601);
});

test.each([
  ['a query', () => {}],
  ['a pack', publishCheckPacks],
])('a malformed document is skipped and logged in %s', async (_, publish) => {
  const stored = cameras(3, 'camera', { updatedAt: Date.now() - HOUR_MS });
  await storeStamped(stored);
  await db.doc('checks/camera-1').update({ lat: 'north' });
  await db.doc('checks/camera-2').update({ updatedAt: 'today' });
  await publish();

  expect((await aPhone()).held()).toEqual([stored[0]]);
  expect(console.warn).toHaveBeenCalledWith(
    'Skipped document camera-1',
    expect.stringContaining('lat'),
  );
});

test.each([
  ['stale', () => skip(HOUR_MS)],
  ['unreadable', () => publishPack('mobile', Buffer.from('?'), Date.now())],
])('with a digest that is %s, the checks are queried', async (_, spoil) => {
  await storeStamped(reports(2, 'early'));
  skip(MINUTE_MS);
  await publishCheckPacks();
  await spoil();
  await storeStamped(reports(1, 'late'));
  await db.doc('checks/early-0').update({ confirmCount: 4 });

  expect((await aPhone()).held()).toEqual(await openOnServer());
});

test('an unreachable server is no sync, and the phone catches up by itself', async () => {
  await storeStamped(cameras(1, 'camera'));
  const phone = await aPhone();

  phone.link.setConnected(false);
  await storeStamped(reports(1, 'report'));
  const { syncedAt, cameras: held } = phone.store.getState().checks;
  await phone.store.dispatch(refreshChecks());
  expect(phone.store.getState().checks).toMatchObject({
    hasFailed: true,
    syncedAt,
    cameras: held,
    mobile: [],
  });

  phone.link.setConnected(true);
  skip(MINUTE_MS);
  await phone.until(state => state.checks.mobile.length === 1);
});

test('a stalled connection counts as failed, until it flows again', async () => {
  const phone = await aPhone();
  phone.link.setStalled(true);
  await storeStamped(reports(1, 'report'));

  skip(MINUTE_MS);
  await phone.until(state => state.checks.isRefreshing);
  skip(MINUTE_MS / 6);
  await phone.until(state => state.checks.hasFailed);
  expect(phone.held()).toEqual([]);

  phone.link.setStalled(false);
  await phone.untilCurrent();
  expect(phone.held()).toHaveLength(1);
});

test("a phone whose clock is a month slow takes the server's time", async () => {
  const phone = await aPhone({ clock: undefined });
  await phone.until(state => state.checks.clockLeadMs !== 0);

  const errorMs = selectNow(phone.store.getState()) - new Date().getTime();
  expect(Math.abs(errorMs)).toBeLessThan(MINUTE_MS);
});

test('a damaged cache is fetched again, and the settings stay', async () => {
  const disk = new Map();
  await storeStamped(cameras(1, 'camera'));
  const { store } = await aPhone({ storage: createMemoryStorage(disk) });
  store.dispatch(preferencesChanged({ roadFilter: ['A12'] }));
  await store.dispatch((_dispatch, _getState, extra) =>
    extra.disk.save('preferences'),
  );
  await killPhones();

  disk.set('checks:index', '{"version":');
  const phone = await aPhone({ storage: createMemoryStorage(disk) });

  expect(phone.held()).toEqual(await openOnServer());
  expect(phone.store.getState().preferences.roadFilter).toEqual(['A12']);
});
