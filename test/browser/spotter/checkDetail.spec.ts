import { aCamera, ON_THE_A2 } from '../../support/checks';
import { createTestUser, expect, storeChecks, test } from '../fixtures';
import {
  aRecentCheck,
  aSpotter,
  button,
  field,
  kmNorth,
  openDetail,
  storedVotes,
} from '../support/spotter';

test('a report shows in full, is shared, complained about and hidden', async ({
  openPhone,
}) => {
  const note = 'Van {{name}} $t(common.back) <i>';
  await storeChecks([
    aRecentCheck({
      number: 7,
      hectometre: 45.3,
      note,
      reporterName: 'Test reporter',
    }),
  ]);
  const phone = await openPhone();
  await openDetail(phone);
  for (const fact of [
    'Mobile check #7',
    'RoadA2',
    'Hectometre post45.3',
    'DirectionEindhoven',
    'ProvinceUtrecht',
    'Reported byTest reporter',
    /^Report time.*\d\d:\d\d$/,
    '0Confirms',
    '0Gone votes',
    note,
  ]) {
    await expect(phone.text(fact)).toBeVisible();
  }

  await phone.tap('Share');
  const [shared] = await phone.logged('shared');
  expect(shared.text).toMatch(
    /^Mobile check A2 direction Eindhoven, hm 45\.3, reported .*\d\d:\d\d\nhttps:\S+$/,
  );

  await phone.tap('Complain about this name or note');
  await expect(phone.text('About #7 A2, by Test reporter')).toBeVisible();
  await expect(phone.text(note)).toBeVisible();
  await phone.tap('Back');

  await phone.page.getByRole('switch', { name: /^Hide/ }).click();
  await expect(phone.text('Reported byHidden')).toBeVisible();
  await expect(phone.text(/Van |Eindhoven|Test reporter/)).toHaveCount(0);
});

test('a camera shows its day and night limits and its source', async ({
  openPhone,
}) => {
  await storeChecks([
    aCamera({ roadNumber: 'A2', nightSpeedLimit: 130, sourceId: 'node/1' }),
  ]);
  const phone = await openPhone();
  await phone.openTab('List');
  await phone.page.getByRole('tab', { name: /^Fixed/ }).click();
  await phone.tap(/^Fixed camera A2/);

  await expect(phone.text('Day, 06:00–19:00100')).toBeVisible();
  await expect(phone.text('Night, 19:00–06:00130')).toBeVisible();
  await expect(phone.text('© OpenStreetMap contributors (ODbL)')).toBeVisible();
  expect(await phone.accessProblems()).toEqual([]);
});

test('the tap that led to signing in is cast from where it was made, and no later one', async ({
  openPhone,
}) => {
  await storeChecks([aRecentCheck()]);
  const { email, password } = await createTestUser();
  const phone = await openPhone({ position: kmNorth(4.5) });
  await openDetail(phone);
  await expect(phone.text('4.5 km')).toBeVisible();
  await phone.tap('Confirm');
  await phone.drive([kmNorth(4.5), kmNorth(6)]);
  await field(phone, 'E-mail').fill(email);
  await field(phone, 'Password').fill(password);
  await phone.tap('Sign in');

  await expect
    .poll(storedVotes)
    .toMatchObject([{ kind: 'confirm', distanceM: 4500 }]);
  await phone.tap('Gone');
  await expect(phone.text('Too far from this check')).toBeVisible();
  expect(await storedVotes()).toHaveLength(1);
});

test('a mock location or root blocks reports and votes, but not viewing', async ({
  openPhone,
}) => {
  await storeChecks([aRecentCheck()]);
  const phone = await openPhone(await aSpotter({ mocked: true }));
  await phone.moveTo(ON_THE_A2);
  await phone.tap('Report');
  await expect(phone.text('Mock location detected')).toBeVisible();
  await phone.tap('Close');

  await openDetail(phone);
  await phone.tap('Confirm');
  await expect(phone.text('Mock location detected')).toBeVisible();
  await phone.set({ mocked: false, rooted: true });
  await phone.tap('Gone');
  await expect(phone.text('appears to be rooted or jailbroken')).toBeVisible();
  expect(await storedVotes()).toEqual([]);
});

test('while sign-in is slow the buttons wait and browsing goes on', async ({
  openPhone,
}) => {
  await storeChecks([aRecentCheck()]);
  const phone = await openPhone(await aSpotter());
  await openDetail(phone);
  let hold;
  const lookup = new Promise(resolve => (hold = resolve));
  await phone.page.route('**/accounts:lookup*', hold, { times: 1 });
  await phone.restart();

  await expect(button(phone, 'Report')).toBeDisabled();
  await openDetail(phone);
  await expect(button(phone, 'Confirm')).toBeDisabled();
  await expect(button(phone, 'Gone')).toBeDisabled();
  await expect(button(phone, 'Share')).toBeEnabled();

  await (await lookup).continue();
  await expect(button(phone, 'Confirm')).toBeEnabled();
});
