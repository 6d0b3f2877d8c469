import { flatMetres } from '../../domain/geo/flatMetres';
import type { Point } from '../../domain/geo/sphere';
import type { Check } from '../../domain/records/check';
import { pointOn } from '../../domain/roads/links';
import { metresAlongPath } from '../../domain/roads/paths';
import { positionsNear } from '../../domain/roads/positionsNear';
import type {
  RoadNetwork,
  RoadPath,
  RoadPosition,
} from '../../domain/roads/roads.types';
import { SECOND_MS } from '../../domain/time/durations';
import { driveThrough } from '../drives/driveThrough';
import { momentAt } from '../drives/fixesAlong';
import type { Random } from '../drives/random';
import { pathThrough, tripAlong } from './trips';

const TRIP = { beforeM: 1500, afterM: 1500 };
/** A check nearer than this to where a trip starts or ends cannot be judged. */
const RUN_UP_M = 700;
const AROUND_M = 200;
const IN_TIME_MS = 8 * SECOND_MS;

/** A check, and the places on the true map where it watches the traffic. */
export interface Site {
  check: Check;
  watched: readonly RoadPosition[];
}

export type Trip = ReturnType<typeof tripAlong> & { path: RoadPath };

/** A noisy trip across a position; none where the road is too short. */
export function tripAcross(
  network: RoadNetwork,
  position: RoadPosition,
  random: Random,
): Trip[] {
  const path = pathThrough(network, position, random, TRIP);
  if (path.lengthM < 3 * RUN_UP_M) {
    return [];
  }
  const trip = tripAlong(path, random);
  const endsAt = momentAt(trip.truth, trip.route.lengthM - RUN_UP_M);
  return [{ ...trip, path, fixes: trip.fixes.filter(({ at }) => at < endsAt) }];
}

/** Trips along any of the roads around a point, in either direction. */
export function tripsAround(
  network: RoadNetwork,
  point: Point,
  count: number,
  random: Random,
): Trip[] {
  const around = positionsNear(network, point, AROUND_M);
  return Array.from({ length: around.length > 0 ? count : 0 }, () =>
    tripAcross(network, random.oneOf(around), random),
  ).flat();
}

/** How far along the trip the car drove past a site; null if it never did. */
function passedAfterM({ path, route }: Trip, { watched }: Site): number | null {
  const position = watched.find(one => metresAlongPath(path, one) !== null);
  if (!position) {
    return null;
  }
  const spot = pointOn(position);
  return route.vertices.reduce((nearest, vertex) =>
    flatMetres(vertex, spot) < flatMetres(nearest, spot) ? vertex : nearest,
  ).alongM;
}

/** What became of one check on one trip. */
export interface Meeting {
  checkId: string;
  isPassed: boolean;
  sounded: boolean;
  soundedInTime: boolean;
  announced: boolean;
}

/** What the phone knows, which may be less than the truth. */
export interface PhoneData {
  checks: readonly Check[];
  roads: RoadNetwork | null;
}

/** One meeting for each site that the trip can judge, in the sites' order. */
export function meetingsOn(
  trip: Trip,
  sites: readonly Site[],
  { checks, roads }: PhoneData,
): Meeting[] {
  const sounds = driveThrough(trip.fixes, checks, {}, roads)
    .events.filter(event => event.kind === 'warning')
    .filter(({ level }) => level === 'full');
  return sites.flatMap(site => {
    const passedM = passedAfterM(trip, site);
    if (
      passedM !== null &&
      (passedM < RUN_UP_M || passedM > trip.route.lengthM - RUN_UP_M)
    ) {
      return [];
    }
    const checkId = site.check.id;
    const sound = sounds.find(({ check }) => check.id === checkId);
    const leadMs =
      sound && passedM !== null ? momentAt(trip.truth, passedM) - sound.at : 0;
    return {
      checkId,
      isPassed: passedM !== null,
      sounded: sound !== undefined,
      soundedInTime: leadMs >= IN_TIME_MS,
      announced: sound?.announce ?? false,
    };
  });
}
