import type { Check } from '../records/check';
import { ACROSS_M, checkPositions } from '../roads/checkPositions';
import { pointOn } from '../roads/links';
import { straightOn } from '../roads/pathAhead';
import { nearestOnLink } from '../roads/positionsNear';
import type { Link, RoadNetwork } from '../roads/roads.types';
import type { RoadSighting } from './alongRoad';
import { areSameIndexes, checksAround, type CheckIndex } from './checkIndex';
import type { Scene } from './scene';

/** How far the Dashboard looks along the car's road. */
const ROAD_HORIZON_M = 20_000;
/** Reading 20 km of map at once would make one fix slow, so it takes a few. */
const LINKS_PER_FIX = 24;

/** The checks straight on along the car's road, kept from fix to fix. */
export interface RoadAhead {
  roads: RoadNetwork;
  indexes: readonly CheckIndex[];
  /** From the car's own on. Distances below count from the start of the first. */
  links: readonly Link[];
  lengthM: number;
  carM: number;
  /** Nearest first. */
  checks: readonly RoadSighting[];
}

function checksOn(
  link: Link,
  { roads, indexes, lengthM }: RoadAhead,
): RoadSighting[] {
  const halfM = link.lengthM / 2;
  const middle = pointOn({ link, alongM: halfM });
  return indexes
    .flatMap(index => checksAround(index, middle, halfM + ACROSS_M))
    .filter(check => nearestOnLink(link, check, ACROSS_M))
    .flatMap(check =>
      checkPositions(roads, check)
        .filter(position => position.link.id === link.id)
        .map(({ alongM }) => ({
          check,
          distanceM: lengthM + alongM,
          road: link.road,
        })),
    )
    .sort((a, b) => a.distanceM - b.distanceM);
}

const withLink = (ahead: RoadAhead, link: Link): RoadAhead => ({
  ...ahead,
  links: ahead.links.concat(link),
  lengthM: ahead.lengthM + link.lengthM,
  checks: ahead.checks.concat(checksOn(link, ahead)),
});

function withoutFirstLink(ahead: RoadAhead): RoadAhead {
  const drivenM = (ahead.links[0] as Link).lengthM;
  return {
    ...ahead,
    links: ahead.links.slice(1),
    lengthM: ahead.lengthM - drivenM,
    checks: ahead.checks
      .filter(({ distanceM }) => distanceM >= drivenM)
      .map(seen => ({ ...seen, distanceM: seen.distanceM - drivenM })),
  };
}

function extended(known: RoadAhead): RoadAhead {
  const mostLinks = known.links.length + LINKS_PER_FIX;
  let ahead = known;
  while (
    ahead.lengthM - ahead.carM < ROAD_HORIZON_M &&
    ahead.links.length < mostLinks
  ) {
    const { roads, links } = ahead;
    const onward = straightOn(roads, links[links.length - 1] as Link);
    const reached = onward[onward.length - 1];
    if (!reached || links.some(({ id }) => id === reached.id)) {
      break;
    }
    ahead = onward.reduce(withLink, ahead);
  }
  return ahead;
}

export function followRoad(
  known: RoadAhead | null,
  { roads, match, nearby: { indexes } }: Scene,
): RoadAhead | null {
  if (!roads || !match?.isOnRoad) {
    return null;
  }
  const { link, alongM: carM } = match.best;
  const blank = { roads, indexes, links: [], lengthM: 0, carM, checks: [] };
  let ahead =
    known?.roads === roads && known.links.some(({ id }) => id === link.id)
      ? { ...known, carM }
      : withLink(blank, link);
  while (ahead.links[0]?.id !== link.id) {
    ahead = withoutFirstLink(ahead);
  }
  return extended(
    areSameIndexes(ahead.indexes, indexes)
      ? ahead
      : ahead.links.reduce(withLink, blank),
  );
}

/** The first check ahead that `counts`, with its distance from the car. */
export function firstOnRoad(
  { checks, carM }: RoadAhead,
  counts: (check: Check) => boolean,
): RoadSighting | null {
  const first = checks.find(
    ({ check, distanceM }) => distanceM >= carM && counts(check),
  );
  return first && first.distanceM - carM <= ROAD_HORIZON_M
    ? { ...first, distanceM: first.distanceM - carM }
    : null;
}
