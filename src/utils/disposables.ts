import type { Unsubscribe } from '../types/device.types';

export const together =
  (...stops: Unsubscribe[]): Unsubscribe =>
  () =>
    stops.forEach(stop => stop());

export function every(intervalMs: number, work: () => void): Unsubscribe {
  const timer = setInterval(work, intervalMs);
  return () => clearInterval(timer);
}
