import { expect, test } from '../fixtures';
import { driveNorth } from '../support/driver';
import { roadsField, rowNumbers, storeNumbered } from '../support/overview';

test('before leaving, the Dashboard lists the live checks on the saved roads', async ({
  openPhone,
}) => {
  await storeNumbered(
    { roadNumber: 'A12' },
    { roadNumber: 'A4' },
    { roadNumber: 'A2' },
    { roadNumber: 'A2', status: 'withdrawn' },
  );
  const phone = await openPhone({ preferences: { provinces: ['Zeeland'] } });
  await phone.tap(/^Save your roads/);
  await roadsField(phone).fill('n201');
  await phone.tap('Done');
  await expect(phone.text('No mobile checks reported on N201')).toBeVisible();

  await phone.tap('Change your roads');
  await roadsField(phone).fill('a12, a2');
  await phone.tap('Done');
  await expect(rowNumbers(phone)).toHaveText(['#3', '#1']);
  expect(await phone.accessProblems()).toEqual([]);

  await driveNorth(phone, 5000, 5300);
  await expect(phone.text('On your roads')).toBeHidden();
});
