import type { Point } from '../geo/sphere';
import type { Check } from '../records/check';
import { isOpposite, isSameRoad } from '../roads/links';
import { placeOnRoad } from '../roads/placeOnRoad';
import type { Link, NearPosition, RoadNetwork } from '../roads/roads.types';

export interface Spot
  extends Point, Partial<Pick<Check, 'course' | 'heading' | 'roadNumber'>> {
  /** Drawn on a map, and so free of a phone's or a finger's error. */
  isMapped?: boolean;
}

/** Any further off, a spot may be on a street that the pack leaves out. */
const ON_ROAD_M = 20;
/** Where roads cross or part, a mapped spot goes by the through road. */
const THROUGH_ROAD_LEAD_M = 4;
/** Its doubt grows with its distance from the road. */
const AS_NEAR = 1.2;

/** A nameless slip road or roundabout is part of whatever road it serves. */
const isOwnRoad = ({ road }: Link) =>
  Boolean(road.number ?? road.name) || !(road.isSlipRoad || road.isRoundabout);

const areOneRoad = (a: Link, b: Link) =>
  a.id === b.id || isOpposite(a, b) || isSameRoad(a.road, b.road);

const weighedM = ({ link: { road }, distanceM }: NearPosition) =>
  distanceM + (road.number && !road.isSlipRoad ? 0 : THROUGH_ROAD_LEAD_M);

function nearestOf(candidates: NearPosition[]): NearPosition[] {
  const limitM = AS_NEAR * Math.max(0.1, Math.min(...candidates.map(weighedM)));
  return candidates
    .filter(near => weighedM(near) <= limitM)
    .sort((a, b) => weighedM(a) - weighedM(b));
}

/** Those that a spot may be on, likeliest first; none if the road is in doubt. */
export function carriagewaysAt(roads: RoadNetwork, spot: Spot): NearPosition[] {
  const { roadNumber, isMapped } = spot;
  const placement = placeOnRoad(roads, spot, spot.course ?? spot.heading);
  const candidates = (placement?.candidates ?? []).filter(({ link }) =>
    roadNumber ? link.road.number === roadNumber : isOwnRoad(link),
  );
  const likely = isMapped ? nearestOf(candidates) : candidates;
  const [best] = likely;
  const isCertain =
    best &&
    (roadNumber || best.distanceM <= ON_ROAD_M) &&
    likely.every(({ link }) => areOneRoad(link, best.link));
  return isCertain ? likely : [];
}
