import { expect, test } from '../fixtures';
import { sortOption } from '../support/overview';

test('Acceptance 7: without location, Nearest is disabled with the reason', async ({
  openPhone,
}) => {
  const phone = await openPhone({ location: 'blocked' });
  await phone.openTab('List');
  await phone.tap('Sort');
  await expect(sortOption(phone, 'Nearest')).toBeDisabled();
  await expect(sortOption(phone, 'Number')).toBeEnabled();
  await expect(phone.text('Nearest needs your location')).toBeVisible();

  await phone.tap('Open settings');
  await expect.poll(() => phone.logged('settingsOpened')).toHaveLength(1);
});
