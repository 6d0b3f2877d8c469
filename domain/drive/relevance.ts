import { chordDeg } from '../checks/placement';
import { KMH_PER_MPS } from '../geo/fix';
import { angleBetweenDeg, RAD_PER_DEG, turnDeg } from '../geo/sphere';
import type { Check } from '../records/check';
import {
  areOnMap,
  isJustBeyondTurn,
  mayBeBeyondGap,
  mayBeOffRoad,
  sightAlongRoad,
} from './alongRoad';
import { turningDeg, type Scene } from './scene';
import { canAwaitMatch } from './settling';
import { sightAhead, type Sighting } from './sightings';

// Is this check meant for this car? The road map says, where it has both. Off
// the map, each rule asks whether some ordinary piece of road could bring the
// car to the check, facing the way that the check faces.

const DEAD_AHEAD = { seconds: 10, asideM: 12, asideOfGapM: 40, arriveDeg: 25 };
const PASSING = { distanceM: 30, asideM: 15, turnDeg: 60 };
/** Wide, as a winding road can set off well away from the line to its end. */
const OFF_ENTRY_DEG = 75;
const BEND = { missM: 75, totalDeg: 65, arriveDeg: 28 };
/** With little time left to find out, a sharper bend is believed too. */
const LAST_CALL = { seconds: 11, arriveDeg: 50 };
const CORNER = { distanceM: 150, arriveDeg: 70 };
const LOOP = { distanceM: 180, missM: 50, leaveDeg: 80, turningDeg: 15 };
const SECTION_ASIDE_M = 80;
/** Any nearer, a car bound for the check would already be pointing its way. */
const COMMITTED_SECONDS = 5;
/** A car this slow, or braking this hard, may be about to turn. */
const CORNERING_KMH = 45;
const BRAKING_SHARE = 0.85;

/** The circular arc from the car to a check. Turns to the left are negative. */
interface Arc {
  distanceM: number;
  seconds: number;
  /** From the car's course to the bearing of the check. */
  leaveDeg: number;
  /** From that bearing to the check's heading; on a true arc the same again. */
  arriveDeg: number;
  /** How far beside the check the best-fitting arc runs. */
  missM: number;
}

export const entryDeg = (section: Check) =>
  section.heading ?? chordDeg(section);

const headingOf = (check: Check) =>
  check.type === 'section' ? entryDeg(check) : check.heading;

/** Does it check traffic on this course? Without a heading, it may. */
export function facesCourse(
  check: Check,
  courseDeg: number,
  toleranceDeg: number,
): boolean {
  const heading = headingOf(check);
  return (
    heading === null || angleBetweenDeg(courseDeg, heading) <= toleranceDeg
  );
}

/** Does traffic on this course drive into the section, not out or across? */
export const leadsInto = (section: Check, courseDeg: number) =>
  facesCourse(section, courseDeg, OFF_ENTRY_DEG);

function arcTo(
  { check, distanceM, bearingDeg }: Sighting,
  { car }: Scene,
): Arc {
  const leaveDeg = turnDeg(car.courseDeg ?? bearingDeg, bearingDeg);
  const arriveDeg = turnDeg(bearingDeg, headingOf(check) ?? bearingDeg);
  const skewRad = ((leaveDeg - arriveDeg) / 2) * RAD_PER_DEG;
  return {
    distanceM,
    seconds: (distanceM * KMH_PER_MPS) / (car.speedKmh ?? 0),
    leaveDeg,
    arriveDeg,
    missM: distanceM * Math.abs(Math.sin(skewRad)),
  };
}

/** How far beside the car's line of travel the check stands. */
const asideM = ({ distanceM, leaveDeg }: Arc) =>
  distanceM * Math.abs(Math.sin(leaveDeg * RAD_PER_DEG));

