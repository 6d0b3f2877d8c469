import Pbf from 'pbf';
import {
  cellCentre,
  DIRECTORY_ENTRY_BYTES,
  HEADER_BYTES,
  PACK_SIGNATURE,
  POST_UNITS_PER_KM,
  ROAD_FLAGS,
} from './packFormat';
import { ROAD_KINDS, type HectometrePost, type Road } from './roads.types';

/** A line read just far enough to tell where it lies, in the grid's units. */
export interface StoredLine {
  /** Where it starts in the pack, which no other line does. */
  offset: number;
  roadOffset: number;
  /** Each point's x, then its y. */
  coordinates: number[];
  posts: readonly HectometrePost[];
  west: number;
  south: number;
  east: number;
  north: number;
}

const NO_POSTS: readonly HectometrePost[] = [];

function readList<Item>(pbf: Pbf, readItem: () => Item): Item[] {
  const items: Item[] = [];
  for (let left = pbf.readVarint(); left > 0; left--) {
    items.push(readItem());
  }
  return items;
}

function readPosts(pbf: Pbf): HectometrePost[] {
  let units = 0;
  return readList(pbf, () => {
    const alongM = pbf.readVarint();
    units += pbf.readSVarint();
    return { alongM, hectometre: units / POST_UNITS_PER_KM };
  });
}

function readCell(pbf: Pbf, key: number): StoredLine[] {
  const roadOffsets = readList(pbf, () => pbf.readVarint());
  let { x, y } = cellCentre(key);
  return readList(pbf, () => {
    const line: StoredLine = {
      offset: pbf.pos,
      roadOffset: roadOffsets[pbf.readVarint()] as number,
      coordinates: [],
      posts: NO_POSTS,
      west: Infinity,
      south: Infinity,
      east: -Infinity,
      north: -Infinity,
    };
    const size = pbf.readVarint();
    for (let left = size; left > 1; left -= 2) {
      x += pbf.readSVarint();
      y += pbf.readSVarint();
      line.coordinates.push(x, y);
      line.west = x < line.west ? x : line.west;
      line.east = x > line.east ? x : line.east;
      line.south = y < line.south ? y : line.south;
      line.north = y > line.north ? y : line.north;
    }
    if (size % 2 === 1) {
      line.posts = readPosts(pbf);
    }
    return line;
  });
}

function readText(pbf: Pbf): string | null {
  const offset = pbf.readVarint();
  if (offset === 0) {
    return null;
  }
  const resumeAt = pbf.pos;
  pbf.pos = offset;
  const text = pbf.readString();
  pbf.pos = resumeAt;
  return text;
}

function readRoad(pbf: Pbf): Road {
  const bits = pbf.readVarint();
  const flag = (name: (typeof ROAD_FLAGS)[number]) =>
    Math.floor(bits / 2 ** ROAD_FLAGS.indexOf(name)) % 2 === 1;
  return {
    kind: ROAD_KINDS[Math.floor(bits / 2 ** ROAD_FLAGS.length)] as Road['kind'],
    speedLimit: pbf.readVarint() || null,
    nightSpeedLimit: pbf.readVarint() || null,
    number: readText(pbf),
    name: readText(pbf),
    destination: readText(pbf),
    carriageway: readText(pbf),
    isOneWay: flag('isOneWay'),
    isSlipRoad: flag('isSlipRoad'),
    isRoundabout: flag('isRoundabout'),
    isTunnel: flag('isTunnel'),
  };
}

/** Reads parts of a pack in place, so that opening one costs nothing. */
export function packReader(bytes: Uint8Array) {
  const pbf = new Pbf(bytes);
  // Pbf's own fixed-width reads go wrong in a view on part of a buffer.
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const wordAt = (offset: number) => view.getUint32(offset, true);
  if (bytes.length < HEADER_BYTES || wordAt(0) !== PACK_SIGNATURE) {
    throw new Error('This is not a road pack that this version can read.');
  }
  const directoryAt = wordAt(4);
  const cellCount = wordAt(8);
  if (bytes.length !== directoryAt + cellCount * DIRECTORY_ENTRY_BYTES) {
    throw new Error('The road pack is incomplete.');
  }

  const entryAt = (index: number) =>
    directoryAt + index * DIRECTORY_ENTRY_BYTES;

  return {
    cellKeys: () =>
      Array.from({ length: cellCount }, (_, n) => wordAt(entryAt(n))),

    linesIn(key: number): StoredLine[] {
      for (let low = 0, high = cellCount; low < high;) {
        const middle = Math.floor((low + high) / 2);
        const found = wordAt(entryAt(middle));
        if (found === key) {
          pbf.pos = wordAt(entryAt(middle) + 4);
          return readCell(pbf, key);
        }
        if (found < key) {
          low = middle + 1;
        } else {
          high = middle;
        }
      }
      return [];
    },

    roadOf({ roadOffset }: StoredLine): Road {
      pbf.pos = roadOffset;
      return readRoad(pbf);
    },
  };
}
