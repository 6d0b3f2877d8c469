import { stringify } from 'csv-stringify/sync';
import { namesakeFinder } from '../../domain/cameras/matchCameras';
import type { StoredCamera } from '../../domain/cameras/storedCamera';
import { guardText } from '../files/spreadsheetText';
import { CAMERA_LAYOUT } from './values/columns';

/** A name is only read for what it says about the other columns. */
const COLUMNS = Object.keys(CAMERA_LAYOUT.names).filter(
  each => each !== 'name',
);

/** A short whole number comes out of a spreadsheet as it went in. */
const guardId = (id: string) =>
  /^[1-9]\d{0,9}$/.test(id) ? id : guardText(id);

/** The cameras that are not retired, as CSV that imports back unchanged. */
export function cameraCsv(catalogue: StoredCamera[]) {
  const namesakes = namesakeFinder(catalogue);
  const uniqueId = ({ id, sourceId }: StoredCamera) =>
    sourceId && namesakes(sourceId).length === 1 ? sourceId : id;
  const rows = catalogue
    .filter(({ status }) => status !== 'removed')
    .map(camera => ({
      ...camera,
      id: guardId(uniqueId(camera)),
      direction: guardText(camera.direction),
      note: guardText(camera.note ?? ''),
    }));
  const csv = stringify(rows, {
    columns: COLUMNS,
    header: true,
    // Without the mark, Excel misreads accents.
    bom: true,
    // A Dutch spreadsheet would otherwise start a new cell at a semicolon.
    quoted_match: /[;\t\r]/,
  });
  return { csv, count: rows.length };
}
