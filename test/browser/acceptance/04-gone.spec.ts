import { ON_THE_A2 } from '../../support/checks';
import { expect, storeChecks, test } from '../fixtures';
import { aRecentCheck, aSpotter, button, openDetail } from '../support/spotter';

test('Acceptance 4: three Gone votes withdraw a check', async ({
  openPhone,
}) => {
  await storeChecks([aRecentCheck()]);
  const driver = await openPhone({ position: ON_THE_A2 });
  const shownCheck = button(driver, /^Mobile check A2/);
  await driver.openTab('Map');
  await expect(shownCheck).toBeVisible();

  const voters = [];
  for (const count of [1, 2, 3]) {
    const voter = await openPhone(await aSpotter());
    voters.push(voter);
    await openDetail(voter);
    await expect(voter.text(/^0 m$/)).toBeVisible();
    await voter.tap('Gone');
    await expect(voter.text(`${count}Gone votes`)).toBeVisible();
  }

  await expect(voters[0].text('This check has been withdrawn')).toBeVisible();
  await expect(button(voters[0], 'Confirm')).toHaveCount(0);
  await expect(shownCheck).toHaveCount(0);
  await driver.openTab('List');
  await expect(driver.text(/No mobile checks/)).toBeVisible();
});
