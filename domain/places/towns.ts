import {
  angleBetweenDeg,
  bearingDeg,
  metresBetween,
  type Point,
} from '../geo/sphere';
import gazetteer from './data/towns.json';
import { lazy } from './lazy';
import { townFinder } from './townFinder';

export interface Town extends Point {
  name: string;
  population: number;
}

export type TownRow = [
  name: string,
  lat: number,
  lng: number,
  population: number,
];

const MAX_TOWNS_AHEAD = 4;
const AHEAD_WITHIN_DEG = 70;
/** Any nearer, the driver is in the town rather than heading for it. */
const ARRIVED_M = 2000;
/** Keeps a suburb next door from outranking the city behind it. */
const NEARNESS_DAMPING_M = 15_000;

const unpacked = (rows: unknown[]): Town[] =>
  (rows as TownRow[]).map(([name, lat, lng, population]) => ({
    name,
    lat,
    lng,
    population,
  }));

/** Largest first. */
export const allTowns = lazy(() => unpacked(gazetteer.towns));
export const signpostedTowns = lazy(() => unpacked(gazetteer.signposted));
const finder = lazy(() => townFinder(allTowns()));

/** Nearest for its size: Amsterdam's outskirts are not named after a village. */
export const nearestTown = (point: Point): Town => finder()(point);

/** A town of 40,000 is built up to 1.8 km from its centre. */
export const builtUpRadiusM = ({ population }: Town) =>
  9 * Math.sqrt(population);

/** How likely a signpost here is to name the town; zero or less is never. */
function pull(town: Town, from: Point, courseDeg: number | null): number {
  const metres = metresBetween(from, town);
  if (metres < ARRIVED_M) {
    return 0;
  }
  const offCourseDeg =
    courseDeg === null ? 0 : angleBetweenDeg(courseDeg, bearingDeg(from, town));
  const alignment = 1 - offCourseDeg / AHEAD_WITHIN_DEG;
  return (alignment * town.population) / (metres + NEARNESS_DAMPING_M) ** 2;
}

/** The large towns that a driver may be heading for, likeliest first. */
export const townsAhead = (point: Point, courseDeg: number | null): Town[] =>
  signpostedTowns()
    .map(town => ({ town, weight: pull(town, point, courseDeg) }))
    .filter(({ weight }) => weight > 0)
    .sort((a, b) => b.weight - a.weight)
    .slice(0, MAX_TOWNS_AHEAD)
    .map(({ town }) => town);
