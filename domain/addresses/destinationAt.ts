import { flatMetres } from '../geo/flatMetres';
import { angleBetweenDeg, bearingDeg, type Point } from '../geo/sphere';
import {
  allTowns,
  builtUpRadiusM,
  signpostedTowns,
  townsAhead,
  type Town,
} from '../places/towns';
import { pointOn } from '../roads/links';
import type { Road, RoadNetwork, RoadPosition } from '../roads/roads.types';
import { followRoad } from './followRoad';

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
/** A road may wind back this far, or this far round, and still lead on. */
const WINDING = { metres: 500, deg: 120 };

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
  let nextM = STEP_M;
  let furthestM = 0;
  for (const { link, enteredM } of followRoad(roads, from, 1, scale.onwardM)) {
    for (; nextM <= enteredM + link.lengthM; nextM += STEP_M) {
      const point = pointOn({ link, alongM: nextM - enteredM });
      const awayM = flatMetres(start, point);
      const roundDeg = angleBetweenDeg(
        start.headingDeg,
        bearingDeg(start, point),
      );
      const hasTurnedBack =
        awayM < furthestM - WINDING.metres ||
        (roundDeg > WINDING.deg && !from.link.road.isSlipRoad);
      if (hasTurnedBack || nextM > scale.aheadM) {
        return;
      }
      furthestM = Math.max(furthestM, awayM);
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
  const beyond = isInTown ? [] : townsAhead(start, towardsDeg);
  return town ?? beyond.find(({ population }) => population >= scale.city);
}

/** Where a numbered road leads: what its sign says, or the next large place. */
export function destinationAt(roads: RoadNetwork, position: RoadPosition) {
  const { road } = position.link;
  const signposted = townOnSign(road);
  return signposted || !road.number
    ? signposted
    : townAhead(roads, position, road.number.startsWith('A'))?.name;
}
