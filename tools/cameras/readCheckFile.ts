import { completeFromRoads } from '../../domain/cameras/completeFromRoads';
import { CAMERA_FIELDS, valuesOf } from '../../domain/cameras/storedCamera';
import { newCamera } from '../../domain/checks/newCamera';
import { provinceAt } from '../../domain/places/provinceAt';
import { PROVINCES } from '../../domain/places/provinces';
import type { Check } from '../../domain/records/check';
import type { RoadNetwork } from '../../domain/roads/roads.types';
import type { MapFiles } from './mapFiles';
import { parseListings, type Listing } from './parseListings';
import { readListings } from './readListings';

function asActiveCheck(
  { entry, id, fields }: Listing,
  number: number,
  roads: RoadNetwork | null,
): Check {
  const { type } = fields;
  const isMobile = type === 'mobile';
  // The record needs a province even abroad; no warning depends on it.
  const province = fields.province ?? provinceAt(fields) ?? PROVINCES[0];
  const camera = completeFromRoads(
    { ...fields, province, type: isMobile ? 'fixed' : type },
    isMobile ? null : roads,
  );
  const check = newCamera(valuesOf(camera, CAMERA_FIELDS), {
    id: id ?? `line-${entry.line}`,
    number,
    now: 0,
  });
  return isMobile ? { ...check, type } : check;
}

/** For replaying a drive: mobile checks and places abroad count as well. */
export async function readCheckFile(path: string, files: MapFiles = {}) {
  const { admitted, ...file } = await readListings(path, files, readEntries =>
    parseListings(readEntries, { admit: listing => listing }),
  );
  const checks = admitted.map((listing, index) =>
    asActiveCheck(listing, index + 1, file.roads),
  );
  return { checks, ...file };
}
