import { flatMetres } from '../geo/flatMetres';
import { bearingDeg, type Point } from '../geo/sphere';
import {
  allTowns,
  builtUpRadiusM,
  signpostedTowns,
  townsAhead,
  type Town,
} from '../places/towns';
import { pointOn } from '../roads/links';
import { pathAhead } from '../roads/pathAhead';
import { positionOnPath } from '../roads/paths';
import type { Road, RoadNetwork, RoadPosition } from '../roads/roads.types';
import { sharesNumbering } from './postAt';

/**
 * Signs name the first city within `aheadM`. A road leads to a town when it
 * passes within `bypassM` of its edge, also in the `onwardM` after its own end.
 */
const SCALES = {
  motorway: { city: 100_000, aheadM: 80_000, bypassM: 3500, onwardM: 15_000 },
  other: { city: 30_000, aheadM: 40_000, bypassM: 2000, onwardM: 4000 },
};
type Scale = (typeof SCALES)['other'];

const STEP_M = 1000;
/** The road is read in legs, since the first city is seldom far. */
const LEG_M = 10_000;

/** A sign may also name "Centrum" or a ring road, which says little in a list. */
const townOnSign = ({ destination }: Road) =>
  destination
    ?.split(';')
    .map(name => name.trim())
    .find(name =>
      [signpostedTowns(), allTowns()].some(towns =>
        towns.some(town => town.name === name),
      ),
    );

/** A point each kilometre, until the road ends or, as a ring does, turns back. */
function* wayAhead(roads: RoadNetwork, from: RoadPosition, scale: Scale) {
  const start = pointOn(from);
  let position = from;
  let furthestM = 0;
  let offRoadM = 0;
  for (let legM = 0; legM < scale.aheadM; legM += LEG_M) {
    const leg = pathAhead(roads, position, LEG_M);
    for (let alongM = STEP_M; alongM <= LEG_M; alongM += STEP_M) {
      position = positionOnPath(leg, alongM);
      const point = pointOn(position);
      const awayM = flatMetres(start, point);
      const { number } = position.link.road;
      offRoadM = sharesNumbering(number, from.link.road.number)
        ? 0
        : offRoadM + STEP_M;
      if (awayM <= furthestM || offRoadM > scale.onwardM) {
        return;
      }
      furthestM = awayM;
      yield point;
    }
  }
}

/** Gives the search for the largest of `towns` that some points lead to. */
function goalsAmong(towns: Town[], start: Point, scale: Scale) {
  const goals = towns.flatMap(town => {
    const awayM = flatMetres(start, town);
    const edgeM = builtUpRadiusM(town) + scale.bypassM;
    return awayM < scale.aheadM
      ? { town, nearM: Math.min(edgeM, awayM - STEP_M) }
      : [];
  });
  return (points: Point[]) =>
    goals.find(({ town, nearM }) =>
      points.some(point => flatMetres(point, town) <= nearM),
    )?.town;
}

function townAhead(
  roads: RoadNetwork,
  from: RoadPosition,
  isMotorway: boolean,
) {
  const scale = isMotorway ? SCALES.motorway : SCALES.other;
  const start = pointOn(from);
  const isElsewhere = (town: Town) =>
    flatMetres(start, town) > builtUpRadiusM(town);
  const cities = signpostedTowns().filter(
    town => town.population >= scale.city && isElsewhere(town),
  );
  const cityAt = goalsAmong(cities, start, scale);
  const way: Point[] = [];
  for (const point of wayAhead(roads, from, scale)) {
    const city = cityAt([point]);
    if (city) {
      return city;
    }
    way.push(point);
  }

  const town = goalsAmong(signpostedTowns(), start, scale)(way);
  if (!isMotorway) {
    return town ?? goalsAmong(allTowns(), start, scale)(way);
  }
  // One that ends at the border or in another is signed for what lies beyond.
  const end = way[way.length - 1];
  const towardsDeg = end ? bearingDeg(start, end) : start.headingDeg;
  const isInTown = !signpostedTowns().every(isElsewhere);
  return town ?? (isInTown ? undefined : townsAhead(start, towardsDeg)[0]);
}

/** Where a numbered road leads: what its sign says, or the next large place. */
export function destinationAt(roads: RoadNetwork, position: RoadPosition) {
  const { road } = position.link;
  const signposted = townOnSign(road);
  return signposted || !road.number
    ? signposted
    : townAhead(roads, position, road.number.startsWith('A'))?.name;
}
