import {
  bearingDeg,
  M_PER_DEG_LAT,
  metresBetween,
  metresPerDegLng,
  type Point,
} from '../geo/sphere';
import type { Check } from '../records/check';

type Placed = Pick<Check, 'lat' | 'lng' | 'endLat' | 'endLng'>;

export const sectionEnd = ({ endLat, endLng }: Placed): Point | null =>
  endLat === null || endLng === null ? null : { lat: endLat, lng: endLng };

export const endOf = (section: Placed): Point => sectionEnd(section) ?? section;

/** The direction of the straight line from a section's start to its end. */
export const chordDeg = (section: Placed) =>
  bearingDeg(section, endOf(section));

function nearestOnLine(from: Point, start: Point, end: Point): Point {
  const lngWeight = (metresPerDegLng(start.lat) / M_PER_DEG_LAT) ** 2;
  const latSpan = end.lat - start.lat;
  const lngSpan = end.lng - start.lng;
  const projected =
    ((from.lat - start.lat) * latSpan +
      (from.lng - start.lng) * lngSpan * lngWeight) /
    (latSpan ** 2 + lngSpan ** 2 * lngWeight || 1);
  const share = Math.min(1, Math.max(0, projected));
  return { lat: start.lat + share * latSpan, lng: start.lng + share * lngSpan };
}

/** For a section, the distance to the nearest point of its line. */
export function metresToCheck(from: Point, check: Placed): number {
  const end = sectionEnd(check);
  return metresBetween(from, end ? nearestOnLine(from, check, end) : check);
}
