import { randomUUID } from 'node:crypto';
import { deleteApp, getApps, initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  getAuth,
  signInWithEmailAndPassword,
} from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import {
  connectFunctionsEmulator,
  getFunctions,
  httpsCallable,
} from 'firebase/functions';
import {
  FUNCTIONS_REGION,
  type CallAnswer,
  type CallInput,
  type CallName,
} from '../../domain/contracts/callables';
import { emulatorVariable } from './environment';
import type { TestUser } from './testUsers';

function hostAndPort(address: string): [string, number] {
  const { hostname, port } = new URL(`http://${address}`);
  return [hostname, Number(port)];
}

function connectedServices() {
  const app = initializeApp(
    { projectId: emulatorVariable('GCLOUD_PROJECT'), apiKey: 'emulator' },
    randomUUID(),
  );
  const auth = getAuth(app);
  const firestore = getFirestore(app);
  const functions = getFunctions(app, FUNCTIONS_REGION);
  connectAuthEmulator(
    auth,
    `http://${emulatorVariable('FIREBASE_AUTH_EMULATOR_HOST')}`,
    { disableWarnings: true },
  );
  connectFirestoreEmulator(
    firestore,
    ...hostAndPort(emulatorVariable('FIRESTORE_EMULATOR_HOST')),
  );
  connectFunctionsEmulator(
    functions,
    ...hostAndPort(emulatorVariable('FUNCTIONS_EMULATOR_HOST')),
  );
  return { auth, firestore, functions };
}

/** The `firebase` client as one phone has it, signed in if a user is given. */
export async function openClient(user?: TestUser) {
  const services = connectedServices();
  if (user) {
    await signInWithEmailAndPassword(services.auth, user.email, user.password);
  }
  const call = async <Name extends CallName>(
    name: Name,
    payload: CallInput<Name>,
  ) => {
    const { data } = await httpsCallable(services.functions, name)(payload);
    return data as CallAnswer<Name>;
  };
  return { ...services, call };
}

/** Open clients keep the process alive. */
export const closeClients = () => Promise.all(getApps().map(deleteApp));
