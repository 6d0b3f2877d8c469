import {
  angleBetweenDeg,
  bearingDeg,
  metresBetween,
  type Point,
} from '../../../domain/geo/sphere';
import type { OsmRelation } from './osmData';

interface Course {
  from: Point;
  to: Point;
  metres: number;
}

/** Real relations have one or two; the cap keeps the pairing cheap. */
const MAX_ENDS = 16;
/** Over less, a mapper's slip of the mouse decides the bearing. */
const MIN_SURE_M = 10;
const AGREE_WITHIN_DEG = 30;

/** Every way from a relation's `from` to its `to`, longest first. */
export function coursesOf(relation: OsmRelation): Course[] {
  const ends = relation.to.slice(0, MAX_ENDS);
  return relation.from
    .slice(0, MAX_ENDS)
    .flatMap(from =>
      ends.map(to => ({ from, to, metres: metresBetween(from, to) })),
    )
    .sort((a, b) => b.metres - a.metres);
}

/** A wrong heading silences a camera, so every relation has to agree on it. */
export function sureHeading(relations: OsmRelation[]): string | undefined {
  const perRelation = relations.map(coursesOf);
  const courses = perRelation.flat();
  const [main] = courses;
  if (!main || perRelation.some(({ length }) => length === 0)) {
    return undefined;
  }
  const headingDeg = bearingDeg(main.from, main.to);
  const isSure = courses.every(
    ({ from, to, metres }) =>
      metres >= MIN_SURE_M &&
      angleBetweenDeg(bearingDeg(from, to), headingDeg) <= AGREE_WITHIN_DEG,
  );
  return isSure ? headingDeg.toFixed(0) : undefined;
}
