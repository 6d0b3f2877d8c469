import { numberIn, shown } from '../../files/cells';
import { rowsFrom, type Row } from '../../files/rows';
import {
  isHeader,
  missingHeader,
  underHeader,
  unreadTitles,
} from '../../files/table';
import { CAMERA_LAYOUT } from './columns';
import type { Entry, Findings } from './entry';

const isCoordinate = (cell = '') =>
  /[.,]/.test(cell) && Math.abs(numberIn(cell)) <= 180;

const isSatnavRow = ([lng, lat]: string[]) =>
  [lng, lat].some(isCoordinate) && !Number.isNaN(numberIn(lng) + numberIn(lat));

function satnavEntry({ line, cells: [lng, lat, ...words] }: Row): Entry {
  return { line, cells: { lat, lng, name: words.filter(Boolean).join(', ') } };
}

function headedEntries(header: Row, rows: Row[], findings: Findings): Entry[] {
  for (const title of unreadTitles(header.cells, CAMERA_LAYOUT)) {
    const reason = `the column ${shown(title)} is not read`;
    findings.remarks.push({ line: header.line, reason });
  }
  const entries: Entry[] = [];
  for (const row of underHeader(header, rows, CAMERA_LAYOUT)) {
    if (row.fault) {
      findings.skipped.push({
        line: row.line,
        id: row.cells.id,
        reason: row.fault,
      });
    } else {
      entries.push(row);
    }
  }
  return entries;
}

/** A table with a header, or a satnav list: longitude, latitude, `name@80`. */
export function tableEntries(text: string, findings: Findings): Entry[] {
  const [first, ...rest] = rowsFrom(
    text,
    cells => isSatnavRow(cells) || isHeader(cells, CAMERA_LAYOUT),
  );
  if (!first) {
    throw missingHeader(CAMERA_LAYOUT.required);
  }
  if (!isSatnavRow(first.cells)) {
    return headedEntries(first, rest, findings);
  }
  if (first.line > 1) {
    const reason = 'no header above names lat and lng; read as a satnav list';
    findings.remarks.push({ line: first.line, reason });
  }
  return [first, ...rest].map(satnavEntry);
}
