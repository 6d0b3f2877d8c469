import { storeStamped } from '../../../dev/seed/storeChecks';
import { MANY_CHANGES } from '../../../domain/sync/checkPack';
import { DAY_MS, MINUTE_MS } from '../../../domain/time/durations';
import { checks } from '../../../server/store/collections';
import { runScheduled } from '../../emulator/schedule';
import {
  aPhone,
  cameras,
  openOnServer,
  reports,
  skip,
  withFastClock,
} from './harness';

// Reads are counted on the wire, so those that the SDK makes by itself count too.

withFastClock();

/** The packs, or the questions that stand in for them, and an empty delta. */
const OVERHEAD = 7;

function publishInAMinute() {
  skip(MINUTE_MS);
  return runScheduled();
}

test('a first sync takes the two packs and three empty queries', async () => {
  await storeStamped([...cameras(600, 'camera'), ...reports(40, 'report')]);
  await publishInAMinute();

  const phone = await aPhone();

  expect(phone.held()).toEqual(await openOnServer());
  expect(phone.used().reads).toBe(5);
});

test('a first sync just after an import, and a poll, read each camera once', async () => {
  await storeStamped(cameras(300, 'camera'));

  const phone = await aPhone();
  await phone.refresh();

  expect(phone.used().reads).toBeGreaterThanOrEqual(300);
  expect(phone.used().reads).toBeLessThanOrEqual(300 + OVERHEAD);
});

test('two imports on end are each read once, also after a return', async () => {
  const phone = await aPhone();
  const used = phone.link.startCounting();
  for (const speedLimit of [80, 100]) {
    await storeStamped(cameras(300, 'camera', { speedLimit }));
    await phone.until(
      state => state.checks.cameras[0]?.speedLimit === speedLimit,
    );
    await phone.refresh();
  }
  skip(MINUTE_MS / 4);
  await phone.refresh();
  phone.hardware.set({ foreground: false });
  await phone.comeBack();

  expect(phone.held()).toEqual(await openOnServer());
  expect(used().reads).toBeLessThanOrEqual(600 + OVERHEAD);
});

describe('a phone that was away', () => {
  let phone;
  beforeEach(async () => {
    await storeStamped(cameras(100, 'camera'));
    phone = await aPhone();
    await storeStamped(reports(30, 'old'));
    await phone.until(state => state.checks.mobile.length === 30);
    await publishInAMinute();
    await phone.refresh();
    phone.hardware.set({ foreground: false });
    await phone.link.untilIdle();
  });

  async function expectReturnToCost(reads) {
    expect(await phone.comeBack()).toBe(reads);
    expect(phone.held()).toEqual(await openOnServer());
  }

  test('for minutes reads each change once', async () => {
    await storeStamped(reports(20, 'new'));
    skip(5 * MINUTE_MS);
    await expectReturnToCost(20 + 1);
  });

  test('for days reads nothing of what closed or was deleted meanwhile', async () => {
    await checks.doc('old-0').delete();
    await storeStamped(cameras(1, 'camera', { status: 'removed' }));
    skip(5 * DAY_MS);
    await storeStamped(reports(20, 'new'));
    await publishInAMinute();
    await expectReturnToCost(4);
  });

  test('during an import takes the new pack', async () => {
    await storeStamped([
      ...cameras(10, 'camera', { status: 'removed' }),
      ...cameras(300, 'imported'),
    ]);
    skip(DAY_MS);
    await runScheduled();
    await expectReturnToCost(MANY_CHANGES + 5);
  });
});