const isRoundBend = ({ seconds, leaveDeg, arriveDeg, missM }: Arc) =>
  missM <= BEND.missM &&
  Math.abs(leaveDeg + arriveDeg) <= BEND.totalDeg &&
  Math.abs(arriveDeg) <=
    (seconds <= LAST_CALL.seconds ? LAST_CALL : BEND).arriveDeg;

function mayTurnOff({ car, leg }: Scene): boolean {
  const brakingKmh = BRAKING_SHARE * (leg.to.odometer.stride?.speedKmh ?? 0);
  return (car.speedKmh ?? 0) <= Math.max(CORNERING_KMH, brakingKmh);
}

const isRoundCorner = (arc: Arc, scene: Scene) =>
  arc.distanceM <= CORNER.distanceM &&
  arc.seconds >= COMMITTED_SECONDS &&
  Math.abs(arc.arriveDeg) <= CORNER.arriveDeg &&
  mayTurnOff(scene);

/** A section's direction is rough, so any start near the car's own line will do. */
const mayEnterSection = (check: Check, arc: Arc, { car }: Scene) =>
  check.type === 'section' &&
  leadsInto(check, car.courseDeg ?? entryDeg(check)) &&
  asideM(arc) <= SECTION_ASIDE_M;

/** Whatever the map says, a check sounds that the car is driving straight at. */
function isDeadAhead(check: Check, arc: Arc, scene: Scene): boolean {
  if (
    check.type === 'section' ||
    arc.seconds > DEAD_AHEAD.seconds ||
    Math.abs(arc.arriveDeg) > DEAD_AHEAD.arriveDeg
  ) {
    return false;
  }
  return mayBeBeyondGap(check, scene)
    ? asideM(arc) <= DEAD_AHEAD.asideOfGapM
    : asideM(arc) <= DEAD_AHEAD.asideM && check.heading !== null;
}

/** Inside a junction the match lags behind the car. */
const isAboutToPass = ({ type, heading }: Check, arc: Arc) =>
  type !== 'section' &&
  heading !== null &&
  arc.distanceM <= PASSING.distanceM &&
  asideM(arc) <= PASSING.asideM &&
  Math.abs(arc.leaveDeg + arc.arriveDeg) <= PASSING.turnDeg;

/** Could a check ahead be meant for this car? When in doubt, it is. */
export function mayBeForCar(sighting: Sighting, scene: Scene): boolean {
  const { check } = sighting;
  const isOnRoadAhead = sightAlongRoad(check, scene) !== null;
  if (canAwaitMatch(sighting.distanceM, scene)) {
    return isOnRoadAhead && !mayBeOffRoad(check, scene);
  }
  if (isOnRoadAhead || isJustBeyondTurn(check, scene)) {
    return true;
  }
  const arc = arcTo(sighting, scene);
  if (areOnMap(check, scene)) {
    return isDeadAhead(check, arc, scene) || isAboutToPass(check, arc);
  }
  return (
    headingOf(check) === null ||
    isRoundBend(arc) ||
    isRoundCorner(arc, scene) ||
    mayEnterSection(sighting.check, arc, scene)
  );
}

const isRoundLoop = (arc: Arc, turnedDeg: number) =>
  arc.seconds >= COMMITTED_SECONDS &&
  arc.missM <= LOOP.missM &&
  Math.sign(arc.leaveDeg) === Math.sign(turnedDeg);

/** On a cloverleaf, a check lies off to the side until the last few seconds. */
export function checksRoundLoop(scene: Scene): Sighting[] {
  const turnedDeg = turningDeg(scene);
  if (Math.abs(turnedDeg) < LOOP.turningDeg) {
    return [];
  }
  return sightAhead(
    scene.nearby.close,
    scene,
    LOOP.distanceM,
    LOOP.leaveDeg,
  ).filter(
    sighting =>
      !areOnMap(sighting.check, scene) &&
      isRoundLoop(arcTo(sighting, scene), turnedDeg),
  );
}
