import type { ImportedCamera } from '../../domain/records/camera';
import type { RoadNetwork } from '../../domain/roads/roads.types';
import { importAsOperator } from '../../server/cameras/importCameras';
import { checks } from '../../server/store/collections';
import { publishPack } from '../../server/store/packs';
import { seedCommunity } from './seedCommunity';
import { createTestLogins } from './testLogins';

/** Fills the emulators with test logins, roads, and these cameras or a made-up set. */
export async function seedDemo(
  roads: RoadNetwork | null,
  cameras?: ImportedCamera[],
) {
  const now = Date.now();
  const logins = await createTestLogins(now);
  await (cameras ? importAsOperator(cameras) : seedCommunity(logins, now));
  if (roads) {
    await publishPack('roads', roads.bytes);
  }
  const stored = await checks.get();
  return {
    logins: Object.values(logins).flat(),
    checks: stored.docs.map(document => document.data()),
  };
}
