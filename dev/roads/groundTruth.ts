import { flatMetres } from '../../domain/geo/flatMetres';
import type { Check } from '../../domain/records/check';
import { isSameRoad, pointOn } from '../../domain/roads/links';
import { metresAlongPath, positionOnPath } from '../../domain/roads/paths';
import { runsAlong } from '../../domain/roads/placeOnRoad';
import { positionsNear } from '../../domain/roads/positionsNear';
import type {
  Link,
  RoadNetwork,
  RoadPosition,
} from '../../domain/roads/roads.types';
import { turnBetweenDeg } from '../../domain/roads/turns';
import { STEP_M } from '../drives/driverSpeeds';
import type { Trip } from './trips';

// Judges a trip by its true path on the whole map, which the phone does not have.

const BESIDE_M = 45;
const AS_NEAR_M = 4;
const NO_TURN_DEG = 20;

/** A check, and where it watches the traffic. */
export interface Site {
  check: Check;
  watched: readonly RoadPosition[];
  /** Nobody knows if it watches these, so neither sound nor silence is wrong. */
  unknown: readonly RoadPosition[];
}

/**
 * A camera watches its nearest road. Unless it stands on the right of a
 * carriageway, it may watch the other one.
 */
export function cameraSite(network: RoadNetwork, check: Check): Site {
  const near = positionsNear(network, check, BESIDE_M);
  const [own] = near;
  if (!own) {
    return { check, watched: [], unknown: [] };
  }
  return {
    check,
    watched: near.filter(one => one.distanceM <= own.distanceM + AS_NEAR_M),
    unknown: near.filter(
      other =>
        own.link.road.isOneWay &&
        own.rightM <= AS_NEAR_M &&
        other.link.road.isOneWay &&
        runsAlong(other, own.headingDeg + 180),
    ),
  };
}

/** How far into the trip the car drove past any of them; null if it never did. */
export function passedAfterM(
  { path, route }: Trip,
  positions: readonly RoadPosition[],
): number | null {
  const position = positions.find(one => metresAlongPath(path, one) !== null);
  if (!position) {
    return null;
  }
  const spot = pointOn(position);
  return route.vertices.reduce((nearest, vertex) =>
    flatMetres(vertex, spot) < flatMetres(nearest, spot) ? vertex : nearest,
  ).alongM;
}

const goesOnAs = (from: Link, to: Link) =>
  to.road.isSlipRoad === from.road.isSlipRoad &&
  turnBetweenDeg(from, to) <=
    (isSameRoad(from.road, to.road) ? 90 : NO_TURN_DEG);

/** Would the car have come past the site within `metres`, had it not turned off? */
export function roadLedTo(
  network: RoadNetwork,
  { watched, unknown }: Site,
  trip: Trip,
  { at, metres }: { at: number; metres: number },
): boolean {
  const goals = watched.concat(unknown);
  const seen = new Set<number>();
  function leadsThere(
    road: Link,
    { link, alongM }: RoadPosition,
    leftM: number,
  ): boolean {
    const last = link.road.isRoundabout ? road : link;
    const beyondM = leftM + alongM - link.lengthM;
    const onward = beyondM > 0 ? network.linksAfter(link) : [];
    seen.add(link.id);
    return (
      goals.some(goal => goal.link.id === link.id && goal.alongM >= alongM) ||
      onward.some(
        next =>
          !seen.has(next.id) &&
          (onward.length === 1 ||
            next.road.isRoundabout ||
            goesOnAs(last, next)) &&
          leadsThere(last, { link: next, alongM: 0 }, beyondM),
      )
    );
  }
  const drivenM = trip.truth.find(fix => fix.at >= at)?.alongM ?? 0;
  // Rounded corners make the route shorter than the path, but not in steps.
  const steps = trip.route.vertices.findIndex(
    ({ alongM }) => alongM >= drivenM,
  );
  const car = positionOnPath(trip.path, steps * STEP_M);
  return leadsThere(car.link, car, metres);
}
