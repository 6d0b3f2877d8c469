import { ON_THE_A2 } from '../../support/checks';
import { expect, test } from '../fixtures';

test('the disclaimer comes first and once, and "always" turns background warnings on', async ({
  openPhone,
}) => {
  const phone = await openPhone({ welcomed: false, position: ON_THE_A2 });
  for (const point of [
    /Obey the law/,
    /no responsibility/,
    /ban and legal action/,
    /Germany/,
  ]) {
    await expect(phone.text(point)).toBeVisible();
  }
  await expect(phone.page.getByRole('button')).toHaveText(['Accept']);
  expect(await phone.accessProblems()).toEqual([]);
  await phone.tap('Accept');

  expect(await phone.logged('asked')).toEqual([]);
  await phone.tap('Allow location');
  await expect(
    phone.text(/even when the app is closed or not in use/),
  ).toBeVisible();
  await expect(phone.text(/drain the battery/)).toBeVisible();
  expect(await phone.accessProblems()).toEqual([]);
  await phone.tap('Allow always');

  await expect(
    phone.page.getByRole('switch', { name: 'Background warnings' }),
  ).toBeChecked();
  await expect(phone.text(/^Warnings on$/)).toBeVisible();
  expect(await phone.accessProblems()).toEqual([]);

  await phone.restart();
  await expect(phone.text(/^Warnings on$/)).toBeVisible();
  expect((await phone.activity()).service).not.toBeNull();
});

test('refusing location leads to a Dashboard that opens the system settings', async ({
  openPhone,
}) => {
  const phone = await openPhone({
    welcomed: false,
    refusals: { whileUsing: 'blocked' },
  });
  await phone.tap('Accept');
  await phone.tap('Allow location');
  await expect(phone.text('Location is not allowed')).toBeVisible();
  await expect(phone.text('Warnings are not working')).toBeVisible();
  expect(await phone.accessProblems()).toEqual([]);

  await phone.tap('Open settings');
  expect(await phone.logged('settingsOpened')).toHaveLength(1);
  await phone.set({ foreground: false, location: 'whileUsing' });
  await phone.set({ foreground: true });
  await phone.moveTo(ON_THE_A2);
  await expect(phone.text('Warnings on while the app is open')).toBeVisible();
  await expect(phone.text('Location is not allowed')).toBeHidden();
});
