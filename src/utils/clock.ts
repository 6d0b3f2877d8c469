import { msBetween, type ClockReading } from '../../domain/time/clock';
import type { Device } from '../types/device.types';

export const clockReadingOf = (device: Device): ClockReading => ({
  clockMs: Date.now(),
  uptimeMs: device.uptimeMs(),
});

export function startStopwatch(device: Device): () => number {
  const start = clockReadingOf(device);
  return () => msBetween(start, clockReadingOf(device));
}
