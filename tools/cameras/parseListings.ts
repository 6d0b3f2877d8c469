import { impliedType } from '../../domain/cameras/impliedType';
import { FileError } from '../files/fileError';
import { unguardText } from '../files/spreadsheetText';
import { entriesIn } from './sources/entriesIn';
import type { Entry, Findings, Remark } from './sources/entry';
import { filled, readDetails } from './values/details';
import {
  hasEnd,
  readPlace,
  readType,
  UnusableEntry,
} from './values/essentials';
import { withNameSpelledOut } from './values/names';

const MAX_ENTRIES = 200_000;

function readListing({ line, cells }: Entry, { remarks }: Findings) {
  const id = unguardText(filled(cells.id) ?? '') || undefined;
  const remark = (reason: string) => remarks.push({ line, id, reason });
  const type = readType(cells);
  const place = readPlace(cells, type ? type === 'section' : hasEnd(cells));
  if (place.endLat === null && hasEnd(cells)) {
    remark('only a section has an end; left empty');
  }
  const fields = {
    ...place,
    ...readDetails(withNameSpelledOut(cells), remark),
  };
  return { line, id, fields: { type: type ?? impliedType(fields), ...fields } };
}

/** A check as a file lists it: of any type, anywhere in the world. */
export type Listing = ReturnType<typeof readListing>;

const byLine = (a: Remark, b: Remark) => a.line - b.line;

/** Reads any of the formats. `admit` throws UnusableEntry to skip a listing. */
export function parseListings<Admitted>(
  text: string,
  admit: (listing: Listing) => Admitted,
): Findings & { admitted: Admitted[] } {
  const findings: Findings = { skipped: [], remarks: [] };
  const entries = entriesIn(text, findings);
  if (entries.length > MAX_ENTRIES) {
    throw new FileError(`the file lists more than ${MAX_ENTRIES} cameras`);
  }
  const admitted: Admitted[] = [];
  for (const entry of entries) {
    try {
      admitted.push(admit(readListing(entry, findings)));
    } catch (error) {
      if (!(error instanceof UnusableEntry)) {
        throw error;
      }
      const { line, cells } = entry;
      findings.skipped.push({ line, id: cells.id, reason: error.message });
    }
  }
  return {
    admitted,
    skipped: findings.skipped.sort(byLine),
    remarks: findings.remarks.sort(byLine),
  };
}
