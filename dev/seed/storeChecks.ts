import type { Check } from '../../domain/records/check';
import { checks, mobileCounter } from '../../server/store/collections';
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
export async function storeChecks(seeded: Check[]): Promise<void> {
  emulatorVariable('FIRESTORE_EMULATOR_HOST');
  for (let first = 0; first < seeded.length; first += BATCH_SIZE) {
    const batch = db.batch();
    for (const check of seeded.slice(first, first + BATCH_SIZE)) {
      batch.set(checks.doc(check.id), check);
    }
    await batch.commit();
  }
  await continueNumbering(seeded);
}
