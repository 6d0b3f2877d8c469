import type { Point } from '../../../domain/geo/sphere';

export type Tags = Partial<Record<string, string>>;

interface Element {
  /** Such as `node/1`. */
  id: string | undefined;
  line: number;
  tags: Tags;
  /** The tags of the roads that it lies on, where the file has them. */
  roads: Tags[];
}

export interface OsmNode extends Element, Point {}

/** Of its members, only the nodes that the file holds. */
export interface OsmRelation extends Element {
  from: OsmNode[];
  to: OsmNode[];
  device: OsmNode[];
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
  roads: [],
  from: [],
  to: [],
  device: [],
});

export function addMember(relation: OsmRelation, role: string, node: OsmNode) {
  if (role === 'from' || role === 'to' || role === 'device') {
    relation[role].push(node);
  }
}
