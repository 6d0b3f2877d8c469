import { statSync } from 'node:fs';
import { open, type FileHandle } from 'node:fs/promises';
import { FileError } from '../files/fileError';
import { nodePlaces } from './nodePlaces';
import type {
  ExtractNode,
  ExtractRelation,
  ExtractWay,
  OsmExtract,
  Tags,
} from './osm.types';
import { elementsIn, listBlocks, type Block, type Element } from './pbfBlocks';
import { printProgress } from './progress';

/**
 * Which elements to keep, by their tags. `wayThroughNode` picks among the ways
 * that pass through a kept node, at the cost of reading the ways twice.
 */
export type Selection = Partial<
  Record<Element['type'] | 'wayThroughNode', (tags: Tags) => boolean>
>;

const FILE_ORDER = { node: 0, way: 1, relation: 2 };

export const isOsmPbf = (path: string) => /\.pbf$/i.test(path);

const byId = <Kept extends { id: number }>(lastFirst: Kept[]) =>
  new Map(lastFirst.reverse().map(element => [element.id, element]));

/** Takes a file's elements from its last to its first. */
function collector(selection: Selection) {
  const nodes: ExtractNode[] = [];
  const ways: ExtractWay[] = [];
  const relations: ExtractRelation[] = [];
  const memberIds = { node: new Set<number>(), way: new Set<number>() };
  let places: ReturnType<typeof nodePlaces> | undefined;
  let reached = FILE_ORDER.relation;

  const isWanted = ({ type, id, tags }: Element) =>
    (tags !== undefined && selection[type]?.(tags)) ||
    (type !== 'relation' && memberIds[type].has(id));

  function keep(element: Element): void {
    const { id, tags = {} } = element;
    if (element.type === 'node') {
      nodes.push({ id, lat: element.lat, lng: element.lon, tags });
    } else if (element.type === 'way') {
      ways.push({ id, nodeIds: element.refs, tags });
    } else {
      relations.push({ id, members: element.members, tags });
      for (const { type, ref } of element.members) {
        if (type !== 'relation') {
          memberIds[type].add(ref);
        }
      }
    }
  }

  return {
    add(element: Element): void {
      if (FILE_ORDER[element.type] > reached) {
        throw new FileError(
          'the file must hold its nodes, then its ways, then its relations ("osmium sort" puts them so)',
        );
      }
      reached = FILE_ORDER[element.type];
      if (element.type === 'node') {
        places ??= nodePlaces(ways);
        places.offer(element.id, element.lat, element.lon);
      }
      if (isWanted(element)) {
        keep(element);
      }
    },

    finish: (): OsmExtract => ({
      nodes: byId(nodes),
      ways: byId(ways),
      relations: relations.reverse(),
      pointOf: id => places?.pointOf(id),
    }),
  };
}

function addWaysThroughNodes(
  { nodes, ways }: OsmExtract,
  elements: readonly Element[],
  { wayThroughNode }: Selection,
): void {
  for (const element of elements) {
    const { id, tags = {} } = element;
    if (
      element.type === 'way' &&
      wayThroughNode?.(tags) &&
      element.refs.some(ref => nodes.has(ref))
    ) {
      ways.set(id, { id, nodeIds: element.refs, tags });
    }
  }
}

const sizeOf = (blocks: readonly Block[]) =>
  blocks.reduce((sum, { size }) => sum + size, 0);

/**
 * A file has its nodes first and its relations last. Read backwards, each
 * element comes after all that refer to it, so that one pass will do.
 */
async function readBackwards(
  file: FileHandle,
  selection: Selection,
  onProgress: (share: number) => void,
): Promise<OsmExtract> {
  const blocks = (await listBlocks(file)).reverse();
  const toReadAgain: Block[] = [];
  let [readBytes, totalBytes] = [0, sizeOf(blocks)];
  async function read(block: Block): Promise<Element[]> {
    const elements = await elementsIn(file, block);
    readBytes += block.size;
    onProgress(readBytes / totalBytes);
    return elements;
  }

  const { add, finish } = collector(selection);
  for (const block of blocks) {
    const elements = await read(block);
    elements.reverse().forEach(add);
    if (
      selection.wayThroughNode &&
      elements.some(({ type }) => type === 'way')
    ) {
      toReadAgain.push(block);
      totalBytes += block.size;
    }
  }
  const extract = finish();
  for (const block of toReadAgain) {
    addWaysThroughNodes(extract, await read(block), selection);
  }
  return extract;
}

/** Streams a `.osm.pbf` file, naming it in any error. */
export async function readOsmExtract(
  path: string,
  selection: Selection,
  onProgress = printProgress(path),
): Promise<OsmExtract> {
  if (!statSync(path, { throwIfNoEntry: false })?.isFile()) {
    throw new FileError(`${path}: there is no such file`);
  }
  const file = await open(path);
  try {
    return await readBackwards(file, selection, onProgress);
  } catch (error) {
    throw error instanceof FileError
      ? new FileError(`${path}: ${error.message}`)
      : error;
  } finally {
    await file.close();
  }
}
