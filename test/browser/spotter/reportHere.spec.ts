import { expect, test } from '../fixtures';
import {
  aSpotter,
  button,
  cruise,
  field,
  openAccount,
  storedChecks,
} from '../support/spotter';

test('one tap reports; it can be undone, filled in later and withdrawn', async ({
  openPhone,
}) => {
  const phone = await openPhone(await aSpotter({ position: undefined }));
  await cruise(phone);
  await phone.withClockStopped(async () => {
    await phone.tap('Report here');
    await phone.tap('Undo');
  });
  await expect(phone.text('Report undone')).toBeVisible();
  expect(await phone.accessProblems()).toEqual([]);

  await phone.withClockStopped(async () => {
    await phone.doubleTap(button(phone, 'Report here'), 0);
    await expect(button(phone, 'Undo')).toBeVisible();
    expect(await storedChecks()).toEqual([]);
  });
  await expect(phone.text('Report added')).toBeVisible();

  await openAccount(phone);
  await expect(phone.text('both directions')).toBeVisible();
  await phone.tap('Add details');
  await field(phone, 'Road number').fill('a2');
  await field(phone, 'Direction').fill('Amsterdam');
  phone.setServerReachable(false);
  await phone.tap('Save');
  await expect(phone.text('could not be reached')).toBeVisible();
  phone.setServerReachable(true);
  await phone.tap('Save');
  await expect(phone.text('Direction Amsterdam')).toBeVisible();

  await phone.tap('Withdraw');
  await phone.tap('Withdraw report');
  await expect(phone.text(/^Withdrawn$/)).toBeVisible();
  expect(await storedChecks()).toMatchObject([
    { status: 'withdrawn', roadNumber: 'A2', goneCount: 0 },
  ]);
});
