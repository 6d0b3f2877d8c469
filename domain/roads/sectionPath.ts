import { sectionEnd } from '../checks/placement';
import { flatMetres } from '../geo/flatMetres';
import type { Check } from '../records/check';
import { memoise } from '../utils/memoise';
import { ROADSIDE_M, runsAlong } from './placeOnRoad';
import { positionsNear } from './positionsNear';
import type { RoadNetwork, RoadPath } from './roads.types';
import { routeBetween } from './routeBetween';

/** A route this much longer than the straight line is a way round a gap in the map. */
const LONGEST_DETOUR = 1.8;

type Section = Pick<Check, 'lat' | 'lng' | 'endLat' | 'endLng' | 'heading'>;

function findPath(network: RoadNetwork, section: Section): RoadPath | null {
  const end = sectionEnd(section);
  if (!end) {
    return null;
  }
  const { heading } = section;
  const starts = positionsNear(network, section, ROADSIDE_M).filter(
    start => heading === null || runsAlong(start, heading),
  );
  return routeBetween(
    network,
    starts,
    positionsNear(network, end, ROADSIDE_M),
    { by: 'distance', maxM: flatMetres(section, end) * LONGEST_DETOUR },
  );
}

const pathsIn = memoise((network: RoadNetwork) =>
  memoise((section: Section) => findPath(network, section)),
);

/** The road from a section's start to its end; null where the map has none. */
export const sectionPath = (network: RoadNetwork, section: Section) =>
  pathsIn(network)(section);
