import { Timestamp } from 'firebase-admin/firestore';
import type { Check } from '../../domain/records/check';
import { toDocument } from '../../server/store/documents';
import { db } from '../../server/store/firebase';
import { emulatorVariable } from '../../test/emulator/environment';

const BATCH_SIZE = 500;

/** Writes checks into the emulator with their own `updatedAt`, to stage a past. */
export async function storeStamped(checks: Check[]): Promise<void> {
  emulatorVariable('FIRESTORE_EMULATOR_HOST');
  for (let first = 0; first < checks.length; first += BATCH_SIZE) {
    const batch = db.batch();
    for (const check of checks.slice(first, first + BATCH_SIZE)) {
      batch.set(db.doc(`checks/${check.id}`), {
        ...toDocument(check),
        updatedAt: Timestamp.fromMillis(check.updatedAt),
      });
    }
    await batch.commit();
  }
}
