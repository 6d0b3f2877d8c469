import type { z } from 'zod';
import { PROVINCES } from '../../../domain/places/provinces';
import {
  headingField,
  hectometreField,
  provinceField,
  roadNumberField,
  speedLimitField,
  TEXT_LIMITS,
} from '../../../domain/records/fields';
import { numberIn, shown } from '../../files/cells';
import { unguardText } from '../../files/spreadsheetText';
import { bareWord } from '../../files/table';
import type { Cells, Column } from './columns';

const PLACEHOLDER = /^([-–—?]|#?n\/?a|n\.?v\.?t\.?|null|nan|none|onbekend)$/i;

/** A cell's text, unless it only says that there is nothing to say. */
export const filled = (cell?: string) =>
  !cell || PLACEHOLDER.test(cell) ? undefined : cell;

/** As a heading: both directions are checked, so none is to be inferred. */
export const BOTH_WAYS = 'both';

export const saysBothWays = (cell = '') => /^(both|beide)$/i.test(cell);

const PROVINCE_BY_WORD = new Map<string, string>([
  ...PROVINCES.map(province => [bareWord(province), province] as const),
  ['fryslan', 'Friesland'],
  ['brabant', 'Noord-Brabant'],
]);

interface Rule<Value> {
  schema: z.ZodType<Value>;
  tidy(cell: string): unknown;
  expected: string;
}

const numberWithout = (unit: RegExp) => (cell: string) =>
  numberIn(cell.replace(unit, '').trim());
const kmhIn = numberWithout(/(km ?(\/|p\/?)?(h|u|uur)?|kph)$/i);
const degreesIn = numberWithout(/°$/);

const LIMIT: Rule<number | null> = {
  schema: speedLimitField.nullable(),
  // Satnav lists write an unknown limit as 0.
  tidy: cell => (kmhIn(cell) === 0 ? null : kmhIn(cell)),
  expected: 'a limit from 5 to 130 km/h',
};
const HEADING: Rule<number | null> = {
  schema: headingField.nullable(),
  tidy: cell => (saysBothWays(cell) ? null : degreesIn(cell)),
  expected: 'an angle from 0 to 360',
};
const ROAD: Rule<string> = {
  schema: roadNumberField,
  tidy: cell => cell,
  expected: 'a road such as A2 or N201',
};
const HECTOMETRE: Rule<number> = {
  schema: hectometreField,
  tidy: numberWithout(/^[hk]m/i),
  expected: 'a number from 0 to 999.9',
};
const PROVINCE = {
  schema: provinceField,
  tidy: (cell: string) => PROVINCE_BY_WORD.get(bareWord(cell)),
  expected: 'a Dutch province',
};

/** A camera with a wrong detail is still a camera: only the detail is left out. */
export function readDetails(cells: Cells, remark: (reason: string) => void) {
  function value<Value>(column: Column, rule: Rule<Value>): Value | null {
    const cell = filled(cells[column]);
    if (!cell) {
      return null;
    }
    const { success, data } = rule.schema.safeParse(rule.tidy(cell));
    if (!success) {
      remark(`${column} ${shown(cell)} is not ${rule.expected}; left empty`);
    }
    return data ?? null;
  }

  function text(column: 'direction' | 'street' | 'note'): string {
    const whole = unguardText(cells[column] ?? '');
    const { max } = TEXT_LIMITS[column];
    if (whole.length <= max) {
      return whole;
    }
    remark(`${column} is cut to ${max} characters`);
    return whole
      .slice(0, max)
      .replace(/\p{Surrogate}$/u, '')
      .trim();
  }

  function direction(): string {
    if (!/^\d+([.,]\d+)?$/.test(cells.direction ?? '')) {
      return text('direction');
    }
    remark('direction is a number, not a place; degrees go under heading');
    return '';
  }

  return {
    roadNumber: value('roadNumber', ROAD),
    hectometre: value('hectometre', HECTOMETRE),
    street: text('street') || null,
    direction: direction(),
    province: value('province', PROVINCE),
    heading: value('heading', HEADING),
    speedLimit: value('speedLimit', LIMIT),
    nightSpeedLimit: value('nightSpeedLimit', LIMIT),
    note: text('note') || null,
  };
}
