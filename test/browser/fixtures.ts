import { test as base, expect } from '@playwright/test';
import { openPhone, type PhoneOptions } from '../../dev/automation/openPhone';
import type { Phone } from '../../dev/automation/Phone';
import { clearEmulators } from '../emulator/clearEmulators';

export { storeChecks } from '../../dev/seed/storeChecks';
export { createTestUser } from '../emulator/testUsers';
export { expect, type Phone };

interface Fixtures {
  emptyEmulators: void;
  openPhone(options?: PhoneOptions): Promise<Phone>;
}

export const test = base.extend<Fixtures>({
  emptyEmulators: [
    async ({}, provide) => provide(await clearEmulators()),
    { auto: true },
  ],

  async openPhone({ browser }, provide, testInfo) {
    const phones: Phone[] = [];
    await provide(async options => {
      const phone = await openPhone(browser, process.env.PREVIEW_URL!, options);
      phones.push(phone);
      return phone;
    });
    for (const [index, phone] of phones.entries()) {
      if (testInfo.status !== 'passed' && !phone.page.isClosed()) {
        const path = testInfo.outputPath(`phone-${index + 1}.png`);
        await phone.page.screenshot({ path });
        testInfo.attachments.push({
          name: 'screen',
          path,
          contentType: 'image/png',
        });
      }
      await phone.close();
    }
    expect(phones.flatMap(phone => phone.faults)).toEqual([]);
  },
});
