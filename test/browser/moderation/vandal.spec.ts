import { randomUUID } from 'node:crypto';
import { runHandler } from '../../emulator/runHandler';
import { ON_THE_A2 } from '../../support/checks';
import { createTestUser, expect, storeChecks, test } from '../fixtures';
import { aModerator, confirm, openModeration } from '../support/moderator';
import {
  aRecentCheck,
  button,
  field,
  openAccount,
  openDetail,
  storedChecks,
} from '../support/spotter';

const act = (user, name, fields) =>
  runHandler(user, name, { actionId: randomUUID(), ...ON_THE_A2, ...fields });
const report = (user, note) =>
  act(user, 'submitReport', { roadNumber: 'A2', direction: 'Eindhoven', note });

test('a vandal is found among the voters and undone, and appeals', async ({
  openPhone,
}) => {
  const reporter = await createTestUser({ displayName: 'Test reporter' });
  const vandal = await createTestUser({ displayName: 'Test vandal' });
  const { checkId } = await report(reporter, 'Grey van');
  for (const voter of [
    vandal,
    await createTestUser(),
    await createTestUser(),
  ]) {
    await act(voter, 'vote', { checkId, kind: 'gone' });
  }
  const moderator = await openPhone(await aModerator());
  await moderator.openTab('Settings');
  await moderator.tap('Moderation 1 in the queue · 0 new in the inbox');
  await expect(moderator.text(/^Queue1$/)).toBeVisible();
  await expect(moderator.text('Grey van')).toBeVisible();
  await moderator.tap(/^Voters/);
  await expect(button(moderator, /^Test vandal Gone/)).toBeVisible();
  expect(await moderator.accessProblems()).toEqual([]);
  await moderator.tap(/^Test vandal/);
  await moderator.tap('Ban');
  await field(moderator, 'Reason').fill('False votes');
  await moderator.tap('Ban this user');
  await expect(moderator.text('No votes yet.')).toBeVisible();
  await moderator.tap('Back');
  await expect(button(moderator, /^Test reporter Trust 50/)).toBeVisible();
  expect(await storedChecks()).toMatchObject([
    { status: 'active', note: 'Grey van' },
  ]);

  const banned = await openPhone({ user: vandal });
  await openAccount(banned);
  await banned.tap('Appeal');
  await field(banned, 'Your message').fill('It really was gone');
  await expect(banned.text('Reason: False votes')).toBeVisible();
  await banned.tap('Send');
  await expect(banned.text('Thank you')).toBeVisible();
  await banned.tap('Done');
  await banned.tap('Appeal');
  await expect(banned.text('You can send one appeal a day')).toBeVisible();

  await moderator.tap('Back');
  await moderator.openTab('Inbox');
  await expect(moderator.text(/^Inbox1$/)).toBeVisible();
  await expect(moderator.page.getByRole('article')).toHaveText([
    /^Appeal.*It really was gone/,
  ]);
  await moderator.openTab('Audit trail');
  await expect(moderator.page.getByRole('article')).toHaveText([
    /Test vandalReason: False votesEnds: \d/,
  ]);
});

test('a complaint about added text leads to the check and to its author', async ({
  openPhone,
}) => {
  await report(await createTestUser(), 'Grey van');
  await report(
    await createTestUser({ displayName: 'Test lout' }),
    'Something rude',
  );
  const driver = await openPhone();
  await openDetail(driver);
  await expect(driver.text('Added by Test lout')).toBeVisible();
  await button(driver, 'Complain about this name or note').last().click();
  await field(driver, 'Your message').fill('This is offensive');
  await driver.tap('Send');
  await driver.tap('Done');

  const moderator = await openPhone(await aModerator());
  await openModeration(moderator, 'Inbox');
  await expect(moderator.page.getByRole('article')).toHaveText([
    /About #1 A2, by Test loutSomething rudeThis is offensive/,
  ]);
  await moderator.tap('Author');
  await moderator.tap('Reset name');
  await confirm(moderator, 'Reset name');
  await expect(driver.text(/^Added by Spotter/)).toBeVisible();
  await moderator.tap('Back');
  await moderator.tap('Check detail');
  await button(moderator, 'Remove text').last().click();
  await confirm(moderator, 'Remove text');
  await expect(driver.text('Something rude')).toHaveCount(0);
  await expect(driver.text('Grey van')).toBeVisible();

  await expect(button(moderator, 'Remove text')).toHaveCount(1);
  await moderator.tap('Remove text');
  await confirm(moderator, 'Remove text');
  await expect(driver.text('Grey van')).toHaveCount(0);
  expect(await storedChecks()).toMatchObject([{ status: 'active' }]);
});

test('a repeated search is fresh, and only searches are audited as look-ups', async ({
  openPhone,
}) => {
  const phone = await openPhone(await aModerator());
  await openModeration(phone, 'Users');
  await field(phone, 'Look up a user').fill('Test late');
  await phone.tap('Search');
  await expect(phone.text('No users found')).toBeVisible();
  await createTestUser({
    displayName: 'Test latecomer',
    flaggedAt: Date.now(),
  });
  await phone.tap('Search');
  await phone.tap(/^Test latecomer.*Impossible journey/);
  await phone.tap('Dismiss flag');
  await expect(phone.text('Impossible journey')).toHaveCount(0);
  await phone.tap('Back');
  await expect(button(phone, /^Test latecomer.*0 reports$/)).toBeVisible();

  await phone.openTab('Audit trail');
  await expect(phone.page.getByRole('article')).toHaveText([
    /^Dismissed a flag/,
    /^Looked up/,
    /^Looked up/,
  ]);
});

test('Keep says so when a report has expired meanwhile', async ({
  openPhone,
}) => {
  await storeChecks([
    aRecentCheck({
      status: 'withdrawn',
      flagReason: 'goneVotes',
      expiresAt: Date.now(),
    }),
  ]);
  const phone = await openPhone(await aModerator());
  await openModeration(phone, 'Queue');
  await phone.tap('Keep');
  await expect(phone.text('Approved, but not restored')).toBeVisible();
});
