import { expect, storeChecks, test } from '../fixtures';
import {
  aRecentCheck,
  aSpotter,
  button,
  exhaustAttempts,
  field,
  openDetail,
  storedChecks,
  submitReport,
} from '../support/spotter';

test('a report that failed can be retried or discarded', async ({
  openPhone,
}) => {
  const phone = await openPhone(await aSpotter({ online: false }));
  await submitReport(phone, 'Eindhoven');
  await submitReport(phone, 'Amsterdam');
  await expect(button(phone, '2 Pending. Open Account')).toBeVisible();
  await exhaustAttempts(phone, 2);

  await phone.tap('2 Failed. Open Account');
  expect(await phone.accessProblems()).toEqual([]);
  await phone.page.unrouteAll();
  await button(phone, 'Discard').first().click();
  await phone.tap('Retry');

  await expect(phone.text(/^Active$/)).toBeVisible();
  await expect(phone.text(/^Failed$/)).toHaveCount(0);
  expect(await storedChecks()).toMatchObject([{ direction: 'Eindhoven' }]);
});

test('Add details saves only what was typed', async ({ openPhone }) => {
  const spotter = await aSpotter();
  const oneTap = { reporterId: spotter.user.uid, direction: '' };
  await storeChecks([aRecentCheck(oneTap)]);
  const phone = await openPhone(spotter);
  await openDetail(phone);
  await phone.tap('Add details');
  await storeChecks([aRecentCheck({ ...oneTap, direction: 'Utrecht' })]);
  await field(phone, 'Hectometre post').fill('70.1');
  await phone.tap('Save');

  await expect
    .poll(storedChecks)
    .toMatchObject([{ direction: 'Utrecht', hectometre: 70.1 }]);
});
