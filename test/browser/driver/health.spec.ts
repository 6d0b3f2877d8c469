import { ON_THE_A2 } from '../../support/checks';
import { expect, test } from '../fixtures';

test('the Dashboard says what is not working, until it is mended', async ({
  openPhone,
}) => {
  const phone = await openPhone({
    position: ON_THE_A2,
    location: 'always',
    notifications: false,
    gps: false,
    preferences: { background: true },
  });
  await expect(phone.text('Location is switched off')).toBeVisible();
  await phone.killService();
  await expect(phone.text('Notifications are blocked')).toBeVisible();
  await expect(phone.text('Background warnings have stopped')).toBeVisible();
  expect(await phone.accessProblems()).toEqual([]);

  await phone.tap('Restart');
  await phone.tap('Allow notifications');
  await phone.set({ gps: true });
  await expect(phone.text(/^Warnings on$/)).toBeVisible();
  await expect(phone.text(/switched off|blocked|stopped/)).toHaveCount(0);
});

test('the background switch discloses before it asks, and explains a refusal', async ({
  openPhone,
}) => {
  const phone = await openPhone({
    position: ON_THE_A2,
    refusals: { always: 'denied' },
  });
  await phone.page.getByRole('switch', { name: 'Background warnings' }).click();
  await expect(phone.text(/collects location data/)).toBeVisible();
  expect(await phone.logged('asked')).toEqual([]);

  await phone.tap('Allow always');
  await expect(phone.text(/^Warnings need the app open$/)).toBeVisible();
  expect(await phone.logged('asked')).toMatchObject([{ prompt: 'always' }]);
  expect((await phone.activity()).service).toBeNull();
});
