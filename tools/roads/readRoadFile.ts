import type { Point } from '../../domain/geo/sphere';
import { buildNetwork } from '../../domain/roads/buildNetwork';
import type { RoadNetwork, Way } from '../../domain/roads/roads.types';
import { FileError } from '../files/fileError';
import type { OsmExtract } from '../osm/osm.types';
import { readOsmExtract } from '../osm/readOsmExtract';
import { isMainRoad, isReversed, roadOf } from './roadTags';

/** A way that crosses the extract's edge has nodes that the file lacks. */
function partsInside(nodeIds: number[], { pointOf }: OsmExtract): number[][] {
  const parts: number[][] = [[]];
  for (const id of nodeIds) {
    if (pointOf(id)) {
      parts.at(-1)?.push(id);
    } else {
      parts.push([]);
    }
  }
  return parts.filter(part => part.length > 1);
}

function* mainRoadsIn(extract: OsmExtract): Generator<Way> {
  for (const { nodeIds, tags } of extract.ways.values()) {
    if (isMainRoad(tags)) {
      const driven = isReversed(tags) ? nodeIds.toReversed() : nodeIds;
      for (const part of partsInside(driven, extract)) {
        const points = part.map(id => extract.pointOf(id) as Point);
        yield { ...roadOf(tags), nodeIds: part, points };
      }
    }
  }
}

export const networkOfExtract = (extract: OsmExtract) =>
  buildNetwork(mainRoadsIn(extract));

/** The main roads of a `.osm.pbf` file, as `--roads FILE` takes them. */
export async function readRoadFile(path: string): Promise<RoadNetwork> {
  const extract = await readOsmExtract(path, { way: isMainRoad });
  if (mainRoadsIn(extract).next().done) {
    throw new FileError(`${path}: the file holds no main roads`);
  }
  return networkOfExtract(extract);
}
