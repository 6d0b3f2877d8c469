import { suggestions } from '../../../server/store/collections';
import { expect, test } from '../fixtures';
import { field } from '../support/spotter';

test('settings take effect and survive a restart', async ({ openPhone }) => {
  const phone = await openPhone();
  const { page } = phone;
  const radio = name => page.getByRole('radio', { name, exact: true });
  await phone.openTab('Settings');
  await expect(radio('500 m')).toBeChecked();
  await phone.tap('Play a sample');
  await expect.poll(() => phone.logged('spoken')).toHaveLength(1);
  expect(await phone.accessProblems()).toEqual([]);

  await page.getByRole('switch', { name: 'Mobile checks' }).click();
  await phone.tap(/^Provinces/);
  await page.getByRole('checkbox', { name: 'Utrecht' }).click();
  await phone.tap('Done');
  for (const choice of ['Automatic', 'Sound', 'Dark', 'Nederlands']) {
    await radio(choice).click();
  }
  expect(await phone.accessProblems()).toEqual([]);

  await phone.restart();
  await phone.openTab('Instellingen');
  for (const choice of ['Automatisch', 'Geluid', 'Donker', 'Nederlands']) {
    await expect(radio(choice)).toBeChecked();
  }
  await expect(
    page.getByRole('switch', { name: 'Mobiele controles' }),
  ).not.toBeChecked();
  await expect(phone.text(/^Utrecht$/)).toBeVisible();
});

test('About has the disclaimer, what leaves the phone, the credits and the policy', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.openTab('Settings');
  await phone.tap(/^About/);
  for (const text of [
    /^Kiekuit \d+\.\d+\.\d+$/,
    'legal action',
    'What leaves your phone',
    '© OpenStreetMap',
  ]) {
    await expect(phone.text(text)).toBeVisible();
  }
  expect(await phone.accessProblems()).toEqual([]);

  const opened = phone.page.context().waitForEvent('page');
  await phone.tap(/^Privacy policy/);
  const site = await opened;
  for (const [title, link] of [
    ['Privacy policy', 'delete your account'],
    ['Delete your account', 'Nederlands'],
    ['Je account verwijderen', 'privacybeleid'],
    ['Privacybeleid', 'English'],
  ]) {
    await expect(site.getByRole('heading', { level: 1 })).toHaveText(title);
    await site.getByRole('link', { name: link, exact: true }).click();
  }
});

test('a suggestion survives a stray Back, being offline and a restart', async ({
  openPhone,
}) => {
  const phone = await openPhone({ online: false });
  await phone.openTab('Settings');
  await phone.tap(/^Suggestions/);
  await phone.page.getByRole('radio', { name: 'Problem' }).click();
  await field(phone, 'Your message').fill('The voice is too quiet');
  await phone.page
    .getByRole('switch', { name: 'Attach the app version' })
    .click();
  await phone.tap('Back');
  await phone.tap('Keep editing');
  await phone.tap('Send');
  await expect(phone.text('as soon as it can')).toBeVisible();
  expect(await phone.accessProblems()).toEqual([]);

  await phone.restart();
  await phone.tap('1 Pending. Open Account');
  await expect(phone.text('The voice is too quiet')).toBeVisible();
  await phone.set({ online: true });
  await expect(phone.text('Message sent')).toBeVisible();
  expect(
    (await suggestions.get()).docs.map(found => found.data()),
  ).toMatchObject([
    {
      category: 'problem',
      text: 'The voice is too quiet',
      appVersion: '',
      userId: null,
    },
  ]);
});
