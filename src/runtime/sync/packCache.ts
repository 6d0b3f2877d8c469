import { fromByteArray, toByteArray } from 'base64-js';
import { z } from 'zod';
import {
  assemblePack,
  manifestSchema,
  type PackManifest,
  type PackName,
} from '../../../domain/packs/pack';
import type { Adapters } from '../../types/adapters.types';

const storedBytes = z.string().transform(text => toByteArray(text));
const storedManifestSchema = manifestSchema.extend({ bytes: storedBytes });

/**
 * A pack on the phone's disk, one value for each part, since Android cannot
 * read back more than about 2 MB. `decode` throws on what it cannot use.
 */
export function openPackCache<Contents>(
  name: PackName,
  decode: (bytes: Uint8Array) => Contents,
  { backend, device: { storage } }: Adapters,
) {
  const manifestKey = `packs:${name}`;
  const partListKey = `${manifestKey}:parts`;
  const keyOf = (partId: string) => `${manifestKey}:${partId}`;
  let held: PackManifest | undefined;

  /** The list is on disk before its parts, so that none is ever left behind. */
  async function keepOnly(partIds: string[]) {
    const listed = (await storage.getItem(partListKey))?.split(' ') ?? [];
    const unwanted = listed.filter(id => !partIds.includes(id));
    await Promise.all(unwanted.map(id => storage.removeItem(keyOf(id))));
    await storage.setItem(partListKey, partIds.join(' '));
  }

  const loadPart = async (id: string) =>
    storedBytes.parse(await storage.getItem(keyOf(id)));

  async function downloadPart(id: string) {
    const part = await backend.packs.part(name, id);
    await storage.setItem(keyOf(id), fromByteArray(part));
    return part;
  }

  /** Goes on from the parts that an interrupted download has left. */
  async function download(manifest: PackManifest) {
    const heldIds = held?.partIds ?? [];
    await keepOnly([...heldIds, ...manifest.partIds]);
    try {
      return await assemblePack(manifest, id =>
        loadPart(id).catch(() => downloadPart(id)),
      );
    } catch (error) {
      // Parts that do not add up were damaged on disk.
      if (error instanceof RangeError) {
        await keepOnly(heldIds);
      }
      throw error;
    }
  }

  return {
    hasEdition: async () => (await storage.getItem(manifestKey)) !== null,

    /** Null when the phone has no edition. */
    async load(): Promise<Contents | null> {
      const text = await storage.getItem(manifestKey);
      if (text === null) {
        return null;
      }
      const manifest = storedManifestSchema.parse(JSON.parse(text));
      const contents = decode(await assemblePack(manifest, loadPart));
      held = manifest;
      return contents;
    },

    /** Null when there is no other edition. A failure leaves the held one. */
    async update(): Promise<Contents | null> {
      const manifest = await backend.packs.manifest(name);
      if (!manifest || manifest.edition === held?.edition) {
        return null;
      }
      const contents = decode(await download(manifest));
      await storage.setItem(
        manifestKey,
        JSON.stringify({ ...manifest, bytes: fromByteArray(manifest.bytes) }),
      );
      await keepOnly(manifest.partIds);
      held = manifest;
      return contents;
    },
  };
}
