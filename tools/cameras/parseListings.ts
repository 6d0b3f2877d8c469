import { impliedType } from '../../domain/cameras/impliedType';
import {
  isEmpty,
  type Basis,
  type FieldBases,
  type FileFacts,
} from '../../domain/cameras/listedCamera';
import { encodeSectionPath } from '../../domain/checks/sectionLine';
import type { Point } from '../../domain/geo/sphere';
import { FileError } from '../files/fileError';
import {
  idIn,
  skipOf,
  type Entry,
  type Findings,
  type Remark,
} from './sources/entry';
import { filled, readDetails, saysBothWays } from './values/details';
import {
  hasEnd,
  readPlace,
  readPoint,
  readType,
  UnusableEntry,
} from './values/essentials';
import { withNameSpelledOut } from './values/names';
import { ROUTINE_SKIPS } from './values/routineSkips';

const MAX_ENTRIES = 200_000;

/** A value that cannot be read must not erase the one that is stored. */
function basisOfCell(cell: string | undefined, value: unknown): Basis {
  if (!isEmpty(value) || saysBothWays(cell)) {
    return 'given';
  }
  return cell === undefined || filled(cell) ? 'absent' : 'empty';
}

function readListing(entry: Entry, { remarks }: Findings) {
  const { line, isOnSideStreet } = entry;
  const cells = withNameSpelledOut(entry.cells);
  const id = idIn(cells);
  const remark = (reason: string) => remarks.push({ line, id, reason });
  if (entry.remark) {
    remark(entry.remark);
  }
  const type = readType(cells);
  const place = readPlace(cells, type ? type === 'section' : hasEnd(cells));
  if (place.endLat === null && hasEnd(cells)) {
    remark('only a section has an end; left empty');
  }
  const details = readDetails(cells, remark);
  const path = encodeSectionPath(place, entry.path ?? []);
  const bases: FieldBases = {
    type: type ? 'given' : 'absent',
    path: path ? 'given' : 'absent',
  };
  for (const field of Object.keys(details) as (keyof typeof details)[]) {
    bases[field] = basisOfCell(cells[field], details[field]);
  }
  // Where the file names no province, the place that it gives does.
  bases.province = 'given';
  const facts: FileFacts = {
    bases,
    inferredFields: type ? [] : ['type'],
    isOnSideStreet,
  };
  const fields = {
    ...place,
    path,
    ...details,
    inferredDirection: null,
    ...facts,
  };
  return {
    entry,
    id,
    fields: { type: type ?? impliedType(fields), ...fields },
  };
}

/** A check as a file lists it: of any type, anywhere in the world. */
export type Listing = ReturnType<typeof readListing>;

/** Gives a file's entries, whatever its format. */
export type EntryReader = (findings: Findings) => Entry[];

interface Admission<Admitted> {
  /** Asked first: what else is wrong with a row abroad is of no interest. */
  isAbroad?(place: Point): boolean;
  /** Throws UnusableEntry to skip a listing. */
  admit(listing: Listing): Admitted;
}

const byLine = (a: Remark, b: Remark) => a.line - b.line;

export function parseListings<Admitted>(
  readEntries: EntryReader,
  { isAbroad, admit }: Admission<Admitted>,
): Findings & { admitted: Admitted[] } {
  const findings: Findings = { skipped: [], remarks: [] };
  const entries = readEntries(findings);
  if (entries.length > MAX_ENTRIES) {
    throw new FileError(`the file lists more than ${MAX_ENTRIES} cameras`);
  }
  const admitted: Admitted[] = [];
  for (const entry of entries) {
    try {
      if (isAbroad?.(readPoint(entry.cells, 'lat', 'lng'))) {
        findings.skipped.push(skipOf(entry, ROUTINE_SKIPS.abroad));
        continue;
      }
      admitted.push(admit(readListing(entry, findings)));
    } catch (error) {
      if (!(error instanceof UnusableEntry)) {
        throw error;
      }
      findings.skipped.push(skipOf(entry, error.message));
    }
  }
  return {
    admitted,
    skipped: findings.skipped.sort(byLine),
    remarks: findings.remarks.sort(byLine),
  };
}
