const LEAD_IN = /^\s*((richting|direction|ri)([\s.:]+|$))+/i;

/** "Richting Utrecht" and "ri. Utrecht" both name "Utrecht". */
export const directionName = (direction: string) =>
  direction.replace(LEAD_IN, '').trim();
