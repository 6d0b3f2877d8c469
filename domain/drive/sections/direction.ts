import { sectionEnd } from '../../checks/placement';
import { angleBetweenDeg, bearingDeg, type Point } from '../../geo/sphere';
import type { Check } from '../../records/check';

/** Wide, as a winding road can set off well away from the line to its end. */
const OFF_ENTRY_DEG = 75;

export const endOf = (section: Check): Point => sectionEnd(section) ?? section;

/** The direction of the straight line from a section's start to its end. */
export const chordDeg = (section: Check) => bearingDeg(section, endOf(section));

export const entryDeg = (section: Check) =>
  section.heading ?? chordDeg(section);

/** Does traffic on this course drive into the section, not out or across? */
export const leadsInto = (section: Check, courseDeg: number) =>
  angleBetweenDeg(courseDeg, entryDeg(section)) <= OFF_ENTRY_DEG;
