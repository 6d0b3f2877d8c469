export const STARTING_TRUST = 50;
/** Below this, a user's reports wait for others to confirm them. */
export const TRUSTED_FROM = 20;
export const TRUST_FOR_CONFIRMED = 2;
export const TRUST_FOR_WITHDRAWN = -5;

export const movedTrust = (trustScore: number, change: number) =>
  Math.min(100, Math.max(0, trustScore + change));
