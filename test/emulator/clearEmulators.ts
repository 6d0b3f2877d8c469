import { backOff } from 'exponential-backoff';
import { emulatorVariable } from './environment';

async function wipe(host: string, resource: string): Promise<void> {
  const project = emulatorVariable('GCLOUD_PROJECT');
  const response = await fetch(
    `http://${host}/emulator/v1/projects/${project}/${resource}`,
    // A kept connection goes stale while a test waits for a command.
    { method: 'DELETE', headers: { Connection: 'close' } },
  );
  if (!response.ok) {
    throw new Error(`Could not clear ${resource}: ${await response.text()}`);
  }
}

/** Removes every document and every sign-in. */
export async function clearEmulators(): Promise<void> {
  await Promise.all([
    wipe(emulatorVariable('FIREBASE_AUTH_EMULATOR_HOST'), 'accounts'),
    wipe(
      emulatorVariable('FIRESTORE_EMULATOR_HOST'),
      'databases/(default)/documents',
    ),
  ]);
}

/** Tries again, as the emulator fails a write while a listener is leaving. */
export const resetEmulators = (seed?: () => Promise<unknown>) =>
  backOff(() => clearEmulators().then(seed), { numOfAttempts: 6 });
