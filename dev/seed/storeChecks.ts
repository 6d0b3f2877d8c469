import { Timestamp } from 'firebase-admin/firestore';
import type { Check } from '../../domain/records/check';
import { hasUpdateCopy } from '../../domain/sync/checkChanges';
import { mobileCounter } from '../../server/store/collections';
import { toDocument } from '../../server/store/documents';
import { db } from '../../server/store/firebase';
import { emulatorVariable } from '../../test/emulator/environment';

const BATCH_SIZE = 500;

/** Later reports are numbered on from the seeded ones. */
async function continueNumbering(seeded: Check[]) {
  const newest = seeded
    .flatMap(({ numberDay: day, number: last }) => (day ? [{ day, last }] : []))
    .sort((a, b) => a.day.localeCompare(b.day) || a.last - b.last)
    .at(-1);
  if (newest) {
    await mobileCounter.set(newest);
  }
}

/** Writes checks straight into the emulator, and never anywhere else. */
async function write(seeded: Check[], documentOf: (check: Check) => object) {
  emulatorVariable('FIRESTORE_EMULATOR_HOST');
  for (let first = 0; first < seeded.length; first += BATCH_SIZE) {
    const batch = db.batch();
    for (const check of seeded.slice(first, first + BATCH_SIZE)) {
      batch.set(db.doc(`checks/${check.id}`), documentOf(check));
      if (hasUpdateCopy(check)) {
        batch.set(db.doc(`mobileUpdates/${check.id}`), documentOf(check));
      }
    }
    await batch.commit();
  }
}

export async function storeChecks(seeded: Check[]): Promise<void> {
  await write(seeded, toDocument);
  await continueNumbering(seeded);
}

/** Keeps each check's own `updatedAt`, to stage a past. */
export const storeStamped = (seeded: Check[]) =>
  write(seeded, check => ({
    ...toDocument(check),
    updatedAt: Timestamp.fromMillis(check.updatedAt),
  }));
