import { BANNED_FOR_GOOD } from '../../../domain/records/profile';
import { users } from '../../../server/store/collections';
import { auth } from '../../../server/store/firebase';
import { expect, test } from '../fixtures';
import {
  aSpotter,
  button,
  field,
  openAccount,
  submitReport,
} from '../support/spotter';

test('a new name survives a failed save, and is then stored', async ({
  openPhone,
}) => {
  const spotter = await aSpotter();
  const phone = await openPhone(spotter);
  await openAccount(phone);
  await phone.tap(/^Display name/);
  await field(phone, 'Display name').fill('  Test lookout ');

  await phone.set({ online: false });
  await phone.tap('Save');
  await expect(phone.text('could not be reached')).toBeVisible();
  expect(await phone.accessProblems()).toEqual([]);
  await phone.tap('Close');
  await phone.tap('Keep editing');

  await phone.set({ online: true });
  await phone.tap('Save');
  await expect(phone.text('Name changed')).toBeVisible();
  await expect(button(phone, /Test lookout/)).toBeVisible();
  expect((await users.doc(spotter.user.uid).get()).get('displayName')).toBe(
    'Test lookout',
  );
});

test('a ban shows as soon as it is given', async ({ openPhone }) => {
  const spotter = await aSpotter();
  const phone = await openPhone(spotter);
  await openAccount(phone);
  const ban = bannedUntil =>
    users.doc(spotter.user.uid).update({
      bannedUntil: new Date(bannedUntil),
      banReason: 'Wrote {{until}} $t(common.back)',
    });

  await ban(Date.UTC(2099, 6, 1, 10));
  await expect(
    phone.text(
      'You are banned until 1 Jul 2099 12:00. Reason: Wrote {{until}} $t(common.back)',
    ),
  ).toBeVisible();
  await ban(BANNED_FOR_GOOD);
  await expect(phone.text('You are banned permanently')).toBeVisible();
});

test('signing out warns of unsent reports', async ({ openPhone }) => {
  const phone = await openPhone(await aSpotter());
  await phone.set({ online: false });
  await submitReport(phone, 'Eindhoven');
  await openAccount(phone);

  await phone.tap('Sign out');
  await expect(
    phone.text('1 report, vote or message has not been sent'),
  ).toBeVisible();
});

test('deleting the account asks first, and leaves nothing to sign in to', async ({
  openPhone,
}) => {
  const phone = await openPhone(await aSpotter());
  await openAccount(phone);
  await phone.tap(/^Delete account/);
  await phone.tap('Delete for good');

  await expect(phone.text('Your account has been deleted')).toBeVisible();
  await expect(phone.text('Become a spotter')).toBeVisible();
  expect((await users.get()).size).toBe(0);
  expect((await auth.listUsers()).users).toEqual([]);
});
