import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';
import { checkSchema, type Check } from '../records/check';
import type { StoredDocument } from '../records/storedRecord';

/** From this many changed cameras on, their pack is the cheaper way to get them. */
export const MANY_CHANGES = 25;

type Columns = Record<string, unknown[][]> & { id: [string][] };

/** A bare value would not do, as JSON turns a missing one into null. */
const cellOf = (value: unknown) => (value === undefined ? [] : [value]);

/** Deflated JSON with a column for each field, which packs far tighter than rows. */
export function encodeCheckPack(checks: readonly Check[]): Uint8Array {
  const columns = checkSchema
    .keyof()
    .options.map(field => [field, checks.map(check => cellOf(check[field]))]);
  return deflateSync(strToU8(JSON.stringify(Object.fromEntries(columns))));
}

/** Unchecked, like the documents that a query gives. */
export function decodeCheckPack(bytes: Uint8Array): StoredDocument[] {
  const columns: Columns = JSON.parse(strFromU8(inflateSync(bytes)));
  const fields = Object.entries(columns);
  return columns.id.map(([id], row) => ({
    id,
    data: () =>
      Object.fromEntries(
        fields.map(([field, cells]) => [field, cells[row]?.[0]]),
      ),
  }));
}
