import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { migrate } from '../../../server/migrations/migrate';
import {
  checks,
  closedChecks,
  reportsOf,
  votes,
} from '../../../server/store/collections';
import firestore from '../../formats/1/firestore.json';
import { aCamera, aMobileCheck, MORNING } from '../../support/checks';
import {
  allIn,
  aSpotter,
  checkOf,
  everything,
  gone,
  outcome,
  privateCopyOf,
  spotters,
  store,
  times,
  withEmptyBackend,
} from '../server/harness';
import { storeDocuments } from './sample';

withEmptyBackend();

const closedReports = async () =>
  (await allIn(checks)).filter(
    ({ type, status }) =>
      type === 'mobile' && !['active', 'pending'].includes(status),
  );

test('the command makes closed reports private, unnoticed by phones, and a second run changes nothing', async () => {
  await storeDocuments(firestore);
  const before = await closedReports();
  const { stdout } = await promisify(execFile)('npm', ['run', '-s', 'migrate']);

  expect(stdout).toMatch(/private: 3\n[^]*\(emulated\) is at format 2\.\n$/);
  expect(await closedReports()).toMatchObject(
    before.map(({ updatedAt }) => ({
      updatedAt,
      direction: '',
      reporterId: null,
      reporterName: null,
    })),
  );
  const migrated = await everything();
  expect(Object.keys(migrated).join()).not.toContain('keptBans');
  expect(await migrate()).toBe(0);
  expect(await everything()).toEqual(migrated);
});

test('a history of several pages is migrated whole', async () => {
  await store(
    ...times(450, index =>
      aMobileCheck({ id: `old${index}`, status: 'expired', note: 'Van' }),
    ),
  );
  await migrate();
  expect((await allIn(checks)).filter(({ note }) => note)).toEqual([]);
  expect((await allIn(closedChecks)).filter(({ note }) => note)).toHaveLength(
    450,
  );
});

test('a report that had lost its reporter gets them back in private, and a merged one its own copy', async () => {
  const [first, second] = [
    await aSpotter({ reportCount: 1 }),
    await aSpotter({ reportCount: 1 }),
  ];
  await store(
    aMobileCheck({ status: 'expired', reporterId: null, note: 'Van' }),
  );
  const entry = { id: 'one', checkId: 'mobile', reportedAt: MORNING };
  await reportsOf(first.uid)
    .doc('one')
    .set({ ...entry, merged: false });
  await reportsOf(second.uid)
    .doc('one')
    .set({ ...entry, merged: true });
  await migrate();

  expect((await checkOf('mobile')).reporterId).toBeNull();
  expect(await privateCopyOf('mobile')).toMatchObject({
    reporterId: first.uid,
    note: 'Van',
  });
  expect(await allIn(reportsOf(second.uid))).toMatchObject([
    { sighting: { id: 'mobile', note: null } },
  ]);
});

test('Gone votes from before a Keep no longer bar their voters; later ones still count', async () => {
  const voters = await spotters(4);
  await store(aCamera());
  await checks.doc('camera').update({ isReviewed: true, goneCount: 1 });
  for (const [index, { uid: userId }] of voters.entries()) {
    const id = `camera_${userId}_gone`;
    await votes.doc(id).set({
      id,
      checkId: 'camera',
      userId,
      kind: 'gone',
      createdAt: MORNING - 10 + index,
      distanceM: 0,
    });
  }
  await migrate();

  expect(await outcome(gone(voters[3], 'camera'))).toBe('alreadyVoted');
  expect(await gone(voters[0], 'camera')).toMatchObject({
    status: 'active',
    goneCount: 2,
  });
});
