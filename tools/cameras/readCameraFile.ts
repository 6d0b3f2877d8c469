import { completeFromRoads } from '../../domain/cameras/completeFromRoads';
import {
  basedOn,
  basisOf,
  type ListedCamera,
} from '../../domain/cameras/listedCamera';
import type { ImportSource } from '../../domain/cameras/planImport';
import { provinceOfCamera } from '../../domain/cameras/provinceOfCamera';
import { roadsUnder } from '../../domain/cameras/roadUnderCamera';
import { isOsmId, placeId } from '../../domain/cameras/sourceIds';
import { CAMERA_FIELDS } from '../../domain/cameras/storedCamera';
import { provinceAt } from '../../domain/places/provinceAt';
import { importedCameraSchema } from '../../domain/records/camera';
import type { RoadNetwork } from '../../domain/roads/roads.types';
import { readExportKey } from './exportKey';
import type { MapFiles } from './mapFiles';
import { parseListings, type EntryReader, type Listing } from './parseListings';
import { readListings } from './readListings';
import { entriesIn } from './sources/entriesIn';
import type { Entry, Findings } from './sources/entry';
import { TABLE_FIELDS } from './values/columns';
import { UnusableEntry } from './values/essentials';
import { mayBeTypo, ROUTINE_SKIPS } from './values/routineSkips';

export interface CameraFile extends Findings, ImportSource {
  /** The roads from which the cameras were completed. */
  roads: RoadNetwork | null;
}

/**
 * A changed cell of an export is a correction. So is whatever a table says of
 * one of OpenStreetMap's cameras.
 */
function withCorrections(camera: ListedCamera, entry: Entry): ListedCamera {
  const key = readExportKey(camera, entry.cells.exportKey);
  if (key) {
    const bases = {
      ...basedOn('absent', CAMERA_FIELDS),
      ...basedOn(
        'corrected',
        TABLE_FIELDS.filter(
          field => basisOf(camera, field) !== 'absent' && key.isChanged(field),
        ),
      ),
    };
    return { ...camera, bases, exported: key.exported };
  }
  if (entry.isTableRow && isOsmId(camera.sourceId)) {
    const given = TABLE_FIELDS.filter(
      field => basisOf(camera, field) === 'given',
    );
    const bases = { ...camera.bases, ...basedOn('corrected', given) };
    return { ...camera, bases };
  }
  return camera;
}

function asCamera({ entry, id, fields }: Listing): ListedCamera {
  const { type } = fields;
  if (type === 'mobile') {
    throw new UnusableEntry(ROUTINE_SKIPS.mobile);
  }
  const province = provinceOfCamera(fields);
  if (!province) {
    throw new UnusableEntry(ROUTINE_SKIPS.abroad);
  }
  const camera = { ...fields, type, province: fields.province ?? province };
  const sourceId = id ?? placeId(camera);
  if (!importedCameraSchema.shape.sourceId.safeParse(sourceId).success) {
    throw new UnusableEntry('its id is too long');
  }
  return withCorrections({ sourceId, ...camera }, entry);
}

function camerasIn(readEntries: EntryReader): CameraFile {
  const linesById = new Map<string, number>();
  const { admitted, ...findings } = parseListings(readEntries, {
    isAbroad: place => !provinceAt(place),
    admit(listing) {
      const camera = asCamera(listing);
      const firstLine = linesById.get(camera.sourceId);
      if (firstLine !== undefined) {
        const shared = listing.id ? 'id' : 'place';
        throw new UnusableEntry(
          `duplicate: line ${firstLine} has this ${shared}`,
        );
      }
      linesById.set(camera.sourceId, listing.entry.line);
      return camera;
    },
  });
  const unreadRows = findings.skipped.filter(({ reason }) => mayBeTypo(reason));
  return { cameras: admitted, ...findings, unreadRows, roads: null };
}

export const parseCameras = (text: string) =>
  camerasIn(findings => entriesIn(text, findings));

export const withRoads = (
  file: CameraFile,
  roads: RoadNetwork | null,
): CameraFile => ({
  ...file,
  roads,
  cameras: file.cameras.map(camera => completeFromRoads(camera, roads)),
});

/** Those give the hectometres, and all else where the file has no road of its own. */
export const withPublishedRoads = (
  file: CameraFile,
  published: RoadNetwork | null,
): CameraFile => ({
  ...file,
  cameras: file.cameras.map(camera => {
    const completed = completeFromRoads(camera, published);
    return file.roads && roadsUnder(file.roads, camera).length > 0
      ? { ...camera, hectometre: completed.hectometre }
      : completed;
  }),
});

/** What an import of this file would hold. */
export async function readCameraFile(path: string, files: MapFiles = {}) {
  const file = await readListings(path, files, camerasIn);
  return withRoads(file, file.roads);
}
