import { checks } from '../../../server/store/collections';
import { aCamera, aMobileCheck } from '../../support/checks';
import { aSection, north } from '../../support/road';
import { createTestUser, expect, storeChecks, test } from '../fixtures';
import {
  driveNorth,
  fullWarning,
  picture,
  spoken,
  untilChecksArrive,
} from '../support/driver';

test('warnings work after a restart with no network', async ({ openPhone }) => {
  await storeChecks([
    aCamera(),
    aCamera({
      id: 'opposite',
      ...north(1000, -20),
      heading: 180,
      speedLimit: 50,
    }),
  ]);
  const phone = await openPhone({ colorScheme: 'dark' });
  await untilChecksArrive(phone);
  await phone.set({ online: false });
  await phone.restart();
  await expect(phone.text(/Offline · last updated/)).toBeVisible();

  await driveNorth(phone, -1000, -300, 112);
  await expect(phone.text('12 too fast')).toBeVisible();
  await expect(fullWarning(phone)).toHaveText('Fixed camera');
  expect(await phone.accessProblems()).toEqual([]);

  await driveNorth(phone, -280, 700, 100);
  await expect(phone.text('For other traffic')).toBeVisible();
  await expect(picture(phone, /^Limit/)).toHaveCount(0);
  expect(await phone.accessProblems()).toEqual([]);
  expect(await spoken(phone)).toEqual([
    'Fixed camera in 500 metres. Limit 100. Too fast.',
  ]);
});

test('a warning shows over another screen and over a sheet', async ({
  openPhone,
}) => {
  await storeChecks([
    aCamera(),
    aCamera({ id: 'second', ...north(1000), speedLimit: 80 }),
  ]);
  const phone = await openPhone();
  const overlay = phone.page.getByRole('region', { name: 'Warning' });
  await untilChecksArrive(phone);
  await driveNorth(phone, -800, -300);
  await expect(fullWarning(phone)).toBeVisible();
  await expect(overlay).toHaveCount(0);

  await phone.openTab('List');
  await expect(overlay).toContainText(/Fixed camera310 m/);
  expect(await phone.accessProblems()).toEqual([]);
  await driveNorth(phone, -290, 100);
  await expect(overlay).toHaveCount(0);

  await phone.tap(/^Filter/);
  await driveNorth(phone, 110, 700);
  const overSheet = phone.page.getByRole('dialog').locator(overlay);
  await expect(
    overSheet.getByRole('img', { name: 'Limit 80 km/h' }),
  ).toBeInViewport();
  // A click only lands on what nothing covers.
  await overSheet.getByRole('button', { name: 'Hide this warning' }).click();
  await expect(overlay).toHaveCount(0);
});

test('a section shows its average, both limits, what is left and its result', async ({
  openPhone,
}) => {
  await storeChecks([
    aSection(0, 4000),
    aSection(0, 4000, { id: 'parallel', eastM: 17, speedLimit: 120 }),
  ]);
  const phone = await openPhone({ width: 360, height: 640 });
  await untilChecksArrive(phone);

  await driveNorth(phone, -600, 2010, 126);
  await expect(phone.text(/^Section average126 km\/h$/)).toBeVisible();
  await expect(phone.text(/^2\.0 km left.*6 too fast$/)).toBeInViewport({
    ratio: 1,
  });
  await expect(picture(phone, /^Limit/)).toHaveText(['100', '120']);
  expect(await phone.accessProblems()).toEqual([]);

  await phone.withTimersHeld(async () => {
    await driveNorth(phone, 2022, 4100, 80);
    await expect(
      phone.text(/^Section ended · your average\d+ km\/h.*Within the limit/),
    ).toBeVisible();
    await expect(phone.text('Section average')).toBeHidden();
    expect(await phone.accessProblems()).toEqual([]);
  });
});

test('"Still there?" follows a mobile check, and Yes confirms it', async ({
  openPhone,
}) => {
  await storeChecks([
    aMobileCheck({
      reportedAt: Date.now(),
      roadNumber: 'A2',
      direction: 'Amsterdam',
    }),
  ]);
  const phone = await openPhone({ user: await createTestUser() });
  await expect(phone.text(/^1Mobile checks$/)).toBeVisible();
  await expect(
    phone.page.getByRole('button', { name: 'Report' }),
  ).toBeEnabled();

  await phone.withTimersHeld(async () => {
    await driveNorth(phone, -700, 80);
    await expect(
      phone.text(/^Still there\?A2Direction Amsterdam$/),
    ).toBeVisible();
    await phone.tap('Yes');
    await expect(phone.text('Still there?')).toBeHidden();
  });
  await expect
    .poll(async () => (await checks.doc('mobile').get()).data()?.confirmCount)
    .toBe(1);
});
