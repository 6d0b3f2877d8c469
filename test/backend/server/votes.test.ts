import { HOUR_MS, MINUTE_MS } from '../../../domain/time/durations';
import { votes } from '../../../server/store/collections';
import { aCamera, MORNING } from '../../support/checks';
import {
  allIn,
  aModerator,
  aReport,
  aSpotter,
  checkOf,
  confirm,
  everything,
  gone,
  north,
  outcome,
  outvote,
  spotters,
  store,
  times,
  trustOf,
  wait,
  withEmptyBackend,
} from './harness';

withEmptyBackend();

describe('a confirm', () => {
  test('pushes the expiry forward, never back, and earns trust once', async () => {
    const { reporter, checkId } = await aReport();
    wait(2 * HOUR_MS);
    await confirm(await aSpotter(), checkId);
    await confirm(await aSpotter(), checkId, { ageMs: HOUR_MS });

    expect(await checkOf(checkId)).toMatchObject({
      confirmCount: 2,
      lastConfirmedAt: MORNING + 2 * HOUR_MS,
      expiresAt: MORNING + 5 * HOUR_MS,
    });
    expect(await trustOf(reporter)).toBe(52);
  });

  test('makes an unconfirmed report active when it is the second', async () => {
    const { checkId } = await aReport({ trustScore: 10 });
    expect((await confirm(await aSpotter(), checkId)).status).toBe('pending');
    expect((await confirm(await aSpotter(), checkId)).status).toBe('active');
    expect((await checkOf(checkId)).flagReason).toBeNull();
  });

  test('gives a camera no expiry', async () => {
    await store(aCamera());
    await confirm(await aSpotter(), 'camera');
    expect(await checkOf('camera')).toMatchObject({
      confirmCount: 1,
      expiresAt: null,
    });
  });
});

describe('Gone', () => {
  test('withdraws and flags a report at the third vote, for 5 trust', async () => {
    const { reporter, checkId } = await aReport();
    const statuses = [];
    for (const voter of await spotters(3)) {
      statuses.push((await gone(voter, checkId)).status);
    }
    expect(statuses).toEqual(['active', 'active', 'withdrawn']);
    expect((await checkOf(checkId)).flagReason).toBe('goneVotes');
    expect(await trustOf(reporter)).toBe(45);
  });

  test('withdraws at once from a moderator, not from a demoted one', async () => {
    const { reporter, checkId } = await aReport();
    const demoted = { ...(await aSpotter()), moderator: true };
    expect((await gone(demoted, checkId)).status).toBe('active');
    expect((await gone(await aModerator(), checkId)).status).toBe('withdrawn');
    expect(await trustOf(reporter)).toBe(45);
  });

  test('from the reporter within 10 minutes is free, from any distance', async () => {
    const { reporter, checkId } = await aReport({ createdAt: MORNING });
    wait(30 * MINUTE_MS);
    await gone(reporter, checkId, { ...north(20_000), ageMs: 20 * MINUTE_MS });

    expect(await checkOf(checkId)).toMatchObject({
      status: 'withdrawn',
      goneCount: 0,
      flagReason: null,
    });
    expect(await trustOf(reporter)).toBe(50);
    expect(await allIn(votes)).toEqual([]);
  });
});

test('trust stays within 0 and 100', async () => {
  const high = await aReport({ trustScore: 99 });
  const low = await aReport({ trustScore: 3 }, { direction: 'Utrecht' });
  await confirm(await aSpotter(), high.checkId);
  await outvote(low.checkId);
  expect([await trustOf(high.reporter), await trustOf(low.reporter)]).toEqual([
    100, 0,
  ]);
});

test('a refused vote says why and writes nothing', async () => {
  const { reporter, checkId } = await aReport();
  const [voter, other] = await spotters(2);
  const banned = await aSpotter({ bannedUntil: MORNING + HOUR_MS });
  await confirm(voter, checkId);
  const before = await everything();

  expect(await outcome(confirm(reporter, checkId))).toBe('ownReport');
  expect(await outcome(confirm(voter, checkId))).toBe('alreadyVoted');
  expect(await outcome(confirm(banned, checkId))).toBe('banned');
  expect(await outcome(confirm(other, checkId, north(5001)))).toBe('tooFar');
  expect(await outcome(confirm(other, 'unknown'))).toBe('notFound');
  expect(await outcome(confirm(other, checkId, { ageMs: 3 * HOUR_MS }))).toBe(
    'tooOld',
  );
  wait(10 * MINUTE_MS + 1);
  expect(await outcome(gone(reporter, checkId))).toBe('ownReport');
  wait(3 * HOUR_MS);
  expect(await outcome(confirm(other, checkId))).toBe('checkClosed');
  expect(await everything()).toEqual(before);
});

test('one user has one vote of each kind, under the id of the three', async () => {
  const { checkId } = await aReport();
  const voter = await aSpotter();
  await confirm(voter, checkId, north(4999));
  await gone(voter, checkId);
  expect(await allIn(votes)).toMatchObject([
    { id: `${checkId}_${voter.uid}_confirm`, distanceM: 4999 },
    { id: `${checkId}_${voter.uid}_gone`, distanceM: 0 },
  ]);
});

test('the distance to a section is to its nearest point', async () => {
  const end = north(12_000);
  await store(aCamera({ type: 'section', endLat: end.lat, endLng: end.lng }));
  expect(await outcome(confirm(await aSpotter(), 'camera', north(6000)))).toBe(
    'accepted',
  );
});

test('the 31st vote in an hour is refused, but a withdrawal is not', async () => {
  const cameras = times(31, index => aCamera({ id: `camera${index}` }));
  await store(...cameras);
  const { reporter, checkId } = await aReport();
  for (const { id } of cameras.slice(1)) {
    await confirm(reporter, id);
  }
  expect(await outcome(confirm(reporter, 'camera0'))).toBe('voteLimit');
  expect(await outcome(gone(reporter, checkId))).toBe('accepted');
  wait(HOUR_MS);
  expect(await outcome(confirm(reporter, 'camera0'))).toBe('accepted');
});

test('a vote sent again has its first answer, whatever happened since', async () => {
  const { checkId } = await aReport();
  const voter = await aSpotter();
  const answer = await confirm(voter, checkId, { actionId: 'once' });
  await outvote(checkId);
  expect(await confirm(voter, checkId, { actionId: 'once' })).toEqual(answer);
});
