import type { Warning } from '../drive/drive.types';
import { flatMetres } from '../geo/flatMetres';
import type { Point } from '../geo/sphere';
import { isInCountry, metresToBorder } from '../places/country';

/** Dutch roads that follow the border stray up to 140 m outside the outline. */
const STRIP_M = 250;

/** `border` is a strip on both sides, in which the outline cannot be trusted. */
export type Zone = 'inland' | 'border' | 'foreign';

/** A circle that lies in one zone, kept so that most fixes need no search. */
export interface Area {
  zone: Zone;
  centre: Point;
  radiusM: number;
}

export function areaAround(centre: Point): Area {
  const beyondStripM = metresToBorder(centre) - STRIP_M;
  const side = isInCountry(centre) ? 'inland' : 'foreign';
  return {
    zone: beyondStripM > 0 ? side : 'border',
    centre,
    radiusM: Math.abs(beyondStripM),
  };
}

export const areaAt = (known: Area | null, point: Point) =>
  known && flatMetres(known.centre, point) < known.radiusM
    ? known
    : areaAround(point);

/** The car changes country by crossing the whole strip, or to meet a Dutch check. */
export function isAbroadAfter(
  wasAbroad: boolean,
  zone: Zone,
  warnings: readonly Warning[],
): boolean {
  const isDutch = ({ level, check }: Warning) =>
    level === 'full' && areaAround(check).zone !== 'foreign';
  return zone === 'border'
    ? wasAbroad && !warnings.some(isDutch)
    : zone === 'foreign';
}
