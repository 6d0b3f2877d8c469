import { lineOf } from '../checks/sectionLine';
import { nearestOnLine, type Line } from '../geo/line';
import type { Point } from '../geo/sphere';
import { sortByRanks } from '../lists/sortByRanks';
import type { Check } from '../records/check';
import { boundsOf, overlap } from './bounds';
import { metresPerPt, type Viewport } from './viewport';

const MAX_LINES = 100;
/** Any shorter, a line hides beneath its pin. */
const MIN_LINE_PT = 14;
/** A finger cannot choose between lines that are nearer than this. */
const APART_PT = 10;

/** Longest first. */
export function linesOf(cameras: readonly Check[]) {
  const lines = cameras
    .filter(camera => camera.type === 'section')
    .map(section => {
      const line = lineOf(section);
      return { section, line, bounds: boundsOf(line.points) };
    });
  return sortByRanks(lines, [({ line }) => -Math.round(line.lengthM)]);
}

const endsOf = ({ points }: Line) =>
  [points[0], points[points.length - 1]] as Point[];

/** Two lines share the stretch between those of their ends that lie on both. */
function runTogether(a: Line, b: Line, withinM: number): boolean {
  const sharedM = [...endsOf(a), ...endsOf(b)]
    .filter(end => nearestOnLine(b, end).distanceM <= withinM)
    .map(end => nearestOnLine(a, end))
    .filter(({ distanceM }) => distanceM <= withinM)
    .map(({ alongM }) => alongM);
  return Math.max(...sharedM) - Math.min(...sharedM) > withinM;
}

/** The lines to draw. Each can tell which sections cover it, its own included. */
export function linesIn(lines: ReturnType<typeof linesOf>, viewport: Viewport) {
  const scale = metresPerPt(viewport);
  const drawn = lines
    .filter(
      ({ line, bounds }) =>
        line.lengthM >= MIN_LINE_PT * scale && overlap(bounds, viewport.bounds),
    )
    .slice(0, MAX_LINES);
  return drawn.map(({ section, line }) => ({
    section,
    points: line.points,
    sectionsAlong: () =>
      drawn
        .filter(
          other =>
            other.line === line ||
            runTogether(line, other.line, APART_PT * scale),
        )
        .map(other => other.section),
  }));
}
