import { ON_THE_A2 } from '../../support/checks';
import { expect, test } from '../fixtures';
import {
  roadsField,
  rowNumbers,
  segment,
  shownChecks,
  sortOption,
  storeNumbered,
} from '../support/overview';

test('each segment lists its own checks, and a row opens its detail', async ({
  openPhone,
}) => {
  await storeNumbered(
    { type: 'fixed', roadNumber: 'N201', speedLimit: 80 },
    { type: 'fixed', roadNumber: 'A10' },
    { type: 'section', roadNumber: 'A2', endLat: 52.05, endLng: 5.085 },
    {
      roadNumber: 'A2',
      direction: 'richting Utrecht',
      hectometre: 70.2,
      confirmCount: 3,
    },
  );
  const phone = await openPhone();
  await phone.openTab('List');
  await expect(shownChecks(phone)).toHaveAccessibleName(
    /^Mobile check A2 Direction Utrecht hm 70\.2 · near Vianen #4 \d min 3 confirmations$/,
  );
  await segment(phone, 'Fixed 2').click();
  await expect(rowNumbers(phone)).toHaveText(['#2', '#1']);
  await expect(shownChecks(phone).last()).toHaveAccessibleName(
    /Limit 80 km\/h/,
  );
  await expect(phone.page.getByRole('button', { name: 'Sort' })).toBeHidden();
  expect(await phone.accessProblems()).toEqual([]);

  await segment(phone, 'Local 0').click();
  await expect(phone.text('No local cameras yet')).toBeVisible();
  await segment(phone, 'Section 1').click();
  await phone.tap(/^Section control A2 Northbound/);
  await expect(phone.page.getByRole('button', { name: 'Share' })).toBeVisible();
});

test('the four sorts order the list, and the choice is kept', async ({
  openPhone,
}) => {
  await storeNumbered(
    { roadNumber: 'A10', lat: 52.3 },
    { roadNumber: 'N201', lat: 52.01 },
    { roadNumber: 'A2', lat: 52.1 },
  );
  const phone = await openPhone({ position: ON_THE_A2 });
  await phone.openTab('List');
  for (const [sort, numbers] of Object.entries({
    'Road number': ['#3', '#1', '#2'],
    Number: ['#1', '#2', '#3'],
    'Report date': ['#3', '#2', '#1'],
    Nearest: ['#2', '#3', '#1'],
  })) {
    await phone.tap('Sort');
    await sortOption(phone, sort).click();
    await expect(rowNumbers(phone)).toHaveText(numbers);
  }

  await phone.restart();
  await phone.openTab('List');
  await expect(shownChecks(phone).first()).toContainText('1.1 km');

  await phone.set({ foreground: false });
  await phone.set({ location: 'blocked', foreground: true });
  await expect(phone.text('the newest checks come first')).toBeVisible();
  await expect(rowNumbers(phone)).toHaveText(['#3', '#2', '#1']);
  await phone.tap('Sort');
  expect(await phone.accessProblems()).toEqual([]);
});

test('a search reaches into every segment, and cameras come nearest first', async ({
  openPhone,
}) => {
  const inLeiden = { lat: 52.16, lng: 4.48, province: 'Zuid-Holland' };
  await storeNumbered(
    { type: 'local', ...inLeiden, street: 'Plesmanlaan', sourceId: 'node/1' },
    { type: 'fixed', ...inLeiden, roadNumber: 'A4' },
    { type: 'fixed', lat: 52.01, roadNumber: 'N210' },
    {},
  );
  const phone = await openPhone({ position: ON_THE_A2 });
  const search = phone.page.getByRole('textbox', { name: 'Search checks' });
  await phone.openTab('List');
  await search.fill('LEIDEN');
  await expect(segment(phone, 'Fixed 1')).toBeVisible();
  expect(await phone.accessProblems()).toEqual([]);
  await phone.tap('Show 1 local camera');
  await expect(shownChecks(phone)).toHaveAccessibleName(
    'Local camera Plesmanlaan near Leiden Limit 100 km/h #1 0 confirmations 45 km',
  );
  await shownChecks(phone).click();
  await expect(
    phone.text(
      /^.?LocationStreetPlesmanlaanIn or nearLeidenProvinceZuid-Holland$/u,
    ),
  ).toBeVisible();
  await expect(phone.text('Added')).toBeHidden();
  await phone.tap('Back');

  await search.fill('leiden a2');
  await expect(phone.text('Nothing found for “leiden a2”')).toBeVisible();
  await phone.tap('Clear the search');
  await segment(phone, 'Fixed 2').click();
  await expect(rowNumbers(phone)).toHaveText(['#3', '#2']);
  await expect(shownChecks(phone).first()).toContainText('1.1 km');
});

test('roads are typed at once, and a mistake is named and kept', async ({
  openPhone,
}) => {
  await storeNumbered(
    { roadNumber: 'A2' },
    { roadNumber: 'A4' },
    { roadNumber: 'N201' },
  );
  const phone = await openPhone();
  await phone.openTab('List');
  await phone.tap('Filter');
  await roadsField(phone).fill('a2, E35');
  await phone.tap('Done');
  await expect(phone.text('“E35” is not a road number')).toBeVisible();
  expect(await phone.accessProblems()).toEqual([]);
  await phone.tap('Close');
  await phone.tap('Keep editing');
  await expect(roadsField(phone)).toHaveValue('a2, E35');

  await roadsField(phone).fill('a2, n 201');
  await phone.tap('Add');
  await expect(roadsField(phone)).toHaveValue('');
  await phone.tap('Done');
  await expect(rowNumbers(phone)).toHaveText(['#3', '#1']);
  await phone.tap('Remove N201');
  await expect(rowNumbers(phone)).toHaveText(['#1']);
});

test('when filters hide everything, Clear brings it back', async ({
  openPhone,
}) => {
  await storeNumbered({}, { type: 'fixed' }, { type: 'local' });
  const phone = await openPhone({ preferences: { provinces: ['Zeeland'] } });
  await phone.openTab('List');
  await expect(phone.text('No checks match your filters')).toBeVisible();
  await expect(segment(phone, 'Fixed 0')).toBeVisible();
  await expect(segment(phone, 'Local 1')).toBeVisible();
  await phone.tap('Clear');
  await expect(rowNumbers(phone)).toHaveText(['#1']);
});

test('offline, the list says so rather than that there are no checks', async ({
  openPhone,
}) => {
  await storeNumbered({});
  const phone = await openPhone({ online: false });
  await phone.openTab('List');
  await expect(phone.text('You are offline')).toBeVisible();
  await phone.set({ online: true });
  await expect(rowNumbers(phone)).toHaveText(['#1']);
  await phone.set({ online: false });
  await expect(phone.text(/last updated .*\d\d:\d\d/)).toBeVisible();
  await expect(rowNumbers(phone)).toHaveText(['#1']);
});

test("a hidden reporter's words are left out", async ({ openPhone }) => {
  await storeNumbered({
    roadNumber: 'A2',
    direction: 'Something rude',
    course: 180,
  });
  const phone = await openPhone({
    preferences: { hiddenReporterIds: ['reporter'] },
  });
  for (const tab of ['List', 'Map']) {
    await phone.openTab(tab);
    await expect(shownChecks(phone)).toHaveAccessibleName(
      /^Mobile check A2 both directions/i,
    );
  }
});
