import TinyQueue from 'tinyqueue';
import { flatMetres } from '../geo/flatMetres';
import { endOf, pointOn } from './links';
import type { Link, RoadNetwork, RoadPath, RoadPosition } from './roads.types';
import { usualKmh } from './usualSpeed';

/** Counting no road as faster than this keeps the search narrow. */
const FASTEST_KMH = 100;
/** A metre beside the road weighs as much as this many along it. */
const ASIDE_WEIGHT = 10;

/** A place where a route may start or end, `distanceM` from the one meant. */
type RouteEnd = RoadPosition & { distanceM?: number };

interface RouteOptions {
  maxM?: number;
  by?: 'time' | 'distance';
}

/** A route as far as the end of `link`, or as far as its goal on that link. */
interface Progress {
  link: Link;
  before: Progress | null;
  startM: number;
  lengthM: number;
  cost: number;
  /** The cost, plus the least that the rest can add. */
  outlook: number;
  hasArrived: boolean;
}

const asideCost = ({ distanceM = 0 }: RouteEnd) => distanceM * ASIDE_WEIGHT;

function pathOf(arrival: Progress): RoadPath {
  const links: Link[] = [];
  for (let step: Progress | null = arrival; step; step = step.before) {
    links.push(step.link);
  }
  const { startM, lengthM } = arrival;
  return { links: links.reverse(), startM, lengthM };
}

/** The best route from any of `starts` to any of `goals`, found by A*. */
export function routeBetween(
  network: RoadNetwork,
  starts: readonly RouteEnd[],
  goals: readonly RouteEnd[],
  { maxM = Infinity, by = 'time' }: RouteOptions = {},
): RoadPath | null {
  const [target, ...others] = goals.map(pointOn);
  if (!target) {
    return null;
  }
  const spreadM = Math.max(0, ...others.map(end => flatMetres(target, end)));
  const leastRestM = (link: Link) =>
    Math.max(0, flatMetres(endOf(link), target) - spreadM);
  const queue = new TinyQueue<Progress>([], (a, b) => a.outlook - b.outlook);

  function drive(from: RouteEnd, before: Progress | null): void {
    const { link, alongM } = from;
    const pace =
      by === 'time' ? Math.max(1, FASTEST_KMH / usualKmh(link.road)) : 1;

    function reach(toM: number, restM: number, goal?: RouteEnd): void {
      const lengthM = (before?.lengthM ?? 0) + toM - alongM;
      const cost = (before?.cost ?? asideCost(from)) + (toM - alongM) * pace;
      if (lengthM + restM <= maxM) {
        queue.push({
          link,
          before,
          startM: before?.startM ?? alongM,
          lengthM,
          cost,
          outlook: cost + (goal ? asideCost(goal) : restM),
          hasArrived: goal !== undefined,
        });
      }
    }

    for (const goal of goals) {
      if (goal.link.id === link.id && goal.alongM >= alongM) {
        reach(goal.alongM, 0, goal);
      }
    }
    reach(link.lengthM, leastRestM(link));
  }

  starts.forEach(start => drive(start, null));
  const driven = new Set<number>();
  for (let best = queue.pop(); best; best = queue.pop()) {
    if (best.hasArrived) {
      return pathOf(best);
    }
    if (!driven.has(best.link.id)) {
      driven.add(best.link.id);
      for (const link of network.linksAfter(best.link)) {
        drive({ link, alongM: 0 }, best);
      }
    }
  }
  return null;
}
