import { expect, test } from '../fixtures';
import { roadsField, segment, sortOption } from '../support/overview';

test('Acceptance 1: a fresh install shows an empty list, with sort and filter', async ({
  openPhone,
}) => {
  const phone = await openPhone({ welcomed: false });
  await phone.tap('Accept');
  await phone.tap('Not now');
  await phone.openTab('List');
  await expect(segment(phone, 'Mobile 0')).toHaveAttribute(
    'aria-selected',
    'true',
  );
  await expect(phone.text('No mobile checks right now')).toBeVisible();

  await phone.tap('Sort');
  await sortOption(phone, 'Road number').click();
  await expect(phone.text('By road number')).toBeVisible();

  await phone.tap('Filter');
  await expect(phone.page.getByRole('checkbox')).toHaveCount(12);
  await expect(roadsField(phone)).toBeEditable();
});
