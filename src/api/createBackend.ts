import { disableNetwork, enableNetwork } from 'firebase/firestore';
import type { Backend } from '../types/backend.types';
import { createAccounts } from './accounts';
import { callServer } from './callables';
import { createCheckFeed } from './checkFeed';
import type { FirebaseClients } from './firebaseClients';
import { createModerationReads } from './moderationReads';
import { createPackSource } from './packSource';
import { readReportHistory } from './reportHistory';

export function createBackend(clients: FirebaseClients): Backend {
  const { db, functions } = clients;
  return {
    call: (name, input) => callServer(functions, name, input),
    // Async, so that a fault in the SDK cannot break the fix that led here.
    setOnline: async online =>
      online ? enableNetwork(db) : disableNetwork(db),
    checks: createCheckFeed(db),
    packs: createPackSource(db),
    accounts: createAccounts(clients),
    moderation: createModerationReads(db),
    reportHistory: (userId, count) => readReportHistory(db, userId, count),
  };
}
