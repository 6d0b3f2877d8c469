import { randomUUID } from 'node:crypto';
import { startHeadlessApp } from '../../../dev/automation/headlessApp';
import { createMemoryStorage } from '../../../dev/hardware/memoryStorage';
import { HOUR_MS, MINUTE_MS } from '../../../domain/time/durations';
import { publishChecks } from '../../../server';
import {
  checks,
  suggestions,
  users,
  votes,
} from '../../../server/store/collections';
import { db } from '../../../server/store/firebase';
import { outboxLoop } from '../../../src/runtime/outbox/outboxLoop';
import { phoneLoop } from '../../../src/runtime/phoneLoop';
import {
  selectOwnActions,
  selectUnsentCount,
} from '../../../src/store/selectors/outboxSelectors';
import { accountChanged } from '../../../src/store/slices/sessionSlice';
import {
  deleteAccount,
  rename,
  signOut,
  signUp,
} from '../../../src/store/thunks/accountThunks';
import { discardAction } from '../../../src/store/thunks/queueThunks';
import { castVote, queueReport } from '../../../src/store/thunks/spotterThunks';
import { queueSuggestion } from '../../../src/store/thunks/suggestionThunks';
import { resetEmulators } from '../../emulator/clearEmulators';
import { closeClients } from '../../emulator/clients';
import { createTestUser } from '../../emulator/testUsers';
import { aCamera, ON_THE_A2 } from '../../support/checks';

const REPORT = queueReport({ ...ON_THE_A2, direction: 'Eindhoven' });
const VOTE = castVote({
  check: aCamera(),
  kind: 'gone',
  tap: { position: ON_THE_A2 },
});

let user;
let apps;

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  await resetEmulators(() => checks.doc('camera').set(aCamera()));
  user = await createTestUser();
  apps = [];
});
afterEach(async () => {
  apps.forEach(app => app.stop());
  await closeClients();
  jest.restoreAllMocks();
});
afterAll(() => resetEmulators().then(() => db.terminate()));

async function start({ disk = new Map(), ...options } = {}) {
  const app = await startHeadlessApp({
    user,
    storage: createMemoryStorage(disk),
    ...options,
  });
  apps.push(app);
  return { ...app, disk };
}

const drained = app => app.until(state => selectUnsentCount(state) === 0);
const leftIn = app => selectOwnActions(app.store.getState());
const reports = async () =>
  (await checks.where('type', '==', 'mobile').get()).docs.map(found =>
    found.data(),
  );
const effects = async () =>
  (await users.doc(user.uid).get()).data().reportCount +
  (await votes.get()).size;

/** Lets the next call reach the server, and gives `instead` its answer's place. */
function replaceNextAnswer({ backend }, instead) {
  const { call } = backend;
  return jest
    .spyOn(backend, 'call')
    .mockImplementationOnce((...request) => call(...request).then(instead));
}

describe.each([
  ['a report', REPORT],
  ['a vote', VOTE],
])('%s takes effect once', (_name, action) => {
  test('when the answer is lost', async () => {
    const app = await start();
    const calls = replaceNextAnswer(app, () =>
      Promise.reject(new Error('No answer')),
    );
    await app.store.dispatch(action);
    await drained(app);

    expect(calls).toHaveBeenCalledTimes(2);
    expect(app.outcomes.at(-1).event).toBe('accepted');
    expect(await effects()).toBe(1);
  });

  test('when the app is killed before it is sent', async () => {
    const app = await start({ online: false });
    await app.store.dispatch(action);
    const restarted = await start({ disk: new Map(app.disk) });
    await drained(restarted);

    expect([await effects(), leftIn(restarted)]).toEqual([1, []]);
  });

  test('when the app is killed after the server wrote', async () => {
    const app = await start();
    const written = new Promise(resolve =>
      replaceNextAnswer(app, () => new Promise(() => resolve())),
    );
    await app.store.dispatch(action);
    await written;
    const restarted = await start({ disk: new Map(app.disk) });
    await drained(restarted);

    expect(restarted.outcomes).toHaveLength(1);

    expect([await effects(), leftIn(restarted)]).toEqual([1, []]);
  });
});

describe('Scenario 13: a report queued offline', () => {
  async function reconnectAfter(ms) {
    const tappedAt = Date.now() - ms;
    const app = await start({ online: false, foreground: false });
    const clock = jest.spyOn(Date, 'now').mockReturnValue(tappedAt);
    await app.store.dispatch(REPORT);
    clock.mockRestore();
    app.hardware.set({ online: true });
    await drained(app);
    return { app, tappedAt };
  }

  test('is published 2 h 59 later, at its own place and time', async () => {
    const { tappedAt } = await reconnectAfter(3 * HOUR_MS - MINUTE_MS);
    const [report] = await reports();
    expect(report).toMatchObject({ ...ON_THE_A2, status: 'active' });
    expect(Math.abs(report.reportedAt - tappedAt)).toBeLessThan(MINUTE_MS);
  });

  test('is not published 3 h 01 later, and the reporter sees why', async () => {
    const { app } = await reconnectAfter(3 * HOUR_MS + MINUTE_MS);
    expect(await reports()).toEqual([]);
    expect(leftIn(app)).toMatchObject([
      { state: 'refused', refusal: { reason: 'tooOld' } },
    ]);
  });
});

