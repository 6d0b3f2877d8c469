import { ON_THE_A2 } from '../../support/checks';
import { expect, test } from '../fixtures';
import { aModerator, confirm, openModeration } from '../support/moderator';
import { field, storedChecks } from '../support/spotter';

test('a moderator adds a section with two pins, finds it and retires it', async ({
  openPhone,
}) => {
  const phone = await openPhone(await aModerator({ position: ON_THE_A2 }));
  await openModeration(phone, 'Cameras');
  await phone.tap('Add camera');
  await phone.page.getByRole('radio', { name: 'Section' }).click();
  const map = phone.page.getByRole('region', { name: 'Map of this check' });
  await map.click({ position: { x: 100, y: 150 } });
  await field(phone, 'Day limit').fill('1000');
  await phone.tap('Save');
  await expect(phone.page.getByRole('alert')).toHaveText([
    /Place both the start and the end/,
    'Enter 5 to 130.',
  ]);
  expect(await phone.accessProblems()).toEqual([]);

  await map.click({ position: { x: 250, y: 80 } });
  await field(phone, 'Day limit').fill('100');
  await field(phone, 'Night limit').fill('130');
  await field(phone, 'Heading').fill('65');
  await field(phone, 'Road number').fill('a 2');
  await phone.tap('Save');
  await expect(phone.text('Camera saved')).toBeVisible();
  const [saved] = await storedChecks();
  expect(saved).toMatchObject({
    type: 'section',
    roadNumber: 'A2',
    province: 'Utrecht',
    speedLimit: 100,
    nightSpeedLimit: 130,
    heading: 65,
  });
  expect(saved.endLng).toBeGreaterThan(saved.lng);

  await field(phone, 'Search cameras').fill('A12');
  await expect(phone.text('No cameras found')).toBeVisible();
  await field(phone, 'Search cameras').fill('vianen');
  expect(await phone.accessProblems()).toEqual([]);
  await phone.tap('Retire');
  await confirm(phone, 'Retire');
  await expect(phone.text('No cameras found')).toBeVisible();
  expect(await storedChecks()).toMatchObject([{ status: 'removed' }]);
});
