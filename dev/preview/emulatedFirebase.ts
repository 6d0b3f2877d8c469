import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { openFirebase } from '../../src/api/firebaseClients';

export interface EmulatorAddresses {
  projectId: string;
  host: string;
  ports: { auth: number; firestore: number; functions: number };
}

export function openEmulatedFirebase(
  { projectId, host, ports }: EmulatorAddresses,
  persistence: Persistence,
  appName?: string,
) {
  const clients = openFirebase(
    { projectId, apiKey: 'emulator' },
    persistence,
    appName,
  );
  connectAuthEmulator(clients.auth, `http://${host}:${ports.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(clients.db, host, ports.firestore);
  connectFunctionsEmulator(clients.functions, host, ports.functions);
  return clients;
}
