import type { Point } from '../../domain/geo/sphere';

export type Tags = Partial<Record<string, string>>;

export interface ExtractNode extends Point {
  id: number;
  tags: Tags;
}

export interface ExtractWay {
  id: number;
  nodeIds: number[];
  tags: Tags;
}

export interface ExtractRelation {
  id: number;
  members: { type: 'node' | 'way' | 'relation'; ref: number; role: string }[];
  tags: Tags;
}

/** The wanted part of a file. Nodes and ways include the relations' members. */
export interface OsmExtract {
  nodes: Map<number, ExtractNode>;
  ways: Map<number, ExtractWay>;
  relations: ExtractRelation[];
  /** Where a node lies, for the ways kept by their own tags or as members. */
  pointOf(nodeId: number): Point | undefined;
}
