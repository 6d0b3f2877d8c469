import { metresToCheck, chordDeg } from '../../domain/checks/placement';
import { KMH_PER_MPS, type Fix } from '../../domain/geo/fix';
import { flatMetres } from '../../domain/geo/flatMetres';
import { angleBetweenDeg, pointAt } from '../../domain/geo/sphere';
import type { Check } from '../../domain/records/check';
import { SECOND_MS } from '../../domain/time/durations';
import { driveThrough } from './driveThrough';
import { fixesAlong, momentAt } from './fixesAlong';
import { withGaps, withPhoneNoise } from './phoneNoise';
import { plantSection } from './plantCheck';
import { seededRandom, type Random } from './random';
import { randomRoad, ROAD_KINDS, type Road } from './randomRoad';
import { placeOn, routeThrough, type Place } from './route';

const START_M = 2500;
const WIDEST_STRAY_M = 450;
const WIDEST_END_DEG = 60;
const WIDEST_TURN_DEG = 120;
const MEDIAN_M = 25;
const JAM_CHANCE = 0.3;
const TUNNEL_CHANCE = 0.2;
const IMPOSSIBLE_MPS = 70;

const across = (place: Place) =>
  pointAt(place, place.headingDeg - 90, MEDIAN_M);

/** Real sections stay near their line, and do not loop or end side-on. */
function isThroughRoad(section: Check, { route }: Road, lengthM: number) {
  const offChordDeg = (metres: number) =>
    angleBetweenDeg(placeOn(route, metres).headingDeg, chordDeg(section));
  const endM = START_M + lengthM;
  return (
    Math.max(offChordDeg(START_M), offChordDeg(endM)) <= WIDEST_END_DEG &&
    route.vertices.every(
      vertex =>
        vertex.alongM < START_M ||
        (offChordDeg(vertex.alongM) <= WIDEST_TURN_DEG &&
          (vertex.alongM > endM ||
            metresToCheck(vertex, section) <= WIDEST_STRAY_M)),
    )
  );
}

function roadWithSection(random: Random) {
  const kind = random.oneOf(ROAD_KINDS);
  const lengthM = random.between(700, 6000);
  for (;;) {
    const road = randomRoad(random, kind, lengthM + 2 * START_M);
    const start = placeOn(road.route, START_M);
    const end = placeOn(road.route, START_M + lengthM);
    const own = plantSection('own', start, end);
    if (isThroughRoad(own, road, lengthM)) {
      const opposite = plantSection('opposite', across(end), across(start));
      return { road, lengthM, checks: [own, opposite] };
    }
  }
}

/** By chance, a stretch of up to 40% of the section. */
function stretchOf(lengthM: number, chance: number, random: Random) {
  const fromM = START_M + lengthM * random.between(0, 0.6);
  const toM =
    fromM + (random.chance(chance) ? lengthM * random.between(0.1, 0.4) : 0);
  return (metres: number) => metres > fromM && metres < toM;
}

function driveOn({ route, kmhAt }: Road, lengthM: number, random: Random) {
  const isJammed = stretchOf(lengthM, JAM_CHANCE, random);
  const isUnderground = stretchOf(lengthM, TUNNEL_CHANCE, random);
  const stopAndGoKmh = (seconds: number) =>
    Math.max(0, 40 * Math.sin(seconds / 12));
  const truth = fixesAlong(route, {
    kmh: (metres, seconds) =>
      isJammed(metres) ? stopAndGoKmh(seconds) : kmhAt(metres),
    startAt: 0,
  });
  const received = truth.filter(({ alongM }) => !isUnderground(alongM));
  return { truth, fixes: withGaps(withPhoneNoise(received, random), random) };
}

function withoutJumps(fixes: readonly Fix[]): Fix[] {
  const kept: Fix[] = [];
  for (const fix of fixes) {
    const last = kept.at(-1);
    if (
      !last ||
      flatMetres(last, fix) <= ((fix.at - last.at) / SECOND_MS) * IMPOSSIBLE_MPS
    ) {
      kept.push(fix);
    }
  }
  return kept;
}

/** Drives a made-up section with a noisy phone, gaps, and maybe a jam or tunnel. */
export function sectionTrial(seed: number) {
  const random = seededRandom(seed);
  const { road, lengthM, checks } = roadWithSection(random);
  const { truth, fixes } = driveOn(road, lengthM, random);
  const enteredAt = momentAt(truth, START_M);
  const leftAt = momentAt(truth, START_M + lengthM);
  const kmhOver = (metres: number) =>
    (metres / (leftAt - enteredAt)) * SECOND_MS * KMH_PER_MPS;
  const errorOf = (kmh: number) => Math.abs(kmh - kmhOver(lengthM));

  const { events, views } = driveThrough(fixes, checks);
  const result = events
    .filter(event => event.kind === 'sectionEnd')
    .find(({ check }) => check.id === 'own');
  const everyFix = routeThrough([
    placeOn(road.route, START_M),
    ...withoutJumps(fixes).filter(({ at }) => at > enteredAt && at < leftAt),
    placeOn(road.route, START_M + lengthM),
  ]);
  return {
    /** Infinite where the section gave no result. */
    errorKmh: errorOf(result?.averageKmh ?? Infinity),
    /** The error of simply adding up the distances from fix to fix. */
    summedErrorKmh: errorOf(kmhOver(everyFix.lengthM)),
    startedOpposite: views.some(
      ({ section }) => section?.isSure && section.check.id === 'opposite',
    ),
  };
}
