import { z } from 'zod';
import { numberIn } from '../../files/cells';
import type { Row } from '../../files/rows';
import { rowReader } from '../../files/table';
import type { Tags } from '../../osm/osm.types';
import { CAMERA_LAYOUT } from '../values/columns';
import { placeCells, type Entry, type Findings } from './entry';
import { asTags, tagsSchema, wellFormed, type JsonItem } from './jsonItems';
import {
  addMember,
  newRelation,
  type OsmData,
  type OsmNode,
  type OsmRelation,
} from './osmData';
import { osmEntries } from './osmEntries';

/** Text is read as a table's cell is, so that a typo gets the same message. */
const degreesSchema = z.union([z.number(), z.string()]).transform(String);

const positionSchema = z
  .tuple([degreesSchema, degreesSchema], z.unknown())
  .transform(([lng, lat]) => ({ lat, lng }));

const pointOf = ({ lat, lng }: z.output<typeof positionSchema>) => ({
  lat: numberIn(lat),
  lng: numberIn(lng),
});

const geometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Point'), coordinates: positionSchema }),
  z.object({
    type: z.literal('LineString'),
    coordinates: z.tuple([positionSchema], positionSchema),
  }),
  z.object({
    type: z.enum([
      'MultiPoint',
      'MultiLineString',
      'Polygon',
      'MultiPolygon',
      'GeometryCollection',
    ]),
  }),
]);

/** A GIS saves even a lone point or line as a list of them. */
const lonePartSchema = z
  .object({
    type: z.enum(['MultiPoint', 'MultiLineString']),
    coordinates: z.tuple([z.unknown()]),
  })
  .transform(({ type, coordinates: [coordinates] }) => ({
    type: type.replace('Multi', ''),
    coordinates,
  }));

/** How overpass turbo notes, on a node, the relations that it belongs to. */
const membershipSchema = z.object({
  rel: z.int(),
  role: z.string(),
  reltags: tagsSchema,
});

/** Osmium gives the two parts of `node/1` as two properties. */
const osmIdIn = ({ '@type': type, '@id': id }: Tags) =>
  type && id ? `${type}/${id}` : id;

const featureSchema = z
  .object({
    id: z.union([z.string(), z.number()]).nullish(),
    geometry: lonePartSchema.or(z.unknown()).pipe(geometrySchema),
    properties: z
      .looseObject({
        tags: tagsSchema.catch({}),
        '@relations': membershipSchema.array().optional(),
      })
      .nullish(),
  })
  .transform(({ id, geometry, properties }) => {
    const tags = { ...asTags(properties ?? {}), ...properties?.tags };
    return {
      id: osmIdIn(tags) ?? id?.toString() ?? tags.id,
      geometry,
      tags,
      memberships: properties?.['@relations'] ?? [],
    };
  });

type Feature = z.output<typeof featureSchema> & { line: number };

const isFromOsm = ({ id = '', tags }: Feature) =>
  /^(node|way|relation)\//.test(id) ||
  /^[a-z_;]+$/.test(tags.highway ?? tags.enforcement ?? '');

function osmData(features: Feature[], { skipped }: Findings): OsmData {
  const nodes: OsmNode[] = [];
  const relations = new Map<number, OsmRelation>();
  for (const { id, line, tags, geometry, memberships } of features) {
    if (geometry.type === 'Point') {
      const node = {
        id: id?.replace(/^n(?=\d+$)/, 'node/'),
        line,
        tags,
        roads: [],
        ...pointOf(geometry.coordinates),
      };
      nodes.push(node);
      for (const { rel, role, reltags } of memberships) {
        const relation = relations.get(rel) ?? newRelation(rel, line, reltags);
        addMember(relation, role, node);
        relations.set(rel, relation);
      }
    } else if (memberships.length === 0 && !tags.highway) {
      const reason = `a ${geometry.type} does not say which way is checked; a section needs its from and to nodes`;
      skipped.push({ line, id, reason });
    }
  }
  return { nodes, relations: [...relations.values()] };
}

/** Outside OpenStreetMap, properties are read as a table's columns. */
function propertyReader() {
  const readers = new Map<string, (row: Row) => Entry>();
  return ({ line, tags }: Feature) => {
    const header = { line, cells: Object.keys(tags) };
    const key = JSON.stringify(header.cells);
    const read = readers.get(key) ?? rowReader(header, CAMERA_LAYOUT);
    readers.set(key, read);
    const cells = header.cells.map(title => tags[title] ?? '');
    return read({ line, cells }).cells;
  };
}

function plainEntries(features: Feature[], { skipped }: Findings): Entry[] {
  const cellsOf = propertyReader();
  return features.flatMap(feature => {
    const { id, line, geometry } = feature;
    if (!('coordinates' in geometry)) {
      const reason = `a ${geometry.type} is neither a camera nor a section`;
      skipped.push({ line, id, reason });
      return [];
    }

    const cells = cellsOf(feature);
    cells.id ||= id;
    if (geometry.type === 'Point') {
      return { line, cells: { ...cells, ...placeCells(geometry.coordinates) } };
    }
    const { coordinates } = geometry;
    const place = placeCells(coordinates[0], coordinates.at(-1));
    const path = coordinates.map(pointOf);
    // Two points say nothing of the road between them.
    const isDrawn = path.length > 2 && path.every(({ lat, lng }) => lat && lng);
    return { line, cells: { ...cells, ...place }, ...(isDrawn && { path }) };
  });
}

export function geoJsonEntries(items: JsonItem[], findings: Findings): Entry[] {
  const features = wellFormed(items, featureSchema, findings);
  // A node of OpenStreetMap's may look like anything, so the file decides.
  return features.some(isFromOsm)
    ? osmEntries(osmData(features, findings), findings)
    : plainEntries(features, findings);
}
