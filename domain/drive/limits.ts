import { limitAt, type Limits } from '../checks/limitAt';

/** The different limits in force now at these checks or roads, lowest first. */
export function limitsOf(places: readonly Limits[], now: number): number[] {
  const limits: number[] = [];
  for (const place of places) {
    const limit = limitAt(place, now);
    if (limit !== null && !limits.includes(limit)) {
      limits.push(limit);
    }
  }
  return limits.sort((a, b) => a - b);
}
