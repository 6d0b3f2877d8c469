import { z } from 'zod';
import type { Row } from '../../files/rows';
import { rowReader } from '../../files/table';
import { CAMERA_LAYOUT } from '../values/columns';
import type { Entry, Findings } from './entry';
import { asTags, tagsSchema, wellFormed, type JsonItem } from './jsonItems';
import {
  addMember,
  newRelation,
  type OsmData,
  type OsmNode,
  type OsmRelation,
} from './osmData';
import { osmEntries, placeCells } from './osmEntries';

const positionSchema = z
  .tuple([z.number(), z.number()], z.unknown())
  .transform(([lng, lat]) => ({ lat, lng }));

const geometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Point'), coordinates: positionSchema }),
  z.object({
    type: z.literal('LineString'),
    coordinates: z.tuple([positionSchema], positionSchema),
  }),
  z.object({
    type: z.enum(['MultiPoint', 'MultiLineString', 'Polygon', 'MultiPolygon']),
  }),
]);

/** How overpass turbo notes, on a node, the relations that it belongs to. */
const membershipSchema = z.object({
  rel: z.int(),
  role: z.string(),
  reltags: tagsSchema,
});

const featureSchema = z
  .object({
    id: z.union([z.string(), z.number()]).nullish(),
    geometry: geometrySchema,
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
      id: tags['@id'] ?? id?.toString() ?? tags.id,
      geometry,
      tags,
      memberships: properties?.['@relations'] ?? [],
    };
  });

type Feature = z.output<typeof featureSchema> & { line: number };

const isFromOsm = ({ id = '', tags }: Feature) =>
  /^(node|way|relation)\//.test(id) ||
  Boolean(tags.highway ?? tags.enforcement);

function osmData(features: Feature[], { skipped }: Findings): OsmData {
  const nodes: OsmNode[] = [];
  const relations = new Map<number, OsmRelation>();
  for (const { id, line, tags, geometry, memberships } of features) {
    if (geometry.type === 'Point') {
      const node = { id, line, tags, roads: [], ...geometry.coordinates };
      nodes.push(node);
      for (const { rel, role, reltags } of memberships) {
        const relation = relations.get(rel) ?? newRelation(rel, line, reltags);
        addMember(relation, role, node);
        relations.set(rel, relation);
      }
    } else if (memberships.length === 0) {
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

    const place =
      geometry.type === 'Point'
        ? placeCells(geometry.coordinates)
        : placeCells(geometry.coordinates[0], geometry.coordinates.at(-1));
    return { line, cells: { id, ...cellsOf(feature), ...place } };
  });
}

export function geoJsonEntries(items: JsonItem[], findings: Findings): Entry[] {
  const features = wellFormed(items, featureSchema, findings);
  const plain = features.filter(feature => !isFromOsm(feature));
  return [
    ...osmEntries(osmData(features.filter(isFromOsm), findings), findings),
    ...plainEntries(plain, findings),
  ];
}
