import { setTimeout as wait } from 'node:timers/promises';
import {
  CAMERA_TYPES,
  checkSchema,
  OPEN_STATUSES,
} from '../../domain/records/check';
import { plainRecord } from '../../domain/records/storedRecord';
import type { OpenGroup } from '../../domain/sync/cachedChecks';
import { encodeCheckPack, MANY_CHANGES } from '../../domain/sync/checkPack';
import { COMMIT_DELAY_MS, cursorOfReadAt } from '../../domain/sync/cursor';
import { coalesced } from './coalesced';
import { db } from './firebase';
import { publishPack, readManifest } from './packs';

// Without a converter, so that one malformed document stops no pack.
const GROUPS = {
  mobile: db.collection('checks').where('type', '==', 'mobile'),
  cameras: db.collection('checks').where('type', 'in', CAMERA_TYPES),
};

async function publishGroup(group: OpenGroup) {
  const { docs, readTime } = await GROUPS[group]
    .where('status', 'in', OPEN_STATUSES)
    .get();
  const checks = docs.flatMap(document => {
    const { data, error } = checkSchema.safeParse(plainRecord(document));
    if (error) {
      console.warn(`Skipped document ${document.id}`, error.message);
    }
    return data ?? [];
  });
  await publishPack(group, encodeCheckPack(checks), readTime.toMillis());
}

async function haveCamerasChanged() {
  const publishedAt = (await readManifest('cameras'))?.publishedAt ?? 0;
  const { empty } = await GROUPS.cameras
    .where('updatedAt', '>', new Date(cursorOfReadAt(publishedAt)))
    .limit(1)
    .get();
  return !empty;
}

/** Phones start from these two, and follow the delta from their time on. */
export async function publishCheckPacks(): Promise<void> {
  if (await haveCamerasChanged()) {
    await publishGroup('cameras');
  }
  await publishGroup('mobile');
}

/** Waits until the packs' cursor can pass the import, so that no delta repeats it. */
export async function publishAfterImport(written: number): Promise<void> {
  if (written >= MANY_CHANGES) {
    await wait(COMMIT_DELAY_MS);
    await publishCheckPacks();
  }
}

/** Never rejects: what it leaves undone, the schedule does within minutes. */
export const correctDigest = coalesced(() =>
  readManifest('mobile')
    .then(manifest => manifest && publishGroup('mobile'))
    .catch(error => console.warn('The digest was not corrected', error)),
);
