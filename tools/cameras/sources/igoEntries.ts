import { numberIn } from '../../files/cells';
import type { Row } from '../../files/rows';
import { bareWord } from '../../files/table';
import { BOTH_WAYS } from '../values/details';
import type { Entry } from './entry';

// iGO's speedcam.txt: X,Y,TYPE,SPEED,DIRTYPE,DIRECTION, in some after an IDX.

const TITLES = 'x y type speed dirtype direction';

const SECTION_POST = '4';
const SECTION_REMARK = 'iGO gives a section no end; read as a fixed camera';

/** Empty where the limit and the road decide. Other numbers are reported. */
const TYPES: Partial<Record<string, string>> = {
  1: '',
  2: '',
  3: 'red light',
  [SECTION_POST]: 'fixed',
  5: 'mobile',
};

const isTitles = (cells: string[]) =>
  cells.map(bareWord).join(' ').includes(TITLES);

/** A row's six values, and the comment that may follow them. */
function valuesIn(cells: string[], hasIndex: boolean) {
  const [lng, lat, type = '', speed, dirType, last = '', ...rest] = cells.slice(
    hasIndex ? 1 : 0,
  );
  const [direction = '', ...comment] = last.split('//');
  const name = [...comment, ...rest].filter(Boolean).join(', ');
  return { lng, lat, type, speed, dirType, direction: direction.trim(), name };
}

function isBareRow(cells: string[]): boolean {
  const { lng, lat, type, speed, dirType, direction } = valuesIn(cells, false);
  return (
    [lng, lat].every(cell => numberIn(cell) % 1) &&
    /^\d+ \d+ [012] \d+$/.test([type, speed, dirType, direction].join(' '))
  );
}

export const isIgoStart = (cells: string[]) =>
  isTitles(cells) || isBareRow(cells);

/** `rows` begin with the one that `isIgoStart` accepts. */
export function igoEntries(rows: Row[]): Entry[] {
  const titles = rows[0] && isTitles(rows[0].cells) ? rows[0].cells : null;
  const hasIndex = titles !== null && bareWord(titles[0] ?? '') !== 'x';
  return rows.slice(titles ? 1 : 0).map(({ line, cells }) => {
    const { type, speed, dirType, direction, ...rest } = valuesIn(
      cells,
      hasIndex,
    );
    const headings = ['', direction, BOTH_WAYS];
    return {
      line,
      remark: type === SECTION_POST ? SECTION_REMARK : undefined,
      cells: {
        ...rest,
        type: TYPES[numberIn(type)] ?? type,
        speedLimit: speed,
        heading: headings[numberIn(dirType)],
      },
    };
  });
}
