import { createMemoryStorage } from '../../../dev/hardware/memoryStorage';
import { withChanges } from '../../../domain/sync/cachedChecks';
import { openCheckCache } from '../../../src/store/persistence/checkCache';
import version1 from '../../formats/1/phone.json';
import { aCamera, aMobileCheck, MORNING } from '../../support/checks';

const inOrder = state => ({
  ...state,
  cameras: [...state.cameras].sort((a, b) => (a.id < b.id ? -1 : 1)),
});

async function savedCache(count: number, fields = {}) {
  const camera = aCamera(fields);
  const state = {
    cameras: Array.from({ length: count }, (_, index) => ({
      ...camera,
      id: `camera-${index}`,
    })),
    mobile: [aMobileCheck()],
    closed: [aMobileCheck({ id: 'gone', status: 'withdrawn' })],
    cursor: MORNING,
    digestAt: MORNING,
    syncedAt: MORNING,
    clockLeadMs: 5000,
  };
  const disk = new Map();
  const storage = createMemoryStorage(disk);
  await openCheckCache(storage).save(state);
  return { state, disk, storage, cache: openCheckCache(storage) };
}

test('30,000 of the longest checks come back whole, in values that Android can read', async () => {
  const longest = {
    note: '€'.repeat(140),
    direction: '€'.repeat(60),
    sourceId: '€'.repeat(200),
  };
  const { state, disk, cache } = await savedCache(30_000, longest);

  expect(
    Math.max(...[...disk.values()].map(text => new Blob([text]).size)),
  ).toBeLessThan(1_000_000);
  expect(inOrder(await cache.load())).toEqual(inOrder(state));
});

test('one change among 100 mobile checks rewrites one small part', async () => {
  const { storage, cache } = await savedCache(1200);
  const mobile = Array.from({ length: 100 }, (_, index) =>
    aMobileCheck({ id: `report-${index}` }),
  );
  const before = { ...(await cache.load()), mobile };
  await cache.save(before);
  const writes = jest.spyOn(storage, 'setMany');

  await cache.save({
    ...before,
    ...withChanges(before, [{ ...mobile[0], confirmCount: 1 }]),
  });

  const [[entries]] = writes.mock.calls;
  expect(Object.keys(entries)).toEqual([
    expect.stringContaining('checks:mobile:'),
    'checks:index',
  ]);
  expect(Object.values(entries).join('').length).toBeLessThan(10_000);
});

test("version 1's cache gets the fields of today, and leaves nothing behind", async () => {
  const disk = new Map(
    Object.entries(version1).filter(([key]) => key.startsWith('checks:')),
  );
  const storage = createMemoryStorage(disk);
  const cache = openCheckCache(storage);
  const loaded = await cache.load();
  expect(loaded).toMatchObject({
    cameras: JSON.parse(version1['checks:cameras:0']).map(aCamera),
    cursor: JSON.parse(version1['checks:index']).cursor,
    digestAt: null,
  });

  await cache.save(loaded);

  const { parts } = JSON.parse(disk.get('checks:index'));
  const reloaded = await openCheckCache(storage).load();
  expect(disk.size).toBe(parts.length + 1);
  for (const group of ['mobile', 'cameras']) {
    expect(new Set(reloaded[group])).toEqual(new Set(loaded[group]));
  }
});

test('what a failed save missed goes with the next', async () => {
  const { storage, cache } = await savedCache(1200);
  const loaded = await cache.load();
  const changed = { ...loaded, cameras: loaded.cameras.slice(300) };
  jest.spyOn(storage, 'setMany').mockRejectedValueOnce(new Error('Disk full'));

  await expect(cache.save(changed)).rejects.toThrow('Disk full');
  await cache.save(changed);

  expect(inOrder(await openCheckCache(storage).load())).toEqual(
    inOrder(changed),
  );
});

test.each([
  ['missing', () => undefined],
  ['cut short', text => text.slice(0, 99)],
  ['garbled', text => text.replace('[', '?')],
])(
  'a part that is %s costs the cursor, but not the other parts',
  async (_, damage) => {
    const { disk, cache } = await savedCache(1200);
    const text = disk.get('checks:cameras:1');
    disk.set('checks:cameras:1', damage(text));

    const { cursor, digestAt, cameras, mobile } = await cache.load();

    expect([cursor, digestAt, mobile.length]).toEqual([null, null, 1]);
    expect(cameras).toHaveLength(1200 - JSON.parse(text).length);
  },
);
