import { stringify } from 'csv-stringify/sync';
import { indexSources, sourcesOf } from '../../domain/cameras/cameraSources';
import type { StoredCamera } from '../../domain/cameras/storedCamera';
import { guardText } from '../files/spreadsheetText';
import { exportKey } from './exportKey';
import { TABLE_FIELDS } from './values/columns';

/** A short whole number comes out of a spreadsheet as it went in. */
const guardId = (id: string) =>
  /^[1-9]\d{0,9}$/.test(id) ? id : guardText(id);

/** The cameras that are not retired, as CSV that imports back unchanged. */
export function cameraCsv(catalogue: StoredCamera[]) {
  const { withId } = indexSources(catalogue.flatMap(sourcesOf));
  const uniqueId = ({ id, sourceId }: StoredCamera) =>
    sourceId && withId(sourceId).length === 1 ? sourceId : id;
  const updatedAt = catalogue.reduce(
    (latest, camera) => Math.max(latest, camera.updatedAt),
    0,
  );
  const rows = catalogue
    .filter(({ status }) => status !== 'removed')
    .map(camera => {
      const id = uniqueId(camera);
      return {
        ...camera,
        id: guardId(id),
        direction: guardText(camera.direction),
        street: guardText(camera.street ?? ''),
        note: guardText(camera.note ?? ''),
        exportKey: exportKey(camera, id, updatedAt),
      };
    });
  const csv = stringify(rows, {
    columns: ['id', ...TABLE_FIELDS, 'exportKey'],
    header: true,
    // Without the mark, Excel misreads accents.
    bom: true,
    // A Dutch spreadsheet would otherwise start a new cell at a semicolon.
    quoted_match: /[;\t\r]/,
  });
  return { csv, count: rows.length };
}
