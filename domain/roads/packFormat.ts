import type { Point } from '../geo/sphere';
import type { HectometrePost, Road } from './roads.types';

// docs/roads.md describes the layout.

/** "KKR1". A change to the layout takes a new one. */
export const PACK_SIGNATURE = 0x31524b4b;
export const HEADER_BYTES = 12;
export const DIRECTORY_ENTRY_BYTES = 8;

export const ROAD_FLAGS = [
  'isOneWay',
  'isSlipRoad',
  'isRoundabout',
  'isTunnel',
] as const;

/** Hectometres are stored to the metre. */
export const POST_UNITS_PER_KM = 1000;

/** A place on the pack's grid, whose units are about 2.2 m in the Netherlands. */
export interface GridPoint {
  x: number;
  y: number;
}

export const UNITS_PER_DEG = { lat: 50_000, lng: 31_250 };

export const toGrid = ({ lat, lng }: Point): GridPoint => ({
  x: Math.round(lng * UNITS_PER_DEG.lng),
  y: Math.round(lat * UNITS_PER_DEG.lat),
});

/** A link as it is stored: once for both directions. */
export interface Line {
  road: Road;
  points: GridPoint[];
  posts: readonly HectometrePost[];
}

export const CELL_UNITS = 640;
/** A line is stored in one cell, and may reach this far out of it. */
export const CELL_MARGIN_UNITS = 96;

/** Enough for the whole globe, with the origin in the middle. */
const CELLS_PER_ROW = 2 ** 15;
const ORIGIN_CELL = CELLS_PER_ROW / 2;

export const cellKey = (column: number, row: number) =>
  (row + ORIGIN_CELL) * CELLS_PER_ROW + column + ORIGIN_CELL;

export const cellCentre = (key: number): GridPoint => ({
  x: ((key % CELLS_PER_ROW) - ORIGIN_CELL + 0.5) * CELL_UNITS,
  y: (Math.floor(key / CELLS_PER_ROW) - ORIGIN_CELL + 0.5) * CELL_UNITS,
});

const middleCell = (units: number[]) =>
  Math.floor((Math.min(...units) + Math.max(...units)) / 2 / CELL_UNITS);

export const cellKeyOf = (points: readonly GridPoint[]) =>
  cellKey(
    middleCell(points.map(({ x }) => x)),
    middleCell(points.map(({ y }) => y)),
  );

export function fitsOneCell(points: readonly GridPoint[]): boolean {
  const centre = cellCentre(cellKeyOf(points));
  const reach = CELL_UNITS / 2 + CELL_MARGIN_UNITS;
  return points.every(
    ({ x, y }) =>
      Math.abs(x - centre.x) < reach && Math.abs(y - centre.y) < reach,
  );
}
