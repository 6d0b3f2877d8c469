import { pointAt, wrapDeg } from '../../domain/geo/sphere';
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

function placeAt(side: Side, lane: Place, random: Random): Place {
  const { asideM, turnDeg } = SIDES[side](random);
  return {
    ...pointAt(lane, lane.headingDeg + 90, asideM),
    headingDeg: lane.headingDeg + turnDeg,
  };
}

function plantAlong(route: Route, kind: Planted, random: Random) {
  const length = Math.floor(route.lengthM / SPACING_M) - 1;
  return Array.from({ length }, (_, n) => (n + 1) * SPACING_M).flatMap(alongM =>
    (['own', ...OTHER_SIDES] as const).map(side => ({
      side,
      alongM,
      check: PLANTERS[kind](
        `${side}-${alongM}`,
        placeAt(side, placeOn(route, alongM), random),
        random,
      ),
    })),
  );
}

/**
 * Drives a made-up road with a noisy phone past checks on every side. Without
 * `headings`, only the plain rule of distance and bearing is left.
 */
export function rightSideTrial(
  seed: number,
  kind: Planted,
  { headings = true } = {},
): Outcome[] {
  const random = seededRandom(seed);
  const { route, kmhAt } = randomRoad(random, random.oneOf(ROAD_KINDS), ROAD_M);
  const truth = fixesAlong(route, { kmh: kmhAt, startAt: 0 });
  const planted = plantAlong(route, kind, random);
  const { events } = driveThrough(
    withPhoneNoise(truth, random),
    planted.map(({ check }) =>
      headings ? check : plantCheck(check.id, check),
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
