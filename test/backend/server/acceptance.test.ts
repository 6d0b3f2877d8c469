import { randomUUID } from 'node:crypto';
import {
  collection,
  doc,
  getDocsFromServer,
  query,
  Timestamp,
  updateDoc,
  where,
} from 'firebase/firestore';
import { plainRecord } from '../../../domain/records/storedRecord';
import { DAY_MS, HOUR_MS } from '../../../domain/time/durations';
import { votes } from '../../../server/store/collections';
import { db } from '../../../server/store/firebase';
import { clearEmulators } from '../../emulator/clearEmulators';
import { closeClients, openClient } from '../../emulator/clients';
import { createTestUser } from '../../emulator/testUsers';
import { ON_THE_A2 } from '../../support/checks';
import { allIn, north } from './harness';

// The server's side of the acceptance checks: the `firebase` client calls the
// built functions in the emulator, by the real clock.

beforeEach(clearEmulators);
afterEach(closeClients);
afterAll(() => db.terminate());

const aPhone = async (profile = {}) =>
  openClient(await createTestUser(profile));

const report = (phone, place = ON_THE_A2) =>
  phone.call('submitReport', {
    actionId: randomUUID(),
    ...place,
    direction: 'Eindhoven',
    roadNumber: 'A2',
  });

const vote = async (checkId, kind, metres) =>
  (await aPhone()).call('vote', {
    actionId: randomUUID(),
    checkId,
    kind,
    ...north(metres),
  });

const read = async ({ firestore }, name, ...filters) =>
  (
    await getDocsFromServer(query(collection(firestore, name), ...filters))
  ).docs.map(plainRecord);

const checksSeenSignedOut = async () =>
  read(
    await openClient(),
    'checks',
    where('updatedAt', '>', Timestamp.fromMillis(0)),
  );

test('2: a report on the A2 reaches a second device as number 1', async () => {
  const { checkId } = await report(await aPhone());
  expect(await checksSeenSignedOut()).toMatchObject([
    { id: checkId, number: 1, status: 'active', direction: 'Eindhoven' },
  ]);
});

test('3: a confirm from 2 km counts and sets the expiry to now + 3 h', async () => {
  const { checkId } = await report(await aPhone());
  const before = Date.now();
  await vote(checkId, 'confirm', 2000);

  const [check] = await checksSeenSignedOut();
  expect(check.confirmCount).toBe(1);
  expect(check.expiresAt).toBeGreaterThanOrEqual(before + 3 * HOUR_MS);
  expect(check.expiresAt).toBeLessThanOrEqual(Date.now() + 3 * HOUR_MS);
});

test('4: Gone from three users withdraws a check', async () => {
  const { checkId } = await report(await aPhone());
  for (const metres of [0, 100, 200]) {
    await vote(checkId, 'gone', metres);
  }
  expect(await checksSeenSignedOut()).toMatchObject([
    { status: 'withdrawn', goneCount: 3 },
  ]);
});

test('5: a confirm from 8 km is too far, and no vote is stored', async () => {
  const { checkId } = await report(await aPhone());
  await expect(vote(checkId, 'confirm', 8000)).rejects.toMatchObject({
    code: 'functions/failed-precondition',
    message: expect.stringContaining('Too far from this check'),
    details: { reason: 'tooFar' },
  });
  expect(await allIn(votes)).toEqual([]);
});

test('10: a banned user is told the reason and the end date', async () => {
  const ban = { bannedUntil: Date.now() + DAY_MS, banReason: 'False reports' };
  await expect(report(await aPhone(ban))).rejects.toMatchObject({
    code: 'functions/permission-denied',
    details: { reason: 'banned', ...ban },
  });
  expect(await checksSeenSignedOut()).toEqual([]);
});

test('11: a suggestion of 5 characters is refused, one of 20 is new in the inbox', async () => {
  const phone = await openClient();
  const send = text =>
    phone.call('sendSuggestion', {
      actionId: randomUUID(),
      category: 'idea',
      text,
    });

  await expect(send('Short')).rejects.toMatchObject({
    code: 'functions/invalid-argument',
    details: { field: 'text' },
  });
  await send('Twenty letters here.');
  expect(
    await read(await aPhone({ role: 'moderator' }), 'suggestions'),
  ).toMatchObject([{ text: 'Twenty letters here.', status: 'new' }]);
});

test('12: the sixth report within an hour is rejected', async () => {
  const phone = await aPhone();
  for (let sent = 1; sent <= 5; sent++) {
    await report(phone, north(sent * 1000));
  }
  await expect(report(phone)).rejects.toMatchObject({
    code: 'functions/resource-exhausted',
    message: expect.stringContaining('Report limit reached'),
    details: { reason: 'reportLimit' },
  });
  expect(await checksSeenSignedOut()).toHaveLength(5);
});

test('a name that its owner wrote directly can be looked up at once', async () => {
  const { auth, firestore } = await aPhone();
  await updateDoc(doc(firestore, 'users', auth.currentUser.uid), {
    displayName: 'Renamed Tester',
  });

  const moderator = await aPhone({ role: 'moderator' });
  expect(
    await moderator.call('lookUpUsers', { query: 'renamed t' }),
  ).toMatchObject({ users: [{ id: auth.currentUser.uid }] });
});
