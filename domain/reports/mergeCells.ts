import { M_PER_DEG_LAT, metresPerDegLng, type Point } from '../geo/sphere';
import { MERGE_WITHIN_M } from './sameCheck';

const CELL_DEG = 0.02;
/** A little over half, so that two places in merging distance both reach the middle. */
const REACH_M = 0.51 * MERGE_WITHIN_M;

const cellsAround = (deg: number, reachDeg: number) => [
  ...new Set(
    [-reachDeg, reachDeg].map(by => Math.floor((deg + by) / CELL_DEG)),
  ),
];

/** One to four cells of a grid. Two reports that could merge have one in common. */
export const mergeCellsOf = ({ lat, lng }: Point): string[] =>
  cellsAround(lat, REACH_M / M_PER_DEG_LAT).flatMap(row =>
    cellsAround(lng, REACH_M / metresPerDegLng(lat)).map(
      column => `${row}_${column}`,
    ),
  );
