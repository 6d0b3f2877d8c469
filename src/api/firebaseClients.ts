import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Persistence } from 'firebase/auth';
import {
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
} from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { FUNCTIONS_REGION } from '../../domain/contracts/callables';

export function openFirebase(
  options: FirebaseOptions,
  persistence: Persistence,
  appName?: string,
) {
  const app = initializeApp(options, appName);
  return {
    auth: initializeAuth(app, { persistence }),
    // The app has its own cache. The SDK would fetch, one by one, each document
    // that it remembers and that a later answer no longer holds.
    db: initializeFirestore(app, {
      localCache: memoryLocalCache({
        garbageCollector: memoryEagerGarbageCollector(),
      }),
    }),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}

export type FirebaseClients = ReturnType<typeof openFirebase>;
