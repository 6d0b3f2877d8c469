import { expect, test } from '../fixtures';
import { roadsField, rowNumbers, storeNumbered } from '../support/overview';

test('Acceptance 6: province and road filters narrow the list and survive a restart', async ({
  openPhone,
}) => {
  await storeNumbered(
    { roadNumber: 'A12', province: 'Utrecht' },
    { roadNumber: 'A12', province: 'Gelderland' },
    { roadNumber: 'A1', province: 'Utrecht' },
    { roadNumber: null, province: 'Utrecht' },
  );
  const phone = await openPhone();
  await phone.openTab('List');
  await expect(rowNumbers(phone)).toHaveCount(4);

  await phone.tap('Filter');
  await phone.page.getByRole('checkbox', { name: 'Utrecht' }).click();
  await roadsField(phone).fill('A12');
  await phone.tap('Done');
  await expect(rowNumbers(phone)).toHaveText(['#1']);

  await phone.restart();
  await phone.openTab('List');
  await expect(rowNumbers(phone)).toHaveText(['#1']);
  await expect(phone.page.getByRole('button', { name: /^Remove/ })).toHaveText([
    /^Utrecht/,
    /^A12/,
  ]);
});
