import type { FileHandle } from 'node:fs/promises';
import { inflateSync } from 'node:zlib';
import { parse } from 'osm-pbf-parser-node';
import Pbf from 'pbf';
import { FileError, FormatError } from '../files/fileError';
import type { ExtractRelation, Tags } from './osm.types';

// The limits and field numbers of OpenStreetMap's fileformat.proto.
const LARGEST_HEADER_BYTES = 2 ** 16;
const LARGEST_BLOCK_BYTES = 2 ** 25;
const HEADER_FIELDS = { type: 1, size: 3 };
const BLOB_FIELDS = { raw: 1, zlib: 3 };
const LENGTH_BYTES = 4;

export type Element = { id: number; tags?: Tags } & (
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; refs: number[] }
  | { type: 'relation'; members: ExtractRelation['members'] }
);

export interface Block {
  type: string;
  offset: number;
  size: number;
}

const damaged = (offset: number) =>
  new FileError(`the file is damaged near byte ${offset}; download it again`);

async function bytesAt(file: FileHandle, offset: number, size: number) {
  const { buffer, bytesRead } = await file.read(
    Buffer.allocUnsafe(size),
    0,
    size,
    offset,
  );
  return buffer.subarray(0, bytesRead);
}

/** Null where no block starts. */
async function blockAt(file: FileHandle, start: number): Promise<Block | null> {
  try {
    const length = (await bytesAt(file, start, LENGTH_BYTES)).readUInt32BE();
    if (length > LARGEST_HEADER_BYTES) {
      return null;
    }
    const header = new Pbf(await bytesAt(file, start + LENGTH_BYTES, length));
    const block = { type: '', offset: start + LENGTH_BYTES + length, size: 0 };
    header.readFields(field => {
      if (field === HEADER_FIELDS.type) {
        block.type = header.readString();
      } else if (field === HEADER_FIELDS.size) {
        block.size = header.readVarint();
      }
    }, null);
    return block.size > 0 && block.size <= LARGEST_BLOCK_BYTES ? block : null;
  } catch {
    return null;
  }
}

/** Walks the headers only, so a cut-off file is refused before any work is done. */
export async function listBlocks(file: FileHandle): Promise<Block[]> {
  const { size } = await file.stat();
  if ((await blockAt(file, 0))?.type !== 'OSMHeader') {
    throw new FormatError(
      size === 0
        ? 'the file is empty'
        : 'this is not an OpenStreetMap extract in the .osm.pbf format',
    );
  }
  const blocks: Block[] = [];
  for (let start = 0; start < size;) {
    const block = await blockAt(file, start);
    if (!block && size - start > LARGEST_HEADER_BYTES) {
      throw damaged(start);
    }
    if (!block || block.offset + block.size > size) {
      throw new FileError('the file is cut off; download it again');
    }
    blocks.push(block);
    start = block.offset + block.size;
  }
  return blocks.filter(({ type }) => type === 'OSMData');
}

function unpack(bytes: Buffer): Buffer {
  const blob = new Pbf(bytes);
  let data: Buffer | undefined;
  blob.readFields(field => {
    if (field === BLOB_FIELDS.raw) {
      data = Buffer.from(blob.readBytes());
    } else if (field === BLOB_FIELDS.zlib) {
      data = inflateSync(blob.readBytes(), {
        maxOutputLength: LARGEST_BLOCK_BYTES,
      });
    }
  }, null);
  if (!data) {
    throw new FileError('the file is damaged, or not compressed with zlib');
  }
  return data;
}

export async function elementsIn(
  file: FileHandle,
  { offset, size }: Block,
): Promise<Element[]> {
  const bytes = await bytesAt(file, offset, size);
  try {
    return parse(unpack(bytes), {}) as Element[];
  } catch (error) {
    throw error instanceof FileError ? error : damaged(offset);
  }
}
