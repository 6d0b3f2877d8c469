import { suggestions } from '../../../server/store/collections';
import { expect, test } from '../fixtures';
import { aModerator, openModeration } from '../support/moderator';
import { field } from '../support/spotter';

test('Acceptance 11: a short suggestion is blocked, and a longer one is new in the inbox', async ({
  openPhone,
}) => {
  const driver = await openPhone();
  await driver.openTab('Settings');
  await driver.tap(/^Suggestions/);

  await field(driver, 'Your message').fill('Hello');
  await driver.tap('Send');
  await expect(driver.text('Use 10 to 1000 characters.')).toBeVisible();
  expect((await suggestions.get()).size).toBe(0);
  expect(await driver.accessProblems()).toEqual([]);

  await field(driver, 'Your message').fill('Add a <b>widget</b>!');
  await driver.tap('Send');
  await expect(driver.text('Thank you')).toBeVisible();

  const moderator = await openPhone(await aModerator());
  await openModeration(moderator, 'Inbox');
  const entry = moderator.page.getByRole('article');
  await expect(entry).toContainText('Add a <b>widget</b>!');
  await expect(entry).toContainText('New');
  expect(await moderator.accessProblems()).toEqual([]);
});
