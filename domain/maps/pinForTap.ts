import { metresBetween, type Point } from '../geo/sphere';

export type PinName = 'start' | 'end';

/** A tap places a section's missing pin, or else moves the nearer one. */
export function pinForTap(
  tap: Point,
  start: Point | null,
  end: Point | null,
): PinName {
  if (!start || !end) {
    return start ? 'end' : 'start';
  }
  return metresBetween(tap, end) < metresBetween(tap, start) ? 'end' : 'start';
}
