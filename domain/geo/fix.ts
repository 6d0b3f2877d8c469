import type { Point } from './sphere';

/** One reading of the phone's position. Null means that the phone gave none. */
export interface Fix extends Point {
  at: number;
  speedMps: number | null;
  headingDeg: number | null;
  accuracyM: number | null;
  mocked: boolean;
}

export const KMH_PER_MPS = 3.6;
