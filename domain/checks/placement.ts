import { nearestOnLine } from '../geo/line';
import { bearingDeg, metresBetween, type Point } from '../geo/sphere';
import { sectionLine, type Placed } from './sectionLine';

export const sectionEnd = ({ endLat, endLng }: Placed): Point | null =>
  endLat === null || endLng === null ? null : { lat: endLat, lng: endLng };

export const endOf = (section: Placed): Point => sectionEnd(section) ?? section;

/** The direction of the straight line from a section's start to its end. */
export const chordDeg = (section: Placed) =>
  bearingDeg(section, endOf(section));

/** For a section, the distance to the nearest point of its line. */
export function metresToCheck(from: Point, check: Placed): number {
  const line = sectionLine(check);
  return metresBetween(from, line ? nearestOnLine(line, from) : check);
}
