import { expect, test } from '../fixtures';
import {
  aSpotter,
  button,
  exhaustAttempts,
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
