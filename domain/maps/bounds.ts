import { M_PER_DEG_LAT, metresPerDegLng, type Point } from '../geo/sphere';

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export const WHOLE_COUNTRY: Bounds = {
  south: 50.7,
  west: 3.3,
  north: 53.6,
  east: 7.3,
};

export function boundsOf(points: readonly Point[]): Bounds {
  const bounds = { south: 90, west: 180, north: -90, east: -180 };
  for (const { lat, lng } of points) {
    bounds.south = Math.min(bounds.south, lat);
    bounds.west = Math.min(bounds.west, lng);
    bounds.north = Math.max(bounds.north, lat);
    bounds.east = Math.max(bounds.east, lng);
  }
  return bounds;
}

const grown = (bounds: Bounds, latDeg: number, lngDeg: number): Bounds => ({
  south: bounds.south - latDeg,
  west: bounds.west - lngDeg,
  north: bounds.north + latDeg,
  east: bounds.east + lngDeg,
});

/** Adds a share of its own height and width on each side. */
export const grownByShare = (bounds: Bounds, share: number) =>
  grown(
    bounds,
    (bounds.north - bounds.south) * share,
    (bounds.east - bounds.west) * share,
  );

export const grownByMetres = (bounds: Bounds, marginM: number) =>
  grown(
    bounds,
    marginM / M_PER_DEG_LAT,
    marginM / metresPerDegLng(bounds.south),
  );

const ROOM_FOR_PINS = 0.3;

/** A view of `points` with at least `marginM` of their surroundings. */
export const frameAround = (points: readonly Point[], marginM: number) =>
  grownByMetres(grownByShare(boundsOf(points), ROOM_FOR_PINS), marginM);

export const holds = (bounds: Bounds, { lat, lng }: Point) =>
  lat >= bounds.south &&
  lat <= bounds.north &&
  lng >= bounds.west &&
  lng <= bounds.east;

export const covers = (outer: Bounds, { south, west, north, east }: Bounds) =>
  holds(outer, { lat: south, lng: west }) &&
  holds(outer, { lat: north, lng: east });

export const overlap = (a: Bounds, b: Bounds) =>
  a.south <= b.north &&
  a.north >= b.south &&
  a.west <= b.east &&
  a.east >= b.west;

export const shorterSideM = ({ south, west, north, east }: Bounds) =>
  Math.min(
    (north - south) * M_PER_DEG_LAT,
    (east - west) * metresPerDegLng(south),
  );
