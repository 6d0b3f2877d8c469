import { aCamera, aMobileCheck } from '../../support/checks';
import { aSection, north } from '../../support/road';
import { createTestUser, expect, storeChecks, test } from '../fixtures';
import {
  driveNorth,
  fullWarning,
  picture,
  untilChecksArrive,
} from '../support/driver';
import { expectLegible } from '../support/legible';
import { button } from '../support/spotter';

test('in split screen, warnings, the average and the buttons stay whole', async ({
  openPhone,
}) => {
  await storeChecks([
    aMobileCheck({
      roadNumber: 'A2',
      direction: 'Amsterdam',
      speedLimit: 100,
      reportedAt: Date.now(),
    }),
    aSection(1000, 5000),
    aCamera(north(2500)),
  ]);
  const phone = await openPhone({
    width: 412,
    height: 430,
    user: await createTestUser(),
  });
  const limits = picture(phone, 'Limit 100 km/h');
  const limit = limits.first();
  const expectWhole = (...more) =>
    expectLegible(
      phone,
      picture(phone, /^Speed \d/),
      button(phone, 'Report here'),
      ...more,
    );
  await expect(button(phone, 'Report')).toBeEnabled();
  await untilChecksArrive(phone);

  await driveNorth(phone, -700, -400, 120);
  await expectWhole(fullWarning(phone), limit);
  await phone.withTimersHeld(async () => {
    await driveNorth(phone, -380, 100, 100);
    await expectWhole(button(phone, 'Yes'), button(phone, 'Gone'));
    await phone.tap('Skip this question');
  });

  await driveNorth(phone, 120, 1800, 112);
  await expectWhole(
    phone.text(/^Section average/),
    phone.text(/km left/),
    limit,
    button(phone, 'Mute'),
  );
  await driveNorth(phone, 1830, 2200, 112);
  await expectWhole(
    fullWarning(phone),
    phone.text(/^Average$/),
    limit,
    limits.last(),
  );
});
