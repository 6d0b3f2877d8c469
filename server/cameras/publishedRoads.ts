import { openRoadPack } from '../../domain/roads/openRoadPack';
import { readPack } from '../store/packs';

/** The roads that phones have; null before the first `roads import`. */
export async function readPublishedRoads() {
  const pack = await readPack('roads');
  return pack ? openRoadPack(pack) : null;
}
