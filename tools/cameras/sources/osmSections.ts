import {
  angleBetweenDeg,
  bearingDeg,
  metresBetween,
  type Point,
} from '../../../domain/geo/sphere';
import { buildNetwork } from '../../../domain/roads/buildNetwork';
import { pointsOfPath } from '../../../domain/roads/paths';
import { sectionPath } from '../../../domain/roads/sectionPath';
import {
  checksAverage,
  checksSpeed,
  type OsmRelation,
  type OsmWay,
} from './osmData';
import { drivenPoints, MAX_ENDS } from './osmHeadings';

export interface SectionEnds {
  start: Point;
  end: Point;
}

/** Cameras that are closer together than this watch one spot. */
const MIN_SECTION_M = 500;
/** The cameras on one gantry. */
const GANTRY_M = 60;

const knownPoints = (points: OsmWay['points']) =>
  points.filter(point => point !== undefined);

const pointsOf = (ways: OsmWay[]) =>
  ways.flatMap(({ points }) => knownPoints(points));

const highest = (points: Point[], score: (point: Point) => number) =>
  points.reduce((best, point) => (score(point) > score(best) ? point : best));

/** About the furthest pair, without trying every one. */
function furthestApart(starts: Point[], ends: Point[]): SectionEnds | null {
  const furthest = (points: Point[], from: Point) =>
    highest(points, point => metresBetween(from, point));
  if (!starts[0] || !ends[0]) {
    return null;
  }
  const start = furthest(starts, furthest(ends, starts[0]));
  return { start, end: furthest(ends, start) };
}

const isLong = (ends: SectionEnds | null): ends is SectionEnds =>
  ends !== null && metresBetween(ends.start, ends.end) >= MIN_SECTION_M;

const spansFar = (points: Point[]) => isLong(furthestApart(points, points));

/** Before `average_speed` existed, sections were mapped as `maxspeed`. */
export const isSection = ({ tags, device, ways }: OsmRelation) =>
  checksAverage(tags) ||
  (checksSpeed(tags) &&
    spansFar(device.length > 0 ? device : pointsOf(ways.stretch)));

/** Places in the section: its devices and ways, or the gap between its end ways. */
function pointsInside({ from, to, device, ways }: OsmRelation): Point[] {
  const points = [...device, ...pointsOf(ways.stretch)];
  const before = [...from, ...pointsOf(ways.from)];
  const after = [...to, ...pointsOf(ways.to)];
  const nearest = (among: Point[], other: Point) =>
    highest(among, point => -metresBetween(point, other));
  return spansFar(points) || !before[0] || !after[0]
    ? points
    : [nearest(before, after[0]), nearest(after, before[0])];
}

/** Positive when the traffic goes from `start` to `end`; 0 when nothing tells. */
function sense({ device, ways }: OsmRelation, { start, end }: SectionEnds) {
  const sum = (signs: number[]) => signs.reduce((a, b) => a + b, 0);
  const roads = [...Object.values(ways), ...device.map(each => each.roads)];
  const byOneWays = roads.flat().map(road => {
    const [first, ...rest] = knownPoints(drivenPoints(road));
    const last = rest.at(-1);
    return first && last
      ? Math.sign(
          90 - angleBetweenDeg(bearingDeg(first, last), bearingDeg(start, end)),
        )
      : 0;
  });
  const nearerStart = (members: OsmWay[]) =>
    sum(
      pointsOf(members).map(point =>
        Math.sign(metresBetween(point, end) - metresBetween(point, start)),
      ),
    );
  return sum(byOneWays) || nearerStart(ways.from) - nearerStart(ways.to);
}

/** Where a slip road has an end too, the through road has the most cameras. */
function onThroughRoad(ends: Point[], devices: Point[]): Point[] {
  const lanes = ends.map(
    end => devices.filter(each => metresBetween(each, end) <= GANTRY_M).length,
  );
  const most = Math.max(...lanes);
  return ends.filter((_, index) => lanes[index] === most);
}

/** Null when the file does not tell where a section lies, or which way it runs. */
export function sectionEnds(relation: OsmRelation): SectionEnds | null {
  const [from = [], to = []] = [relation.from, relation.to].map(ends =>
    onThroughRoad(ends.slice(0, MAX_ENDS), relation.device),
  );
  if (from.length > 0 && to.length > 0) {
    return furthestApart(from, to);
  }
  const inside = pointsInside(relation);
  const ends = furthestApart(from[0] ? from : inside, to[0] ? to : inside);
  if (!isLong(ends)) {
    return null;
  }
  const sign = from[0] || to[0] ? 1 : sense(relation, ends);
  if (sign === 0) {
    return null;
  }
  return sign > 0 ? ends : { start: ends.end, end: ends.start };
}

/** The route over a section's own ways, which may branch or run backwards. */
export function pathOverWays({ ways }: OsmRelation, ends: SectionEnds) {
  const lines = ways.stretch
    .filter(({ points }) => points.length > 1 && points.every(Boolean))
    .map(({ points }) => ({ points: knownPoints(points) }));
  const { start, end } = ends;
  const section = { ...start, endLat: end.lat, endLng: end.lng, heading: null };
  const path = lines.length > 0 && sectionPath(buildNetwork(lines), section);
  return path ? pointsOfPath(path) : undefined;
}
