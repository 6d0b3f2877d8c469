import { addressAt } from '../../../domain/addresses/addressAt';
import { hasOpenStatus } from '../../../domain/checks/liveness';
import { storedCameras } from '../../../server/cameras/catalogue';
import { migrate } from '../../../server/migrations/migrate';
import * as collections from '../../../server/store/collections';
import { corrections } from '../../../server/store/corrections';
import { db } from '../../../server/store/firebase';
import { readManifest } from '../../../server/store/packs';
import { roadsLoop } from '../../../src/runtime/sync/roadsLoop';
import { selectRoadNetwork } from '../../../src/store/slices/roadsSlice';
import { runHandler } from '../../emulator/runHandler';
import { createSignIn } from '../../emulator/testUsers';
import firestore from '../../formats/2/firestore.json';
import phone from '../../formats/2/phone.json';
import { north } from '../../support/road';
import {
  decoded,
  signInFor,
  sliceIn,
  storeChecksLater,
  withSample,
} from './sample';

const SLICES = ['preferences', 'outbox', 'session', 'keptReports'];
const SAMPLED_AT = sliceIn(phone, 'keptReports').places[0].tappedAt;

const cached = group =>
  JSON.parse(phone['checks:index'])
    .parts.filter(part => part.group === group)
    .flatMap(({ key }) => JSON.parse(phone[key]));

const { startApp, startFromStorage } = withSample({ firestore, phone });
beforeEach(() => migrate());

describe("the phone's storage at format version 2", () => {
  test('opens with every setting, action, check and road', async () => {
    const { app, disk } = await startFromStorage({ loops: [roadsLoop] });
    await app.until(selectRoadNetwork);
    const state = app.store.getState();

    expect(state).toMatchObject({
      ...Object.fromEntries(SLICES.map(name => [name, sliceIn(phone, name)])),
      checks: { mobile: cached('mobile'), cameras: cached('cameras') },
    });
    expect(
      addressAt(selectRoadNetwork(state), { ...north(1000), course: 0 }),
    ).toMatchObject({
      roadNumber: 'A2',
      direction: 'Amsterdam',
      hectometre: 69,
    });
    expect([...disk.keys()]).toEqual(Object.keys(phone));
  });

  test('has its waiting actions and its kept report sent', async () => {
    const user = await signInFor({ uid: sliceIn(phone, 'session').profile.id });
    const { actions } = sliceIn(phone, 'outbox');
    const { places } = sliceIn(phone, 'keptReports');
    const count = actions.length + places.length;
    await storeChecksLater(firestore, Date.now() - SAMPLED_AT);
    jest.spyOn(Date, 'now').mockReturnValue(SAMPLED_AT);
    const { app } = await startFromStorage({ user, foreground: false });
    const answers = () =>
      app.outcomes
        .map(({ event }) => event)
        .filter(event => event !== 'pending');
    await app.until(
      ({ outbox, keptReports }) =>
        outbox.actions.length + keptReports.places.length === 0,
    );

    expect(answers()).toEqual(Array(count).fill('accepted'));
  });
});

describe('Firestore at format version 2', () => {
  function referenceTo(path) {
    const [name, id, part, partId] = path.split('/');
    if (part) {
      return collections[`${part}Of`](id).doc(partId);
    }
    const single = Object.values(collections).find(each => each.path === path);
    const isCamera = name === 'checks' && firestore[path].type !== 'mobile';
    return (
      single ??
      (isCamera ? storedCameras : { ...collections, corrections }[name]).doc(id)
    );
  }

  test('opens on the server with every field of every document', async () => {
    for (const [path, fields] of Object.entries(firestore)) {
      const read = path.startsWith('packs/')
        ? await readManifest(db.doc(path).id)
        : (await referenceTo(path).get()).data();
      expect(read).toMatchObject(decoded(fields, Date.parse));
    }
  });

  test('has packs from which the app starts', async () => {
    const app = await startApp({ loops: [] });
    const stored = Object.entries(firestore)
      .filter(
        ([path, check]) => path.startsWith('checks/') && hasOpenStatus(check),
      )
      .map(([, check]) => check);
    const idsOf = checks => checks.map(({ id }) => id).sort();

    expect(idsOf((await app.backend.checks.pack('cameras')).checks)).toEqual(
      idsOf(stored.filter(({ type }) => type !== 'mobile')),
    );
    expect((await app.backend.checks.pack('mobile')).checks).toContainEqual(
      expect.objectContaining({ note: 'Grey van' }),
    );
  });

  test('carries on the ban of a deleted account', async () => {
    const returning = await createSignIn('banned@example.com');
    jest.spyOn(Date, 'now').mockReturnValue(SAMPLED_AT);

    expect(await runHandler(returning, 'openProfile', {})).toMatchObject({
      banReason: 'Abusive notes',
      trustScore: 30,
    });
  });
});
