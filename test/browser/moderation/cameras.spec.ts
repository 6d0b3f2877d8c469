import { nearestTown } from '../../../domain/places/towns';
import { aCamera, ON_THE_A2 } from '../../support/checks';
import { expect, storeChecks, test } from '../fixtures';
import {
  aModerator,
  confirm,
  openCamera,
  openModeration,
} from '../support/moderator';
import { button, field, storedChecks } from '../support/spotter';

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
    'Enter 5 to 130.',
    /Place both the start and the end/,
  ]);
  await field(phone, 'Note').scrollIntoViewIfNeeded();
  await expect(phone.text(/Place both/)).toBeInViewport();
  expect(await phone.accessProblems()).toEqual([]);

  await map.click({ position: { x: 250, y: 80 } });
  await field(phone, 'Day limit').fill('100');
  await field(phone, 'Night limit').fill('130');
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
  });
  expect(saved.endLng).toBeGreaterThan(saved.lng);

  await field(phone, 'Search cameras').fill('A12');
  await expect(phone.text('No cameras found')).toBeVisible();
  await field(phone, 'Search cameras').fill(nearestTown(saved).name);
  expect(await phone.accessProblems()).toEqual([]);
  await phone.tap('Retire');
  await confirm(phone, 'Retire');
  await expect(phone.text('No cameras found')).toBeVisible();
  expect(await storedChecks()).toMatchObject([{ status: 'removed' }]);
});

test("an edit from a camera's detail saves only what was changed, and the audit trail tells what", async ({
  openPhone,
}) => {
  await storeChecks([aCamera({ speedLimit: 100, heading: null })]);
  const phone = await openPhone(await aModerator());
  await openCamera(phone);
  await phone.tap('Edit');
  await phone.tap('Northeast');
  await storeChecks([aCamera({ speedLimit: 80, heading: null })]);
  await phone.tap('Save');
  await expect(phone.text('Camera saved')).toBeVisible();
  expect(await storedChecks()).toMatchObject([{ speedLimit: 80, heading: 45 }]);

  await phone.restart();
  await openModeration(phone, 'Audit trail');
  await expect(phone.text('Checked traffic: Northeast')).toBeVisible();
});

test('a camera that was voted gone is found, and brought back', async ({
  openPhone,
}) => {
  const gone = { status: 'withdrawn', flagReason: 'goneVotes', goneCount: 3 };
  await storeChecks([aCamera({ roadNumber: 'N201', ...gone })]);
  const phone = await openPhone(await aModerator());
  await openModeration(phone, 'Cameras');
  await field(phone, 'Search cameras').fill('n201');
  await expect(phone.text('Voted gone')).toBeVisible();
  await phone.tap('Keep');
  await expect(button(phone, 'Retire')).toBeVisible();
  expect(await storedChecks()).toMatchObject([{ status: 'active' }]);
});
