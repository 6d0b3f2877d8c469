import type { Point } from '../geo/sphere';
import type { Check, WarningType } from '../records/check';

export type WarnDistance = 300 | 500 | 1000 | 'auto';

export interface WarningSettings {
  warnTypes: readonly WarningType[];
  warnDistanceM: WarnDistance;
  speedMarginKmh: number;
  roadSpeedAlert: boolean;
}

/** Where the car is, from the fixes that could be trusted. */
export interface Motion extends Point {
  at: number;
  speedKmh: number | null;
  courseDeg: number | null;
}

export interface Approach {
  check: Check;
  distanceM: number;
  /**
   * The limits in force for this driver, lowest first: none when unknown or
   * meant for other traffic, two where sections run side by side.
   */
  limitsKmh: number[];
}

/** `quiet` is for other traffic, and stays on the screen only. */
export interface Warning extends Approach {
  level: 'full' | 'quiet';
}

export interface SectionProgress {
  check: Check;
  limitsKmh: number[];
  averageKmh: number;
  /** How far the average is over the limit; 0 when it is not. */
  overKmh: number;
  remainingM: number;
}

/** The road that the car is on. What is unknown or in doubt is left out. */
export interface CurrentRoad {
  number: string | null;
  name: string | null;
  /** Lowest first; several while carriageways cannot be told apart. */
  limitsKmh: number[];
  headingDeg: number;
  isTunnel: boolean;
}

/** What the screens show of a drive. */
export interface DriveView {
  motion: Motion | null;
  road: CurrentRoad | null;
  next: Approach | null;
  /** Checks warned of and not yet passed: full before quiet, then nearest. */
  warnings: Warning[];
  section: SectionProgress | null;
}

/** Too fast close to a check, on average in a section, or on any road. */
export interface Speeding {
  kind: 'speeding';
  cause: 'check' | 'section' | 'road';
  limitsKmh: number[];
  overKmh: number;
}

export type DriveEvent =
  | Speeding
  /** `announce` is false when quiet, or when a neighbour was just announced. */
  | ({ kind: 'warning'; announce: boolean } & Warning)
  | { kind: 'passed'; check: Check; level: Warning['level']; closestM: number }
  | {
      kind: 'sectionEnd';
      check: Check;
      averageKmh: number;
      overKmh: number;
      limitsKmh: number[];
      /** False for the second of two sections that end side by side. */
      announce: boolean;
    };

export type SectionResult = Extract<DriveEvent, { kind: 'sectionEnd' }>;
