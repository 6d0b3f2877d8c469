import type { Check } from '../records/check';
import { amsterdamHour } from '../time/amsterdam';

const DAY_STARTS_HOUR = 6;
const NIGHT_STARTS_HOUR = 19;

export type Limits = Pick<Check, 'speedLimit' | 'nightSpeedLimit'>;

/** The speed limit in force at a check or on a road, in km/h. */
export function limitAt(check: Limits, now: number): number | null {
  if (check.nightSpeedLimit === null) {
    return check.speedLimit;
  }
  const hour = amsterdamHour(now);
  const isDay = hour >= DAY_STARTS_HOUR && hour < NIGHT_STARTS_HOUR;
  return isDay ? check.speedLimit : check.nightSpeedLimit;
}
