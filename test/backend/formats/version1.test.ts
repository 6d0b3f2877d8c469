import { isClosedReport } from '../../../domain/checks/words';
import { storedCameras } from '../../../server/cameras/catalogue';
import { readCheck } from '../../../server/checks/storedCheck';
import { migrate } from '../../../server/migrations/migrate';
import * as collections from '../../../server/store/collections';
import { db } from '../../../server/store/firebase';
import { withKey } from '../../../server/store/hashedId';
import { sessionLoop } from '../../../src/runtime/sessionLoop';
import { selectUnsentCount } from '../../../src/store/selectors/outboxSelectors';
import { runHandler } from '../../emulator/runHandler';
import { createSignIn } from '../../emulator/testUsers';
import firestore from '../../formats/1/firestore.json';
import phone from '../../formats/1/phone.json';
import { aCamera } from '../../support/checks';
import { decoded, signInFor, sliceIn, withSample } from './sample';

const byId = records => [...records].sort((a, b) => (a.id < b.id ? -1 : 1));

const recordAt = path => ({
  id: db.doc(path).id,
  ...decoded(firestore[path], Date.parse),
});

const recordsIn = collection =>
  byId(
    Object.keys(firestore)
      .filter(path => db.doc(path).parent.path === collection)
      .map(recordAt),
  );

const slice = name => sliceIn(phone, name);

const OWNER_ID = slice('session').profile.id;
const MODERATOR = {
  uid: recordsIn('users').find(({ role }) => role === 'moderator').id,
  moderator: true,
};

const { startApp, startFromStorage } = withSample({ firestore, phone });

describe("the phone's storage at format version 1", () => {
  test('opens with every setting, action and check', async () => {
    const { app, disk } = await startFromStorage({ loops: [] });

    expect(app.store.getState()).toMatchObject({
      preferences: slice('preferences'),
      outbox: slice('outbox'),
      session: slice('session'),
      checks: {
        mobile: JSON.parse(phone['checks:mobile:0']),
        cameras: JSON.parse(phone['checks:cameras:0']),
        cursor: JSON.parse(phone['checks:index']).cursor,
      },
    });
    expect([...disk.keys()]).toEqual(Object.keys(phone));
  });

  test('has its waiting actions sent', async () => {
    const user = await signInFor({ uid: OWNER_ID });
    const { actions, receipts } = slice('outbox');
    jest.spyOn(Date, 'now').mockReturnValue(actions.at(-1).dueAt);
    const { app } = await startFromStorage({ user, foreground: false });
    await app.until(state => selectUnsentCount(state) === 1);

    const { outbox } = app.store.getState();
    expect(outbox.actions.map(({ state }) => state)).toEqual([
      'refused',
      'failed',
    ]);
    expect(outbox.receipts).toHaveLength(receipts.length + 3);
  });
});

describe('Firestore at format version 1, once migrated,', () => {
  beforeEach(() => migrate());

  async function asTheServerReads(path) {
    const [name, id, part, partId] = path.split('/');
    if (part) {
      return collections[`${part}Of`](id).doc(partId);
    }
    if (name === 'counters') {
      return id === 'mobile'
        ? collections.mobileCounter
        : collections.cameraCounter;
    }
    if (name === 'keptBans') {
      return collections.formerAccounts.doc(await withKey(id));
    }
    const isCamera = name === 'checks' && firestore[path].type !== 'mobile';
    return (isCamera ? storedCameras : collections[name]).doc(id);
  }

  test('opens on the server with every field of every document', async () => {
    for (const [path, fields] of Object.entries(firestore)) {
      const read = isClosedReport(fields)
        ? (await readCheck(fields.id)).check
        : (await (await asTheServerReads(path)).get()).data();
      expect(read).toMatchObject(decoded(fields, Date.parse));
    }
  });

  test('opens in the app with nothing skipped', async () => {
    const app = await startApp({
      user: await signInFor(MODERATOR),
      loops: [sessionLoop],
    });
    const { moderation, reportHistory } = app.backend;
    const lists = {
      checks: await Promise.all(
        recordsIn('checks').map(({ id }) => moderation.check(id)),
      ),
      users: (await moderation.users('newest', null)).entries,
      suggestions: (await moderation.suggestions({}, null)).entries,
      auditEvents: (await moderation.auditEvents(null)).entries,
    };

    for (const [collection, entries] of Object.entries(lists)) {
      const shown = byId(entries);
      // Each also has fields of its own: the server's, and later formats' defaults.
      const stored = recordsIn(collection).map((record, index) => ({
        ...shown[index],
        ...record,
      }));
      expect(stored).toMatchObject(shown);
    }
    expect(await reportHistory(OWNER_ID, 20)).toMatchObject([
      { check: { direction: 'Den Bosch' } },
    ]);
  });

  test('carries on its numbering, and the ban of a deleted account', async () => {
    await signInFor(MODERATOR);
    const returning = await createSignIn('banned@example.com');

    expect(
      await runHandler(MODERATOR, 'saveCamera', { camera: aCamera() }),
    ).toMatchObject({ number: 5 });
    expect(await runHandler(returning, 'openProfile', {})).toMatchObject({
      banReason: 'Abusive notes',
    });
  });
});