test('an action is not taken from another account, even before the app knows of the switch', async () => {
  const app = await start({
    online: false,
    loops: [phoneLoop, outboxLoop],
    user: undefined,
  });
  app.store.dispatch(accountChanged({ id: user.uid, email: user.email }));
  await app.store.dispatch(REPORT);
  await app.backend.accounts.signIn(await createTestUser());
  app.hardware.set({ online: true });
  await app.until(() => leftIn(app)[0]?.attempts !== 0);

  expect(await reports()).toEqual([]);
  expect(leftIn(app)).toMatchObject([{ state: 'queued' }]);
});

test("one's own vote shows at once, though the delta does not bring it", async () => {
  const app = await start();
  await app.until(state => state.checks.syncedAt);
  const [before] = app.store.getState().checks.cameras;
  await app.store.dispatch(VOTE);
  await app.until(state => state.checks.cameras[0] !== before);

  expect(app.store.getState().checks.cameras).toEqual([
    { ...before, goneCount: 1 },
  ]);
});

test('deleting the account drops what it had not sent', async () => {
  const app = await start({ online: false });
  await app.store.dispatch(REPORT);
  await app.store.dispatch(deleteAccount());

  expect(app.store.getState().outbox.actions).toEqual([]);
});

test('a report whose answer was lost is withdrawn when it is discarded, also offline', async () => {
  const app = await start();
  const written = new Promise(resolve =>
    replaceNextAnswer(app, () => new Promise(() => resolve())),
  );
  await app.store.dispatch(REPORT);
  await written;
  app.hardware.set({ online: false });
  await app.store.dispatch(discardAction(leftIn(app)[0].id));
  expect(await reports()).toMatchObject([{ status: 'active' }]);

  const restarted = await start({ disk: new Map(app.disk) });
  await restarted.until(state => state.outbox.discarded.length === 0);
  expect(await reports()).toMatchObject([{ status: 'withdrawn' }]);
});

test('a message written offline and signed out survives a restart, and stays anonymous', async () => {
  const app = await start({ online: false, user: undefined });
  await app.store.dispatch(
    queueSuggestion({ category: 'idea', text: 'Written in a tunnel' }),
  );
  await drained(await start({ disk: new Map(app.disk) }));

  expect(
    (await suggestions.get()).docs.map(found => found.data()),
  ).toMatchObject([{ text: 'Written in a tunnel', userId: null }]);
});

describe('a report carries the name', () => {
  test('that was typed at sign-up, even if it overtakes the profile', async () => {
    const app = await start({ user: undefined });
    const { call } = app.backend;
    jest
      .spyOn(app.backend, 'call')
      .mockImplementation((name, input) =>
        name === 'openProfile' ? new Promise(() => {}) : call(name, input),
      );
    await app.store.dispatch(
      signUp({
        email: 'eva@example.com',
        password: randomUUID(),
        displayName: 'Eva',
      }),
    );
    await app.until(state => state.session.account);
    await app.store.dispatch(REPORT);
    await drained(app);

    expect(await reports()).toMatchObject([{ reporterName: 'Eva' }]);
  });

  async function withReport() {
    const app = await start();
    await app.store.dispatch(REPORT);
    await drained(app);
    await app.until(state => state.session.profile);
    return app;
  }
  const renameIn = ({ store }) =>
    store.dispatch(rename(store.getState().session.profile, 'Eva'));

  test('that its reporter changed to just before the phone fell silent', async () => {
    const app = await withReport();
    jest.spyOn(app.backend, 'call').mockRejectedValue(new Error('No signal'));
    await renameIn(app);
    await app.store.dispatch(signOut());
    await publishChecks.run({});

    expect(await reports()).toMatchObject([{ reporterName: 'Eva' }]);
    expect((await users.doc(user.uid).get()).data().isRenamed).toBe(false);
  });

  test('that its reporter has changed to', async () => {
    const app = await withReport();
    await renameIn(app);
    await app.until(state => !state.session.chosenName);

    expect(await reports()).toMatchObject([{ reporterName: 'Eva' }]);
  });
});

test.each([
  ['signs out', signOut],
  ['deletes the account', deleteAccount],
])('the recent roads are forgotten when their user %s', async (_, leave) => {
  const app = await start({ online: false });
  const recentRoads = () => app.store.getState().preferences.recentRoads;
  await app.store.dispatch(queueReport({ ...ON_THE_A2, roadNumber: 'A2' }));
  expect(recentRoads()).toEqual(['A2']);
  await app.store.dispatch(leave());
  await app.until(state => !state.session.account);
  expect(recentRoads()).toEqual([]);
});
