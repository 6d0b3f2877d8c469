import { randomBytes } from 'node:crypto';
import { CollectionReference, Timestamp } from 'firebase-admin/firestore';
import { createMemoryStorage } from '../../../dev/hardware/memoryStorage';
import { MAX_PACK_BYTES } from '../../../domain/packs/pack';
import { HOUR_MS } from '../../../domain/time/durations';
import { db } from '../../../server/store/firebase';
import {
  PART_BYTES,
  publishPack,
  readManifest,
  readPack,
} from '../../../server/store/packs';
import { createPackSource } from '../../../src/api/packSource';
import { openPackCache } from '../../../src/runtime/sync/packCache';
import { resetEmulators } from '../../emulator/clearEmulators';
import { closeClients, openClient } from '../../emulator/clients';

const hex = bytes => Buffer.from(bytes).toString('hex');
const [OLD, NEW] = [1, 2].map(() => randomBytes(2.5 * PART_BYTES));
const storedParts = async () =>
  (await db.collection('packs/roads/parts').listDocuments()).length;

async function aPhone(decode = hex) {
  const packs = createPackSource((await openClient()).firestore);
  const disk = new Map();
  const device = { storage: createMemoryStorage(disk) };
  return {
    disk,
    readPart: packs.part,
    part: jest.spyOn(packs, 'part'),
    launch: () =>
      openPackCache('roads', decode, { backend: { packs }, device }),
    partKeys: () => [...disk.keys()].filter(key => /:\w{20}$/.test(key)),
  };
}

async function aPhoneWithTheOldEdition(decode?) {
  await publishPack('roads', OLD);
  const phone = await aPhone(decode);
  const cache = phone.launch();
  await cache.update();
  phone.part.mockClear();
  return { ...phone, cache };
}

beforeEach(() => resetEmulators());
afterEach(() => jest.restoreAllMocks());
afterAll(() => Promise.all([closeClients(), db.terminate()]));

test.each([0, 1, PART_BYTES, PART_BYTES + 1, 3_000_000])(
  'a pack of %i bytes is fetched once, and kept in values that Android can read',
  async size => {
    const bytes = randomBytes(size);
    const { launch, disk, part } = await aPhone();
    expect([await launch().load(), await launch().update()]).toEqual([
      null,
      null,
    ]);

    expect(await publishPack('roads', bytes)).toMatchObject({ isNew: true });
    expect(await launch().update()).toBe(hex(bytes));
    expect(await publishPack('roads', bytes)).toMatchObject({ isNew: false });

    const restarted = launch();
    expect(await restarted.load()).toBe(hex(bytes));
    expect(await restarted.update()).toBeNull();
    expect(part.mock.calls.length).toBeLessThanOrEqual(12);
    disk.forEach(value => expect(value.length).toBeLessThan(1_000_000));
  },
);

test('a pack past the limit is refused', async () => {
  await expect(
    publishPack('roads', new Uint8Array(MAX_PACK_BYTES + 1)),
  ).rejects.toThrow('the limit is');
  expect(await readManifest('roads')).toBeUndefined();
});

test('a failed publish leaves the old edition whole, and a later one clears up', async () => {
  await publishPack('roads', OLD);
  const { add } = CollectionReference.prototype;
  jest
    .spyOn(CollectionReference.prototype, 'add')
    .mockImplementationOnce(add)
    .mockRejectedValueOnce(new Error('Connection lost'));

  await expect(publishPack('roads', NEW)).rejects.toThrow('Connection lost');
  expect(hex(await readPack('roads'))).toBe(hex(OLD));
  expect(await storedParts()).toBe(4);

  const answer = await db.collection('packs').get();
  jest
    .spyOn(Object.getPrototypeOf(answer), 'readTime', 'get')
    .mockReturnValue(Timestamp.fromMillis(Date.now() + 2 * HOUR_MS));
  await publishPack('roads', NEW);
  expect(hex(await readPack('roads'))).toBe(hex(NEW));
  expect(await storedParts()).toBe(3);
});

test('of two publishes at once, the newer contents stand whole', async () => {
  await Promise.all([
    publishPack('roads', NEW, 2000),
    publishPack('roads', OLD, 1000),
  ]);

  expect(hex(await readPack('roads'))).toBe(hex(NEW));
  expect(await storedParts()).toBe(3);
});

test('an interrupted download keeps the old edition, and goes on after a restart', async () => {
  const { cache, launch, part, readPart, partKeys } =
    await aPhoneWithTheOldEdition();
  await publishPack('roads', NEW);
  part
    .mockImplementationOnce(readPart)
    .mockRejectedValueOnce(new Error('Tunnel'));

  await expect(cache.update()).rejects.toThrow('Tunnel');
  const restarted = launch();
  expect(await restarted.load()).toBe(hex(OLD));

  part.mockClear();
  expect(await restarted.update()).toBe(hex(NEW));
  expect(part).toHaveBeenCalledTimes(2);
  expect(partKeys()).toHaveLength(3);
});

test('an edition that is replaced during its download is never mixed with the next', async () => {
  const { cache, part, readPart, partKeys } = await aPhoneWithTheOldEdition();
  await publishPack('roads', randomBytes(NEW.length));
  part.mockImplementationOnce(async (...place) => {
    const bytes = await readPart(...place);
    await publishPack('roads', NEW);
    return bytes;
  });

  await expect(cache.update()).rejects.toThrow();
  expect(await cache.update()).toBe(hex(NEW));
  expect(partKeys()).toHaveLength(3);
});

test('an edition that this app cannot read leaves the old one in use', async () => {
  const { cache, launch } = await aPhoneWithTheOldEdition(bytes => {
    if (NEW.equals(bytes)) {
      throw new Error('A later format');
    }
    return hex(bytes);
  });
  await publishPack('roads', NEW);

  await expect(cache.update()).rejects.toThrow('A later format');
  expect(await launch().load()).toBe(hex(OLD));
});

test.each([
  ['missing', () => undefined],
  ['cut short', text => text.slice(0, 400)],
])('a part that is %s on disk is fetched again', async (_, damage) => {
  const { disk, launch, partKeys } = await aPhoneWithTheOldEdition();
  const [key] = partKeys();
  disk.set(key, damage(disk.get(key)));

  const restarted = launch();
  await expect(restarted.load()).rejects.toThrow();
  expect(await restarted.update().catch(restarted.update)).toBe(hex(OLD));
});
