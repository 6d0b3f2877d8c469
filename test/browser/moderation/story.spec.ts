import { execFile } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { promisify } from 'node:util';
import { metresBetween, pointAt } from '../../../domain/geo/sphere';
import { ON_THE_A2 } from '../../support/checks';
import { expect, test } from '../fixtures';
import { aModerator, openModeration } from '../support/moderator';
import {
  aSpotter,
  field,
  openAccount,
  storedChecks,
  submitReport,
} from '../support/spotter';

function sampleFile() {
  const path = test.info().outputPath('cameras.csv');
  writeFileSync(
    path,
    'id,lat,lng,speedLimit,roadNumber\nsample,52.2,4.98,100,A2\n',
  );
  return path;
}

test('an imported camera is edited and warns; a banned spotter is blocked', async ({
  openPhone,
}) => {
  // CAMERA_FILE runs the story on a real export.
  const file = process.env.CAMERA_FILE ?? sampleFile();
  await promisify(execFile)('npm', ['run', 'cameras', '--', 'import', file]);
  const cameras = await storedChecks();
  const camera = cameras.find(
    one =>
      one.type === 'fixed' &&
      cameras.every(other => other === one || metresBetween(one, other) > 2000),
  );
  const spotter = await aSpotter({ position: undefined });
  const driver = await openPhone(spotter);
  const moderator = await openPhone(await aModerator());

  await openModeration(moderator, 'Cameras');
  await field(moderator, 'Search cameras').fill(`#${camera.number}`);
  await expect(moderator.text(/^Edit$/)).toHaveCount(1);
  await moderator.tap('Edit');
  await field(moderator, 'Day limit').fill('90');
  await moderator.tap('Save');
  await expect(moderator.text('Camera saved')).toBeVisible();

  const start = pointAt(camera, 180, 1200);
  await driver.drive([start, pointAt(start, 0, 200)]);
  await expect(
    driver.page.getByRole('img', { name: 'Limit 90 km/h' }),
  ).toBeVisible();
  await driver.drive([pointAt(start, 0, 220), pointAt(camera, 180, 300)]);
  await expect
    .poll(() => driver.logged('spoken'))
    .toMatchObject([{ text: expect.stringContaining('Limit 90') }]);

  await moderator.openTab('Users');
  await field(moderator, 'Look up a user').fill(spotter.user.email);
  await moderator.tap('Search');
  await expect(moderator.text(spotter.user.email)).toBeVisible();
  expect(await moderator.accessProblems()).toEqual([]);
  await moderator.tap(/^Test spotter/);
  await moderator.tap('Ban');
  await field(moderator, 'Reason').fill('False reports');
  await field(moderator, 'Last day').fill('1/7/2099');
  expect(await moderator.accessProblems()).toEqual([]);
  await moderator.tap('Ban this user');
  await expect(moderator.text('Banned until 1 Jul 2099 23:59')).toBeVisible();

  await driver.moveTo(ON_THE_A2);
  await driver.restart();
  await driver.tap('Report');
  const ban = driver.text(
    'You are banned until 1 Jul 2099 23:59. Reason: False reports',
  );
  await expect(ban).toBeVisible();
  await driver.restart();
  await openAccount(driver);
  await expect(ban).toBeVisible();

  await moderator.tap('Lift ban');
  await expect(moderator.text('Ban lifted')).toBeVisible();
  await expect(ban).toBeHidden();
  await driver.restart();
  await submitReport(driver, 'Eindhoven');
  await expect(driver.text('Report added')).toBeVisible();
});
