import { aMobileCheck, ON_THE_A2 } from '../../support/checks';
import { expect, storeChecks, test } from '../fixtures';

test('a double tap on Accept skips no step', async ({ openPhone }) => {
  const phone = await openPhone({ welcomed: false });
  await phone.doubleTap(phone.page.getByRole('button', { name: 'Accept' }));
  expect(await phone.logged('asked')).toEqual([]);
  await phone.tap('Allow location');
  await expect(phone.text('Warnings with the screen off')).toBeVisible();
});

test('a double tap that closes a sheet does not reach what lies beneath', async ({
  openPhone,
}) => {
  const now = Date.now();
  await storeChecks(
    Array.from({ length: 10 }, (_, number) =>
      aMobileCheck({
        id: `check-${number}`,
        number: number + 1,
        reportedAt: now,
        expiresAt: now + 3_600_000,
      }),
    ),
  );
  const phone = await openPhone({ position: ON_THE_A2 });
  const { page } = phone;
  await phone.openTab('List');
  await expect(page.getByRole('tab', { name: 'Mobile 10' })).toBeVisible();

  await phone.tap(/^Sort/);
  await phone.doubleTap(page.getByRole('radio', { name: /^Road number/ }));
  await phone.tap(/^Filter/);
  await phone.doubleTap(page.getByRole('button', { name: 'Done' }));
  await expect(phone.text('Road numbers')).toBeHidden();
  await expect(
    page.getByRole('tab', { name: 'List', selected: true }),
  ).toBeVisible();
});
