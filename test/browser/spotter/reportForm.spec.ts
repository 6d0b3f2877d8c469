import { metresBetween } from '../../../domain/geo/sphere';
import { ON_THE_A2 } from '../../support/checks';
import { createTestUser, expect, storeChecks, test } from '../fixtures';
import {
  aRecentCheck,
  aSpotter,
  button,
  cruise,
  field,
  kmNorth,
  storedChecks,
  submitReport,
} from '../support/spotter';

const chip = ({ page }, name) =>
  page.getByRole('checkbox', { name, exact: true });
const option = ({ page }, name) =>
  page.getByRole('radio', { name, exact: true });

test('bad input is named, kept, and tidied once it is right', async ({
  openPhone,
}) => {
  const phone = await openPhone(await aSpotter());
  await phone.tap('Report');
  await field(phone, 'Road number').fill('E35');
  await field(phone, 'Direction').fill('x'.repeat(61));
  await field(phone, 'Hectometre').fill('1000');
  await field(phone, 'Note').fill('x'.repeat(141));
  await phone.tap('Submit');
  for (const rule of [
    'Use A, N or S',
    'at most 60',
    '0 to 999.9',
    'at most 140',
  ]) {
    await expect(phone.text(rule)).toBeVisible();
  }
  expect(await phone.accessProblems()).toEqual([]);

  await phone.tap('Back');
  await phone.tap('Keep editing');
  await field(phone, 'Road number').fill('a 2');
  await field(phone, 'Direction').fill(' Eindhoven ');
  await field(phone, 'Hectometre').fill('45,3');
  await field(phone, 'Note').fill('<b>Grey van</b>');
  await phone.tap('Utrecht: change province');
  await option(phone, 'Gelderland').click();
  await phone.doubleTap(button(phone, 'Submit'), 0);

  await expect.poll(storedChecks).toMatchObject([
    {
      roadNumber: 'A2',
      direction: 'Eindhoven',
      hectometre: 45.3,
      note: '<b>Grey van</b>',
      province: 'Gelderland',
      heading: null,
    },
  ]);
  await phone.restart();
  await phone.tap('Report');
  await expect(chip(phone, 'A2')).toBeVisible();
});

test('chips fill in a report without typing', async ({ openPhone }) => {
  const phone = await openPhone(
    await aSpotter({
      position: undefined,
      preferences: { recentRoads: ['A2'] },
    }),
  );
  await cruise(phone);
  await phone.withClockStopped(async () => {
    await phone.tap('Report here');
    await phone.tap('Details');
  });
  await chip(phone, 'A2').click();
  await expect(chip(phone, 'Utrecht')).toBeVisible();
  await option(phone, 'Other side').click();
  await chip(phone, "'s-Hertogenbosch").click();
  await phone.tap('Submit');

  await expect.poll(storedChecks).toMatchObject([
    {
      roadNumber: 'A2',
      direction: "'s-Hertogenbosch",
      heading: expect.closeTo(180, -1),
    },
  ]);
});

test('without a position the pin is placed by hand', async ({ openPhone }) => {
  const phone = await openPhone(await aSpotter({ location: 'blocked' }));
  await phone.tap('Report');
  await phone.tap('Submit');
  await expect(phone.text('place the pin first')).toBeVisible();
  await expect(phone.text('A province is required')).toBeVisible();

  await phone.page.mouse.click(200, 240);
  await expect(phone.text('drag the pin')).toBeVisible();
  await phone.tap('Submit');
  await expect(phone.text('Report added')).toBeVisible();
});

test('signing in leads back to the form, at the place of the tap', async ({
  openPhone,
}) => {
  const { email, password } = await createTestUser();
  const phone = await openPhone({ position: ON_THE_A2 });
  await phone.moveTo(ON_THE_A2);
  await phone.tap('Report');
  await phone.drive([ON_THE_A2, kmNorth(2)]);
  await field(phone, 'E-mail').fill(email);
  await field(phone, 'Password').fill(password);
  await phone.tap('Sign in');
  await phone.tap('Submit');

  await expect(phone.text('Report added')).toBeVisible();
  const [check] = await storedChecks();
  expect(metresBetween(check, ON_THE_A2)).toBeLessThan(1);
});

test('a second sighting is merged, and says so', async ({ openPhone }) => {
  await storeChecks([aRecentCheck()]);
  const phone = await openPhone(await aSpotter());
  await submitReport(phone, 'richting eindhoven');

  await expect(phone.text('Report merged')).toBeVisible();
  expect(await storedChecks()).toMatchObject([{ confirmCount: 1 }]);
});

test('turning the phone keeps what was typed, in view beside the map', async ({
  openPhone,
}) => {
  const phone = await openPhone(await aSpotter());
  await phone.tap('Report');
  await field(phone, 'Road number').fill('A2');

  await phone.page.setViewportSize({ width: 844, height: 390 });

  await expect(field(phone, 'Road number')).toBeInViewport({ ratio: 1 });
  expect(await phone.accessProblems()).toEqual([]);
  await phone.tap('Submit');
  await expect.poll(storedChecks).toMatchObject([{ roadNumber: 'A2' }]);
});
