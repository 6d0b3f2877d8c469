import type { Device } from '../../types/device.types';

/** Never reads short: uptime may pause in sleep, and the clock may be set back. */
export function startStopwatch(device: Device): () => number {
  const uptimeMs = device.uptimeMs();
  const clockMs = Date.now();
  return () => Math.max(device.uptimeMs() - uptimeMs, Date.now() - clockMs);
}
