import { ON_THE_A2 } from '../../support/checks';
import { expect, test } from '../fixtures';
import { driveNorth } from '../support/driver';
import { rowNumbers, shownChecks, storeNumbered } from '../support/overview';

const GRONINGEN = { lat: 53.2, lng: 6.55 };

test('every type has a pin, a section has a line, and a callout leads to the detail', async ({
  openPhone,
}) => {
  await storeNumbered(
    { roadNumber: 'A2', direction: 'Utrecht', lat: 52.05 },
    { type: 'fixed', lat: 51.94 },
    { type: 'local', lng: 5 },
    { type: 'section', lng: 5.16, endLat: 52.05, endLng: 5.19 },
    { type: 'fixed', ...GRONINGEN },
  );
  const phone = await openPhone({ position: ON_THE_A2 });
  await phone.openTab('Map');
  await expect(shownChecks(phone)).toHaveCount(4);
  await expect(phone.page.locator('.map-line')).toBeVisible();
  await expect(phone.page.getByRole('group', { name: 'Legend' })).toHaveText(
    /Mobile.*Fixed.*Section.*Local/,
  );

  await phone.tap('Mobile check A2 direction Utrecht');
  expect(await phone.accessProblems()).toEqual([]);
  await phone.tap(/Details$/);
  await expect(phone.page.getByRole('button', { name: 'Share' })).toBeVisible();
  await phone.tap('Back');
  await phone.tap('Show the whole country');
  await expect(
    phone.page.getByRole('button', { name: '3 cameras' }),
  ).toBeVisible();
});

test('a cluster zooms in, and lists the cameras that share a spot', async ({
  openPhone,
}) => {
  await storeNumbered(
    { type: 'fixed', heading: 0 },
    { type: 'fixed', heading: 180 },
    { type: 'local', lat: 52.05 },
  );
  const phone = await openPhone();
  await phone.openTab('Map');
  await phone.tap('3 cameras');
  await phone.tap('2 cameras');
  await phone.tap(/^Fixed camera .*southbound/);
  await expect(phone.text('Fixed camera #2')).toBeVisible();
});

test('dragging and the wheel change what is drawn', async ({ openPhone }) => {
  await storeNumbered({ lng: 5.28 }, { lat: 52.4 });
  const phone = await openPhone({ position: ON_THE_A2 });
  const { mouse } = phone.page;
  await expect(phone.text(/^2$/)).toBeVisible();
  await phone.openTab('Map');
  await expect(phone.page.getByLabel('Your position')).toBeVisible();
  await expect(shownChecks(phone)).toHaveCount(0);

  await mouse.move(300, 500);
  await mouse.down();
  await mouse.move(150, 500, { steps: 20 });
  await mouse.up();
  await expect(shownChecks(phone)).toHaveCount(1);
  await mouse.wheel(0, 400);
  await expect(shownChecks(phone)).toHaveCount(2);
});

test('locate-me asks for location, then goes there', async ({ openPhone }) => {
  await storeNumbered({ type: 'local', lat: 52.01 }, GRONINGEN);
  const phone = await openPhone({ location: 'denied', colorScheme: 'dark' });
  await phone.openTab('Map');
  await expect(shownChecks(phone)).toHaveCount(2);
  await phone.tap('Show my position');
  expect(await phone.accessProblems()).toEqual([]);
  await phone.tap('Allow location');
  await expect(phone.text('Looking for your position')).toBeVisible();
  await phone.moveTo(ON_THE_A2);
  await expect(shownChecks(phone)).toHaveCount(1);
  await expect(phone.page.getByLabel('Your position')).toBeInViewport();
});

test('the map follows the car after locate-me, until it is panned or shows the country', async ({
  openPhone,
}) => {
  const phone = await openPhone({ position: ON_THE_A2 });
  const { mouse } = phone.page;
  const dot = phone.page.getByLabel('Your position');
  const heightOfDot = async () => (await dot.boundingBox())!.y;
  await phone.openTab('Map');
  const middle = await heightOfDot();
  await phone.tap('Show my position');
  await driveNorth(phone, 0, 2000, 120);
  await phone.screenshot();
  await expect.poll(heightOfDot).toBeCloseTo(middle, -1);

  await mouse.move(300, 500);
  await mouse.down();
  await mouse.move(270, 500, { steps: 20 });
  await mouse.up();
  await driveNorth(phone, 2000, 4000, 120);
  await expect.poll(heightOfDot).toBeLessThan(middle - 100);

  await phone.tap('Show my position');
  await phone.tap('Show the whole country');
  await expect(phone.page.getByLabel('Show my position')).toBeVisible();
});

test("either direction of a section can be chosen, and its detail's map opens the Map there", async ({
  openPhone,
}) => {
  await storeNumbered(
    { type: 'section', lat: 51.97, endLat: 52.05, endLng: 5.12 },
    { type: 'section', lat: 52.05, lng: 5.1201, endLat: 51.97, endLng: 5.0851 },
    GRONINGEN,
  );
  const phone = await openPhone({ position: ON_THE_A2 });
  await phone.openTab('Map');
  await phone.page.locator('.map-line').last().click();
  await expect(
    phone.page.getByRole('button', { name: /^Section control Near/ }),
  ).toHaveCount(2);
  await phone.tap(/^Section control Near.*southbound/);
  await expect(phone.text('Section control #2')).toBeVisible();
  await phone.tap('Back');

  await phone.openTab('List');
  await phone.tap(/^Mobile check/);
  await phone.tap('Show on the map');
  await expect(shownChecks(phone)).toHaveCount(1);
  await expect(shownChecks(phone)).toHaveAccessibleName(
    'Mobile check both directions',
  );
  await expect(shownChecks(phone)).toBeInViewport();
});

test('the checks at one spot stay live', async ({ openPhone }) => {
  await storeNumbered({ heading: 0 }, { heading: 180 });
  const phone = await openPhone();
  await phone.openTab('Map');
  await phone.tap('2 mobile checks');
  await expect(rowNumbers(phone)).toHaveCount(2);
  await storeNumbered({ status: 'withdrawn' });
  await expect(rowNumbers(phone)).toHaveText(['#2']);
});
