import { flatMetres } from '../../domain/geo/flatMetres';
import { angleBetweenDeg, pointAt, type Point } from '../../domain/geo/sphere';
import type { Check } from '../../domain/records/check';
import { isSameRoad, pointOn } from '../../domain/roads/links';
import { metresAlongPath, positionOnPath } from '../../domain/roads/paths';
import { positionsNear } from '../../domain/roads/positionsNear';
import type {
  Link,
  Road,
  RoadNetwork,
  RoadPath,
  RoadPosition,
} from '../../domain/roads/roads.types';
import { routeBetween } from '../../domain/roads/routeBetween';
import { SECOND_MS } from '../../domain/time/durations';
import { driveThrough } from '../drives/driveThrough';
import { momentAt } from '../drives/fixesAlong';
import type { Random } from '../drives/random';
import { tripAlong } from './trips';

const TRIP = {
  awayM: 1800,
  skewDeg: 45,
  toRoadM: 700,
  nearM: 400,
  longestM: 7000,
};
/** A check nearer than this to where a trip starts or ends cannot be judged. */
const RUN_UP_M = 700;
const IN_TIME_MS = 8 * SECOND_MS;

/** A check, and the places on the true map where it watches the traffic. */
export interface Site {
  check: Check;
  watched: readonly RoadPosition[];
}

export type Trip = ReturnType<typeof tripAlong> & {
  network: RoadNetwork;
  path: RoadPath;
};

/** The quickest route between two places on either side of a point, if it comes near. */
function pathAcross(network: RoadNetwork, point: Point, random: Random) {
  const fromDeg = random.between(0, 360);
  const toDeg = fromDeg + 180 + random.between(-TRIP.skewDeg, TRIP.skewDeg);
  const [starts = [], goals = []] = [fromDeg, toDeg].map(deg =>
    positionsNear(network, pointAt(point, deg, TRIP.awayM), TRIP.toRoadM).slice(
      0,
      4,
    ),
  );
  const path = routeBetween(network, starts, goals, { maxM: TRIP.longestM });
  const comesNear = (position: RoadPosition) =>
    path !== null && metresAlongPath(path, position) !== null;
  return positionsNear(network, point, TRIP.nearM).some(comesNear)
    ? path
    : null;
}

/** Noisy trips across a point from all sides; one for each try that finds a route. */
export function tripsAcross(
  network: RoadNetwork,
  point: Point,
  tries: number,
  random: Random,
): Trip[] {
  return Array.from({ length: tries }, () => pathAcross(network, point, random))
    .filter(path => path !== null)
    .map(path => {
      const { route, truth, fixes } = tripAlong(path, random);
      const endsAt = momentAt(truth, route.lengthM - RUN_UP_M);
      const judged = fixes.filter(({ at }) => at < endsAt);
      return { network, path, route, truth, fixes: judged };
    });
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

const isSameCarriageway = (a: Road, b: Road) =>
  isSameRoad(a, b) && a.isSlipRoad === b.isSlipRoad;

/** Did the road that the car was truly on go on, under its number or name, to the site? */
function roadLedTo({ watched }: Site, trip: Trip, at: number): boolean {
  const drivenM = trip.truth.find(fix => fix.at >= at)?.alongM ?? 0;
  const car = positionOnPath(trip.path, drivenM);
  const ahead = watched.filter(
    one =>
      angleBetweenDeg(pointOn(one).headingDeg, pointOn(car).headingDeg) <= 90,
  );
  const seen = new Set<number>();
  function leadsThere(link: Link, fromM: number, leftM: number): boolean {
    seen.add(link.id);
    const beyondM = leftM + fromM - link.lengthM;
    return (
      ahead.some(one => one.link.id === link.id && one.alongM >= fromM) ||
      (beyondM > 0 &&
        trip.network
          .linksAfter(link)
          .filter(
            ({ road }) =>
              road.isRoundabout || isSameCarriageway(road, car.link.road),
          )
          .some(next => !seen.has(next.id) && leadsThere(next, 0, beyondM)))
    );
  }
  return leadsThere(car.link, car.alongM, RUN_UP_M);
}

/** What became of one check on one trip. */
export interface Meeting {
  checkId: string;
  isPassed: boolean;
  sounded: boolean;
  soundedInTime: boolean;
  announced: boolean;
  /** Passed, or left by turning off its road after it had sounded. */
  wasOnTheWay: boolean;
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
      wasOnTheWay:
        passedM !== null || (!!sound && roadLedTo(site, trip, sound.at)),
    };
  });
}
