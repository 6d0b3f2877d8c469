import { expect, storeChecks, test } from '../fixtures';
import {
  aRecentCheck,
  aSpotter,
  kmNorth,
  openDetail,
  storedVotes,
} from '../support/spotter';

test('Acceptance 5: a confirm from 8 km is refused', async ({ openPhone }) => {
  await storeChecks([aRecentCheck()]);
  const phone = await openPhone(await aSpotter({ position: kmNorth(8) }));
  await openDetail(phone);
  await expect(phone.text('8.0 km')).toBeVisible();

  await phone.tap('Confirm');
  await expect(phone.text('Too far from this check')).toBeVisible();
  expect(await phone.accessProblems()).toEqual([]);
  expect(await storedVotes()).toEqual([]);
});
