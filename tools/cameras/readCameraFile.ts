import { provinceOfCamera } from '../../domain/cameras/provinceOfCamera';
import { placeId } from '../../domain/cameras/sourceIds';
import {
  importedCameraSchema,
  type ImportedCamera,
} from '../../domain/records/camera';
import { readTextFile } from '../files/readTextFile';
import { parseListings, type Listing } from './parseListings';
import { CAMERA_FORMATS } from './sources/entriesIn';
import type { Findings } from './sources/entry';
import { UnusableEntry } from './values/essentials';

export interface CameraFile extends Findings {
  cameras: ImportedCamera[];
}

function asCamera({ id, fields }: Listing): ImportedCamera {
  const { type } = fields;
  if (type === 'mobile') {
    throw new UnusableEntry('mobile checks are reported, not imported');
  }
  const province = provinceOfCamera(fields);
  if (!province) {
    throw new UnusableEntry('this place is outside the Netherlands');
  }
  const camera = { ...fields, type, province: fields.province ?? province };
  const sourceId = id ?? placeId(camera);
  if (!importedCameraSchema.shape.sourceId.safeParse(sourceId).success) {
    throw new UnusableEntry('its id is too long');
  }
  return { sourceId, ...camera };
}

export function parseCameras(text: string): CameraFile {
  const linesById = new Map<string, number>();
  const { admitted, ...findings } = parseListings(text, listing => {
    const camera = asCamera(listing);
    const firstLine = linesById.get(camera.sourceId);
    if (firstLine) {
      const shared = listing.id ? 'id' : 'place';
      throw new UnusableEntry(
        `duplicate: line ${firstLine} has this ${shared}`,
      );
    }
    linesById.set(camera.sourceId, listing.line);
    return camera;
  });
  return { cameras: admitted, ...findings };
}

/** What an import of this file would hold. */
export const readCameraFile = (path: string): CameraFile =>
  readTextFile(path, parseCameras, CAMERA_FORMATS);
