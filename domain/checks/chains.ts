import { flatMetres } from '../geo/flatMetres';
import { nearestOnLine } from '../geo/line';
import { indexPoints, positionsAround } from '../geo/pointIndex';
import { angleBetweenDeg, type Point } from '../geo/sphere';
import type { Check } from '../records/check';
import { endOf } from './placement';
import { lineOf } from './sectionLine';

/** Starts and ends this close together stand at the same gantry. */
export const SAME_GANTRY_M = 150;
/** Closer together than two carriageways run. */
const SAME_SPOT_M = 8;
const SHARPEST_JOIN_DEG = 75;
/** More than any gantry has; it keeps a pile of copies cheap. */
const MOST_AT_GANTRY = 24;

/** Adjoining sections. Each is measured by itself, and the fine is for the worst. */
export interface Chain {
  /** The longest way through, in driving order. */
  parts: readonly Check[];
  lengthM: number;
  /** By id; also those that stand in for a part from or to a slip road. */
  members: ReadonlyMap<string, ChainMember>;
}

export interface ChainMember {
  check: Check;
  /** The sections that end where this one starts. */
  before: readonly Check[];
  /** The longest way on from its end. */
  onward: readonly Check[];
}

export const lengthOf = (sections: readonly Check[]) =>
  sections.reduce((sum, section) => sum + lineOf(section).lengthM, 0);

const startOf = (section: Check): Point => section;

const shareSpot = (a: Check, b: Check, spotOf: typeof startOf) =>
  flatMetres(spotOf(a), spotOf(b)) <= SAME_SPOT_M;

export const endTogether = (a: Check, b: Check) => shareSpot(a, b, endOf);

/** Counted from 1. A slip road's section has the number of the part beside it. */
export function partNumber({ parts }: Chain, section: Check): number {
  const misses = parts.map(
    part => flatMetres(part, section) + flatMetres(endOf(part), endOf(section)),
  );
  return misses.indexOf(Math.min(...misses)) + 1;
}

/** Finds the sections whose start, or end, meets a spot of another, going its way. */
function meetingFinder(sections: readonly Check[], spotOf: typeof startOf) {
  const tree = indexPoints(sections.map(spotOf));
  const headingDeg = (section: Check, spot: Point) =>
    nearestOnLine(lineOf(section), spot).headingDeg;
  return (section: Check, spot: Point, reachM: number) =>
    positionsAround(tree, spot, reachM)
      .slice(0, MOST_AT_GANTRY)
      .map(position => sections[position] as Check)
      .filter(
        other =>
          other !== section &&
          flatMetres(spot, spotOf(other)) <= reachM &&
          angleBetweenDeg(
            headingDeg(section, spot),
            headingDeg(other, spotOf(other)),
          ) <= SHARPEST_JOIN_DEG,
      );
}

interface Node extends ChainMember {
  before: Check[];
  after: Node[];
  related: Node[];
}

function linkUp(sections: readonly Check[]): Node[] {
  const starting = meetingFinder(sections, startOf);
  const ending = meetingFinder(sections, endOf);
  const nodes = new Map<Check, Node>(
    sections.map(check => [
      check,
      { check, before: [], onward: [], after: [], related: [] },
    ]),
  );
  const nodeOf = (check: Check) => nodes.get(check) as Node;
  nodes.forEach((node, check) => {
    const end = endOf(check);
    // A gantry may span two carriageways: the nearest start is this one's.
    const starts = starting(check, end, SAME_GANTRY_M);
    const nearestM = Math.min(...starts.map(start => flatMetres(end, start)));
    node.after = starts
      .filter(start => flatMetres(end, start) <= nearestM + SAME_SPOT_M)
      .map(nodeOf);
    node.after.forEach(next => next.before.push(check));
    const variants = starting(check, check, SAME_SPOT_M)
      .concat(ending(check, end, SAME_SPOT_M))
      .filter(({ speedLimit }) => speedLimit === check.speedLimit);
    for (const other of node.after.concat(variants.map(nodeOf))) {
      node.related.push(other);
      other.related.push(node);
    }
  });
  return [...nodes.values()];
}

const longestWayFrom = (starts: readonly Node[]) =>
  starts
    .map(({ check, onward }) => [check].concat(onward))
    .sort((a, b) => lengthOf(b) - lengthOf(a))[0] ?? [];

function chainAround(first: Node): Chain {
  const nodes = new Set([first]);
  nodes.forEach(node => node.related.forEach(other => nodes.add(other)));
  const traced = new Map<Node, 'begun' | 'done'>();
  function trace(node: Node): void {
    if (!traced.has(node)) {
      traced.set(node, 'begun');
      node.after.forEach(trace);
      // One that is only begun lies behind: the chain is a ring.
      node.onward = longestWayFrom(
        node.after.filter(next => traced.get(next) === 'done'),
      );
      traced.set(node, 'done');
    }
  }
  nodes.forEach(trace);
  const parts = longestWayFrom([...nodes]);
  const members = new Map([...nodes].map(node => [node.check.id, node]));
  return { parts, lengthM: lengthOf(parts), members };
}

/** Each section's chain, by its id. One that adjoins no other is a chain of one. */
export function chainsOf(sections: readonly Check[]): Map<string, Chain> {
  const chains = new Map<string, Chain>();
  for (const node of linkUp(sections)) {
    if (!chains.has(node.check.id)) {
      const chain = chainAround(node);
      chain.members.forEach((_, id) => chains.set(id, chain));
    }
  }
  return chains;
}
