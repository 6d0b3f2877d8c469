import { memoise } from '../utils/memoise';
import type { Link, RoadNetwork, RoadPath, RoadPosition } from './roads.types';
import { detourDeg } from './turns';

/** A link this short is part of a junction, and has no direction to speak of. */
const JUNCTION_M = 20;
const LARGEST_JUNCTION_LINKS = 40;
/** Of two ways across a junction that are otherwise alike, the shorter wins. */
const DEG_PER_CROSSED_LINK = 2;

const CLEAR = { surelyDeg: 35, onlyWayDeg: 100, mostDeg: 65, aheadByDeg: 30 };

/** The links across a junction or roundabout, and the one that leaves it. */
interface Exit {
  crossed: Link[];
  link: Link;
}

const isInJunction = ({ road, lengthM }: Link) =>
  road.isRoundabout || lengthM < JUNCTION_M;

/** Unless it plainly goes on, a way is straight on only if it has no near rival. */
const standsOut = (deg: number, rivalDeg: number | undefined) =>
  rivalDeg === undefined
    ? deg <= CLEAR.onlyWayDeg
    : deg <= CLEAR.surelyDeg ||
      (deg <= CLEAR.mostDeg && rivalDeg - deg >= CLEAR.aheadByDeg);

export function exitsFrom(
  from: Link,
  neighbours: (link: Link) => readonly Link[],
) {
  const seen = new Set([from.id]);
  const crossings: Link[][] = [[]];
  const exits: Exit[] = [];
  for (const crossed of crossings) {
    for (const link of neighbours(crossed[crossed.length - 1] ?? from)) {
      if (!seen.has(link.id) && seen.size <= LARGEST_JUNCTION_LINKS) {
        seen.add(link.id);
        if (isInJunction(link)) {
          crossings.push(crossed.concat(link));
        } else {
          exits.push({ crossed, link });
        }
      }
    }
  }
  return exits;
}

/**
 * The links that lead straight on across a junction. There are none where the
 * road ends, where it leaves the driver a choice, or from within a roundabout.
 */
function crossJunction(
  from: Link,
  neighbours: (link: Link) => readonly Link[],
  detourTo: (link: Link) => number,
): Link[] {
  const [best, rival] = (
    from.road.isRoundabout ? [] : exitsFrom(from, neighbours)
  )
    .map(exit => ({
      exit,
      deg: detourTo(exit.link) + exit.crossed.length * DEG_PER_CROSSED_LINK,
    }))
    .filter(({ deg }) => deg < Infinity)
    .sort((a, b) => a.deg - b.deg);
  return best && standsOut(best.deg, rival?.deg)
    ? best.exit.crossed.concat(best.exit.link)
    : [];
}

const straightOnIn = memoise((network: RoadNetwork) =>
  memoise((from: Link) =>
    crossJunction(from, network.linksAfter, to => detourDeg(from, to)),
  ),
);

export const straightOn = (network: RoadNetwork, from: Link) =>
  straightOnIn(network)(from);

/** Is there a way straight on, and is this another? */
export function turnsOff(network: RoadNetwork, from: Link, to: Link): boolean {
  const straight = straightOn(network, from)[0];
  return straight !== undefined && straight.id !== to.id;
}

/** The links beyond `first`, until they cover `metres` or come full circle. */
function follow(first: Link, metres: number, next: (link: Link) => Link[]) {
  const links = [first];
  let coveredM = 0;
  while (coveredM < metres) {
    const onward = next(links[links.length - 1] as Link);
    const reached = onward[onward.length - 1];
    if (!reached || links.some(({ id }) => id === reached.id)) {
      break;
    }
    for (const link of onward) {
      links.push(link);
      coveredM += link.lengthM;
    }
  }
  return { links, coveredM };
}

/** Where driving straight on leads; shorter than asked where the road ends. */
export function pathAhead(
  network: RoadNetwork,
  { link, alongM }: RoadPosition,
  metres: number,
): RoadPath {
  const restM = link.lengthM - alongM;
  const { links, coveredM } = follow(
    link,
    metres - restM,
    straightOnIn(network),
  );
  return { links, startM: alongM, lengthM: Math.min(metres, restM + coveredM) };
}

/** The path by which a car most likely came to a position. */
export function pathBehind(
  network: RoadNetwork,
  { link, alongM }: RoadPosition,
  metres: number,
): RoadPath {
  const { links, coveredM } = follow(link, metres - alongM, to =>
    crossJunction(to, network.linksBefore, from => detourDeg(from, to)),
  );
  const lengthM = Math.min(metres, alongM + coveredM);
  return {
    links: links.reverse(),
    startM: alongM + coveredM - lengthM,
    lengthM,
  };
}
