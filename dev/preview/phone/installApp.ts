import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import { KEY_PREFIX } from 'redux-persist';
import { FORMAT_VERSION } from '../../../src/store/persisted';
import type { Accounts } from '../../../src/types/accounts.types';
import type { Installation } from './setup';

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
    await storage.setItem(`${KEY_PREFIX}preferences`, asPersisted(preferences));
  }
  if (user) {
    await accounts.signIn(user);
  }
}
