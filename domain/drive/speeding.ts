import type { Motion } from './drive.types';

// Speeds are judged in whole km/h, as shown. Where several limits are possible,
// a speed between them is neither too fast nor within the limit.

/** How far over the limit; 0 within the margin, or with no speed or no limit. */
export function kmhOver(
  speedKmh: number | null,
  limitsKmh: readonly number[],
  marginKmh: number,
): number {
  const overKmh = Math.round(speedKmh ?? 0) - Math.max(...limitsKmh);
  return limitsKmh.length > 0 && overKmh > marginKmh ? overKmh : 0;
}

/** The same for the car itself, once it has kept that up for a few seconds. */
export const carKmhOver = (
  car: Motion | null,
  limitsKmh: readonly number[],
  marginKmh: number,
) =>
  car && kmhOver(car.sustainedKmh, limitsKmh, marginKmh) > 0
    ? kmhOver(car.speedKmh, limitsKmh, marginKmh)
    : 0;

export const isWithinLimit = (
  speedKmh: number | null,
  limitsKmh: readonly number[],
) =>
  speedKmh !== null &&
  limitsKmh.length > 0 &&
  Math.round(speedKmh) <= Math.min(...limitsKmh);
