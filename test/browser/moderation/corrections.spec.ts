import { buildNetwork } from '../../../domain/roads/buildNetwork';
import { DAY_MS } from '../../../domain/time/durations';
import { runImport } from '../../../server/cameras/importCameras';
import { OPERATOR } from '../../../server/moderation/audit';
import { publishPack } from '../../../server/store/packs';
import { parseCameras } from '../../../tools/cameras/readCameraFile';
import { runHandler } from '../../emulator/runHandler';
import { aCamera } from '../../support/checks';
import { north } from '../../support/road';
import { createTestUser, expect, storeChecks, test } from '../fixtures';
import { driveNorth, spoken, untilChecksArrive } from '../support/driver';
import {
  aModerator,
  openCamera,
  openModeration,
  radio,
} from '../support/moderator';
import { aSpotter, button, field, storedChecks } from '../support/spotter';

const importRows = (...rows) =>
  runImport({
    ...parseCameras(['id,lat,lng', ...rows].join('\n')),
    actor: OPERATOR,
    retireGone: true,
  });

test('a driver reports a new pole, a moderator accepts it, and it warns the next day, after an import', async ({
  openPhone,
}) => {
  await importRows('a,52.3,5.3', 'b,52.4,5.3');
  const spotter = await openPhone(await aSpotter());
  await spotter.tap('Report');
  await expect(spotter.text('drag the pin')).toBeVisible();
  await radio(spotter, 'Movable pole').click();
  await spotter.tap('Submit');
  await expect(spotter.text('Report added')).toBeVisible();
  await spotter.close();

  const moderator = await openPhone(await aModerator());
  await openModeration(moderator, 'Queue');
  await expect(moderator.text('New movable pole')).toBeVisible();
  expect(await moderator.accessProblems()).toEqual([]);
  await moderator.tap('Accept');
  await expect(moderator.text('Nothing to review')).toBeVisible();
  await moderator.close();

  expect(await importRows('a,52.3,5.3')).toMatchObject({ retired: 1 });
  const driver = await openPhone();
  await untilChecksArrive(driver);
  await driver.set({ online: false });
  await driver.page.clock.setSystemTime(Date.now() + DAY_MS);
  await driver.restart();
  await driveNorth(driver, -1500, -400);
  await expect
    .poll(() => spoken(driver))
    .toContainEqual(expect.stringMatching(/^Fixed camera in 500 metres/));
});

test('a spotter corrects a limit and a direction offline, and a moderator accepts both in one tap', async ({
  openPhone,
}) => {
  await storeChecks([aCamera({ speedLimit: 100, heading: null })]);
  const road = { points: [north(-2000), north(2000)], number: 'N201' };
  await publishPack('roads', buildNetwork([road]).bytes);
  const spotter = await openPhone(await aSpotter());
  await openCamera(spotter);
  await spotter.tap(/^Suggest a correction/);
  await spotter.tap('Submit');
  await expect(spotter.page.getByRole('alert')).toHaveText(/Change the limit/);
  await expect(radio(spotter, 'Both ways')).toBeChecked();
  expect(await spotter.accessProblems()).toEqual([]);

  await spotter.set({ online: false });
  await field(spotter, 'Day limit').fill('80');
  await expect(spotter.text(/Change the limit/)).toHaveCount(0);
  await spotter.tap('South');
  await expect(radio(spotter, 'South')).toBeChecked();
  await spotter.tap('Submit');
  await expect(spotter.text('Correction pending')).toBeVisible();
  await spotter.restart();
  await spotter.set({ online: true });
  await expect(spotter.text('Correction sent')).toBeVisible();

  const moderator = await openPhone(await aModerator());
  await openModeration(moderator, 'Queue');
  await expect(moderator.text('Day limit: 100 → 80')).toBeVisible();
  await moderator.tap('Accept');
  await expect(moderator.text('Nothing to review')).toBeVisible();
  expect(await storedChecks()).toMatchObject([
    { speedLimit: 80, heading: 180 },
  ]);
});

test('a correction of a camera that has been retired since says so, and cannot be accepted', async ({
  openPhone,
}) => {
  await storeChecks([aCamera()]);
  await runHandler(await createTestUser(), 'submitCorrection', {
    actionId: 'one',
    checkId: 'camera',
    camera: aCamera({ speedLimit: 80 }),
    fields: ['speedLimit'],
  });
  await storeChecks([aCamera({ status: 'removed' })]);

  const moderator = await openPhone(await aModerator());
  await openModeration(moderator, 'Queue');
  await expect(moderator.text('has been retired since')).toBeVisible();
  await expect(button(moderator, 'Accept')).toBeDisabled();
});
