import { expect, test } from '../fixtures';
import {
  aSpotter,
  kmNorth,
  storedChecks,
  submitReport,
} from '../support/spotter';

test('Acceptance 12: the sixth report in an hour is rejected', async ({
  openPhone,
}) => {
  const spotter = await aSpotter();
  const phone = await openPhone(spotter);
  for (const km of [0, 1, 2, 3, 4]) {
    await phone.moveTo(kmNorth(km));
    await submitReport(phone, 'Eindhoven');
  }
  await expect.poll(storedChecks).toHaveLength(5);
  await phone.tap('Report');
  await expect(phone.text('Report limit reached')).toBeVisible();

  // A second phone knows nothing of those five, so here the server refuses.
  const second = await openPhone(spotter);
  await submitReport(second, 'Venlo');
  await expect(second.text('Report limit reached')).toBeVisible();
  await second.restart();
  await second.tap('1 Refused. Open Account');
  await expect(second.text('Report limit reached')).toBeVisible();
  await second.tap('Dismiss');
  await expect(second.text('Report limit reached')).toHaveCount(0);
  expect(await storedChecks()).toHaveLength(5);
});
