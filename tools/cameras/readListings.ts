import type { RoadNetwork } from '../../domain/roads/roads.types';
import { readTextFile } from '../files/readTextFile';
import { loadHectometres } from '../hectometres/loadHectometres';
import { isOsmPbf, readOsmExtract } from '../osm/readOsmExtract';
import { networkOfExtract, readRoadFile } from '../roads/readRoadFile';
import { isMainRoad } from '../roads/roadTags';
import type { MapFiles } from './mapFiles';
import type { EntryReader } from './parseListings';
import { CAMERA_FORMATS, entriesIn } from './sources/entriesIn';
import { checksAverage, checksSpeed, linkElements } from './sources/osmData';
import { osmEntries } from './sources/osmEntries';

async function readExtract(path: string, withRoads: boolean) {
  const extract = await readOsmExtract(path, {
    node: checksSpeed,
    way: tags => withRoads && isMainRoad(tags),
    wayThroughNode: ({ highway }) => highway !== undefined,
    relation: tags => checksSpeed(tags) || checksAverage(tags),
  });
  const data = linkElements({
    ...extract,
    nodes: extract.nodes.values(),
    ways: extract.ways.values(),
  });
  return { data, roads: withRoads ? networkOfExtract(extract) : null };
}

/** Parses a camera file of any format, and reads the roads that go with it. */
export async function readListings<Parsed>(
  path: string,
  files: MapFiles,
  parse: (readEntries: EntryReader) => Parsed,
): Promise<Parsed & { roads: RoadNetwork | null }> {
  const withHectometres = loadHectometres(files.hectometres);
  const extract = isOsmPbf(path)
    ? await readExtract(path, (files.roads ?? path) === path)
    : null;
  const parsed = extract
    ? parse(findings => osmEntries(extract.data, findings))
    : readTextFile(
        path,
        text => parse(findings => entriesIn(text, findings)),
        CAMERA_FORMATS,
      );
  const roads =
    extract?.roads ?? (files.roads ? await readRoadFile(files.roads) : null);
  return { ...parsed, roads: withHectometres(roads) };
}
