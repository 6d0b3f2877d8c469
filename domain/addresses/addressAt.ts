import { EITHER_WAY } from '../checks/directionName';
import { angleBetweenDeg } from '../geo/sphere';
import type { Check } from '../records/check';
import { TEXT_LIMITS } from '../records/fields';
import { isSameRoad } from '../roads/links';
import { runsAlong } from '../roads/placeOnRoad';
import { positionsNear } from '../roads/positionsNear';
import type { NearPosition, RoadNetwork } from '../roads/roads.types';
import { carriagewaysAt, type Spot } from './carriagewaysAt';
import { destinationAt } from './destinationAt';
import { postAt } from './postAt';

export type Address = Pick<
  Check,
  | 'roadNumber'
  | 'street'
  | 'hectometre'
  | 'direction'
  | 'inferredDirection'
  | 'carriageway'
>;

export const NO_ADDRESS: Address = {
  roadNumber: null,
  street: null,
  hectometre: null,
  direction: '',
  inferredDirection: null,
  carriageway: null,
};

const OTHER_CARRIAGEWAY_M = 150;

/** The carriageway that is checked, or one for each way when either may be. */
function checkedWays(roads: RoadNetwork, spot: Spot, likely: NearPosition[]) {
  const best = likely[0] as NearPosition;
  const { heading = null } = spot;
  const isAgainst = (deg: number) => angleBetweenDeg(deg, best.headingDeg) > 90;
  if (heading === null || !isAgainst(heading)) {
    const back = likely.find(near => isAgainst(near.headingDeg));
    return back ? [best, back] : [best];
  }
  return positionsNear(roads, spot, OTHER_CARRIAGEWAY_M)
    .filter(near => runsAlong(near, heading))
    .filter(near => isSameRoad(near.link.road, best.link.road))
    .slice(0, 1);
}

function carriagewayOf(roads: RoadNetwork, [way, other]: NearPosition[]) {
  if (!way?.link.road.isOneWay || way.link.road.isSlipRoad || other) {
    return null;
  }
  const side = way.link.road.carriageway ?? postAt(roads, way).side;
  return side === 'Li' || side === 'Re' ? side : null;
}

/**
 * Where a driver would say that a spot is. `course` picks the carriageway, and
 * `heading` the traffic that the direction names. What is not certain is empty.
 */
export function addressAt(roads: RoadNetwork | null, spot: Spot): Address {
  const likely = roads ? carriagewaysAt(roads, spot) : [];
  const [best] = likely;
  if (!roads || !best) {
    return NO_ADDRESS;
  }
  const { number, name } = best.link.road;
  const ways = checkedWays(roads, spot, likely);
  const towns = new Set(ways.flatMap(way => destinationAt(roads, way) ?? []));
  const direction = [...towns]
    .sort()
    .join(EITHER_WAY)
    .slice(0, TEXT_LIMITS.direction.max);
  return {
    roadNumber: number,
    street: name?.slice(0, TEXT_LIMITS.street.max).trim() ?? null,
    hectometre: number ? postAt(roads, best).hectometre : null,
    direction,
    inferredDirection: direction || null,
    carriageway: number ? carriagewayOf(roads, ways) : null,
  };
}
