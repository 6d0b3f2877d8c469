import simplify from 'simplify-js';
import { joinWays, roadSharer, type Stretch } from './joinWays';
import { memoise } from '../utils/memoise';
import { openRoadPack } from './openRoadPack';
import { fitsOneCell, toGrid, type GridPoint, type Line } from './packFormat';
import type {
  HectometrePost,
  Link,
  Road,
  RoadNetwork,
  Way,
} from './roads.types';
import { writeRoadPack } from './writeRoadPack';

/** About 3 m: less than a lane is wide. */
const TOLERANCE_UNITS = 1.4;

const withoutRepeats = (points: GridPoint[]) =>
  points.filter(
    ({ x, y }, index) =>
      x !== points[index - 1]?.x || y !== points[index - 1]?.y,
  );

/**
 * Links connect where their ends coincide, so a junction on a viaduct steps
 * aside for one that lies right beneath it.
 */
function junctionPlacer() {
  const taken = new Set<string>();
  return memoise(({ x, y }: GridPoint): GridPoint => {
    while (taken.has(`${x},${y}`)) {
      x++;
    }
    taken.add(`${x},${y}`);
    return { x, y };
  });
}

/** Two halves that share a point: the line's own nearest its middle, if it has one. */
function halve(points: GridPoint[]): GridPoint[][] {
  const first = points[0] as GridPoint;
  const last = points.at(-1) as GridPoint;
  const middle = {
    x: Math.round((first.x + last.x) / 2),
    y: Math.round((first.y + last.y) / 2),
  };
  const all = points.length > 2 ? points : [first, middle, last];
  const distances = all
    .slice(1, -1)
    .map(({ x, y }) => Math.hypot(x - middle.x, y - middle.y));
  const cut = distances.indexOf(Math.min(...distances)) + 1;
  return [all.slice(0, cut + 1), all.slice(cut)];
}

function linesOf(stretches: readonly Stretch[]): Line[] {
  const placeJunction = junctionPlacer();

  function cutToFit(road: Road, nodes: GridPoint[]): Line[] {
    const points = withoutRepeats(
      nodes.map((node, index) =>
        index === 0 || index === nodes.length - 1 ? placeJunction(node) : node,
      ),
    );
    if (!fitsOneCell(points)) {
      return halve(nodes).flatMap(half => cutToFit(road, half));
    }
    return points.length > 1 ? [{ road, points, posts: [] }] : [];
  }

  return stretches.flatMap(({ road, nodes }) =>
    cutToFit(road, simplify(nodes, TOLERANCE_UNITS, true)),
  );
}

export const buildNetwork = (ways: Iterable<Way>): RoadNetwork =>
  openRoadPack(writeRoadPack(linesOf(joinWays(ways))));

/** The same roads with other posts. It asks for one direction of each link. */
export function withPosts(
  network: RoadNetwork,
  postsOn: (link: Link) => readonly HectometrePost[],
): RoadNetwork {
  const share = roadSharer();
  const lines = network.allLinks().map(link => ({
    road: share(link.road),
    points: link.points.map(toGrid),
    posts: postsOn(link),
  }));
  return openRoadPack(writeRoadPack(lines));
}
