import { decode, encode } from '@googlemaps/polyline-codec';
import simplify from 'simplify-js';
import { flatMetres } from '../geo/flatMetres';
import { lineThrough, type Line } from '../geo/line';
import { M_PER_DEG_LAT, metresPerDegLng, type Point } from '../geo/sphere';
import { memoise } from '../utils/memoise';
import { MAX_PATH_LENGTH, type Check } from '../records/check';

// A path is an encoded polyline: the section's start, the road, and its end.
// So one that was made for other ends is known as such, and never used.

export type Placed = Pick<Check, 'lat' | 'lng' | 'endLat' | 'endLng'> &
  Partial<Pick<Check, 'path'>>;

/** The encoding rounds to about a metre. */
const GRAIN_M = 1.5;

const endsOf = ({ lat, lng, endLat, endLng }: Placed): [Point, Point] => [
  { lat, lng },
  { lat: endLat ?? lat, lng: endLng ?? lng },
];

/** The `path` of a section that follows these points, as finely as fits. */
export function encodeSectionPath(
  section: Placed,
  points: readonly Point[],
): string | null {
  if (points.length < 2) {
    return null;
  }
  const [start, end] = endsOf(section);
  const lngScale = metresPerDegLng(section.lat);
  const flat = points.map(({ lat, lng }) => ({
    x: lng * lngScale,
    y: lat * M_PER_DEG_LAT,
  }));
  for (let toleranceM = GRAIN_M; ; toleranceM *= 2) {
    const road = simplify(flat, toleranceM).map(({ x, y }) => ({
      lat: y / M_PER_DEG_LAT,
      lng: x / lngScale,
    }));
    const path = encode([start, ...road, end]);
    if (path.length <= MAX_PATH_LENGTH) {
      return path;
    }
  }
}

/** The road that a section's record gives; null when it gives none. */
export const recordedLine = memoise((section: Placed): Line | null => {
  const [start, end] = endsOf(section);
  const points = decode(section.path ?? '').map(([lat, lng]) => ({ lat, lng }));
  const road = points.slice(1, -1);
  const fits =
    road.length >= 2 &&
    flatMetres(start, points[0] as Point) <= GRAIN_M &&
    flatMetres(end, points[points.length - 1] as Point) <= GRAIN_M;
  return fits ? lineThrough(road) : null;
});

/** A section's recorded road, or else the straight line between its ends. */
export const lineOf = memoise(
  (section: Placed) => recordedLine(section) ?? lineThrough(endsOf(section)),
);

/** Null for a check that is no section. */
export const sectionLine = (check: Placed) =>
  check.endLat === null ? null : lineOf(check);
