import { DAY_MS } from '../../../domain/time/durations';
import { expect, test } from '../fixtures';
import { aSpotter, storedChecks } from '../support/spotter';

test('Acceptance 10: a banned user sees the reason and the end date', async ({
  openPhone,
}) => {
  const ban = { bannedUntil: Date.now() + DAY_MS, banReason: 'False reports' };
  const phone = await openPhone(await aSpotter({}, ban));

  await phone.tap('Report');

  const [month, day, year] = new Date(ban.bannedUntil)
    .toLocaleDateString('en-US', {
      dateStyle: 'medium',
      timeZone: 'Europe/Amsterdam',
    })
    .split(/,? /);
  await expect(phone.text('Reason: False reports')).toContainText(
    `until ${day} ${month} ${year}`,
  );
  await expect(
    phone.page.getByRole('button', { name: 'Submit', disabled: false }),
  ).toHaveCount(0);
  expect(await phone.accessProblems()).toEqual([]);
  expect(await storedChecks()).toEqual([]);
});
