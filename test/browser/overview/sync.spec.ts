import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '../../../domain/time/durations';
import { runHandler } from '../../emulator/runHandler';
import { runScheduled } from '../../emulator/schedule';
import { ON_THE_A2 } from '../../support/checks';
import { createTestUser, expect, test } from '../fixtures';
import { rowNumbers, shownChecks, storeNumbered } from '../support/overview';

const confirm = async (checkId: string) =>
  runHandler(await createTestUser(), 'vote', {
    actionId: randomUUID(),
    checkId,
    kind: 'confirm',
    ...ON_THE_A2,
  });

test("an open List and detail show other people's votes", async ({
  openPhone,
}) => {
  await storeNumbered({});
  await runScheduled();
  const phone = await openPhone();
  await confirm('check-1');

  await phone.openTab('List');
  await expect(shownChecks(phone)).toHaveAccessibleName(/1 confirmation/);
  await confirm('check-1');
  await expect(shownChecks(phone)).toHaveAccessibleName(/2 confirmations/);

  await shownChecks(phone).click();
  await expect(phone.text(/^2Confirms$/)).toBeVisible();
  await confirm('check-1');
  await expect(phone.text(/^3Confirms$/)).toBeVisible();
});

for (const [how, leadMs] of Object.entries({ fast: HOUR_MS, slow: -HOUR_MS })) {
  test(`a clock that is an hour ${how} lists the live checks, and no others`, async ({
    openPhone,
  }) => {
    await storeNumbered(
      ...[185, 130].map(age => ({ reportedAt: Date.now() - age * MINUTE_MS })),
    );
    const phone = await openPhone({ online: false });
    await phone.page.clock.setSystemTime(Date.now() + leadMs);
    await phone.restart();
    await phone.set({ online: true });

    await phone.openTab('List');
    await expect(rowNumbers(phone)).toHaveText(['#2']);
  });
}
