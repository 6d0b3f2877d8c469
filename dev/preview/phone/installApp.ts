import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import { KEY_PREFIX } from 'redux-persist';
import { FORMAT_VERSION } from '../../../src/store/persistence/persisted';
import type { Accounts } from '../../../src/types/accounts.types';
import type { Installation } from './setup';

const PREFERENCES_KEY = `${KEY_PREFIX}preferences`;

/** redux-persist encodes each field, and then the whole. */
const asPersisted = (fields: object) =>
  JSON.stringify(
    Object.fromEntries(
      Object.entries({ ...fields, _persist: { version: FORMAT_VERSION } }).map(
        ([field, value]) => [field, JSON.stringify(value)],
      ),
    ),
  );

export async function installApp(
  { preferences, user }: Installation,
  storage: AsyncStorage,
  accounts: Accounts,
) {
  await storage.clear();
  if (preferences) {
    await storage.setItem(PREFERENCES_KEY, asPersisted(preferences));
  }
  if (user) {
    await accounts.signIn(user);
  }
}

export async function isWelcomeFinished(storage: AsyncStorage) {
  const stored = await storage.getItem(PREFERENCES_KEY);
  return stored !== null && JSON.parse(stored).welcomeFinished === 'true';
}
