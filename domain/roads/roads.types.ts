import type { Line } from '../geo/line';
import type { Point } from '../geo/sphere';

/** OpenStreetMap's main roads, the largest first. */
export const ROAD_KINDS = [
  'motorway',
  'trunk',
  'primary',
  'secondary',
  'tertiary',
] as const;

/** What holds for the whole length of a link. */
export interface Road {
  kind: (typeof ROAD_KINDS)[number];
  number: string | null;
  name: string | null;
  /** As signposted, such as `Amsterdam;Schiphol`. */
  destination: string | null;
  /** As on the hectometre posts: Li, Re or a slip road's letter. */
  carriageway: string | null;
  speedLimit: number | null;
  nightSpeedLimit: number | null;
  isOneWay: boolean;
  isSlipRoad: boolean;
  isRoundabout: boolean;
  isTunnel: boolean;
}

/** A road as a map draws it. Ways join at a shared node, or else a shared point. */
export interface Way extends Partial<Road> {
  points: readonly Point[];
  nodeIds?: readonly number[];
}

export interface HectometrePost {
  alongM: number;
  hectometre: number;
}

/** A stretch without junctions, in one direction of travel. */
export interface Link extends Line {
  /** Holds within one pack. Compare links by it, as they are read afresh. */
  id: number;
  road: Road;
  posts: readonly HectometrePost[];
}

export interface RoadPosition {
  link: Link;
  alongM: number;
}

/** Where a link passes closest to some point. */
export interface NearPosition extends RoadPosition {
  distanceM: number;
  headingDeg: number;
  /** How far the point lies to the right of the link; negative is to the left. */
  rightM: number;
}

/** Links that follow each other, from `startM` along the first. */
export interface RoadPath {
  links: readonly Link[];
  startM: number;
  lengthM: number;
}

export interface RoadNetwork {
  /** The pack that it reads from. */
  bytes: Uint8Array;
  /** Every link within reach, and perhaps a few further off. */
  linksAround(point: Point, reachM: number): Link[];
  /** Where a car can go at the end of a link, short of turning back. */
  linksAfter(link: Link): readonly Link[];
  linksBefore(link: Link): readonly Link[];
  /** One direction of every link: too much for a phone. */
  allLinks(): Link[];
}
