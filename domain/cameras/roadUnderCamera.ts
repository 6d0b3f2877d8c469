import type { Camera } from '../records/camera';
import { isSameRoad } from '../roads/links';
import { ROADSIDE_M, runsAlong } from '../roads/placeOnRoad';
import { positionsNear } from '../roads/positionsNear';
import type { NearPosition, Road, RoadNetwork } from '../roads/roads.types';

type Pole = Pick<
  Camera,
  'lat' | 'lng' | 'heading' | 'roadNumber' | 'speedLimit'
>;

/** How far a road's line and a camera may be drawn from where they are. */
const MAP_ERROR_M = 4;
/** A pole can stand this much further from its own road than from another. */
const VERGE_M = 10;
/** Any further off, a pole may watch a street that the map leaves out. */
const CLOSE_BY_M = 20;

/** The carriageways that a camera may be watching, nearest first. */
function possibleRoads(network: RoadNetwork, pole: Pole): NearPosition[] {
  const { heading, roadNumber } = pole;
  return positionsNear(network, pole, ROADSIDE_M + VERGE_M).filter(
    near =>
      (heading === null || runsAlong(near, heading)) &&
      (roadNumber === null || near.link.road.number === roadNumber),
  );
}

function preferring(positions: NearPosition[], fits: (road: Road) => unknown) {
  const fitting = positions.filter(({ link }) => fits(link.road));
  return fitting.length > 0 ? fitting : positions;
}

/** The likeliest carriageways. At a junction, the camera's own limit may tell. */
export function roadsUnder(network: RoadNetwork, pole: Pole): NearPosition[] {
  const possible = possibleRoads(network, pole);
  const nearestM = possible[0]?.distanceM ?? Infinity;
  const likely = possible.filter(
    ({ distanceM }) =>
      nearestM <= ROADSIDE_M && distanceM <= nearestM + MAP_ERROR_M,
  );
  const { speedLimit } = pole;
  return preferring(
    preferring(likely, road => speedLimit && road.speedLimit === speedLimit),
    road => !road.isSlipRoad,
  );
}

/**
 * Only a pole on the right of a one-way carriageway surely watches it. One in
 * the central reservation, or near another road too, may watch either.
 */
export function certainHeading(network: RoadNetwork, pole: Pole) {
  const [own] = possibleRoads(network, pole);
  if (
    !own?.link.road.isOneWay ||
    own.link.road.isRoundabout ||
    own.link.road.isSlipRoad ||
    own.rightM <= MAP_ERROR_M ||
    own.distanceM > CLOSE_BY_M
  ) {
    return null;
  }
  const rivals = positionsNear(network, pole, own.distanceM + VERGE_M).filter(
    near =>
      !runsAlong(near, own.headingDeg) &&
      // The other carriageway lies beyond the pole's own.
      !(
        near.link.road.isOneWay &&
        near.rightM < 0 &&
        near.distanceM > own.distanceM + MAP_ERROR_M &&
        runsAlong(near, own.headingDeg + 180) &&
        isSameRoad(near.link.road, own.link.road)
      ),
  );
  return rivals.length === 0 ? Math.round(own.headingDeg) % 360 : null;
}
