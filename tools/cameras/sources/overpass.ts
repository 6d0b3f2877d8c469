import { z } from 'zod';
import type { Findings } from './entry';
import { tagsSchema, wellFormed, type JsonItem } from './jsonItems';
import {
  addMember,
  newRelation,
  type OsmData,
  type OsmNode,
  type OsmRelation,
  type Tags,
} from './osmData';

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

type Element = z.output<typeof elementSchema> & { line: number };

function nodesById(elements: Element[]): Map<number, OsmNode> {
  const nodes = new Map<number, OsmNode>();
  // A query may print a node twice, once without its tags.
  function add(id: number, node: Omit<OsmNode, 'id' | 'roads'>): void {
    const first = nodes.get(id) ?? { ...node, id: `node/${id}`, roads: [] };
    nodes.set(id, { ...first, tags: { ...node.tags, ...first.tags } });
  }
  for (const element of elements) {
    if (element.type === 'node') {
      const { id, line, lat, lon, tags } = element;
      add(id, { line, lat, lng: lon, tags });
    }
  }
  // With `out geom`, a relation holds the positions of its members.
  for (const relation of elements.filter(each => each.type === 'relation')) {
    for (const { type, ref, lat, lon } of relation.members) {
      if (type === 'node' && lat !== undefined && lon !== undefined) {
        add(ref, { line: relation.line, lat, lng: lon, tags: {} });
      }
    }
  }
  return nodes;
}

function relationOf(
  { id, line, tags, members }: Element & { type: 'relation' },
  nodes: Map<number, OsmNode>,
  wayTags: Map<number, Tags>,
): OsmRelation {
  const relation = newRelation(id, line, tags);
  for (const { type, ref, role } of members) {
    const node = type === 'node' && nodes.get(ref);
    const road = type === 'way' && wayTags.get(ref);
    if (node) {
      addMember(relation, role, node);
    } else if (road) {
      relation.roads.push(road);
    }
  }
  return relation;
}

export function overpassData(items: JsonItem[], findings: Findings): OsmData {
  const elements = wellFormed(items, elementSchema, findings);
  const nodes = nodesById(elements);
  const wayTags = new Map<number, Tags>();
  for (const way of elements.filter(each => each.type === 'way')) {
    if (way.tags.highway) {
      wayTags.set(way.id, way.tags);
      way.nodes.forEach(id => nodes.get(id)?.roads.push(way.tags));
    }
  }
  return {
    nodes: [...nodes.values()],
    relations: elements
      .filter(each => each.type === 'relation')
      .map(relation => relationOf(relation, nodes, wayTags)),
  };
}
