import { pointAt, wrapDeg } from '../../domain/geo/sphere';
import { SECOND_MS } from '../../domain/time/durations';
import { driveThrough } from './driveThrough';
import { fixesAlong, momentAt } from './fixesAlong';
import { withPhoneNoise } from './phoneNoise';
import { plantCheck } from './plantCheck';
import { seededRandom, type Random } from './random';
import { randomRoad, ROAD_KINDS } from './randomRoad';
import { placeOn, type Place, type Route } from './route';

const ROAD_M = 20_000;
const SPACING_M = 700;
const HEADING_ERROR_DEG = 4;
const IN_TIME_MS = 8 * SECOND_MS;

/** Where a check stands to the right of the car's lane, and whom it faces. */
const SIDES = {
  own: random => ({ asideM: random.between(0, 12), turnDeg: 0 }),
  opposite: random => ({ asideM: -random.between(8, 35), turnDeg: 180 }),
  crossing: random => ({
    asideM: random.between(-150, 150),
    turnDeg: random.oneOf([-90, 90]),
  }),
  beside: random => ({ asideM: random.oneOf([-200, 200]), turnDeg: 0 }),
} satisfies Record<
  string,
  (random: Random) => { asideM: number; turnDeg: number }
>;

export type Side = keyof typeof SIDES;
export const OTHER_SIDES = ['opposite', 'crossing', 'beside'] as const;

export interface Outcome {
  side: Side;
  sounded: boolean;
  soundedInTime: boolean;
}

function plant(id: string, side: Side, place: Place, random: Random) {
  const { asideM, turnDeg } = SIDES[side](random);
  return plantCheck(id, pointAt(place, place.headingDeg + 90, asideM), {
    heading: wrapDeg(
      place.headingDeg + turnDeg + random.noise(HEADING_ERROR_DEG),
    ),
  });
}

function plantAlong(route: Route, random: Random) {
  const length = Math.floor(route.lengthM / SPACING_M) - 1;
  return Array.from({ length }, (_, n) => (n + 1) * SPACING_M).flatMap(alongM =>
    (['own', ...OTHER_SIDES] as const).map(side => ({
      side,
      alongM,
      check: plant(`${side}-${alongM}`, side, placeOn(route, alongM), random),
    })),
  );
}

/**
 * Drives a made-up road with a noisy phone past checks on every side. Without
 * `headings`, only the plain rule of distance and bearing is left.
 */
export function rightSideTrial(
  seed: number,
  { headings = true } = {},
): Outcome[] {
  const random = seededRandom(seed);
  const { route, kmhAt } = randomRoad(random, random.oneOf(ROAD_KINDS), ROAD_M);
  const truth = fixesAlong(route, { kmh: kmhAt, startAt: 0 });
  const planted = plantAlong(route, random);
  const { events } = driveThrough(
    withPhoneNoise(truth, random),
    planted.map(({ check }) =>
      headings ? check : { ...check, heading: null },
    ),
  );
  const sounds = events.filter(
    event => event.kind === 'warning' && event.level === 'full',
  );
  return planted.map(({ side, alongM, check }) => {
    const sound = sounds.find(event => event.check.id === check.id);
    const leadMs = sound ? momentAt(truth, alongM) - sound.at : 0;
    return { side, sounded: !!sound, soundedInTime: leadMs >= IN_TIME_MS };
  });
}
