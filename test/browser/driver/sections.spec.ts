import { aTracedSection, bow, north } from '../../support/road';
import { expect, storeChecks, test } from '../fixtures';
import { driveNorth, picture, untilChecksArrive } from '../support/driver';
import { expectLegible } from '../support/legible';
import { segment, shownChecks } from '../support/overview';

const SMALL = { width: 320, height: 568 };

const CHAIN = [0, 1, 2].map(index =>
  aTracedSection([north(3000 * index), north(3000 * (index + 1))], {
    id: `part-${index + 1}`,
    number: 3 - index,
    roadNumber: 'A2',
  }),
);

test('a chain shows its part and the speed that mends it, on the Map too', async ({
  openPhone,
}) => {
  await storeChecks(CHAIN);
  const phone = await openPhone(SMALL);
  await untilChecksArrive(phone);

  await driveNorth(phone, -600, 2990, 96);
  await expectLegible(phone, phone.text('Part 1 of 3'));
  await driveNorth(phone, 3010, 3700, 115);
  const advice = phone.text(/^Drive 9\d for 2\.3 km$/);
  await expectLegible(phone, advice, phone.text('5.3 km left'));
  expect(await phone.accessProblems()).toEqual([]);

  await phone.openTab('Map');
  await expectLegible(phone, advice, picture(phone, /^Limit 100/));

  await phone.withTimersHeld(async () => {
    await driveNorth(phone, 3710, 9100, 90);
    await expectLegible(
      phone,
      phone.text('Section ended · worst average, in part 1'),
      phone.text('Within the limit'),
    );
  });
});

test('after a restart in a bend, the section shows with the average since', async ({
  openPhone,
}) => {
  const road = bow(3000, 800);
  await storeChecks([aTracedSection(road)]);
  const phone = await openPhone(SMALL);
  await untilChecksArrive(phone);

  await phone.drive(road.slice(25, 35), 90);
  await expectLegible(
    phone,
    phone.text(/^Section average since \d\d:\d\d90 km\/h$/),
  );
  await expect(phone.text('No checks ahead')).toBeHidden();

  await phone.withTimersHeld(async () => {
    await phone.drive([...road.slice(35), north(3100)], 90);
    await expectLegible(phone, phone.text(/^Your average is unknown/));
  });
});

test('a chain is one row, whose detail opens each part', async ({
  openPhone,
}) => {
  await storeChecks(CHAIN);
  const phone = await openPhone({ position: north(4000, 500) });
  await phone.openTab('List');
  await segment(phone, 'Section').click();
  await expect(shownChecks(phone)).toHaveText([/9\.0 km in 3 parts.*500 m/]);

  await shownChecks(phone).click();
  await expect(phone.text('Part 2 (this one)')).toBeVisible();
  expect(await phone.accessProblems()).toEqual([]);
  await phone.tap(/^Part 3/);
  await expect(phone.text('Section control #1')).toBeVisible();
});
