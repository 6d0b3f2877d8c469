import { limitAt } from '../checks/limitAt';
import type { Check } from '../records/check';

/** The different limits that these checks enforce now, lowest first. */
export function limitsOf(checks: readonly Check[], now: number): number[] {
  const limits: number[] = [];
  for (const check of checks) {
    const limit = limitAt(check, now);
    if (limit !== null && !limits.includes(limit)) {
      limits.push(limit);
    }
  }
  return limits.sort((a, b) => a - b);
}
