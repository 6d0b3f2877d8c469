import { KMH_PER_MPS } from '../../domain/geo/fix';
import {
  bearingDeg,
  pointAt,
  turnDeg,
  type Point,
} from '../../domain/geo/sphere';
import { metresAlongPath, pointsOfPath } from '../../domain/roads/paths';
import { positionsNear } from '../../domain/roads/positionsNear';
import type { RoadNetwork, RoadPath } from '../../domain/roads/roads.types';
import { routeBetween } from '../../domain/roads/routeBetween';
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
/** The map draws a sweeping bend as slight kinks, for which nobody brakes. */
const KINK_DEG_PER_STEP = 2.5;
const NEAREST_ROADS = { withinM: 700, most: 4 };
const ACROSS = { awayM: 1800, skewDeg: 45, nearM: 400, longestM: 7000 };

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
      turns.map(deg => (Math.abs(deg) < KINK_DEG_PER_STEP ? 0 : deg)),
      step => (kmh ?? (cruiseKmh[step] as number)) / KMH_PER_MPS,
    ),
  };
}

/** A drive along a path, and the fixes that a troubled phone gives of it. */
export function tripAlong(
  path: RoadPath,
  random: Random,
  { startAt = 0, kmh }: { startAt?: number; kmh?: number } = {},
) {
  const laneM = random.between(LANE_OFFSET_M.least, LANE_OFFSET_M.most);
  const { route, kmhAt } = roadAlong(path, { kmh, laneM });
  const truth = fixesAlong(route, { kmh: kmhAt, startAt });
  return { path, route, truth, fixes: withPhoneNoise(truth, random) };
}

export type Trip = ReturnType<typeof tripAlong>;

export const nearestRoads = (network: RoadNetwork, point: Point) =>
  positionsNear(network, point, NEAREST_ROADS.withinM).slice(
    0,
    NEAREST_ROADS.most,
  );

/** The quickest route between the roads nearest to two places. */
export function pathBetween(
  network: RoadNetwork,
  from: Point,
  to: Point,
  maxM = Infinity,
): RoadPath | null {
  return routeBetween(
    network,
    nearestRoads(network, from),
    nearestRoads(network, to),
    { maxM },
  );
}

/** A route between places on two sides of a point, if it happens to pass near it. */
export function pathAcross(network: RoadNetwork, point: Point, random: Random) {
  const fromDeg = random.between(0, 360);
  const toDeg = fromDeg + 180 + random.between(-ACROSS.skewDeg, ACROSS.skewDeg);
  const path = pathBetween(
    network,
    pointAt(point, fromDeg, ACROSS.awayM),
    pointAt(point, toDeg, ACROSS.awayM),
    ACROSS.longestM,
  );
  const passesNear =
    path &&
    positionsNear(network, point, ACROSS.nearM).some(
      position => metresAlongPath(path, position) !== null,
    );
  return passesNear ? path : null;
}
