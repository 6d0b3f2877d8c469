import { numberIn, shown } from '../../files/cells';
import { readRows, type Row } from '../../files/rows';
import {
  isHeader,
  rowReader,
  splitAtHeader,
  unreadTitles,
} from '../../files/table';
import { CAMERA_LAYOUT } from '../values/columns';
import type { Entry, Findings } from './entry';

const isCoordinate = (cell = '') =>
  /[.,]/.test(cell) && Math.abs(numberIn(cell)) <= 180;

const isSatnavRow = ([lng, lat]: string[]) => [lng, lat].every(isCoordinate);

const isStart = (cells: string[]) =>
  isSatnavRow(cells) || isHeader(cells, CAMERA_LAYOUT);

function satnavEntry({ line, cells: [lng, lat, ...words] }: Row): Entry {
  return { line, cells: { lat, lng, name: words.filter(Boolean).join(', ') } };
}

function headedEntries(rows: Row[], findings: Findings): Entry[] {
  const { header, body } = splitAtHeader(rows, CAMERA_LAYOUT);
  for (const title of unreadTitles(header.cells, CAMERA_LAYOUT)) {
    const reason = `the column ${shown(title)} is not read`;
    findings.remarks.push({ line: header.line, reason });
  }
  const entries: Entry[] = [];
  for (const { line, cells, fault } of body.map(
    rowReader(header, CAMERA_LAYOUT),
  )) {
    if (fault) {
      findings.skipped.push({ line, id: cells.id, reason: fault });
    } else {
      entries.push({ line, cells });
    }
  }
  return entries;
}

/** A table with a header, or a satnav list: longitude, latitude, `name@80`. */
export function tableEntries(text: string, findings: Findings): Entry[] {
  const rows = readRows(text, isStart);
  const first = rows.find(({ cells }) => isStart(cells));
  return first && isSatnavRow(first.cells)
    ? rows.map(satnavEntry)
    : headedEntries(rows, findings);
}
