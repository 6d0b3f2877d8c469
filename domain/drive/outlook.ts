import { SAME_GANTRY_M } from '../checks/chains';
import { isLive } from '../checks/liveness';
import { angleBetweenDeg, M_PER_DEG_LAT } from '../geo/sphere';
import { WARNING_TYPES, type Check } from '../records/check';
import { checkPositions } from '../roads/checkPositions';
import type { RoadNetwork } from '../roads/roads.types';
import type { Motion, WarningSettings } from './drive.types';
import { facesCourse } from './relevance';
import { sight } from './sightings';
import { HORIZON_M, LONGEST_WARNING_M } from './surroundings';

/** What it means that there is no next check. Only `clear` is an all-clear. */
export type Outlook =
  | 'unknown'
  | 'noCameras'
  | 'oldData'
  | 'typesOff'
  | 'unconfirmed'
  | 'nearby'
  | 'clear';

interface Knowledge {
  /** Null without a fresh fix. */
  car: Motion | null;
  /** Null unless the car is on one of its roads. */
  roads: RoadNetwork | null;
  cameras: readonly Check[];
  mobile: readonly Check[];
  data: 'none' | 'old' | 'fresh';
  warnTypes: WarningSettings['warnTypes'];
  now: number;
}

/** Where a bending road may lead: wider than the search for the next check. */
const coneDeg = (distanceM: number) =>
  distanceM <= LONGEST_WARNING_M ? 80 : 45;

function mayLieAhead(check: Check, car: Motion): boolean {
  if (Math.abs(check.lat - car.lat) * M_PER_DEG_LAT > HORIZON_M) {
    return false;
  }
  const { distanceM, bearingDeg } = sight(car, check);
  return (
    distanceM <= HORIZON_M &&
    angleBetweenDeg(car.courseDeg ?? bearingDeg, bearingDeg) <=
      coneDeg(distanceM) &&
    facesCourse(check, bearingDeg, 90)
  );
}

/** Local cameras play no part, as they appear only on the map and in the list. */
export function outlookOf({
  car,
  roads,
  cameras,
  mobile,
  data,
  warnTypes,
  now,
}: Knowledge): Outlook {
  if (!car || car.courseDeg === null || data === 'none') {
    return 'unknown';
  }
  if (cameras.every(({ type }) => type === 'local')) {
    return 'noCameras';
  }
  if (data === 'old') {
    return 'oldData';
  }
  if (WARNING_TYPES.some(type => !warnTypes.includes(type))) {
    return 'typesOff';
  }
  const ahead = cameras
    .concat(mobile)
    .filter(
      check =>
        check.type !== 'local' && mayLieAhead(check, car) && isLive(check, now),
    );
  if (ahead.some(({ status }) => status === 'pending')) {
    return 'unconfirmed';
  }
  // A chain's next part is never the next check, though it is on this road.
  const mayBeNextPart = (check: Check) =>
    check.type === 'section' && sight(car, check).distanceM <= SAME_GANTRY_M;
  const isOnOtherRoad = (check: Check) =>
    roads !== null &&
    !mayBeNextPart(check) &&
    checkPositions(roads, check).length > 0;
  return ahead.every(isOnOtherRoad) ? 'clear' : 'nearby';
}
