import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../domain/time/durations';
import { tidyChecks } from '../../../server';
import { aCamera, MORNING } from '../../support/checks';
import {
  aModerator,
  aReport,
  aSpotter,
  call,
  checkOf,
  confirm,
  everything,
  gone,
  north,
  outcome,
  profileOf,
  report,
  spotters,
  store,
  times,
  wait,
  withEmptyBackend,
} from './harness';

withEmptyBackend();

describe('on a camera', () => {
  beforeEach(() => store(aCamera()));

  test.each([
    [14, { status: 'withdrawn', goneCount: 3, flagReason: 'goneVotes' }],
    [15, { status: 'active', goneCount: 2 }],
    [240, { status: 'active', goneCount: 1 }],
  ])('three Gone votes %i days apart give %j', async (days, expected) => {
    for (const voter of await spotters(3)) {
      await gone(voter, 'camera');
      wait(days * DAY_MS);
    }
    expect(await checkOf('camera')).toMatchObject(expected);
  });

  test('a vote can be cast again after 30 days, and still counts once', async () => {
    const voter = await aSpotter();
    const both = async () => [
      await outcome(gone(voter, 'camera')),
      await outcome(confirm(voter, 'camera')),
    ];
    await both();
    wait(30 * DAY_MS - 1);
    expect(await both()).toEqual(['alreadyVoted', 'alreadyVoted']);
    wait(1);
    expect(await both()).toEqual(['accepted', 'accepted']);
    expect(await checkOf('camera')).toMatchObject({
      goneCount: 1,
      confirmCount: 1,
      lastConfirmedAt: MORNING + 30 * DAY_MS,
    });
  });

  test('the count that drivers see falls as votes lapse', async () => {
    for (const voter of await spotters(2)) {
      await gone(voter, 'camera');
      wait(20 * DAY_MS);
    }
    await tidyChecks.run({});
    expect((await checkOf('camera')).goneCount).toBe(1);
  });

  test('an account says Gone five times a day, and may still do all else', async () => {
    const five = times(5, index => aCamera({ id: `camera${index}` }));
    await store(...five);
    const voter = await aSpotter();
    for (const { id } of five) {
      await gone(voter, id);
      wait(4 * HOUR_MS);
    }
    expect(await outcome(gone(voter, 'camera'))).toBe('cameraGoneLimit');
    expect(await outcome(confirm(voter, 'camera'))).toBe('accepted');
    expect(await outcome(gone(voter, (await aReport()).checkId))).toBe(
      'accepted',
    );
    wait(4 * HOUR_MS);
    expect(await outcome(gone(voter, 'camera'))).toBe('accepted');
  });
});

describe('a jump between taps', () => {
  async function jump(km, minutes, ageMinutes = 0) {
    const user = await aSpotter();
    await store(aCamera(north(km * 1000)));
    await report(user, { ageMs: ageMinutes * MINUTE_MS });
    wait(minutes * MINUTE_MS);
    await gone(user, 'camera', north(km * 1000));
    return user;
  }

  test.each([
    [100, 20, 0, true],
    [22, 0, 0, true],
    [100, 25, 0, false],
    [19, 0, 0, false],
    [100, 0, 60, false],
  ])(
    'of %i km, arriving %i minutes apart and queued for %i, is accepted; flagged: %s',
    async (km, minutes, age, isFlagged) => {
      const user = await jump(km, minutes, age);
      expect(Boolean((await profileOf(user)).flaggedAt)).toBe(isFlagged);
    },
  );

  test("queues the account's reports until a moderator dismisses the flag", async () => {
    const user = await jump(50, 1);
    const flagAt = async km =>
      (await checkOf((await report(user, north(km * 1000))).checkId))
        .flagReason;
    expect(await flagAt(36)).toBe('flaggedAccount');
    await call(await aModerator(), 'dismissFlag', { userId: user.uid });
    expect(await flagAt(35)).toBeNull();
  });

  test('is told without keeping an exact position', async () => {
    await store(aCamera());
    await gone(await aSpotter(), 'camera', { lat: 52.01234, lng: 5.08765 });
    expect(JSON.stringify(await everything())).not.toMatch(/52\.012|5\.087/);
  });
});
