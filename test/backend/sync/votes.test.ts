import { createMemoryStorage } from '../../../dev/hardware/memoryStorage';
import { storeChecks } from '../../../dev/seed/storeChecks';
import { decodeCheckPack } from '../../../domain/sync/checkPack';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../domain/time/durations';
import { publishCheckPacks } from '../../../server/store/checkPacks';
import { mobileUpdates } from '../../../server/store/collections';
import { readPack } from '../../../server/store/packs';
import { selectLiveMobile } from '../../../src/store/selectors/checkSelectors';
import { clockTicked } from '../../../src/store/slices/phoneSlice';
import { watchCheck } from '../../../src/store/thunks/syncThunks';
import { runScheduled } from '../../emulator/schedule';
import {
  allIn,
  aReport,
  aSpotter,
  checkOf,
  confirm,
  gone,
  outvote,
} from '../server/harness';
import { aPhone, killPhones, skip, withFastClock } from './harness';

withFastClock();

async function aPublishedReport(fields = {}) {
  const { checkId } = await aReport({}, fields);
  skip(MINUTE_MS);
  await runScheduled();
  return checkId;
}

test('a report costs a phone one read, and its votes none until they are shown', async () => {
  const phone = await aPhone();
  const used = phone.link.startCounting();
  const { checkId } = await aReport();
  await phone.until(state => state.checks.mobile.length === 1);

  await confirm(await aSpotter(), checkId);
  await gone(await aSpotter(), checkId);
  await phone.refresh();
  expect(phone.held()).toMatchObject([{ confirmCount: 0, goneCount: 0 }]);
  // The other read is the refresh.
  expect(used().reads).toBe(2);

  phone.store.dispatch(watchCheck(checkId));
  await phone.until(state => state.checks.mobile[0].goneCount === 1);
  await confirm(await aSpotter(), checkId);
  await phone.until(state => state.checks.mobile[0].confirmCount === 2);
  expect(await checkOf(checkId)).toMatchObject(phone.held()[0]);
});

test.each([100, 160, 175])(
  'a check that is confirmed after %i minutes stays on the phone for 3 hours more',
  async confirmedAfter => {
    const checkId = await aPublishedReport();
    const phone = await aPhone();
    const liveAfter = [];
    const step = 15;

    for (let minutes = 10; minutes <= 370; minutes += step) {
      skip((minutes === 10 ? 9 : step) * MINUTE_MS);
      await publishCheckPacks();
      await phone.refresh();
      phone.store.dispatch(clockTicked(Date.now()));
      if (selectLiveMobile(phone.store.getState()).length > 0) {
        liveAfter.push(minutes);
      }
      if (minutes === confirmedAfter) {
        await confirm(await aSpotter(), checkId);
      }
    }

    const last = confirmedAfter + 180 - step;
    expect([liveAfter.at(-1), liveAfter.length]).toEqual([
      last,
      (last - 10) / step + 1,
    ]);
  },
);

test('a confirm just before the expiry reaches phones at once', async () => {
  const checkId = await aPublishedReport();
  skip(170 * MINUTE_MS);
  const phone = await aPhone();

  await confirm(await aSpotter(), checkId);

  await phone.until(state => state.checks.mobile[0].confirmCount === 1);
  expect(await checkOf(checkId)).toMatchObject(phone.held()[0]);
});

test('a withdrawn check leaves the phone, and its words the digest, at once', async () => {
  const inDigest = async () =>
    decodeCheckPack(await readPack('mobile')).map(row => row.data().note);
  const checkId = await aPublishedReport({ note: 'Grey van' });
  const phone = await aPhone();
  expect(await inDigest()).toEqual(['Grey van']);

  await outvote(checkId);

  expect(await inDigest()).toEqual([]);
  await phone.until(state => state.checks.mobile.length === 0);
});

test('the copy that phones listen to leaves with an expired or deleted check', async () => {
  await outvote((await aReport()).checkId);
  await aReport();
  expect(await allIn(mobileUpdates)).toHaveLength(2);

  skip(4 * HOUR_MS);
  await runScheduled();
  expect(await allIn(mobileUpdates)).toMatchObject([
    { status: 'withdrawn', direction: '', reporterId: null },
  ]);

  skip(4 * DAY_MS);
  await runScheduled();
  expect(await allIn(mobileUpdates)).toEqual([]);
});

test('an older digest reopens nothing, not even after a restart', async () => {
  const storage = createMemoryStorage();
  const checkId = await aPublishedReport();
  const phone = await aPhone({ storage });
  skip(10 * MINUTE_MS);
  await publishCheckPacks();
  const stored = await checkOf(checkId);
  await storeChecks([{ ...stored, status: 'removed' }]);
  await phone.until(state => state.checks.mobile.length === 0);
  skip(MINUTE_MS);
  await phone.refresh();
  await killPhones();

  skip(3 * MINUTE_MS);
  expect((await aPhone({ storage })).held()).toEqual([]);
});
