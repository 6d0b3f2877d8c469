import type { RoadNetwork } from '../roads/roads.types';
import { addressAt, NO_ADDRESS, type Address } from './addressAt';
import type { Spot } from './carriagewaysAt';

interface Reporter {
  /** The road that the drive has followed, which tells two parallel ones apart. */
  drivenRoad?: string | null;
  /** The pin may then be on a road that runs another way than the car went. */
  hasMovedPin?: boolean;
}

/** A report's address. Where its spot leaves doubt, the reporter may settle it. */
export function reportAddress(
  roads: RoadNetwork | null,
  spot: Spot,
  { drivenRoad, hasMovedPin }: Reporter,
): Address {
  const address = addressAt(roads, spot);
  const secondTry = hasMovedPin
    ? { course: null }
    : { roadNumber: spot.roadNumber ?? drivenRoad };
  return address === NO_ADDRESS
    ? addressAt(roads, { ...spot, ...secondTry })
    : address;
}
