import { aCamera } from '../../support/checks';
import { north } from '../../support/road';
import { expect, storeChecks, test } from '../fixtures';
import {
  driveNorth,
  fullWarning,
  picture,
  spoken,
  untilChecksArrive,
} from '../support/driver';

test('Acceptance 8: one warning at about 500 m, and none for a local camera', async ({
  openPhone,
}) => {
  await storeChecks([
    aCamera({ speedLimit: 80 }),
    aCamera({ id: 'local', type: 'local', ...north(1000) }),
  ]);
  const phone = await openPhone({ width: 360, height: 640 });
  await untilChecksArrive(phone);

  await driveNorth(phone, -1510, -505);
  expect(await spoken(phone)).toEqual([]);
  const atAGlance = [
    picture(phone, 'Speed 80 km/h'),
    phone.page.getByRole('button', {
      name: /^Fixed camera 510 m .* Limit 80 km\/h$/,
    }),
    phone.page.getByRole('button', { name: 'Report here' }),
  ];
  for (const part of atAGlance) {
    await expect(part).toBeInViewport({ ratio: 1 });
  }

  await driveNorth(phone, -488, -480);
  await expect(fullWarning(phone)).toHaveText('Fixed camera');
  await expect(phone.text(/^490 m$/)).toBeVisible();
  await expect(picture(phone, 'Limit 80 km/h')).toBeInViewport({ ratio: 1 });
  expect(await phone.accessProblems()).toEqual([]);

  await driveNorth(phone, -466, -195);
  await expect(phone.text(/^200 m$/)).toBeVisible();

  await driveNorth(phone, -177, 800);
  await expect(phone.text('No checks ahead')).toBeVisible();
  await expect(fullWarning(phone)).toBeHidden();
  await driveNorth(phone, 800, 1200);
  expect(await spoken(phone)).toEqual([
    'Fixed camera in 500 metres. Limit 80.',
  ]);
  expect(await phone.logged('notified')).toHaveLength(1);
  expect((await phone.activity()).notices).toEqual([]);
});
