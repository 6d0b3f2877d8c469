import {
  angleBetweenDeg,
  bearingDeg,
  metresBetween,
  type Point,
} from '../../../domain/geo/sphere';
import { isReversed, roadOf } from '../../roads/roadTags';
import { BOTH_WAYS } from '../values/details';
import type { OsmNode, OsmRelation, OsmWay } from './osmData';

/** Real relations have one or two; the cap keeps the pairing cheap. */
export const MAX_ENDS = 16;
/** Over less, a mapper's slip of the mouse decides the bearing. */
const MIN_SURE_M = 10;
/** A device may stand well beside the road. */
const MIN_SURE_TO_DEVICE_M = 30;
const AGREE_WITHIN_DEG = 30;

/** A one-way road's points in the order in which they are driven. */
export function drivenPoints({ tags, points }: OsmWay) {
  if (!roadOf(tags).isOneWay) {
    return [];
  }
  return isReversed(tags) ? points.toReversed() : points;
}

/** Null stands for a bearing that cannot be told. */
type Bearings = (number | null)[];

/** Without a `to`, the checked traffic goes from `from` to the device. */
function relationBearings(device: OsmNode, { from, to }: OsmRelation) {
  const [ends, minM]: [Point[], number] =
    to.length > 0 ? [to, MIN_SURE_M] : [[device], MIN_SURE_TO_DEVICE_M];
  const bearings: Bearings = from
    .slice(0, MAX_ENDS)
    .flatMap(start =>
      ends
        .slice(0, MAX_ENDS)
        .map(end =>
          metresBetween(start, end) >= minM ? bearingDeg(start, end) : null,
        ),
    );
  return bearings.length > 0 ? bearings : [null];
}

function roadBearing(node: OsmNode, road: OsmWay): number | null {
  const points = drivenPoints(road);
  const index = points.indexOf(node);
  const [before = node, after = node] = [points[index - 1], points[index + 1]];
  return metresBetween(before, after) >= MIN_SURE_M
    ? bearingDeg(before, after)
    : null;
}

function agreedHeading(bearings: Bearings): string {
  const known = bearings.filter(deg => deg !== null);
  const [first] = known;
  if (first === undefined) {
    return '';
  }
  if (known.some(deg => angleBetweenDeg(deg, first) > AGREE_WITHIN_DEG)) {
    return BOTH_WAYS;
  }
  return known.length === bearings.length ? first.toFixed(0) : '';
}

/**
 * A wrong heading silences a camera, so all of its relations have to agree on
 * it. Failing those, a node of a one-way road checks that road's traffic.
 */
export const headingCell = (node: OsmNode, relations: OsmRelation[]) =>
  agreedHeading(relations.flatMap(each => relationBearings(node, each))) ||
  agreedHeading(node.roads.map(road => roadBearing(node, road)));
