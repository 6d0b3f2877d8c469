import { users } from '../../../server/store/collections';
import { auth } from '../../../server/store/firebase';
import { createTestUser, expect, storeChecks, test } from '../fixtures';
import { aModerator, confirm, openModeration } from '../support/moderator';
import { aRecentCheck, button, storedChecks } from '../support/spotter';

test('Moderation comes and goes with the role', async ({ openPhone }) => {
  const user = await createTestUser();
  const phone = await openPhone({ user });
  await phone.openTab('Settings');
  await expect(button(phone, /^Account/)).toBeVisible();
  await expect(button(phone, /^Moderation/)).toHaveCount(0);

  await auth.setCustomUserClaims(user.uid, { moderator: true });
  await users.doc(user.uid).update({ role: 'moderator' });
  await phone.tap(/^Moderation/);
  await expect(phone.text('Nothing to review')).toBeVisible();

  await users.doc(user.uid).update({ role: 'user' });
  await expect(button(phone, /^Account/)).toBeVisible();
  await expect(phone.text('Moderation')).toHaveCount(0);
});

test('two moderators on one report get one outcome, and it is audited', async ({
  openPhone,
}) => {
  const reporter = await createTestUser({ trustScore: 45, reportCount: 7 });
  await storeChecks([
    aRecentCheck({
      reporterId: reporter.uid,
      status: 'withdrawn',
      goneCount: 3,
      flagReason: 'goneVotes',
    }),
  ]);
  const [first, second] = [
    await openPhone(await aModerator()),
    await openPhone(await aModerator()),
  ];
  for (const phone of [first, second]) {
    await openModeration(phone, 'Queue');
    for (const text of [
      'Voted gone',
      '0 confirmed · 3 gone',
      'Trust 45 · 7 reports',
    ]) {
      await expect(phone.text(text)).toBeVisible();
    }
  }
  expect(await first.accessProblems()).toEqual([]);

  await first.tap('Keep');
  await expect(first.text('Nothing to review')).toBeVisible();
  await second.tap('Remove');
  await confirm(second, 'Remove');
  await expect(second.text('Another moderator handled this')).toBeVisible();
  await expect(second.text('Nothing to review')).toBeVisible();
  expect(await storedChecks()).toMatchObject([
    { status: 'active', goneCount: 0 },
  ]);

  await second.openTab('Audit trail');
  await expect(second.page.getByRole('article')).toHaveText([
    /Kept a check#1 A2Test moderator/,
  ]);
  expect(await second.accessProblems()).toEqual([]);
});

test('a list that fails to load can be tried again', async ({ openPhone }) => {
  const phone = await openPhone(await aModerator());
  await openModeration(phone, 'Cameras');
  await phone.set({ online: false });
  await phone.openTab('Audit trail');
  await expect(phone.text('This could not be loaded')).toBeVisible();

  await phone.set({ online: true });
  await phone.tap('Try again');
  await expect(phone.text('Nothing has happened yet')).toBeVisible();
});
