import { HOUR_MS } from '../../../domain/time/durations';
import { expect, storeChecks, test } from '../fixtures';
import {
  aRecentCheck,
  aSpotter,
  button,
  kmNorth,
  openDetail,
  storedChecks,
} from '../support/spotter';

test('Acceptance 3: a confirm from 2 km counts and extends the check', async ({
  openPhone,
}) => {
  await storeChecks([aRecentCheck()]);
  const phone = await openPhone(await aSpotter({ position: kmNorth(2) }));
  await openDetail(phone);
  await expect(phone.text('2.0 km')).toBeVisible();
  expect(await phone.accessProblems()).toEqual([]);

  const beforeTap = Date.now();
  await phone.tap('Confirm');
  await expect(phone.text(/^1Confirms$/)).toBeVisible();
  await expect(button(phone, 'Confirmed')).toBeDisabled();

  const [check] = await storedChecks();
  expect(check.confirmCount).toBe(1);
  expect(check.expiresAt).toBeGreaterThanOrEqual(beforeTap + 3 * HOUR_MS);
  expect(check.expiresAt).toBeLessThanOrEqual(Date.now() + 3 * HOUR_MS);
});
