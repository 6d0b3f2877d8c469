import { DAY_MS } from '../../../domain/time/durations';
import { eraseDeletedUser } from '../../../server';
import { findSignIn } from '../../../server/accounts/findSignIn';
import { suggestions, users, votes } from '../../../server/store/collections';
import { Writes } from '../../../server/store/commit';
import { createSignIn } from '../../emulator/testUsers';
import { MORNING } from '../../support/checks';
import {
  allIn,
  aModerator,
  aReport,
  aSpotter,
  auditTrail,
  beforeNextWrite,
  call,
  checkOf,
  confirm,
  everything,
  north,
  leave,
  outcome,
  profileOf,
  report,
  suggest,
  wait,
  withEmptyBackend,
} from './harness';

withEmptyBackend();

const storedText = async () => JSON.stringify(await everything());

describe('a profile', () => {
  test('is made at the first call, with a name that is not from the address', async () => {
    const user = await createSignIn('private@example.com');
    await report(user);
    expect(await call(user, 'openProfile', {})).toEqual({
      id: user.uid,
      displayName: expect.stringMatching(/^Spotter \w{4}$/),
      role: 'user',
      createdAt: MORNING,
      reportCount: 1,
      trustScore: 50,
      bannedUntil: null,
      banReason: null,
    });
  });

  test('takes a name that arrives after the first report, but no second one', async () => {
    const user = await createSignIn();
    const { checkId } = await report(user);
    await call(user, 'openProfile', { displayName: 'Eva' });
    await call(user, 'openProfile', { displayName: 'Another' });
    expect((await profileOf(user)).displayName).toBe('Eva');
    expect((await checkOf(checkId)).reporterName).toBe('Eva');
  });

  test('keeps a name off its reports that is reset while it is being put there', async () => {
    const { reporter, checkId } = await aReport();
    const moderator = await aModerator();
    await users.doc(reporter.uid).update({ displayName: 'Something rude' });
    const { send } = Writes.prototype;
    jest.spyOn(Writes.prototype, 'send').mockImplementationOnce(send);
    beforeNextWrite(() =>
      call(moderator, 'resetName', { userId: reporter.uid }),
    );
    await call(reporter, 'openProfile', {});
    expect((await checkOf(checkId)).reporterName).toMatch(/^Spotter/);
  });

  test('takes a chosen name, and nothing else that the caller sends', async () => {
    const user = await createSignIn();
    await call(user, 'openProfile', {
      displayName: ' Test name ',
      role: 'moderator',
      trustScore: 100,
    });
    expect(await profileOf(user)).toMatchObject({
      displayName: 'Test name',
      role: 'user',
      trustScore: 50,
    });
  });
});

describe('deleting an account', () => {
  test('leaves no trace of its id or name, and the checks standing', async () => {
    const { reporter: user, checkId } = await aReport({
      displayName: 'Test leaver',
    });
    const other = await aReport({}, north(1000));
    await confirm(user, other.checkId);
    await confirm(other.reporter, checkId);
    await suggest(user);
    await call(await aModerator(), 'lookUpUsers', { query: user.email });

    await call(user, 'deleteAccount', {});

    expect(await storedText()).not.toMatch(
      new RegExp(`${user.uid}|${user.email}|Test leaver`),
    );
    expect(await findSignIn({ uid: user.uid })).toBeUndefined();
    expect(await checkOf(checkId)).toMatchObject({
      status: 'active',
      confirmCount: 1,
    });
    expect(await allIn(votes)).toMatchObject([{ userId: other.reporter.uid }]);
    expect(await allIn(suggestions)).toMatchObject([{ userId: null }]);
  });

  test('can be repeated, and its token gets no new profile', async () => {
    const user = await aSpotter();
    await call(user, 'deleteAccount', {});
    await call(user, 'deleteAccount', {});

    expect(await outcome(call(user, 'openProfile', {}))).toBe('accountDeleted');
    expect(await outcome(report(user))).toBe('accountDeleted');
    expect(await outcome(suggest(user))).toBe('accountDeleted');
    expect(Object.keys(await everything())).toEqual(['secrets/addressKey']);
  });

  test('stops a report that was already under way', async () => {
    const user = await aSpotter();
    beforeNextWrite(() => call(user, 'deleteAccount', {}));
    expect(await outcome(report(user))).toBe('accountDeleted');
    expect(Object.keys(await everything())).toEqual(['secrets/addressKey']);
  });

  test('does not shake off a ban, which is kept without the address', async () => {
    const banMs = 365 * DAY_MS;
    const ban = { bannedUntil: MORNING + banMs, banReason: 'False reports' };
    const user = await aSpotter(ban);
    await leave(user);
    expect(await storedText()).not.toContain(user.email);

    const again = await createSignIn(user.email.toUpperCase());
    expect(await call(again, 'openProfile', {})).toMatchObject(ban);

    await leave(again);
    wait(banMs);
    expect(
      await call(await createSignIn(user.email), 'openProfile', {}),
    ).toMatchObject({ bannedUntil: null, banReason: null });
  });

  test("keeps a moderator's actions in the trail, without the name", async () => {
    const moderator = await aModerator();
    await call(moderator, 'lookUpUsers', { query: 'nobody' });
    await call(moderator, 'deleteAccount', {});
    expect(await auditTrail()).toMatchObject([
      { action: 'lookUpUsers', actorName: null },
    ]);
  });

  test('in the Firebase console erases the same', async () => {
    const { reporter } = await aReport();
    await eraseDeletedUser.run(reporter, {});
    expect(await storedText()).not.toContain(reporter.uid);
  });
});
