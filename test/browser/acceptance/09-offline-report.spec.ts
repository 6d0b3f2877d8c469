import { expect, test } from '../fixtures';
import { aSpotter, storedChecks, submitReport } from '../support/spotter';

test('Acceptance 9: a report made offline is pending, then active', async ({
  openPhone,
}) => {
  const phone = await openPhone(await aSpotter());
  await phone.set({ online: false });
  await submitReport(phone, 'Eindhoven');
  await expect(phone.text('Report pending')).toBeVisible();

  await phone.restart();
  await phone.tap('1 Pending. Open Account');
  await expect(phone.text('Direction Eindhoven')).toBeVisible();
  await expect(phone.text(/^Pending$/)).toBeVisible();
  expect(await phone.accessProblems()).toEqual([]);
  expect(await storedChecks()).toEqual([]);

  await phone.set({ online: true });
  await expect(phone.text(/^Active$/)).toBeVisible();
  await expect(phone.text(/^Pending$/)).toHaveCount(0);
  expect(await phone.accessProblems()).toEqual([]);
  expect(await storedChecks()).toMatchObject([
    { status: 'active', direction: 'Eindhoven' },
  ]);
});
