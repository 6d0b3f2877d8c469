import { numberIn } from '../../files/cells';
import type { Row } from '../../files/rows';
import { bareWord } from '../../files/table';
import { BOTH_WAYS } from '../values/details';
import type { Entry, Findings } from './entry';

// iGO's speedcam.txt is a table whose types and directions are numbers.

const TITLES = ['X', 'Y', 'TYPE', 'SPEED', 'DIRTYPE', 'DIRECTION', 'NAME'];

const SECTION_POST = 4;
const SECTION_REMARK = 'iGO gives a section no end; read as a fixed camera';
const NAVITEL_REMARK =
  'beside IDX, DIRECTION may be where the lens points, so it is not read; if it is where the traffic goes, rename IDX to ID';

/** Empty where the limit and the road decide. Other numbers are reported. */
const TYPES: Partial<Record<number, string>> = {
  1: '',
  2: '',
  3: 'red light',
  [SECTION_POST]: 'fixed',
  5: 'mobile',
};

function withoutComment({ line, cells }: Row): Row {
  const last = cells.findIndex(cell => cell.includes('//'));
  const kept = last < 0 ? cells : cells.slice(0, last + 1);
  return { line, cells: kept.map(cell => cell.replace(/\/\/.*/s, '').trim()) };
}

const isBareRow = (cells: string[]) =>
  /^\d{1,3} \d+ [012] \d*$/.test(
    cells
      .slice(2, 6)
      .map(cell => cell && numberIn(cell))
      .join(' '),
  );

/** An iGO list with a header and without its comments; null for another table. */
export function asIgoTable(rows: Row[], start: number): Row[] | null {
  const { line, cells } = withoutComment(rows[start] ?? { line: 1, cells: [] });
  const isBare = isBareRow(cells);
  if (!isBare && !cells.map(bareWord).includes('dirtype')) {
    return null;
  }
  const table = rows.map(withoutComment).filter(row => row.cells.some(Boolean));
  return isBare ? [{ line, cells: TITLES }, ...table] : table;
}

function igoEntry(entry: Entry, isDirectionSure: boolean): Entry {
  const { type, dirType, direction, ...cells } = entry.cells;
  const headings = ['', isDirectionSure ? direction : '', BOTH_WAYS];
  return {
    ...entry,
    remark: numberIn(type) === SECTION_POST ? SECTION_REMARK : undefined,
    cells: {
      ...cells,
      type: TYPES[numberIn(type)] ?? type,
      heading: headings[numberIn(dirType)],
    },
  };
}

/** Navitel's lists add IDX and face the other way, and a wrong heading silences a camera. */
export function igoEntries(entries: Entry[], { remarks }: Findings): Entry[] {
  const numbered = entries.find(({ cells }) => cells.idx);
  if (numbered) {
    remarks.push({ line: numbered.line, reason: NAVITEL_REMARK });
  }
  return entries.map(entry => igoEntry(entry, !numbered));
}
