import type { Point } from '../../domain/geo/sphere';
import type { Road, Way } from '../../domain/roads/roads.types';
import { seededRandom, type Random } from '../drives/random';
import { at } from './sketch';

// The roads are laid out straight, in metres east and north, and then the
// whole plan is bent, which keeps every junction and every distance apart.

const BLOCK_M = 3000;
const BLOCKS = 8;
const SIZE_M = BLOCK_M * BLOCKS;
const POINT_SPACING_M = 50;
const CARRIAGEWAY_M = 10;
const PARALLEL_M = CARRIAGEWAY_M + 17;
const RAMP_END_M = 150;
const RING = { radiusM: 20, points: 12 };

type Spot = [eastM: number, northM: number];
type Plan = Partial<Road> & { spots: Spot[] };

const between = (firstM: number, lastM: number, stepM: number) =>
  Array.from(
    { length: Math.floor((lastM - firstM) / stepM) + 1 },
    (_, step) => firstM + step * stepM,
  );

const CROSSINGS_M = between(BLOCK_M, SIZE_M - BLOCK_M, BLOCK_M);
const WHOLE_WAY_M = between(0, SIZE_M, POINT_SPACING_M);

/** An exit and an entry, from the main carriageway or from a parallel one. */
function interchange(road: Partial<Road>, hasParallel: boolean): Plan[] {
  const edgeM = hasParallel ? PARALLEL_M : CARRIAGEWAY_M;
  const entry: Spot[] = [
    [RAMP_END_M, 0],
    [RAMP_END_M, 60],
    [edgeM + 45, 200],
    [edgeM + 12, 320],
    [edgeM, 500],
  ];
  const exit = entry.map(([east, north]): Spot => [east, -north]).reverse();
  const parallel = between(-1000, 1000, POINT_SPACING_M).map((north): Spot => [
    PARALLEL_M,
    north,
  ]);
  const plans: Plan[] = [exit, entry].map(spots => ({
    ...road,
    isSlipRoad: true,
    spots,
  }));
  if (hasParallel) {
    plans.push({
      ...road,
      speedLimit: 80,
      nightSpeedLimit: null,
      spots: [[CARRIAGEWAY_M, -1200], ...parallel, [CARRIAGEWAY_M, 1200]],
    });
  }
  return plans;
}

function motorway(number: string, eastM: number, random: Random): Plan[] {
  const road = {
    kind: 'motorway',
    number,
    isOneWay: true,
    speedLimit: 100,
    nightSpeedLimit: 130,
  } as const;
  return [1, -1].flatMap(side => {
    const spots = WHOLE_WAY_M.map((north): Spot => [
      eastM + side * CARRIAGEWAY_M,
      north,
    ]);
    return CROSSINGS_M.flatMap(northM =>
      interchange(road, random.chance(0.4)).map(plan => ({
        ...plan,
        spots: plan.spots.map(([east, north]): Spot => [
          eastM + side * east,
          northM + side * north,
        ]),
      })),
    ).concat({ ...road, spots: side > 0 ? spots : spots.reverse() });
  });
}

function roundabout([eastM, northM]: Spot): Plan {
  const spots = between(0, RING.points, 1).map((step): Spot => {
    const angle = (2 * Math.PI * step) / RING.points;
    return [
      eastM + Math.round(RING.radiusM * Math.cos(angle)),
      northM + Math.round(RING.radiusM * Math.sin(angle)),
    ];
  });
  return { isRoundabout: true, isOneWay: true, spots };
}

/** A straight road, broken off at the edge of each roundabout on it. */
function aroundRoundabouts(plan: Plan, centres: readonly Spot[]): Plan[] {
  const parts: Spot[][] = [[]];
  plan.spots.forEach(([east, north], index) => {
    if (!centres.some(([x, y]) => x === east && y === north)) {
      parts.at(-1)?.push([east, north]);
      return;
    }
    const edgeToward = ([x, y]: Spot): Spot => [
      east + Math.sign(x - east) * RING.radiusM,
      north + Math.sign(y - north) * RING.radiusM,
    ];
    parts.at(-1)?.push(edgeToward(plan.spots[index - 1] as Spot));
    parts.push([edgeToward(plan.spots[index + 1] as Spot)]);
  });
  return parts.map(spots => ({ ...plan, spots }));
}

function straightPlans(random: Random): Plan[] {
  const motorwaysM = CROSSINGS_M.filter((_, index) => index % 3 === 0);
  const streetsM = CROSSINGS_M.filter(eastM => !motorwaysM.includes(eastM));
  const serviceRoadsM = motorwaysM.map(
    eastM => eastM + random.oneOf([-1, 1]) * random.oneOf([45, 60, 90, 125]),
  );
  const centres = streetsM
    .flatMap(eastM => CROSSINGS_M.map((northM): Spot => [eastM, northM]))
    .filter(() => random.chance(0.5));
  const provincial = CROSSINGS_M.map((northM, index) => ({
    number: `N${201 + index}`,
    speedLimit: 80,
    spots: WHOLE_WAY_M.concat(serviceRoadsM)
      .sort((a, b) => a - b)
      .map((eastM): Spot => [eastM, northM]),
  }));
  const local = streetsM.concat(serviceRoadsM).map((eastM, index): Plan => ({
    kind: 'tertiary',
    name: `Polderweg ${index + 1}`,
    speedLimit: random.oneOf([50, 60, 80]),
    spots: WHOLE_WAY_M.map(northM => [eastM, northM]),
  }));
  return [
    ...motorwaysM.flatMap((eastM, n) => motorway(`A${n + 1}`, eastM, random)),
    ...[...provincial, ...local].flatMap(plan =>
      aroundRoundabouts(plan, centres),
    ),
    ...centres.map(roundabout),
  ];
}

function randomSway(random: Random): (metres: number) => number {
  const [longM, shortM] = [random.between(900, 1500), random.between(300, 450)];
  return metres =>
    350 * Math.sin(metres / longM) + 70 * Math.sin(metres / shortM);
}

/**
 * A made-up region of 24 km square: motorways with slip roads, parallel
 * carriageways and service roads, crossed by provincial roads with roundabouts.
 */
export function generatedWays(seed: number): Way[] {
  const random = seededRandom(seed);
  const [swayEast, swayNorth] = [randomSway(random), randomSway(random)];
  const bent = ([east, north]: Spot): Point =>
    at(east + swayEast(north), north + swayNorth(east));
  return straightPlans(random).map(({ spots, ...road }) => ({
    ...road,
    points: spots.map(bent),
  }));
}
