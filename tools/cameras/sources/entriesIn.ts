import { z } from 'zod';
import { shown } from '../../files/cells';
import { FileError, FormatError } from '../../files/fileError';
import { parseJson } from '../../files/json';
import { isXml } from '../../files/xml';
import type { Entry, Findings } from './entry';
import { geoJsonEntries } from './geoJson';
import { osmEntries } from './osmEntries';
import { overpassData } from './overpass';
import { tableEntries } from './tableEntries';
import { xmlFeatures } from './xmlFeatures';

export const CAMERA_FORMATS =
  'Cameras are read from OpenStreetMap (.osm.pbf, Overpass JSON or GeoJSON), from CSV or TSV with ' +
  'an English or Dutch header, from satnav lists (longitude, latitude, name@80; iGO), and from GPX and KML.';

const documentSchema = z
  .object({
    elements: z.unknown().array(),
    features: z.unknown().array(),
    remark: z.string(),
    type: z.string(),
  })
  .partial()
  .catch({});

function jsonEntries(text: string, findings: Findings): Entry[] {
  const json = parseJson(text);
  const { elements, features, remark, type } = documentSchema.parse(json.value);
  const located = (list: string, values: unknown[]) =>
    values.map((value, index) => ({ value, line: json.lineOf(list, index) }));

  if (remark?.includes('error')) {
    throw new FileError(`Overpass cut this export short: ${shown(remark)}`);
  }
  if (elements) {
    const data = overpassData(located('elements', elements), findings);
    return osmEntries(data, findings);
  }
  if (features || type === 'Feature') {
    const items = located('features', features ?? [json.value]);
    return geoJsonEntries(items, findings);
  }
  throw new FormatError('this JSON has no list of "elements" or "features"');
}

/** The content decides the format, whatever the file is called. */
export function entriesIn(text: string, findings: Findings): Entry[] {
  if (isXml(text)) {
    return geoJsonEntries(xmlFeatures(text), findings);
  }
  return /^\s*(\{|\[\s*[[\]{])/.test(text)
    ? jsonEntries(text, findings)
    : tableEntries(text, findings);
}
