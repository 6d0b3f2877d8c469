import { pointAt } from '../../../domain/geo/sphere';
import { checks } from '../../../server/store/collections';
import { aCamera, aMobileCheck } from '../../support/checks';
import { aSection, north } from '../../support/road';
import {
  createTestUser,
  expect,
  storeChecks,
  test,
  type Phone,
} from '../fixtures';
import {
  driveNorth,
  fullWarning,
  picture,
  untilChecksArrive,
} from '../support/driver';
import { expectLegible } from '../support/legible';

const SMALLEST = { width: 320, height: 568 };
const ON_A2 = { roadNumber: 'A2', direction: 'Amsterdam' };

const button = ({ page }: Phone, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

const answers = (phone: Phone) =>
  ['Yes', 'Gone', 'Skip this question'].map(name => button(phone, name));

test('a warning is legible in each of its states, and can be closed', async ({
  openPhone,
}) => {
  await storeChecks([
    aCamera(ON_A2),
    aMobileCheck({ ...north(100), reportedAt: Date.now() }),
    aCamera({ id: 'opposite', ...north(1000, -20), heading: 180 }),
    aCamera({ id: 'in-tunnel', ...north(2000), ...ON_A2 }),
  ]);
  const phone = await openPhone(SMALLEST);
  const limit = picture(phone, 'Limit 100 km/h');
  const close = button(phone, 'Hide this warning');
  await untilChecksArrive(phone);

  await driveNorth(phone, -700, -450, 100);
  await expectLegible(
    phone,
    fullWarning(phone),
    limit,
    picture(phone, /^Speed/),
    close,
  );
  await driveNorth(phone, -420, -220, 120);
  await expectLegible(
    phone,
    limit,
    phone.text('20 too fast'),
    phone.text('Then: mobile'),
  );
  await phone.openTab('List');
  await expectLegible(phone, limit, phone.text('20 too fast'), close);
  await phone.openTab('Dashboard');
  await close.click();
  await expect(fullWarning(phone)).toBeHidden();
  await expectLegible(phone, limit);

  await driveNorth(phone, -220, 700, 100);
  await expect(phone.text('For other traffic')).toBeVisible();
  await expectLegible(phone);

  await driveNorth(phone, 720, 1520, 45);
  await phone.loseSignal();
  await expectLegible(
    phone,
    phone.text(/^~\d+ m$/),
    phone.text('No GPS: an estimate'),
    limit,
  );
});

test('"Still there?" is legible, leaves the List usable, and takes a double tap as one', async ({
  openPhone,
}) => {
  await storeChecks(
    [0, 1, 2].map(index =>
      aMobileCheck({
        id: `van-${index}`,
        ...north(index * 1000),
        ...ON_A2,
        reportedAt: Date.now(),
      }),
    ),
  );
  const phone = await openPhone({ ...SMALLEST, user: await createTestUser() });
  await expect(button(phone, 'Report')).toBeEnabled();
  await untilChecksArrive(phone);

  await phone.withTimersHeld(async () => {
    await driveNorth(phone, -700, 80);
    await expectLegible(phone, phone.text('Still there?'), ...answers(phone));

    await phone.openTab('List');
    await driveNorth(phone, 100, 1080);
    await expectLegible(
      phone,
      button(phone, /^Filter/),
      phone.page.getByRole('tab', { name: 'Map' }),
      ...answers(phone),
    );
    await phone.tap('Skip this question');
    await expect(phone.text('Still there?')).toBeHidden();

    await driveNorth(phone, 1100, 2080);
    await phone.doubleTap(button(phone, 'Gone'));
  });
  await expect
    .poll(async () => (await checks.doc('van-2').get()).data()?.goneCount)
    .toBe(1);
  await expect(phone.page.getByRole('tab', { name: 'List' })).toBeVisible();
});

test('a section’s result waits for a warning, and is legible on any tab', async ({
  openPhone,
}) => {
  await storeChecks([
    aSection(0, 1000),
    aCamera(north(1300)),
    aSection(3000, 4000, { id: 'second' }),
  ]);
  const phone = await openPhone(SMALLEST);
  const verdict = phone.page.getByRole('status').getByText('15 too fast');
  await untilChecksArrive(phone);

  await driveNorth(phone, -600, 1200, 115);
  await expect(verdict).toBeHidden();
  await phone.withTimersHeld(async () => {
    await driveNorth(phone, 1220, 1400, 100);
    await expectLegible(phone, verdict, button(phone, 'Close'));

    await phone.openTab('List');
    await driveNorth(phone, 1420, 4100, 115);
    await expectLegible(phone, verdict, button(phone, 'Close'));
    await phone.tap('Close');
    await expect(verdict).toBeHidden();
  });
});

test('no all-clear shows with a type switched off, or abroad', async ({
  openPhone,
}) => {
  await storeChecks([aCamera()]);
  const phone = await openPhone({
    ...SMALLEST,
    preferences: { warnTypes: ['mobile', 'section'] },
  });
  await untilChecksArrive(phone);

  await driveNorth(phone, -600, -200);
  await expectLegible(phone, phone.text('Not looking out for: fixed cameras.'));

  const inGermany = { lat: 51.7, lng: 6.6 };
  await phone.drive([inGermany, pointAt(inGermany, 90, 300)]);
  await expectLegible(
    phone,
    phone.text('No warnings abroad'),
    phone.text('Outside the Netherlands'),
  );
  await expect(phone.text('No checks ahead')).toBeHidden();
});
