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
  /** The lowest speed of the last few seconds, which no stray reading can raise. */
  sustainedKmh: number;
  /** By the phone itself, and not worked out from positions. */
  isSpeedMeasured?: boolean;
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
  /** For a section: how far the control goes on, and whether the car is in it already. */
  chain?: { lengthM: number; isUnderWay: boolean };
}

/** Which part of a chain a section is, counted from 1. */
export interface PartOfChain {
  number: number;
  count: number;
}

/** The average is that of one part; the lengths are those of its whole chain. */
export interface SectionProgress {
  check: Check;
  /** False while the car may as well be on a road beside it. */
  isSure: boolean;
  part: PartOfChain | null;
  limitsKmh: number[];
  /** Null while nothing of this part has been measured. */
  averageKmh: number | null;
  /** From when the average counts, if that is not from the section's start. */
  averageSince: number | null;
  /** How far the average is over every possible limit; 0 when it is not. */
  overKmh: number;
  /** The speed that brings the average back to the limit by the part's end. */
  recovery: { kmh: number; forM: number } | null;
  lengthM: number;
  remainingM: number;
}

/** The worst of the parts that were driven to their end. */
export interface SectionResult {
  check: Check;
  part: PartOfChain | null;
  limitsKmh: number[];
  /** Null when no part could be timed. */
  averageKmh: number | null;
  overKmh: number;
  /** Every part could be timed. */
  isComplete: boolean;
  /** Every part is known to have been lawful. */
  isWithinLimit: boolean;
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
  /** The car is in a section, or under a limit, that no warning told of. */
  | ({ kind: 'sectionJoined' } & Pick<
      SectionProgress,
      'check' | 'limitsKmh' | 'remainingM'
    >)
  /** One for each part; only the chain's end is for the driver. */
  | ({ kind: 'sectionEnd' } & Pick<
      SectionResult,
      'check' | 'limitsKmh' | 'averageKmh'
    >)
  | ({ kind: 'chainEnd' } & SectionResult);
