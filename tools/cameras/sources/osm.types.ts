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

export interface OsmRelation extends Element {
  /** Only the nodes that the file holds. */
  members: { role: string; node: OsmNode }[];
}

/** OpenStreetMap's data, whichever format it came in. */
export interface OsmData {
  nodes: OsmNode[];
  relations: OsmRelation[];
}
