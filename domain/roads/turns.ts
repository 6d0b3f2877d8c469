import { angleBetweenDeg, bearingDeg } from '../geo/sphere';
import { endOf, isSameRoad, pointOn, startOf } from './links';
import { memoise } from '../utils/memoise';
import { ROAD_KINDS, type Link } from './roads.types';

/** Over less than this, a link's direction says more of the map than the road. */
const SIGHT_M = 25;

/** What leaving a road weighs, as if it were a turn of so many degrees. */
const WEIGHT_DEG = {
  otherRoad: 40,
  slipRoad: 25,
  otherKind: 15,
  lowerLimit: 10,
};
/** Sharper than this is turning back, however the road is named. */
const SHARPEST_DEG = 115;

const headingsOf = memoise((link: Link) => {
  const sightM = Math.min(SIGHT_M, link.lengthM);
  return {
    startDeg: bearingDeg(startOf(link), pointOn({ link, alongM: sightM })),
    endDeg: bearingDeg(
      pointOn({ link, alongM: link.lengthM - sightM }),
      endOf(link),
    ),
  };
});

/** How far a car turns, to either side, from one link into the next. */
export const turnBetweenDeg = (from: Link, to: Link) =>
  angleBetweenDeg(headingsOf(from).endDeg, headingsOf(to).startDeg);

/** How unlike driving straight on it is to go from one link to another. */
export function detourDeg(from: Link, to: Link): number {
  const turnDeg = turnBetweenDeg(from, to);
  if (turnDeg > SHARPEST_DEG) {
    return Infinity;
  }
  const { road: left } = from;
  const { road: taken } = to;
  const kindsApart =
    ROAD_KINDS.indexOf(taken.kind) - ROAD_KINDS.indexOf(left.kind);
  const isSlower = (taken.speedLimit ?? Infinity) < (left.speedLimit ?? 0);
  return (
    turnDeg +
    (isSameRoad(left, taken) ? 0 : WEIGHT_DEG.otherRoad) +
    (taken.isSlipRoad === left.isSlipRoad ? 0 : WEIGHT_DEG.slipRoad) +
    Math.abs(kindsApart) * WEIGHT_DEG.otherKind +
    (isSlower ? WEIGHT_DEG.lowerLimit : 0)
  );
}
