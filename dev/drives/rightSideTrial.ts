import { chainsOf } from '../../domain/checks/chains';
import { facesCourse } from '../../domain/drive/relevance';
import { flatMetres } from '../../domain/geo/flatMetres';
import {
  angleBetweenDeg,
  bearingDeg,
  pointAt,
  wrapDeg,
} from '../../domain/geo/sphere';
import type { Check } from '../../domain/records/check';
import { SECOND_MS } from '../../domain/time/durations';
import { driveThrough } from './driveThrough';
import { fixesAlong, momentAt } from './fixesAlong';
import { withPhoneNoise } from './phoneNoise';
import { plantCheck, plantSection } from './plantCheck';
import { seededRandom, type Random } from './random';
import { randomRoad, ROAD_KINDS } from './randomRoad';
import { placeOn, type Place, type Route } from './route';

const ROAD_M = 20_000;
const SPACING_M = 700;
const HEADING_ERROR_DEG = 4;
/** How far the line to a section's end points away from the road at its start. */
const CHORD_ERROR_DEG = 15;
const SECTION_M = 3000;
const IN_TIME_MS = 8 * SECOND_MS;

/** Where a check stands to the right of the car's lane, and whom it faces. */
interface Offset {
  asideM: number;
  turnDeg: number;
}

const SIDES = {
  own: random => ({ asideM: random.between(0, 12), turnDeg: 0 }),
  opposite: random => ({ asideM: -random.between(8, 35), turnDeg: 180 }),
  crossing: random => ({
    asideM: random.between(-150, 150),
    turnDeg: random.oneOf([-90, 90]),
  }),
  beside: (random, parallelM) => ({
    asideM: random.oneOf(parallelM.flatMap(metres => [-metres, metres])),
    turnDeg: 0,
  }),
} satisfies Record<string, (random: Random, parallelM: number[]) => Offset>;

export type Side = keyof typeof SIDES;
export const OTHER_SIDES = ['opposite', 'crossing', 'beside'] as const;

export interface Outcome {
  side: Side;
  sounded: boolean;
  soundedInTime: boolean;
}

const PLANTERS = {
  cameras: (id, place, random) =>
    plantCheck(id, place, {
      heading: wrapDeg(place.headingDeg + random.noise(HEADING_ERROR_DEG)),
    }),
  sections: (id, place, random) =>
    plantSection(
      id,
      place,
      pointAt(
        place,
        place.headingDeg + random.noise(CHORD_ERROR_DEG),
        SECTION_M,
      ),
    ),
} satisfies Record<string, (id: string, place: Place, random: Random) => Check>;

export type Planted = keyof typeof PLANTERS;

function placeAt(lane: Place, { asideM, turnDeg }: Offset): Place {
  return {
    ...pointAt(lane, lane.headingDeg + 90, asideM),
    headingDeg: lane.headingDeg + turnDeg,
  };
}

function plantAlong(
  route: Route,
  kind: Planted,
  parallelM: number[],
  random: Random,
) {
  const length = Math.floor(route.lengthM / SPACING_M) - 1;
  return Array.from({ length }, (_, n) => (n + 1) * SPACING_M).flatMap(alongM =>
    (['own', ...OTHER_SIDES] as const).map(side => ({
      side,
      alongM,
      check: PLANTERS[kind](
        `${side}-${alongM}`,
        placeAt(placeOn(route, alongM), SIDES[side](random, parallelM)),
        random,
      ),
    })),
  );
}

/** Sections that happen to adjoin are one control, which is announced once. */
function withoutChains(planted: ReturnType<typeof plantAlong>) {
  const chains = chainsOf(
    planted.map(({ check }) => check).filter(({ type }) => type === 'section'),
  );
  return planted.filter(
    ({ check }) => (chains.get(check.id)?.members.size ?? 1) === 1,
  );
}

type Drive = ReturnType<typeof driveThrough>;

/** When a rule first sounds for a check. */
const RULES = {
  kiekuit: (check, { events }) =>
    events
      .filter(event => event.kind === 'warning')
      .find(event => event.level === 'full' && event.check.id === check.id)?.at,
  /** The best simple way: within 500 m and 45°, and facing within 45° too. */
  plain: (check, { views }) =>
    views.find(
      ({ motion: car }) =>
        car &&
        car.courseDeg !== null &&
        (car.speedKmh ?? 0) > 20 &&
        flatMetres(car, check) <= 500 &&
        angleBetweenDeg(car.courseDeg, bearingDeg(car, check)) <= 45 &&
        facesCourse(check, car.courseDeg, 45),
    )?.motion?.at,
} satisfies Record<string, (check: Check, drive: Drive) => number | undefined>;

interface Trial {
  /** How far off the parallel roads lie. */
  parallelM: number[];
  rule?: keyof typeof RULES;
}

/** Drives a made-up road with a noisy phone, and no map, past checks on every side. */
export function rightSideTrial(
  seed: number,
  kind: Planted,
  { parallelM, rule = 'kiekuit' }: Trial,
): Outcome[] {
  const random = seededRandom(seed);
  const { route, kmhAt } = randomRoad(random, random.oneOf(ROAD_KINDS), ROAD_M);
  const truth = fixesAlong(route, { kmh: kmhAt, startAt: 0 });
  const planted = withoutChains(plantAlong(route, kind, parallelM, random));
  const drive = driveThrough(
    withPhoneNoise(truth, random),
    planted.map(({ check }) => check),
  );
  return planted.map(({ side, alongM, check }) => {
    const soundedAt = RULES[rule](check, drive) ?? Infinity;
    return {
      side,
      sounded: soundedAt < Infinity,
      soundedInTime: momentAt(truth, alongM) - soundedAt >= IN_TIME_MS,
    };
  });
}
