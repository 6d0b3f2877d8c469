import { directionName } from '../checks/directionName';
import { isActive } from '../checks/liveness';
import { angleBetweenDeg, metresBetween, type Point } from '../geo/sphere';
import type { Check } from '../records/check';

export const MERGE_WITHIN_M = 300;
const SAME_WAY_DEG = 45;
const OPPOSITE_BEYOND_DEG = 90;

type Directed = Pick<Check, 'direction' | 'heading' | 'course'>;
type Details = Pick<
  Check,
  'roadNumber' | 'direction' | 'hectometre' | 'heading'
>;

/** "Richting Den  Haag" and "ri. den haag" are both "denhaag". */
const destinationIn = (direction: string) =>
  directionName(direction)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s/g, '');

const angleOrNull = (a: number | null, b: number | null) =>
  a === null || b === null ? null : angleBetweenDeg(a, b);

const areAligned = (a: number | null, b: number | null) =>
  (angleOrNull(a, b) ?? Infinity) <= SAME_WAY_DEG;

export function isSameDirection(a: Directed, b: Directed): boolean {
  if ((angleOrNull(a.heading, b.heading) ?? 0) > OPPOSITE_BEYOND_DEG) {
    return false;
  }
  const [textA, textB] = [a.direction, b.direction].map(destinationIn);
  return textA && textB ? textA === textB : areAligned(a.course, b.course);
}

/** The nearest active mobile check that the report is another sighting of. */
export function mergeTarget<Found extends Check>(
  report: Point & Directed,
  nearby: readonly Found[],
  now: number,
): Found | undefined {
  return nearby
    .filter(
      check =>
        check.type === 'mobile' &&
        isActive(check, now) &&
        metresBetween(report, check) <= MERGE_WITHIN_M &&
        isSameDirection(report, check),
    )
    .sort((a, b) => metresBetween(report, a) - metresBetween(report, b))[0];
}

/** A merge fills gaps, and keeps a heading only if that silences nobody. */
export const mergedDetails = (check: Details, report: Details): Details => ({
  roadNumber: check.roadNumber ?? report.roadNumber,
  direction: check.direction || report.direction,
  hectometre: check.hectometre ?? report.hectometre,
  heading: areAligned(check.heading, report.heading) ? check.heading : null,
});
