import { z } from 'zod';
import type { Findings } from './entry';
import { tagsSchema, wellFormed, type JsonItem } from './jsonItems';
import { linkElements, type OsmData } from './osmData';

const common = z.object({ id: z.int(), tags: tagsSchema });
const position = z.object({ lat: z.number(), lon: z.number() });
const memberSchema = position
  .partial()
  .extend({ type: z.string(), ref: z.int(), role: z.string() });

const elementSchema = z.discriminatedUnion('type', [
  common.extend({ type: z.literal('node'), ...position.shape }),
  common.extend({ type: z.literal('way'), nodes: z.int().array().default([]) }),
  common.extend({ type: z.literal('relation'), members: memberSchema.array() }),
]);

export function overpassData(items: JsonItem[], findings: Findings): OsmData {
  const elements = wellFormed(items, elementSchema, findings);
  const relations = elements.filter(each => each.type === 'relation');
  const nodes = elements
    .filter(each => each.type === 'node')
    .map(node => ({ ...node, lng: node.lon }));
  // With `out geom`, a relation holds the positions of its members.
  const memberNodes = relations.flatMap(({ line, members }) =>
    members.flatMap(({ type, ref, lat, lon }) =>
      type === 'node' && lat !== undefined && lon !== undefined
        ? { id: ref, line, lat, lng: lon, tags: {} }
        : [],
    ),
  );
  return linkElements({
    nodes: [...nodes, ...memberNodes],
    ways: elements
      .filter(each => each.type === 'way')
      .map(way => ({ ...way, nodeIds: way.nodes })),
    relations,
  });
}
