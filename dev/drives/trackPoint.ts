import { parseISO } from 'date-fns/parseISO';
import type { Fix } from '../../domain/geo/fix';
import type { Point } from '../../domain/geo/sphere';
import { HOUR_MS, SECOND_MS } from '../../domain/time/durations';
import { numberIn, shown } from '../../tools/files/cells';
import { lineError } from '../../tools/files/fileError';

type Field = 'time' | 'lat' | 'lng' | 'speed' | 'heading' | 'accuracy';

/** One point of a track, as its file spells it. */
export interface TrackPoint {
  line: number;
  cells: Partial<Record<Field, string>>;
}

/** A track without dates is driven from midday, under daytime limits. */
export const UNDATED_START = 11 * HOUR_MS;
const SMALLEST_UNIX_SECONDS = 1e8;
const SMALLEST_UNIX_MILLISECONDS = 1e11;

const ISO_TIME =
  /^(\d{4}-\d\d-\d\d[T ]\d\d:\d\d:\d\d(?:[.,]\d+)?) ?(?:Z|UTC|([+-]\d\d(?::?\d\d)?))?$/;
const UNKNOWN = /^(nan|null|none|#?n\/?a|-)?$/i;

function refuse({ line, cells }: TrackPoint, field: Field, expected: string) {
  const cell = cells[field];
  return lineError(
    line,
    cell ? `${field} ${shown(cell)} is not ${expected}` : `${field} is missing`,
  );
}

function instantIn(cell = ''): number {
  const [, clock, offset = 'Z'] = ISO_TIME.exec(cell.toUpperCase()) ?? [];
  if (clock) {
    return parseISO(clock + offset).getTime();
  }
  const count = numberIn(cell);
  if (count >= SMALLEST_UNIX_MILLISECONDS) {
    return count;
  }
  return (
    count * SECOND_MS + (count < SMALLEST_UNIX_SECONDS ? UNDATED_START : 0)
  );
}

function timeOf(point: TrackPoint): number {
  const at = instantIn(point.cells.time);
  if (!Number.isFinite(at)) {
    throw refuse(point, 'time', 'seconds or a time like 2027-01-11T08:00:00Z');
  }
  return at;
}

function degreesOf(point: TrackPoint, field: Field, most: number): number {
  const degrees = numberIn(point.cells[field]);
  if (!(Math.abs(degrees) <= most)) {
    throw refuse(point, field, `a number from -${most} to ${most}`);
  }
  return degrees;
}

function readingOf(point: TrackPoint, field: Field): number | null {
  const cell = point.cells[field] ?? '';
  if (UNKNOWN.test(cell)) {
    return null;
  }
  const reading = numberIn(cell);
  if (!Number.isFinite(reading)) {
    throw refuse(point, field, 'a number');
  }
  return reading;
}

export const placeOf = (point: TrackPoint): Point => ({
  lat: degreesOf(point, 'lat', 90),
  lng: degreesOf(point, 'lng', 180),
});

export const fixOf = (point: TrackPoint): Fix => ({
  ...placeOf(point),
  at: timeOf(point),
  speedMps: readingOf(point, 'speed'),
  headingDeg: readingOf(point, 'heading'),
  accuracyM: readingOf(point, 'accuracy'),
  mocked: false,
});
