import { bearingDeg } from '../geo/sphere';
import type { Check } from '../records/check';
import { sectionEnd } from './placement';

const COMPASS_POINTS = ['north', 'east', 'south', 'west'] as const;

export type Headed = Pick<Check, 'lat' | 'lng'> &
  Partial<Pick<Check, 'endLat' | 'endLng' | 'heading'>>;

/** Where the checked traffic goes; none when both ways are warned. */
export function compassPointOf(check: Headed) {
  const end = sectionEnd({ endLat: null, endLng: null, ...check });
  const deg = end ? bearingDeg(check, end) : check.heading;
  return typeof deg === 'number'
    ? COMPASS_POINTS[Math.round(deg / 90) % COMPASS_POINTS.length]
    : undefined;
}
