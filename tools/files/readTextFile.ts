import { readFileSync, statSync } from 'node:fs';
import { extname } from 'node:path';
import { FileError, FormatError } from './fileError';

const MAX_FILE_MB = 50;

const SPREADSHEET = 'a spreadsheet; save it as "CSV UTF-8"';
const ARCHIVE = 'an archive; unpack it first';

/** Formats that users bring and that are not text, by their extension. */
const BINARY_FORMATS = new Map([
  ['.ov2', 'TomTom’s binary OV2 format; GPSBabel converts it to GPX'],
  ['.gpi', 'Garmin’s binary GPI format; GPSBabel converts it to GPX'],
  ['.kmz', 'zipped KML; unzip it, and give the doc.kml inside'],
  ['.shp', 'a shapefile; QGIS converts it'],
  ['.gpkg', 'a GeoPackage; QGIS converts it'],
  ['.xlsx', SPREADSHEET],
  ['.ods', SPREADSHEET],
  ['.zip', ARCHIVE],
  ['.gz', ARCHIVE],
  ['.bz2', ARCHIVE],
]);

function textOf(path: string): string {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats || stats.isDirectory()) {
    throw new FileError('there is no such file');
  }
  if (stats.size > MAX_FILE_MB * 1e6) {
    throw new FileError(`the file is larger than ${MAX_FILE_MB} MB`);
  }
  const bytes = readFileSync(path);
  const format = BINARY_FORMATS.get(extname(path).toLowerCase());
  if (format && bytes.includes(0)) {
    throw new FormatError(`this is ${format}`);
  }
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new FormatError(
      'the file is not UTF-8 text (in a spreadsheet, save it as "CSV UTF-8")',
    );
  }
}

/** Parses a file, naming it in any error. `formats` tells what `parse` takes. */
export function readTextFile<Parsed>(
  path: string,
  parse: (text: string) => Parsed,
  formats = '',
): Parsed {
  try {
    const text = textOf(path);
    if (!/\S/.test(text)) {
      throw new FormatError('the file is empty');
    }
    return parse(text);
  } catch (error) {
    if (error instanceof FileError) {
      const advice =
        error instanceof FormatError && formats ? `. ${formats}` : '';
      throw new FileError(`${path}: ${error.message}${advice}`);
    }
    throw error;
  }
}
