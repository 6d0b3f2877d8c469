import type { ImportedCamera } from '../../domain/records/camera';
import { importAsOperator } from '../../server/cameras/importCameras';
import { checks } from '../../server/store/collections';
import { seedCommunity } from './seedCommunity';
import { createTestLogins } from './testLogins';

/** Fills the emulators with test logins, and these cameras or a made-up set. */
export async function seedDemo(cameras?: ImportedCamera[]) {
  const now = Date.now();
  const logins = await createTestLogins(now);
  await (cameras ? importAsOperator(cameras) : seedCommunity(logins, now));
  const stored = await checks.get();
  return {
    logins: Object.values(logins).flat(),
    checks: stored.docs.map(document => document.data()),
  };
}
