import { aCamera } from '../../support/checks';
import { north } from '../../support/road';
import { createTestUser, expect, storeChecks, test } from '../fixtures';
import {
  driveNorth,
  fullWarning,
  spoken,
  untilChecksArrive,
} from '../support/driver';
import { expectLegible } from '../support/legible';
import { aSpotter, button, field, storedChecks } from '../support/spotter';

const SMALL_PHONE = { width: 320, height: 568 };

test('pause and mute take one tap each, and show while they hold', async ({
  openPhone,
}) => {
  await storeChecks([aCamera()]);
  const phone = await openPhone(SMALL_PHONE);
  await untilChecksArrive(phone);
  await driveNorth(phone, -1200, -900);
  await phone.tap('Pause');
  await expectLegible(phone, phone.text(/^Paused$/), button(phone, 'Resume'));
  expect((await phone.activity()).watch).toBeNull();
  await phone.tap('Resume');

  await phone.tap('Mute');
  await driveNorth(phone, -880, -700);
  await expectLegible(phone, phone.text('Muted for this drive'));
  await driveNorth(phone, -680, -400);
  await expectLegible(phone, fullWarning(phone), button(phone, 'Unmute'));
  expect(await spoken(phone)).toEqual([]);
});

test('at speed there is one button, whose undo bar sets the side', async ({
  openPhone,
}) => {
  const phone = await openPhone(
    await aSpotter({ ...SMALL_PHONE, position: undefined }),
  );
  await driveNorth(phone, -300, 0);
  await expect(button(phone, /^Report/)).toHaveText([/Report here/]);
  await phone.withClockStopped(async () => {
    await phone.tap('Report here');
    await phone.page.getByRole('checkbox', { name: 'Other side' }).check();
  });
  await expect
    .poll(storedChecks)
    .toMatchObject([{ heading: expect.closeTo(180, 0) }]);
});

test('the undo bar hands the report to the form, which does not lose it unasked', async ({
  openPhone,
}) => {
  const phone = await openPhone(await aSpotter({ position: undefined }));
  await driveNorth(phone, -300, 0);
  await phone.withClockStopped(async () => {
    await phone.tap('Report here');
    await phone.page.getByRole('checkbox', { name: 'My side' }).check();
    await phone.tap('Details');
  });
  await expect(
    phone.page.getByRole('radio', { name: 'My side' }),
  ).toBeChecked();
  await phone.tap('Back');
  await phone.tap('Keep editing');
  await field(phone, 'Direction').fill('Amsterdam');
  await phone.tap('Submit');
  await expect
    .poll(storedChecks)
    .toMatchObject([
      { direction: 'Amsterdam', lat: expect.closeTo(north(0).lat, 3) },
    ]);
});

test('signed out, the place is kept until the car stands, and through a restart', async ({
  openPhone,
}) => {
  const { email, password } = await createTestUser();
  const phone = await openPhone();
  const question = phone.text('Sign in to send your report');
  await driveNorth(phone, -300, 0);
  await phone.tap('Report here');
  await expect(phone.text('Place kept')).toBeVisible();
  await expect(question).toBeHidden();

  await phone.moveTo(north(20_000));
  await expectLegible(phone, question, button(phone, 'Sign in'));
  await phone.restart();
  await phone.tap('Sign in');
  await field(phone, 'E-mail address').fill(email);
  await field(phone, 'Password').fill(password);
  await phone.tap('Sign in');
  await expect
    .poll(storedChecks)
    .toMatchObject([{ lat: expect.closeTo(north(0).lat, 3) }]);
  await expect(question).toBeHidden();
});
