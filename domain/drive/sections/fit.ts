import type { NearestSpot } from '../../geo/line';
import { angleBetweenDeg, bearingDeg } from '../../geo/sphere';
import { ROADSIDE_M } from '../../roads/placeOnRoad';
import type { RoadPosition } from '../../roads/roads.types';
import { sectionPath } from '../../roads/sectionPath';
import type { Scene } from '../scene';
import { HALF_WIDTH_M } from './gate';
import type { Part } from './sectionIndex';
import type { Stretch } from './stretch';

// Is the car in this section? Trust in that grows by each metre driven, up to
// what the fit allows, and shrinks as fast off it. So no one fix decides.

/** How well the car fits a section, as the trust that this can come to. */
export const FIT = { off: -100, vague: 50, possible: 150, best: 300 };
const SURE_TRUST = 100;
const MOST_TRUST_PER_FIX = 60;

/** Nearly all that lies between two carriageways, and more than that. */
const CLEARLY_NEARER_M = { carriageway: 14, otherRoad: 20 };
/** Where a car that missed the start counts as being in the section. */
const ON_LINE = { insideM: 30, asideM: 30, askewDeg: 30 };
/** Where a through road may run between two ends: wider toward the middle. */
const IN_BEND = { asidePerM: 0.8, asideM: 1200, askewDeg: 50, leastKmh: 55 };

/**
 * The car was `found` near the section, is taken to have `entered` it, or has
 * `proven` that by the map or by the part before.
 */
export type Standing = 'found' | 'entered' | 'proven';

interface Candidate {
  part: Part;
  stretch: Stretch;
  standing: Standing;
}

export function trustAfter(trust: number, fit: number, metres: number) {
  const step = Math.min(MOST_TRUST_PER_FIX, Math.max(1, metres));
  return Math.max(
    Math.min(fit, trust + step),
    Math.min(trust, FIT.possible) - step,
  );
}

export function standingAt(trust: number, before: Standing): Standing {
  if (trust >= FIT.best) {
    return 'proven';
  }
  if (trust <= 0 && before === 'proven') {
    return 'entered';
  }
  return before === 'found' && trust >= SURE_TRUST ? 'entered' : before;
}

/** The match remembers the split that the car took; without one, all is possible. */
function fitOnMap({ check }: Part, { roads, match }: Scene): number {
  const path = roads && sectionPath(roads, check);
  if (!path || !match?.isOnRoad) {
    return FIT.possible;
  }
  const isOnPath = ({ link }: RoadPosition) =>
    path.links.some(({ id }) => id === link.id);
  if (isOnPath(match.best)) {
    return FIT.best;
  }
  return match.likely.some(isOnPath) ? FIT.possible : FIT.off;
}

/** By the last stride too, since the course swings about in a jam. */
const heads = ({ car, leg }: Scene, deg: number, toleranceDeg: number) =>
  [car, leg.to.odometer.stride ?? car].every(
    ({ courseDeg }) =>
      courseDeg !== null && angleBetweenDeg(courseDeg, deg) <= toleranceDeg,
  );

function fitOfFound(
  { part, stretch: { line, isTraced, end } }: Candidate,
  { alongM, distanceM, headingDeg }: NearestSpot,
  scene: Scene,
): number {
  const { car } = scene;
  const insideM = Math.min(alongM, line.lengthM - alongM);
  if (insideM < ON_LINE.insideM) {
    return FIT.off;
  }
  const asideM = isTraced ? ON_LINE.asideM : HALF_WIDTH_M;
  if (distanceM <= asideM && heads(scene, headingDeg, ON_LINE.askewDeg)) {
    return fitOnMap(part, scene);
  }
  const bendM = Math.min(IN_BEND.asideM, asideM + insideM * IN_BEND.asidePerM);
  const mayBeInBend =
    !isTraced &&
    distanceM <= bendM &&
    (car.speedKmh ?? 0) >= IN_BEND.leastKmh &&
    heads(scene, bearingDeg(car, end), IN_BEND.askewDeg);
  return mayBeInBend ? FIT.vague : FIT.off;
}

/** Onto the parallel carriageway; a slip road or a street has to be further off. */
function hasForkedOff(
  { check }: Part,
  { distanceM }: NearestSpot,
  { match }: Scene,
): boolean {
  if (!match?.isOnRoad) {
    return distanceM > ROADSIDE_M;
  }
  const { number, isSlipRoad } = match.best.link.road;
  const kind =
    number === check.roadNumber && !isSlipRoad ? 'carriageway' : 'otherRoad';
  return distanceM > match.best.distanceM + CLEARLY_NEARER_M[kind];
}

export function fitOf(
  candidate: Candidate,
  spot: NearestSpot,
  scene: Scene,
): number {
  const { part, stretch, standing } = candidate;
  if (standing === 'found') {
    return fitOfFound(candidate, spot, scene);
  }
  if (stretch.isTraced && spot.distanceM > HALF_WIDTH_M) {
    return FIT.off;
  }
  // A match can go astray, so it alone does not take a car out of its section.
  const stays = standing === 'proven' && !hasForkedOff(part, spot, scene);
  return Math.max(fitOnMap(part, scene), stays ? FIT.vague : FIT.off);
}
