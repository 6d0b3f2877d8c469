import { ON_THE_A2 } from '../../support/checks';
import { expect, test } from '../fixtures';
import { aSpotter, button, submitReport } from '../support/spotter';

test('Acceptance 2: a report reaches a second phone', async ({ openPhone }) => {
  const spotter = await openPhone(await aSpotter());
  const driver = await openPhone({ position: ON_THE_A2 });
  await driver.openTab('List');

  await submitReport(spotter, 'Eindhoven');
  await expect(spotter.text('Report added')).toBeVisible();
  await expect(button(spotter, 'Report')).toBeVisible();

  await expect(driver.text('Direction Eindhoven')).toBeVisible();
  await expect(driver.text(/^#1$/)).toBeVisible();
  await driver.openTab('Map');
  await expect(
    button(driver, /^Mobile check A2 direction Eindhoven/),
  ).toBeVisible();
});
