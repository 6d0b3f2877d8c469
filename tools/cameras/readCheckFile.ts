import { newCamera } from '../../domain/checks/newCamera';
import { provinceAt } from '../../domain/places/provinceAt';
import { PROVINCES } from '../../domain/places/provinces';
import type { Check } from '../../domain/records/check';
import { readTextFile } from '../files/readTextFile';
import { parseListings, type Listing } from './parseListings';
import { CAMERA_FORMATS } from './sources/entriesIn';
import type { Findings } from './sources/entry';

function asActiveCheck({ line, id, fields }: Listing): Check {
  // The record needs a province even abroad; no warning depends on it.
  const province = fields.province ?? provinceAt(fields) ?? PROVINCES[0];
  const camera = newCamera(
    { ...fields, province, type: 'fixed' },
    { id: id ?? `line-${line}`, number: line, now: 0 },
  );
  return { ...camera, type: fields.type };
}

/** For replaying a drive: mobile checks and places abroad count as well. */
export function readCheckFile(path: string): Findings & { checks: Check[] } {
  const { admitted, ...findings } = readTextFile(
    path,
    text => parseListings(text, asActiveCheck),
    CAMERA_FORMATS,
  );
  return { checks: admitted, ...findings };
}
