import { KMH_PER_MPS } from '../../domain/geo/fix';
import { bearingDeg, turnDeg, type Point } from '../../domain/geo/sphere';
import { pointsOfPath } from '../../domain/roads/paths';
import type {
  Link,
  RoadNetwork,
  RoadPath,
  RoadPosition,
} from '../../domain/roads/roads.types';
import { detourDeg } from '../../domain/roads/turns';
import { usualKmh } from '../../domain/roads/usualSpeed';
import { driverSpeeds, STEP_M } from '../drives/driverSpeeds';
import { fixesAlong } from '../drives/fixesAlong';
import { withPhoneNoise } from '../drives/phoneNoise';
import type { Random } from '../drives/random';
import { placeOn, routeThrough } from '../drives/route';
import { lineBeside } from './sketch';

/** A car rounds a corner over this many steps to each side of it. */
const ROUNDING_STEPS = 3;
const LANE_OFFSET_M = { least: -2, most: 5 };
/** How often a driver takes another way than straight on, where there is one. */
const TURNING_SHARE = 0.15;

function rounded(points: readonly Point[]): Point[] {
  return points.map((_, index) => {
    const reach = Math.min(ROUNDING_STEPS, index, points.length - 1 - index);
    const around = points.slice(index - reach, index + reach + 1);
    const mean = (key: keyof Point) =>
      around.reduce((sum, point) => sum + point[key], 0) / around.length;
    return { lat: mean('lat'), lng: mean('lng') };
  });
}

function usualKmhPerStep({ links, startM, lengthM }: RoadPath): number[] {
  const speeds: number[] = [];
  let endM = -startM;
  for (const link of links) {
    endM = Math.min(lengthM, endM + link.lengthM);
    while (speeds.length * STEP_M <= endM) {
      speeds.push(usualKmh(link.road));
    }
  }
  return speeds;
}

interface Driver {
  /** The speed on a straight road; by default, the road's usual one. */
  kmh?: number;
  laneM?: number;
}

/** A path as a car drives it: in a lane, rounding corners and braking for them. */
export function roadAlong(path: RoadPath, { kmh, laneM = 0 }: Driver = {}) {
  const line = routeThrough(pointsOfPath(path));
  const cruiseKmh = usualKmhPerStep(path);
  const points = rounded(
    cruiseKmh.map((_, step) => placeOn(line, step * STEP_M)),
  );
  const turns = points.map((point, index) => {
    const [before, after] = [points[index - 1], points[index + 1]];
    return before && after
      ? turnDeg(bearingDeg(before, point), bearingDeg(point, after))
      : 0;
  });
  return {
    route: routeThrough(lineBeside(points, laneM)),
    kmhAt: driverSpeeds(
      turns.map(withoutKink),
      step => (kmh ?? (cruiseKmh[step] as number)) / KMH_PER_MPS,
    ),
  };
}

/** The map draws a sweeping bend as slight kinks, for which nobody brakes. */
const KINK_DEG_PER_STEP = 2.5;
const withoutKink = (deg: number) =>
  Math.abs(deg) < KINK_DEG_PER_STEP ? 0 : deg;

/** A drive along a path, and the fixes that a troubled phone gives of it. */
export function tripAlong(
  path: RoadPath,
  random: Random,
  { startAt = 0, kmh }: { startAt?: number; kmh?: number } = {},
) {
  const laneM = random.between(LANE_OFFSET_M.least, LANE_OFFSET_M.most);
  const { route, kmhAt } = roadAlong(path, { kmh, laneM });
  const truth = fixesAlong(route, { kmh: kmhAt, startAt });
  return { route, truth, fixes: withPhoneNoise(truth, random) };
}

/** The links from `first` on, mostly straight, until they cover `metres`. */
function wander(
  first: Link,
  metres: number,
  random: Random,
  waysOn: (link: Link) => { link: Link; deg: number }[],
) {
  const links = [first];
  let coveredM = 0;
  while (coveredM < metres) {
    const [straight, ...turns] = waysOn(links.at(-1) as Link)
      .filter(({ deg }) => deg < Infinity)
      .filter(way => !links.some(({ id }) => id === way.link.id))
      .sort((a, b) => a.deg - b.deg);
    if (!straight) {
      break;
    }
    const turnsOff = turns.length > 0 && random.chance(TURNING_SHARE);
    const { link } = turnsOff ? random.oneOf(turns) : straight;
    links.push(link);
    coveredM += link.lengthM;
  }
  return { links, coveredM };
}

/** Some way that a driver might take across a position. */
export function pathThrough(
  network: RoadNetwork,
  position: RoadPosition,
  random: Random,
  { beforeM, afterM }: { beforeM: number; afterM: number },
): RoadPath {
  const { alongM } = position;
  const restM = position.link.lengthM - alongM;
  const back = wander(position.link, beforeM - alongM, random, to =>
    network.linksBefore(to).map(link => ({ link, deg: detourDeg(link, to) })),
  );
  const on = wander(position.link, afterM - restM, random, from =>
    network
      .linksAfter(from)
      .map(link => ({ link, deg: detourDeg(from, link) })),
  );
  const leadM = Math.min(beforeM, alongM + back.coveredM);
  return {
    links: back.links.reverse().concat(on.links.slice(1)),
    startM: alongM + back.coveredM - leadM,
    lengthM: leadM + Math.min(afterM, restM + on.coveredM),
  };
}
