import { HOUR_MS } from '../../../domain/time/durations';
import { expireChecks } from '../../../server';
import { checks } from '../../../server/store/collections';
import { aCamera, aMobileCheck, MORNING } from '../../support/checks';
import {
  allIn,
  aSpotter,
  beforeNextWrite,
  checkOf,
  confirm,
  outcome,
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
