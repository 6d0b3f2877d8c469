import type { Check } from '../records/check';
import { isSameRoad } from './links';
import { memoise } from '../utils/memoise';
import { positionOnPath } from './paths';
import { ROADSIDE_M, runsAlong } from './placeOnRoad';
import { positionsNear } from './positionsNear';
import type { NearPosition, RoadNetwork, RoadPosition } from './roads.types';
import { sectionPath } from './sectionPath';

/** The two directions of one road lie at most this far apart. */
export const ACROSS_M = 80;
/** A report's place comes from a passing phone, a camera's from a map. */
const ERROR_M = { report: 12, camera: 8 };
/** The further a check is from its nearest road, the less that one stands out. */
const DOUBT_PER_M = 1.5;
const AS_NEAR_M = 5;
/** A car that joins this soon after a section's start is told of it too. */
const SECTION_MOUTH_M = 60;

export interface CheckPosition extends RoadPosition {
  /** False for those that count only when in doubt. */
  isNearest: boolean;
}

/** Of positions that come nearest first, those that the check may belong to. */
function aboutNearest(near: NearPosition[], { type }: Check): NearPosition[] {
  const boundM =
    (near[0]?.distanceM ?? 0) * DOUBT_PER_M +
    (type === 'mobile' ? ERROR_M.report : ERROR_M.camera);
  return near.filter(({ distanceM }) => distanceM <= boundM);
}

function isWayBack(from: NearPosition, back: NearPosition): boolean {
  const [{ road }, { road: other }] = [from.link, back.link];
  return (
    road.isOneWay &&
    other.isOneWay &&
    // A slip road is not the other half of a carriageway far from it.
    (!road.isSlipRoad || other.isSlipRoad || back.distanceM <= ROADSIDE_M) &&
    runsAlong(back, from.headingDeg + 180) &&
    (isSameRoad(road, other) || (road.number ?? road.name) === null)
  );
}

/** A report's road number rules other numbers out; a camera's may be a guess. */
function roadsBeside(near: NearPosition[], check: Check): NearPosition[] {
  const { roadNumber, type } = check;
  const beside =
    near[0] && near[0].distanceM <= ROADSIDE_M ? aboutNearest(near, check) : [];
  const named = near.filter(
    ({ link }) => roadNumber && link.road.number === roadNumber,
  );
  const isSettled = type === 'mobile' && named.length > 0;
  return aboutNearest(named, check).concat(
    beside.filter(
      one => !named.includes(one) && !(isSettled && one.link.road.number),
    ),
  );
}

function findPositions(network: RoadNetwork, check: Check): CheckPosition[] {
  if (check.type === 'section') {
    const path = sectionPath(network, check);
    return (
      path
        ? [0, SECTION_MOUTH_M].map(metres => positionOnPath(path, metres))
        : []
    ).map(({ link, alongM }) => ({ link, alongM, isNearest: true }));
  }
  const near = positionsNear(network, check, ACROSS_M);
  const beside = roadsBeside(near, check);
  const across = near.filter(back => beside.some(one => isWayBack(one, back)));
  const { heading } = check;
  const watched = beside
    .concat(aboutNearest(across, check))
    .filter(position => heading === null || runsAlong(position, heading));
  const nearestM = Math.min(...watched.map(({ distanceM }) => distanceM));
  return watched.map(({ link, alongM, distanceM }) => ({
    link,
    alongM,
    isNearest: distanceM <= nearestM + AS_NEAR_M,
  }));
}

const positionsIn = memoise((network: RoadNetwork) =>
  memoise((check: Check) => findPositions(network, check)),
);

/** Every place where a check may be watching the traffic; none off the map. */
export const checkPositions = (network: RoadNetwork, check: Check) =>
  positionsIn(network)(check);
