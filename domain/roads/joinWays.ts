import { toGrid, type GridPoint } from './packFormat';
import type { Road, Way } from './roads.types';

const PLAIN_ROAD: Road = {
  kind: 'primary',
  number: null,
  name: null,
  destination: null,
  carriageway: null,
  speedLimit: null,
  nightSpeedLimit: null,
  isOneWay: false,
  isSlipRoad: false,
  isRoundabout: false,
  isTunnel: false,
};

/** One object for all the ways that pass through it. */
export interface MapNode extends GridPoint {
  /** How many pieces of road meet here: two along a road, more at a junction. */
  arms: number;
}

/** From one junction, or change of road, to the next. */
export interface Stretch {
  road: Road;
  nodes: MapNode[];
}

/** Hands out one object for all the roads that are alike. */
export function roadSharer() {
  const roads = new Map<string, Road>();
  return (fields: Partial<Road>): Road => {
    const described = { ...PLAIN_ROAD, ...fields };
    const description = JSON.stringify(Object.values(described));
    const road = roads.get(description) ?? described;
    roads.set(description, road);
    return road;
  };
}

/** The same ways, with one object for each road and for each node. */
function shareNodes(ways: Iterable<Way>): Stretch[] {
  const share = roadSharer();
  const nodesByKey = new Map<number | string, MapNode>();
  return Array.from(ways, ({ points, nodeIds, ...fields }) => {
    const nodes = points.map((point, index) => {
      const { x, y } = toGrid(point);
      const key = nodeIds?.[index] ?? `${x},${y}`;
      const node = nodesByKey.get(key) ?? { x, y, arms: 0 };
      nodesByKey.set(key, node);
      return node;
    });
    return {
      road: share(fields),
      nodes: nodes.filter((node, index) => node !== nodes[index - 1]),
    };
  });
}

function splitAtJunctions(ways: readonly Stretch[]): Stretch[] {
  for (const { nodes } of ways) {
    nodes.forEach((node, index) => {
      node.arms += Number(index > 0) + Number(index < nodes.length - 1);
    });
  }
  const stretches: Stretch[] = [];
  for (const { road, nodes } of ways) {
    let start = 0;
    nodes.forEach(({ arms }, index) => {
      if (index > 0 && (arms > 2 || index === nodes.length - 1)) {
        stretches.push({ road, nodes: nodes.slice(start, index + 1) });
        start = index;
      }
    });
  }
  return stretches;
}

/** Mappers end a way at every bridge and change of lanes; here it goes on. */
function joinEnds(stretches: readonly Stretch[]): Stretch[] {
  const meeting = new Map<MapNode | undefined, Stretch[]>();
  for (const stretch of stretches) {
    for (const end of [stretch.nodes[0], stretch.nodes.at(-1)]) {
      if (end?.arms === 2) {
        meeting.set(end, [stretch].concat(meeting.get(end) ?? []));
      }
    }
  }
  const left = new Set(stretches);

  /** A one-way road takes only what runs its own way. */
  function extend(road: Road, nodes: MapNode[], isForward: boolean): void {
    for (;;) {
      const end = nodes.at(-1);
      const next = meeting.get(end)?.find(other => left.has(other));
      const runsOn = next?.nodes[0] === end;
      if (next?.road !== road || (road.isOneWay && runsOn !== isForward)) {
        return;
      }
      left.delete(next);
      nodes.push(...(runsOn ? next.nodes : next.nodes.reverse()).slice(1));
    }
  }

  const joined: Stretch[] = [];
  for (const stretch of left) {
    const { road, nodes } = stretch;
    left.delete(stretch);
    extend(road, nodes.reverse(), false);
    extend(road, nodes.reverse(), true);
    joined.push(stretch);
  }
  return joined;
}

export const joinWays = (ways: Iterable<Way>) =>
  joinEnds(splitAtJunctions(shareNodes(ways)));
