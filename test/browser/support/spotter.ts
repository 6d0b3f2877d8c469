import { pointAt } from '../../../domain/geo/sphere';
import { MINUTE_MS } from '../../../domain/time/durations';
import { checks, votes } from '../../../server/store/collections';
import { aMobileCheck, ON_THE_A2 } from '../../support/checks';
import { createTestUser, expect, type Phone } from '../fixtures';

export const kmNorth = (km: number) => pointAt(ON_THE_A2, 0, km * 1000);

/** Options for a signed-in phone that stands on the A2. */
export const aSpotter = async (options = {}, profile = {}) => ({
  user: await createTestUser(profile),
  position: ON_THE_A2,
  ...options,
});

export const aRecentCheck = (fields = {}) =>
  aMobileCheck({
    reportedAt: Date.now() - 20 * MINUTE_MS,
    roadNumber: 'A2',
    direction: 'Eindhoven',
    ...fields,
  });

export const storedChecks = async () =>
  (await checks.get()).docs.map(found => found.data());
export const storedVotes = async () =>
  (await votes.get()).docs.map(found => found.data());

export const field = ({ page }: Phone, name: string) =>
  page.getByRole('textbox', { name });
export const button = ({ page }: Phone, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export async function submitReport(phone: Phone, direction: string) {
  await phone.tap('Report');
  await expect(phone.text('drag the pin')).toBeVisible();
  await field(phone, 'Road number').fill('A2');
  await field(phone, 'Direction').fill(direction);
  await phone.tap('Submit');
}

export async function openDetail(phone: Phone, name = /^Mobile check A2/) {
  await phone.openTab('List');
  await phone.tap(name);
}

export async function openAccount(phone: Phone) {
  await phone.openTab('Settings');
  await phone.tap(/^Account/);
}

/** Keeps a car at 100 km/h northwards, in real time. */
export async function cruise(phone: Phone) {
  await phone.page.evaluate(async ({ lat, lng }) => {
    const hardware = await window.phone;
    const startedAt = Date.now();
    setInterval(() => {
      const metres = (Date.now() - startedAt) / 36;
      hardware.emitFix({
        lat: lat + metres / 111_195,
        lng,
        speedMps: 100 / 3.6,
        headingDeg: 1,
      });
    }, 1000);
  }, ON_THE_A2);
  await expect(button(phone, 'Report here')).toBeVisible();
}

/** Goes online with reports unanswered, and skips the minutes of backoff. */
export async function exhaustAttempts(phone: Phone, count: number) {
  await phone.page.route('**/submitReport', route => route.abort());
  await phone.page.clock.install();
  await phone.set({ online: true });
  await expect(async () => {
    await phone.page.clock.fastForward(20_000);
    expect(
      await button(phone, new RegExp(`^${count} (Failed|Mislukt)`)).count(),
    ).toBe(1);
  }).toPass({ intervals: [100] });
}
