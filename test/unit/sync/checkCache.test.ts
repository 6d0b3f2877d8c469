import { createMemoryStorage } from '../../../dev/hardware/memoryStorage';
import { withChanges } from '../../../domain/sync/cachedChecks';
import { syncProgressAt } from '../../../domain/sync/cursor';
import { openCheckCache } from '../../../src/store/persistence/checkCache';
import { aCamera, aMobileCheck, MORNING } from '../../support/checks';

async function savedCache(count: number, fields = {}) {
  const camera = aCamera(fields);
  const state = {
    cameras: Array.from({ length: count }, (_, index) => ({
      ...camera,
      id: `camera-${index}`,
    })),
    mobile: [aMobileCheck()],
    closed: [],
    syncProgress: syncProgressAt(MORNING),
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
  expect(await cache.load()).toEqual(state);
});

test('a vote on a mobile check leaves the catalogue on disk alone', async () => {
  const { storage, cache } = await savedCache(1200);
  const loaded = await cache.load();
  const writes = jest.spyOn(storage, 'setMany');

  await cache.save({
    ...loaded,
    ...withChanges(loaded, [aMobileCheck({ confirmCount: 1 })]),
  });

  expect(writes.mock.calls.map(([entries]) => Object.keys(entries))).toEqual([
    ['checks:mobile:0', 'checks:index'],
  ]);
});

test('what a failed save missed goes with the next', async () => {
  const { storage, cache } = await savedCache(1200);
  const loaded = await cache.load();
  const changed = { ...loaded, cameras: loaded.cameras.slice(300) };
  jest.spyOn(storage, 'setMany').mockRejectedValueOnce(new Error('Disk full'));

  await expect(cache.save(changed)).rejects.toThrow('Disk full');
  await cache.save(changed);

  expect(await openCheckCache(storage).load()).toEqual(changed);
});

test.each([
  ['missing', () => undefined],
  ['cut short', text => text.slice(0, 99)],
  ['garbled', text => text.replace('[', '?')],
])(
  'a part that is %s costs the cursor, but not the other parts',
  async (_, damage) => {
    const { disk, cache } = await savedCache(1200);
    disk.set('checks:cameras:1', damage(disk.get('checks:cameras:1')));

    const { syncProgress, cameras, mobile } = await cache.load();

    expect([syncProgress, cameras.length, mobile.length]).toEqual([
      null,
      700,
      1,
    ]);
  },
);
