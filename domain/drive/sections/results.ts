import { partNumber, SAME_GANTRY_M } from '../../checks/chains';
import type { SectionResult } from '../drive.types';
import { isWithinLimit, kmhOver } from '../speeding';
import type { Part } from './sectionIndex';

/** Where a part's limit is unknown, it is at most this. */
const HIGHEST_LIMIT_KMH = 130;

/** A section driven to its end. */
export interface PartResult {
  part: Part;
  averageKmh: number | null;
  limitsKmh: number[];
  /** By the odometer. */
  fromM: number;
  toM: number;
}

/** Which part of its chain a section is; null when it stands alone. */
export const placeInChain = ({ chain, check }: Part) =>
  chain.parts.length > 1
    ? { number: partNumber(chain, check), count: chain.parts.length }
    : null;

/** A longer section beside it may be the one that the car was really in. */
const isOutlasted = (result: PartResult, other: PartResult) =>
  other.fromM <= result.fromM + SAME_GANTRY_M &&
  other.toM >= result.toM - SAME_GANTRY_M &&
  other.toM - other.fromM > result.toM - result.fromM;

const excessKmh = ({ averageKmh, limitsKmh }: PartResult) =>
  (averageKmh ?? -Infinity) -
  (limitsKmh[limitsKmh.length - 1] ?? HIGHEST_LIMIT_KMH);

/** The fine is for the worst part, never for the mean of a chain. */
export function chainResult(
  results: readonly PartResult[],
  marginKmh: number,
): SectionResult {
  const { part, averageKmh, limitsKmh } = results
    .filter(result => !results.some(other => isOutlasted(result, other)))
    .reduce((worst, next) =>
      excessKmh(next) > excessKmh(worst) ? next : worst,
    );
  return {
    check: part.check,
    part: placeInChain(part),
    averageKmh,
    limitsKmh,
    overKmh: kmhOver(averageKmh, limitsKmh, marginKmh),
    isComplete: results.every(result => result.averageKmh !== null),
    isWithinLimit: results.every(result =>
      isWithinLimit(result.averageKmh, result.limitsKmh),
    ),
  };
}
