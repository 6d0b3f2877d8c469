import { createHash } from 'node:crypto';
import { z } from 'zod';
import {
  assemblePack,
  bytesField,
  manifestSchema,
  MAX_PACK_BYTES,
  type PackManifest,
  type PackName,
} from '../../domain/packs/pack';
import { HOUR_MS } from '../../domain/time/durations';
import { collectionOf, existing } from './documents';
import { db } from './firebase';

/** Small enough to arrive over a poor connection before a phone gives up on it. */
export const PART_BYTES = 256 * 1024;

/** Younger parts may belong to a publish that is still under way. */
const ABANDONED_AFTER_MS = HOUR_MS;

const manifests = collectionOf('packs', manifestSchema);
const partsOf = (name: PackName) =>
  collectionOf(`packs/${name}/parts`, z.object({ bytes: bytesField }));

export const readManifest = async (name: PackName) =>
  (await manifests.doc(name).get()).data();

export async function readPack(name: PackName) {
  const manifest = await readManifest(name);
  const readPart = async (id: string) =>
    existing(await partsOf(name).doc(id).get()).bytes;
  return manifest && assemblePack(manifest, readPart);
}

async function upload(name: PackName, bytes: Uint8Array) {
  if (bytes.length <= PART_BYTES) {
    return { bytes, partIds: [] };
  }
  const partIds = [];
  for (let from = 0; from < bytes.length; from += PART_BYTES) {
    const part = { bytes: bytes.subarray(from, from + PART_BYTES) };
    partIds.push((await partsOf(name).add(part)).id);
  }
  return { bytes: new Uint8Array(), partIds };
}

/** Of two publishers at once, the one with the newer contents stands. */
const switchEdition = (
  name: PackName,
  uploaded: Omit<PackManifest, 'publishedAt'>,
  readAt: number | undefined,
) =>
  db.runTransaction(async transaction => {
    const read = await transaction.get(manifests.doc(name));
    const before = read.data();
    const publishedAt = readAt ?? read.readTime.toMillis();
    const offered = { ...uploaded, publishedAt };
    if (before && before.publishedAt > publishedAt) {
      return { current: before, outdated: offered };
    }
    transaction.set(manifests.doc(name), offered);
    return { current: offered, outdated: before };
  });

async function deleteUnusedParts(
  name: PackName,
  { current, outdated }: Awaited<ReturnType<typeof switchEdition>>,
) {
  const { docs, readTime } = await partsOf(name).select().get();
  const unused = docs.filter(
    ({ id, createTime }) =>
      !current.partIds.includes(id) &&
      (outdated?.partIds.includes(id) ||
        readTime.toMillis() - createTime.toMillis() > ABANDONED_AFTER_MS),
  );
  await Promise.all(unused.map(({ ref }) => ref.delete()));
}

/**
 * The manifest goes last, so a failure leaves the earlier edition whole.
 * `readAt` is the database's time at which the contents were read from it.
 */
export async function publishPack(
  name: PackName,
  bytes: Uint8Array,
  readAt?: number,
) {
  const size = bytes.length;
  if (size > MAX_PACK_BYTES) {
    throw new RangeError(
      `The ${name} pack takes ${size} bytes; the limit is ${MAX_PACK_BYTES}`,
    );
  }
  const edition = createHash('sha256').update(bytes).digest('hex');
  const contents = await upload(name, bytes);
  const switched = await switchEdition(
    name,
    { ...contents, edition, size },
    readAt,
  );
  await deleteUnusedParts(name, switched);
  const isNew = switched.outdated?.edition !== edition;
  return { edition, size, parts: contents.partIds.length, isNew };
}
