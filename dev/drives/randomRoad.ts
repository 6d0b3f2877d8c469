import { KMH_PER_MPS } from '../../domain/geo/fix';
import { pointAt, RAD_PER_DEG, type Point } from '../../domain/geo/sphere';
import { driverSpeeds, STEP_M } from './driverSpeeds';
import type { Random } from './random';
import { routeThrough, type Route } from './route';

const ROUNDABOUT_RADIUS_M = 18;

/** A stretch that bends evenly, to the right if `turnDeg` is positive. */
interface Piece {
  lengthM: number;
  turnDeg: number;
}

const arc = (radiusM: number, turnDeg: number): Piece => ({
  lengthM: radiusM * Math.abs(turnDeg) * RAD_PER_DEG,
  turnDeg,
});

const eitherWay = (random: Random, leastDeg: number, mostDeg: number) =>
  random.oneOf([-1, 1]) * random.between(leastDeg, mostDeg);

const FEATURES = {
  sweep: random => [arc(random.between(750, 3000), eitherWay(random, 10, 45))],
  bend: random => [arc(random.between(150, 700), eitherWay(random, 15, 70))],
  corner: random => [arc(random.between(12, 30), eitherWay(random, 70, 100))],
  slipRoad: random => [arc(random.between(120, 350), random.between(60, 100))],
  loop: random => [arc(random.between(55, 90), 270)],
  roundabout: random =>
    [45, -90 - random.oneOf([-80, 0, 0, 0, 90]), 45].map(turnDeg =>
      arc(ROUNDABOUT_RADIUS_M, turnDeg),
    ),
} satisfies Record<string, (random: Random) => Piece[]>;

const KINDS = {
  motorway: {
    kmh: [100, 130],
    features: ['sweep', 'sweep', 'sweep', 'sweep', 'slipRoad', 'loop'],
  },
  provincial: {
    kmh: [70, 100],
    features: ['sweep', 'sweep', 'bend', 'bend', 'roundabout', 'corner'],
  },
} as const;

export type RoadKind = keyof typeof KINDS;
export const ROAD_KINDS = Object.keys(KINDS) as RoadKind[];

export interface Road {
  route: Route;
  /** A driver's speed, who brakes for what bends. */
  kmhAt: (metres: number) => number;
}

/** How far the road turns at each step. */
function turnsPerStep(random: Random, kind: RoadKind, lengthM: number) {
  const turns: number[] = [];
  while (turns.length * STEP_M < lengthM) {
    const straight = { lengthM: random.between(100, 1500), turnDeg: 0 };
    const feature = FEATURES[random.oneOf(KINDS[kind].features)](random);
    for (const piece of [straight, ...feature]) {
      const steps = Math.ceil(piece.lengthM / STEP_M);
      turns.push(...Array<number>(steps).fill(piece.turnDeg / steps));
    }
  }
  return turns;
}

/** A made-up road of at least `lengthM`, from the middle of the country. */
export function randomRoad(
  random: Random,
  kind: RoadKind,
  lengthM: number,
): Road {
  const turns = turnsPerStep(random, kind, lengthM);
  const [leastKmh, mostKmh] = KINDS[kind].kmh;
  const cruiseMps = random.between(leastKmh, mostKmh) / KMH_PER_MPS;
  let headingDeg = random.between(0, 360);
  let point: Point = { lat: 52.15, lng: 5.4 };
  const points = turns.map(turnDeg => {
    headingDeg += turnDeg;
    point = pointAt(point, headingDeg, STEP_M);
    return point;
  });
  return {
    route: routeThrough(points),
    kmhAt: driverSpeeds(turns, () => cruiseMps),
  };
}
