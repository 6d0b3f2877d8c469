import { at } from '../../../dev/roads/sketch';
import { publishPack } from '../../../server/store/packs';
import { motorway } from '../../support/motorway';
import { expect, test } from '../fixtures';
import { shownChecks } from '../support/overview';
import { aSpotter, field, storedChecks } from '../support/spotter';

test.beforeEach(() => publishPack('roads', motorway().bytes));

const addressIn = phone =>
  Promise.all(
    ['Road number', 'Direction', 'Hectometre'].map(name =>
      field(phone, name).inputValue(),
    ),
  );

/** On the northbound carriageway, with the form open and filled in. */
async function inTheForm(openPhone) {
  const phone = await openPhone(await aSpotter({ position: at(12, 0) }));
  await phone.tap('Report');
  await expect.poll(() => addressIn(phone)).toEqual(['A2', 'Utrecht', '45.0']);
  return phone;
}

test('the form fills itself in, and follows the pin until a field is edited', async ({
  openPhone,
}) => {
  const phone = await inTheForm(openPhone);
  const pin = await phone.page.getByLabel('Place of the check').boundingBox();
  const { width } = phone.page.viewportSize();
  await phone.page.mouse.click(width / 2 + 100, pin.y);
  await expect.poll(() => addressIn(phone)).toEqual(['', '', '']);

  await field(phone, 'Direction').fill('Amsterdam');
  await phone.page.mouse.click(width / 2, pin.y - 10);
  await expect
    .poll(() => addressIn(phone))
    .toEqual(['A2', 'Amsterdam', expect.stringMatching(/^45\.[1-9]$/)]);
  await phone.tap('Submit');
  await expect
    .poll(storedChecks)
    .toMatchObject([
      { roadNumber: 'A2', direction: 'Amsterdam', inferredDirection: null },
    ]);
});

test('one tap, offline, reaches a phone that filters on the road', async ({
  openPhone,
}) => {
  const phone = await inTheForm(openPhone);
  await phone.tap('Back');
  await phone.set({ online: false });
  await phone.drive([at(12, 0), at(12, 310)], 100);
  await phone.tap(/^Report/);
  await phone.set({ online: true });
  await expect
    .poll(storedChecks)
    .toMatchObject([
      { roadNumber: 'A2', hectometre: 45.3, carriageway: 'Re', heading: null },
    ]);

  const other = await openPhone({ preferences: { roadFilter: ['A2'] } });
  await other.openTab('List');
  await expect(shownChecks(other)).toHaveAccessibleName(
    /^Mobile check A2 Both directions seen towards Utrecht · hm 45\.3/,
  );
});

test('"Other side" names where the other carriageway goes', async ({
  openPhone,
}) => {
  const phone = await inTheForm(openPhone);
  await phone.tap('Back');
  await phone.drive([at(12, 0), at(12, 310)], 100);
  await phone.withClockStopped(async () => {
    await phone.tap(/^Report/);
    await phone.text('Other side').click();
  });
  await expect
    .poll(storedChecks)
    .toMatchObject([
      { direction: 'Tilburg', carriageway: 'Li', hectometre: 45.3 },
    ]);
});
