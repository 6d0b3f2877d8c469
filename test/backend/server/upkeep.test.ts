import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../domain/time/durations';
import { expireChecks, forgetReporters } from '../../../server';
import { checks, reportsOf } from '../../../server/store/collections';
import { aCamera, aMobileCheck, MORNING } from '../../support/checks';
import {
  allIn,
  aReport,
  aSpotter,
  beforeNextWrite,
  checkOf,
  confirm,
  outcome,
  outvote,
  store,
  times,
  wait,
  withEmptyBackend,
} from './harness';

withEmptyBackend();

describe('the scheduled expiry', () => {
  const EXPIRY = MORNING + 3 * HOUR_MS;

  test('closes every overdue check, over several pages, and no other', async () => {
    await store(
      ...times(450, index => aMobileCheck({ id: `overdue${index}` })),
      aMobileCheck({
        id: 'unconfirmed',
        status: 'pending',
        flagReason: 'lowTrust',
      }),
      aMobileCheck({ id: 'fresh', reportedAt: MORNING + 1 }),
      aMobileCheck({ id: 'withdrawn', status: 'withdrawn' }),
      aCamera(),
    );
    const before = await checkOf('unconfirmed');
    jest.setSystemTime(EXPIRY);
    await expireChecks.run({});

    const left = (await allIn(checks)).filter(
      ({ status }) => status !== 'expired',
    );
    expect(left.map(({ id }) => id)).toEqual(['camera', 'fresh', 'withdrawn']);
    const after = await checkOf('unconfirmed');
    expect(after.flagReason).toBeNull();
    expect(after.updatedAt).toBeGreaterThan(before.updatedAt);
  });

  test('spares a check that is confirmed after it was found overdue', async () => {
    await store(aMobileCheck(), aMobileCheck({ id: 'other' }));
    const voter = await aSpotter();
    jest.setSystemTime(EXPIRY);
    beforeNextWrite(async () => {
      wait(-1);
      await confirm(voter, 'mobile');
      wait(1);
    });
    await expireChecks.run({});

    expect(await allIn(checks)).toMatchObject([
      { status: 'active', confirmCount: 1 },
      { status: 'expired' },
    ]);
  });

  test('that gets in first has the confirm refused, not half counted', async () => {
    await store(aMobileCheck());
    const voter = await aSpotter();
    jest.setSystemTime(EXPIRY - 1);
    beforeNextWrite(() => {
      wait(1);
      return expireChecks.run({});
    });

    expect(await outcome(confirm(voter, 'mobile'))).toBe('checkClosed');
    expect(await checkOf('mobile')).toMatchObject({
      status: 'expired',
      confirmCount: 0,
    });
  });
});

test('24 hours after a check closes, only the private history names its reporter', async () => {
  const { reporter, checkId } = await aReport();
  await store(aCamera());
  await outvote('camera');
  await outvote(checkId);
  const closed = await checkOf(checkId);

  jest.setSystemTime(Math.round(closed.updatedAt) + DAY_MS - MINUTE_MS);
  await forgetReporters.run({});
  expect(await checkOf(checkId)).toEqual(closed);

  wait(2 * MINUTE_MS);
  await forgetReporters.run({});
  expect(await checkOf(checkId)).toEqual({
    ...closed,
    reporterId: null,
    reporterName: null,
    flagReason: null,
  });
  expect(await allIn(reportsOf(reporter.uid))).toMatchObject([{ checkId }]);
  expect((await checkOf('camera')).flagReason).toBe('goneVotes');
});
