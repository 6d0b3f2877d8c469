/** A phone has two clocks, and neither can be trusted alone. */
export interface ClockReading {
  clockMs: number;
  /** Unmoved by changes to the clock, but may pause while the phone sleeps. */
  uptimeMs: number;
}

/** Never reads short: uptime may pause in sleep, and the clock may be set back. */
export const msBetween = (from: ClockReading, to: ClockReading) =>
  Math.max(to.uptimeMs - from.uptimeMs, to.clockMs - from.clockMs);
