import { numberIn, shown } from '../../files/cells';
import { readRows, type Row } from '../../files/rows';
import {
  columnsIn,
  isHeader,
  rowReader,
  splitAtHeader,
  unreadTitles,
} from '../../files/table';
import { CAMERA_LAYOUT } from '../values/columns';
import { filled } from '../values/details';
import { skipOf, type Entry, type Findings } from './entry';
import { asIgoTable, igoEntries } from './igo';

const isCoordinate = (cell = '') =>
  /[.,]/.test(cell) && Math.abs(numberIn(cell)) <= 180;

const isSatnavRow = ([lng, lat]: string[]) => [lng, lat].every(isCoordinate);

const isStart = (cells: string[]) =>
  isSatnavRow(cells) || isHeader(cells, CAMERA_LAYOUT);

const isBareLimit = (cell: string) =>
  /^(1[0-3]|[3-9])?0$/.test(String(numberIn(cell)));

function satnavEntries(rows: Row[]): Entry[] {
  // A number on its own may be an id, unless the whole column reads as limits.
  const limitColumn = [2, 3].find(column => {
    const values = rows.flatMap(
      ({ cells }) => (isSatnavRow(cells) && filled(cells[column])) || [],
    );
    return values.length > 0 && values.every(isBareLimit);
  });
  return rows.map(({ line, cells }) => {
    const [lng, lat, ...words] = cells.filter(
      (_, column) => column !== limitColumn,
    );
    const name = words.filter(Boolean).join(', ');
    const limit = limitColumn && { speedLimit: cells[limitColumn] };
    return { line, cells: { lat, lng, name, ...limit } };
  });
}

function headedEntries(rows: Row[], findings: Findings): Entry[] {
  const { header, body } = splitAtHeader(rows, CAMERA_LAYOUT);
  for (const title of unreadTitles(header, CAMERA_LAYOUT)) {
    const reason = `the column ${shown(title)} is not read`;
    findings.remarks.push({ line: header.line, reason });
  }
  const blank = Object.fromEntries(
    columnsIn(header, CAMERA_LAYOUT).map(column => [column, '']),
  );
  const entries: Entry[] = [];
  for (const { line, cells, fault } of body.map(
    rowReader(header, CAMERA_LAYOUT),
  )) {
    if (fault) {
      findings.skipped.push(skipOf({ line, cells }, fault));
    } else {
      entries.push({ line, cells: { ...blank, ...cells }, isTableRow: true });
    }
  }
  return entries;
}

/** A table with a header, an iGO list, or a satnav list: longitude, latitude, `name@80`. */
export function tableEntries(text: string, findings: Findings): Entry[] {
  const rows = readRows(text, isStart);
  const start = rows.findIndex(({ cells }) => isStart(cells));
  const igoTable = asIgoTable(rows, start);
  if (igoTable) {
    return igoEntries(headedEntries(igoTable, findings), findings);
  }
  return isSatnavRow(rows[start]?.cells ?? [])
    ? satnavEntries(rows)
    : headedEntries(rows, findings);
}
