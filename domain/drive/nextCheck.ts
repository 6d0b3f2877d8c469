import { angleBetweenDeg } from '../geo/sphere';
import type { Check } from '../records/check';
import { facesCourse } from './relevance';
import { firstOnRoad, type RoadAhead } from './roadAhead';
import { canWarn, currentRecord, turningDeg, type Scene } from './scene';
import { sight, sightAhead, type Sighting } from './sightings';
import { HORIZON_M } from './surroundings';
import type { Encounter } from './warnings/encounter';

// It takes more to become the next check than to stay it, so nothing flickers.
const TO_ENTER = { rangeM: HORIZON_M - 100, coneDeg: 20, offHeadingDeg: 45 };
const TO_STAY = { rangeM: HORIZON_M, coneDeg: 60, offHeadingDeg: 75 };
const NEARER_BY_M = 50;
/** In a sharper turn, the course sweeps over checks that are not on the way. */
const TURNING_DEG = 20;

function isForOtherTraffic(
  { check, bearingDeg }: Sighting,
  offHeadingDeg: number,
  shown: readonly Encounter[],
): boolean {
  return (
    !facesCourse(check, bearingDeg, offHeadingDeg) ||
    shown.some(quiet => quiet.check.id === check.id)
  );
}

function stillAhead(
  previous: Check,
  shown: readonly Encounter[],
  scene: Scene,
): Sighting | null {
  const check = currentRecord(previous, scene);
  if (!check) {
    return null;
  }
  const sighting = sight(scene.car, check);
  const liesAlong = (directionDeg: number | null) =>
    directionDeg !== null &&
    angleBetweenDeg(directionDeg, sighting.bearingDeg) <= TO_STAY.coneDeg;
  const stays =
    sighting.distanceM <= TO_STAY.rangeM &&
    (liesAlong(scene.car.courseDeg) ||
      liesAlong(scene.leg.to.odometer.stride?.courseDeg ?? null)) &&
    !isForOtherTraffic(sighting, TO_STAY.offHeadingDeg, shown);
  return stays ? sighting : null;
}

/** Looking ahead once a stride, and whenever the checks change, is enough. */
function hasMovedOn({ car, leg, nearby }: Scene): boolean {
  const { stride, mark } = leg.to.odometer;
  return !stride || mark === car || nearby.centre === car;
}

/**
 * The check that the driver will most likely meet next. `shown` holds the
 * warnings on the screen, full ones first.
 */
export function nextCheck(
  previous: Check | undefined,
  shown: readonly Encounter[],
  ahead: RoadAhead | null,
  scene: Scene,
): Pick<Sighting, 'check' | 'distanceM'> | null {
  if (shown[0]?.level === 'full') {
    return shown[0];
  }
  if (ahead) {
    return firstOnRoad(ahead, check => canWarn(check, scene));
  }
  const kept = previous ? stillAhead(previous, shown, scene) : null;
  const isDue = (previous && !kept) || hasMovedOn(scene);
  if (!isDue || Math.abs(turningDeg(scene)) > TURNING_DEG) {
    return kept;
  }
  const rangeM = kept
    ? Math.max(0, kept.distanceM - NEARER_BY_M)
    : TO_ENTER.rangeM;
  const nearer = sightAhead(
    scene.nearby.checks,
    scene,
    rangeM,
    TO_ENTER.coneDeg,
  ).find(
    sighting => !isForOtherTraffic(sighting, TO_ENTER.offHeadingDeg, shown),
  );
  return nearer ?? kept;
}
