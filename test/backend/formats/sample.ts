import { randomUUID } from 'node:crypto';
import { startHeadlessApp } from '../../../dev/automation/headlessApp';
import { createMemoryStorage } from '../../../dev/hardware/memoryStorage';
import { auth, db } from '../../../server/store/firebase';
import { resetEmulators } from '../../emulator/clearEmulators';
import { closeClients } from '../../emulator/clients';

const mapValues = (object, change) =>
  Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, change(value)]),
  );

/** A sample spells out what JSON has no type for. */
export const decoded = (fields, readTime) =>
  JSON.parse(JSON.stringify(fields), (_key, value) => {
    if (value?.timestamp) {
      return readTime(value.timestamp);
    }
    return value?.base64 === undefined
      ? value
      : Buffer.from(value.base64, 'base64');
  });

export const storeDocuments = firestore =>
  Promise.all(
    Object.entries(firestore).map(([path, fields]) =>
      db.doc(path).set(decoded(fields, time => new Date(time))),
    ),
  );

/** For the Functions emulator, by whose clock they have long expired. */
export const storeChecksLater = (firestore, laterMs) =>
  Promise.all(
    Object.entries(firestore)
      .filter(([path]) => path.startsWith('checks/'))
      .map(([path, fields]) =>
        db
          .doc(path)
          .update(
            decoded(fields, time => new Date(Date.parse(time) + laterMs)),
          ),
      ),
  );

export function sliceIn(phone, name) {
  const slice = mapValues(JSON.parse(phone[`persist:${name}`]), JSON.parse);
  // redux-persist's own field, which holds the version.
  delete slice._persist;
  return slice;
}

export async function signInFor({ uid, ...claims }) {
  const user = { email: `${uid}@example.com`, password: randomUUID() };
  await auth.createUser({ uid, ...user });
  await auth.setCustomUserClaims(uid, claims);
  return user;
}

/** Each test gets the sample's Firestore, and has the app that it starts stopped. */
export function withSample({ firestore, phone }) {
  let app;
  beforeEach(() => resetEmulators(() => storeDocuments(firestore)));
  afterEach(async () => {
    jest.restoreAllMocks();
    app?.stop();
    app = undefined;
    await closeClients();
  });
  afterAll(() => resetEmulators().then(() => db.terminate()));

  async function startApp(options) {
    app = await startHeadlessApp(options);
    return app;
  }

  async function startFromStorage(options) {
    const disk = new Map(Object.entries(phone));
    const storage = createMemoryStorage(disk);
    return { app: await startApp({ storage, ...options }), disk };
  }

  return { startApp, startFromStorage };
}
