import { endsAtStart } from '../../../domain/cameras/admission';
import type { Point } from '../../../domain/geo/sphere';
import { CHECK_TYPES, type CheckType } from '../../../domain/records/check';
import { coordinateIn, shown } from '../../files/cells';
import { bareWord } from '../../files/table';
import type { Cells, Column } from './columns';
import { filled } from './details';
import { ROUTINE_SKIPS } from './routineSkips';

/** Thrown for an entry that gives no camera; the rest of its file still counts. */
export class UnusableEntry extends Error {}

const TYPE_WORDS: Record<CheckType, RegExp> = {
  fixed:
    /^((fixed|vaste?)?(speed)?(camera|flitser|flitspaal)?|flexflitser|speedandredlight|roodlichtensnelheid|snelheid)$/,
  section: /^(section(control)?|averagespeed|traject(controle)?)$/,
  local: /^(local|lokaal|lokale)(camera|flitser|flitspaal)?$/,
  mobile: /^(mobile|mobiele?)(check|controle|flitser)?$/,
};
const RED_LIGHT_WORDS = /^(redlight|roodlicht)(camera)?$/;

export function readType(cells: Cells): CheckType | null {
  const cell = filled(cells.type);
  if (!cell) {
    return null;
  }
  const word = bareWord(cell);
  const type = CHECK_TYPES.find(each => word && TYPE_WORDS[each].test(word));
  if (!type) {
    throw new UnusableEntry(
      RED_LIGHT_WORDS.test(word)
        ? ROUTINE_SKIPS.redLight
        : `type ${shown(cell)} is not fixed, section or local`,
    );
  }
  return type;
}

function readDegrees(cells: Cells, column: Column, maxDeg: number): number {
  const cell = filled(cells[column]);
  if (!cell) {
    throw new UnusableEntry(`${column} is missing`);
  }
  const deg = coordinateIn(cell);
  if (!(Math.abs(deg) <= maxDeg)) {
    throw new UnusableEntry(
      `${column} ${shown(cell)} is not in decimal degrees, such as 52.0907`,
    );
  }
  return deg;
}

/** Around the Netherlands the two ranges are far apart, so a swap is undone. */
export function readPoint(
  cells: Cells,
  latColumn: Column,
  lngColumn: Column,
): Point {
  const lat = readDegrees(cells, latColumn, 90);
  const lng = readDegrees(cells, lngColumn, 180);
  const isSwapped = lat > 2 && lat < 8 && lng > 50 && lng < 54;
  return isSwapped ? { lat: lng, lng: lat } : { lat, lng };
}

export const hasEnd = ({ endLat, endLng }: Cells) =>
  Boolean(filled(endLat) ?? filled(endLng));

export function readPlace(cells: Cells, isSection: boolean) {
  const start = readPoint(cells, 'lat', 'lng');
  const end = isSection ? readPoint(cells, 'endLat', 'endLng') : null;
  if (endsAtStart(start, end)) {
    throw new UnusableEntry('this section ends where it starts');
  }
  return { ...start, endLat: end?.lat ?? null, endLng: end?.lng ?? null };
}
