import { KMH_PER_MPS } from '../geo/fix';
import { flatMetres } from '../geo/flatMetres';
import type { Check } from '../records/check';
import { checkPositions } from '../roads/checkPositions';
import { pointOn } from '../roads/links';
import { pathAhead } from '../roads/pathAhead';
import { metresAlongPath } from '../roads/paths';
import { runsAlong } from '../roads/placeOnRoad';
import type { Road, RoadPosition } from '../roads/roads.types';
import { isSoonReached } from '../roads/soonReached';
import { memoise } from '../utils/memoise';
import type { Scene } from './scene';
import { isInLine } from './settling';
import { LONGEST_WARNING_M } from './surroundings';

/** A check within warning distance may be this much further by a winding road. */
const WINDING_M = 300;
/** A check beyond a fork sounds this long before the car could be there. */
const LAST_CALL_SECONDS = 10;
/** To be round a corner this soon, a car must have slowed for it already. */
const TURNING_SECONDS = 2.5;
const FASTEST_MPS = 40;

export interface RoadSighting {
  check: Check;
  /** Along the road. */
  distanceM: number;
  /** The car's road where it passes the check. */
  road: Road;
}

/** Does the map know where both the car and the check are? */
export const areOnMap = (check: Check, { roads, match }: Scene) =>
  roads !== null &&
  match?.isOnRoad === true &&
  checkPositions(roads, check).length > 0;

const pathsAhead = memoise(({ roads, match }: Scene) =>
  roads && match
    ? match.leading.map(position =>
        pathAhead(roads, position, LONGEST_WARNING_M + WINDING_M),
      )
    : [],
);

/** Does the map know no way straight on for that far? */
const roadEndsWithin = (metres: number, scene: Scene) =>
  pathsAhead(scene).some(({ lengthM }) => lengthM < metres);

/** Could a piece that the map lacks join the car's road to the check's, in line? */
export function mayBeBeyondGap(check: Check, scene: Scene): boolean {
  const { roads, car } = scene;
  const { courseDeg } = car;
  return (
    roads !== null &&
    courseDeg !== null &&
    roadEndsWithin(flatMetres(car, check), scene) &&
    checkPositions(roads, check)
      .filter(({ isNearest }) => isNearest)
      .map(pointOn)
      .some(
        spot => runsAlong(spot, courseDeg) || runsAlong(spot, courseDeg + 180),
      )
  );
}

/** Does some road that the car may be on miss a nearby check? */
export function mayBeOffRoad(check: Check, scene: Scene): boolean {
  const positions = scene.roads ? checkPositions(scene.roads, check) : [];
  return pathsAhead(scene).some(path =>
    positions.every(position => metresAlongPath(path, position) === null),
  );
}

/** A nearby check, if driving straight on takes the car past it. */
export function sightAlongRoad(
  check: Check,
  scene: Scene,
): RoadSighting | null {
  const positions = scene.roads ? checkPositions(scene.roads, check) : [];
  for (const position of positions) {
    for (const path of pathsAhead(scene)) {
      const distanceM = metresAlongPath(path, position);
      if (distanceM !== null) {
        return { check, distanceM, road: position.link.road };
      }
    }
  }
  return null;
}

/** Could the car be at the check within seconds, by any turn that it can make? */
export function isJustBeyondTurn(check: Check, scene: Scene): boolean {
  const { roads, match, car } = scene;
  // A speed from positions may spike, and seem too high for the corner.
  const kmh = car.isSpeedMeasured ? (car.speedKmh ?? 0) : car.sustainedKmh;
  const mps = kmh / KMH_PER_MPS;
  const reachM = Math.max(mps, FASTEST_MPS) * LAST_CALL_SECONDS;
  if (!roads || !match || flatMetres(car, check) > reachM) {
    return false;
  }
  const positions = checkPositions(roads, check);
  // Not down each side road that the car is just driving past.
  const starts = match.likely.filter(
    start => match.leading.includes(start) || isInLine(start, car),
  );
  const reaches = (goals: RoadPosition[], seconds: number, mayBrake: boolean) =>
    goals.length > 0 &&
    starts.some(({ link, alongM }) =>
      isSoonReached(roads, { link, alongM, mps, mayBrake }, goals, seconds),
    );
  // Sounding in time for a check round a corner means sounding for all who
  // cross there too. Only a pole that surely stands on that road is worth it.
  const sure = positions.filter(one => one.isNearest && check.type === 'fixed');
  return (
    reaches(sure, LAST_CALL_SECONDS, true) ||
    reaches(positions, LAST_CALL_SECONDS, false) ||
    reaches(positions, TURNING_SECONDS, true)
  );
}
