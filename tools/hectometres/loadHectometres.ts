import { Option } from 'commander';
import { snapPosts } from '../../domain/addresses/snapPosts';
import type { RoadNetwork } from '../../domain/roads/roads.types';
import { FileError } from '../files/fileError';
import { readTextFile } from '../files/readTextFile';
import { HECTOMETRE_FORMAT, parseHectometres } from './parseHectometres';

export const HECTOMETRES_OPTION = new Option(
  '--hectometres <file>',
  'a table of hectometre posts: road, hm, lat and lng',
);

const MAX_SKIPS_SHOWN = 10;

type RoadsStep = <Roads extends RoadNetwork | null>(
  roads: Roads,
) => Roads | RoadNetwork;

export const readHectometres = (path: string) =>
  readTextFile(path, parseHectometres, HECTOMETRE_FORMAT);

/**
 * Gives the step that puts a table's posts on the roads. Call it before reading
 * those, so that a fault in the table does not show only after minutes.
 */
export function loadHectometres(path: string | undefined): RoadsStep {
  if (!path) {
    return roads => roads;
  }
  const { posts, skipped } = readHectometres(path);
  for (const { line, reason } of skipped.slice(0, MAX_SKIPS_SHOWN)) {
    console.error(`${path}: line ${line}: ${reason}`);
  }
  return roads => {
    if (!roads) {
      throw new FileError(
        '--hectometres needs roads: add --roads FILE.osm.pbf',
      );
    }
    const { network, strayCount } = snapPosts(roads, posts);
    console.error(
      `Hectometre posts: ${posts.length - strayCount}. Not by their road: ${strayCount}. Skipped: ${skipped.length}.`,
    );
    return network;
  };
}
