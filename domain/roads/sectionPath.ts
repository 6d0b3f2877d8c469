import { sectionEnd } from '../checks/placement';
import { recordedLine, type Placed } from '../checks/sectionLine';
import { flatMetres } from '../geo/flatMetres';
import { nearestOnLine, type Line } from '../geo/line';
import type { Check } from '../records/check';
import { memoise } from '../utils/memoise';
import { ROADSIDE_M, runsAlong } from './placeOnRoad';
import { positionsNear } from './positionsNear';
import type { Link, RoadNetwork, RoadPath } from './roads.types';
import { routeBetween } from './routeBetween';

/** A route this much longer than the straight line is a way round a gap in the map. */
const LONGEST_DETOUR = 1.8;
/** Less than lies between two carriageways, and more than the map is simplified by. */
const ON_LINE_M = 12;

type Section = Placed & Pick<Check, 'heading'>;

/** The network without the links that leave a line, such as a short cut by slip roads. */
function keptTo(line: Line, network: RoadNetwork): RoadNetwork {
  const follows = ({ points }: Link) =>
    points.every(point => {
      const { alongM, distanceM } = nearestOnLine(line, point);
      return distanceM <= ON_LINE_M || alongM >= line.lengthM - ON_LINE_M;
    });
  return {
    ...network,
    linksAfter: link => network.linksAfter(link).filter(follows),
  };
}

function findPath(network: RoadNetwork, section: Section): RoadPath | null {
  const end = sectionEnd(section);
  if (!end) {
    return null;
  }
  const { heading } = section;
  const starts = positionsNear(network, section, ROADSIDE_M).filter(
    start => heading === null || runsAlong(start, heading),
  );
  const ends = positionsNear(network, end, ROADSIDE_M);
  const maxM = flatMetres(section, end) * LONGEST_DETOUR;
  const routeOver = (roads: RoadNetwork) =>
    routeBetween(roads, starts, ends, { by: 'distance', maxM });
  const line = recordedLine(section);
  return (line && routeOver(keptTo(line, network))) ?? routeOver(network);
}

const pathsIn = memoise((network: RoadNetwork) =>
  memoise((section: Section) => findPath(network, section)),
);

/** The road from a section's start to its end; null where the map has none. */
export const sectionPath = (network: RoadNetwork, section: Section) =>
  pathsIn(network)(section);
