import type { Point } from '../../../domain/geo/sphere';
import type { Tags } from '../../osm/osm.types';

interface Element {
  /** Such as `node/1`. */
  id: string | undefined;
  line: number;
  tags: Tags;
}

export interface OsmWay {
  tags: Tags;
  /** With a hole for each node that the file lacks. */
  points: (Point | undefined)[];
}

export interface OsmNode extends Element, Point {
  /** The roads that it lies on, where the file has them. */
  roads: OsmWay[];
}

/** Of its members, only those that the file holds. */
export interface OsmRelation extends Element {
  from: OsmNode[];
  to: OsmNode[];
  device: OsmNode[];
  /** A way in any other role is part of the stretch that is checked. */
  ways: Record<'from' | 'to' | 'stretch', OsmWay[]>;
}

/** OpenStreetMap's data, whichever format it came in. */
export interface OsmData {
  nodes: OsmNode[];
  relations: OsmRelation[];
}

export const newRelation = (
  id: number,
  line: number,
  tags: Tags,
): OsmRelation => ({
  id: `relation/${id}`,
  line,
  tags,
  from: [],
  to: [],
  device: [],
  ways: { from: [], to: [], stretch: [] },
});

export function addMember(relation: OsmRelation, role: string, node: OsmNode) {
  if (role === 'from' || role === 'to' || role === 'device') {
    relation[role].push(node);
  }
}

const NOT_FOR_CARS = /^(cycleway|footway|path|pedestrian|steps)$/;

interface Listed {
  id: number;
  line?: number;
  tags: Tags;
}

/** Elements that refer to each other by id. */
interface Elements {
  nodes: Iterable<Listed & Point>;
  ways: Iterable<Listed & { nodeIds: number[] }>;
  relations: (Listed & {
    members: { type: string; ref: number; role: string }[];
  })[];
  pointOf?(nodeId: number): Point | undefined;
}

export function linkElements(elements: Elements): OsmData {
  const nodes = new Map<number, OsmNode>();
  for (const { id, line = 0, lat, lng, tags } of elements.nodes) {
    // A query may print a node twice, once without its tags.
    const first = nodes.get(id) ?? { line, lat, lng, tags };
    const allTags = { ...tags, ...first.tags };
    nodes.set(id, { ...first, id: `node/${id}`, tags: allTags, roads: [] });
  }

  const memberIds = new Set(
    elements.relations.flatMap(({ members }) => members.map(({ ref }) => ref)),
  );
  const ways = new Map<number, OsmWay>();
  for (const { id, tags, nodeIds } of elements.ways) {
    if (memberIds.has(id) || nodeIds.some(nodeId => nodes.has(nodeId))) {
      const points = nodeIds.map(
        nodeId => nodes.get(nodeId) ?? elements.pointOf?.(nodeId),
      );
      const way = { tags, points };
      ways.set(id, way);
      if (tags.highway && !NOT_FOR_CARS.test(tags.highway)) {
        nodeIds.forEach(nodeId => nodes.get(nodeId)?.roads.push(way));
      }
    }
  }

  const relations = elements.relations.map(({ id, line, tags, members }) => {
    const relation = newRelation(id, line ?? 0, tags);
    for (const { type, ref, role } of members) {
      const node = type === 'node' && nodes.get(ref);
      const way = type === 'way' && ways.get(ref);
      if (node) {
        addMember(relation, role, node);
      } else if (way) {
        const part = role === 'from' || role === 'to' ? role : 'stretch';
        relation.ways[part].push(way);
      }
    }
    return relation;
  });
  return { nodes: [...nodes.values()], relations };
}

const enforces = ({ enforcement = '' }: Tags, offence: string) =>
  enforcement.split(';').some(each => each.trim() === offence);

export const checksAverage = (tags: Tags) => enforces(tags, 'average_speed');

export const checksSpeed = (tags: Tags) =>
  tags.highway === 'speed_camera' || enforces(tags, 'maxspeed');
