import { sectionEnd } from '../../domain/checks/placement';
import { bearingDeg, pointAt, type Point } from '../../domain/geo/sphere';
import type { Check } from '../../domain/records/check';
import { pathAhead, pathBehind } from '../../domain/roads/pathAhead';
import { pointsOfPath, positionOnPath } from '../../domain/roads/paths';
import { runsAlong } from '../../domain/roads/placeOnRoad';
import { positionsNear } from '../../domain/roads/positionsNear';
import type { RoadNetwork, RoadPath } from '../../domain/roads/roads.types';
import { routeBetween } from '../../domain/roads/routeBetween';
import { sectionPath } from '../../domain/roads/sectionPath';

/** Over a kilometre, so that a check warns again when its route is repeated. */
const RUN_UP_M = 1020;
const RUN_OUT_M = 600;
const ACROSS_ROAD_M = 60;
const COMMUTE = {
  road: 'A2',
  from: { lat: 52.1, lng: 5.06 },
  to: { lat: 52.325, lng: 4.915 },
  withinM: 1500,
};

function straightPast(check: Check, turnDeg: number): Point[] {
  const end = sectionEnd(check);
  const courseDeg =
    turnDeg + (end ? bearingDeg(check, end) : (check.heading ?? 0));
  return [
    pointAt(check, courseDeg, -RUN_UP_M),
    pointAt(end ?? check, courseDeg, RUN_OUT_M),
  ];
}

/** A section's path, or the one spot on the road beside a camera. */
function pathAt(
  check: Check,
  roads: RoadNetwork,
  turnDeg: number,
): RoadPath | null {
  if (check.type === 'section') {
    return sectionPath(roads, check);
  }
  const { heading } = check;
  const spot = positionsNear(roads, check, ACROSS_ROAD_M).find(
    position => heading === null || runsAlong(position, heading + turnDeg),
  );
  return spot ? { links: [spot.link], startM: spot.alongM, lengthM: 0 } : null;
}

/** The road past a check or through a section; off the map, a straight line. */
export function pointsPast(
  check: Check,
  roads: RoadNetwork | null,
  isOncoming = false,
): Point[] {
  const turnDeg = isOncoming ? 180 : 0;
  const path = roads && pathAt(check, roads, turnDeg);
  return path
    ? [
        pathBehind(roads, positionOnPath(path, 0), RUN_UP_M),
        path,
        pathAhead(roads, positionOnPath(path, path.lengthM), RUN_OUT_M),
      ].flatMap(pointsOfPath)
    : straightPast(check, turnDeg);
}

/** The A2 from Utrecht to Amsterdam; null where the roads do not hold it. */
export function commutePoints(roads: RoadNetwork): Point[] | null {
  const onRoadNear = (point: Point) =>
    positionsNear(roads, point, COMMUTE.withinM).filter(
      ({ link: { road } }) => road.number === COMMUTE.road && !road.isSlipRoad,
    );
  const path = routeBetween(
    roads,
    onRoadNear(COMMUTE.from),
    onRoadNear(COMMUTE.to),
  );
  return path && pointsOfPath(path);
}
