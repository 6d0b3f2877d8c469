import { createHash } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '../../../domain/time/durations';
import { formerAccounts } from '../../../server/store/collections';
import { clearEmulators } from '../../emulator/clearEmulators';
import { createSignIn, createTestUser } from '../../emulator/testUsers';
import { aCamera, MORNING } from '../../support/checks';
import {
  allIn,
  aModerator,
  aReport,
  aSpotter,
  call,
  checkOf,
  confirm,
  gone,
  leave,
  north,
  outcome,
  outvote,
  report,
  spotters,
  startAfresh,
  store,
  trustOf,
  wait,
  withEmptyBackend,
} from './harness';

withEmptyBackend();

describe('deleting an account takes back', () => {
  test('its Gone, so three rounds withdraw nothing', async () => {
    const { reporter, checkId } = await aReport();
    await store(aCamera());
    let vandal = await aSpotter();
    for (let round = 0; round < 3; round++) {
      await gone(vandal, checkId);
      await gone(vandal, 'camera');
      vandal = await startAfresh(vandal);
    }
    for (const id of [checkId, 'camera']) {
      expect(await checkOf(id)).toMatchObject({
        status: 'active',
        goneCount: 0,
      });
    }
    expect(await trustOf(reporter)).toBe(50);
  });

  test('a Gone that tipped the scale, with the trust that it cost', async () => {
    const { reporter, checkId } = await aReport({}, { note: 'Grey van' });
    await leave((await outvote(checkId))[0]);

    expect(await checkOf(checkId)).toMatchObject({
      status: 'active',
      goneCount: 2,
      flagReason: null,
      note: 'Grey van',
      reporterId: reporter.uid,
    });
    expect(await trustOf(reporter)).toBe(50);
  });

  test("but not a moderator's verdict", async () => {
    const { checkId } = await aReport();
    const voters = await spotters(2);
    for (const voter of [...voters, await aModerator()]) {
      await gone(voter, checkId);
    }
    await leave(voters[0]);
    expect((await checkOf(checkId)).status).toBe('withdrawn');
  });

  test('its confirm, so that neither trust nor approval can be farmed', async () => {
    const { reporter, checkId } = await aReport({ trustScore: 10 });
    const friends = await spotters(2);
    await Promise.all(friends.map(friend => confirm(friend, checkId)));
    await Promise.all(friends.map(leave));

    expect(await checkOf(checkId)).toMatchObject({
      status: 'pending',
      flagReason: 'lowTrust',
      confirmCount: 0,
      lastConfirmedAt: null,
    });
    expect(await trustOf(reporter)).toBe(10);
  });

  test('the reports that nobody has confirmed', async () => {
    const { reporter, checkId: fake } = await aReport();
    const { checkId: real } = await report(reporter, north(1000));
    await confirm(await aSpotter(), real);
    await leave(reporter);

    expect((await checkOf(fake)).status).toBe('withdrawn');
    expect(await checkOf(real)).toMatchObject({
      status: 'active',
      reporterId: null,
    });
  });
});

describe('the address', () => {
  test('keeps its hourly limit', async () => {
    const user = await aSpotter();
    for (let sent = 0; sent < 5; sent++) {
      await report(user, north(400 * sent));
    }
    const again = await startAfresh(await startAfresh(user));
    expect(await outcome(report(again))).toBe('reportLimit');
    wait(HOUR_MS);
    expect(await outcome(report(again))).toBe('accepted');
  });

  test.each([
    [10, 0, 10],
    [10, 90 * DAY_MS - 1, 10],
    [10, 90 * DAY_MS, 50],
    [80, 0, 50],
  ])(
    'of an account with trust %i, after %i ms, starts at %i',
    async (trustScore, ms, then) => {
      const user = await aSpotter({ trustScore });
      await leave(user);
      wait(ms);
      expect(
        await call(await createSignIn(user.email), 'openProfile', {}),
      ).toMatchObject({ trustScore: then });
    },
  );

  test('is not kept for an account in good standing, nor for a ban that was lifted', async () => {
    await leave(await aSpotter());
    const pardoned = await startAfresh(
      await aSpotter({ bannedUntil: MORNING + DAY_MS }),
    );
    await call(await aModerator(), 'liftBan', { userId: pardoned.uid });
    await leave(pardoned);
    expect(await allIn(formerAccounts)).toEqual([]);
  });

  test("is hashed with a key of the project's own", async () => {
    const email = 'guessed@example.com';
    const ids = [createHash('sha256').update(email).digest('hex')];
    for (let project = 0; project < 2; project++) {
      await clearEmulators();
      await leave(await createTestUser({ trustScore: 0 }, email));
      ids.push((await formerAccounts.get()).docs[0].id);
    }
    expect(new Set(ids).size).toBe(3);
  });
});
