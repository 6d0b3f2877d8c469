import { z } from 'zod';
import { countField, idField, instantField } from '../records/fields';

export const PACK_NAMES = ['roads', 'cameras', 'mobile'] as const;
export type PackName = (typeof PACK_NAMES)[number];

export const MAX_PACK_BYTES = 32_000_000;

export const bytesField = z.custom<Uint8Array>(ArrayBuffer.isView);

/** Names the current edition of a pack, and says where its bytes are. */
export const manifestSchema = z.object({
  /** A hash of the bytes. */
  edition: idField,
  size: countField.max(MAX_PACK_BYTES),
  /** A small pack travels here, in one read; a larger one in its parts. */
  bytes: bytesField,
  partIds: z.array(idField),
  /** When the contents were last known to be current. */
  publishedAt: instantField,
});

export type PackManifest = z.output<typeof manifestSchema>;

/** The whole pack, or an error. Reads one part at a time. */
export async function assemblePack(
  manifest: PackManifest,
  readPart: (id: string) => Promise<Uint8Array>,
): Promise<Uint8Array> {
  const pack = new Uint8Array(manifest.size);
  pack.set(manifest.bytes);
  let filled = manifest.bytes.length;
  for (const id of manifest.partIds) {
    const part = await readPart(id);
    pack.set(part, filled);
    filled += part.length;
  }
  if (filled < pack.length) {
    throw new RangeError(`The pack has ${filled} of its ${pack.length} bytes`);
  }
  return pack;
}
