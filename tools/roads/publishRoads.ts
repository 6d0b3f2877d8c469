import { openRoadPack } from '../../domain/roads/openRoadPack';
import type { RoadNetwork } from '../../domain/roads/roads.types';
import { publishPack, readPack } from '../../server/store/packs';
import { summariseRoads } from './summary';

/** A country does not lose more of its roads than this between two downloads. */
const LEAST_SHARE_KEPT = 0.8;

/** Refuses a province's file in place of the country's, unless that is meant. */
export async function publishRoads(
  roads: RoadNetwork,
  { allowSmaller }: { allowSmaller: boolean },
) {
  const published = allowSmaller ? undefined : await readPack('roads');
  if (published) {
    const { km, postedKm } = summariseRoads(roads);
    const { km: publishedKm, postedKm: publishedPostedKm } = summariseRoads(
      openRoadPack(published),
    );
    if (km < publishedKm * LEAST_SHARE_KEPT) {
      throw new Error(
        `The file has ${km} km of road, and the published map ${publishedKm} km. Nothing was written. If the smaller map is meant, add --allow-smaller.`,
      );
    }
    if (postedKm === 0 && publishedPostedKm > 0) {
      throw new Error(
        'The published map has hectometres, and this one has none. Nothing was written. Add --hectometres FILE, or --allow-smaller to drop them.',
      );
    }
  }
  return publishPack('roads', roads.bytes);
}
