/** In whole km/h, as shown. Of two limits side by side, the lower one counts. */
export const kmhOver = (
  speedKmh: number | null,
  limitsKmh: readonly number[],
) => Math.max(0, Math.round(speedKmh ?? 0) - Math.min(...limitsKmh));
