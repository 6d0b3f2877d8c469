import type { Check } from '../records/check';

/** Between the towns at a road's two ends, where a check may face either. */
export const EITHER_WAY = ' / ';

const LEAD_IN = /^\s*((richting|direction|ri)([\s.:]+|$))+/i;

/** "Richting Utrecht" and "ri. Utrecht" both name "Utrecht". */
export const directionName = (direction: string) =>
  direction.replace(LEAD_IN, '').trim();

/** An edit makes it a typed direction, with no flag to keep in step. */
export const isDirectionInferred = (
  check: Pick<Check, 'direction'> & Partial<Pick<Check, 'inferredDirection'>>,
) => check.direction === check.inferredDirection;
