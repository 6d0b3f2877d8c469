import type { Link, RoadNetwork } from '../../domain/roads/roads.types';

const kmOf = (links: readonly Link[]) =>
  Math.round(links.reduce((sum, { lengthM }) => sum + lengthM, 0) / 1000);

/** Each carriageway counts for its own length. */
export function summariseRoads({ allLinks, bytes }: RoadNetwork) {
  const links = allLinks();
  return {
    km: kmOf(links),
    numberedKm: kmOf(links.filter(({ road }) => road.number)),
    limitedKm: kmOf(links.filter(({ road }) => road.speedLimit)),
    postedKm: kmOf(links.filter(({ posts }) => posts.length > 0)),
    kB: Math.ceil(bytes.length / 1000),
  };
}

export const describeRoads = ({
  km,
  numberedKm,
  limitedKm,
  kB,
}: ReturnType<typeof summariseRoads>) =>
  `Roads: ${km} km. With a number: ${numberedKm} km. With a limit: ${limitedKm} km. Pack: ${kB} kB.`;
