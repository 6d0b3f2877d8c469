import { DAY_MS, HOUR_MS } from '../../../domain/time/durations';
import { tidyChecks } from '../../../server';
import { aCamera, MORNING } from '../../support/checks';
import {
  aModerator,
  aReport,
  aSpotter,
  auditTrail,
  call,
  checkOf,
  confirm,
  gone,
  leave,
  north,
  outvote,
  privateCopyOf,
  report,
  spotters,
  store,
  trustOf,
  wait,
  withEmptyBackend,
} from './harness';

withEmptyBackend();

const ban = async ({ uid }, takeBack = true) =>
  call(await aModerator(), 'banUser', {
    userId: uid,
    reason: 'Vandal',
    until: null,
    takeBack,
  });

test("a ban takes back a vandal's reports and votes in one step, and only once", async () => {
  const { reporter, checkId } = await aReport({}, { note: 'Grey van' });
  const { checkId: secondId } = await report(reporter, north(1000));
  await store(aCamera());
  const [vandal, ...others] = await spotters(3);
  await report(vandal, { note: 'Something rude' });
  for (const id of [checkId, secondId, 'camera']) {
    await Promise.all([vandal, ...others].map(voter => gone(voter, id)));
  }
  const { checkId: fake } = await report(vandal, {
    ...north(2000),
    note: 'Fake',
  });
  expect(await trustOf(reporter)).toBe(42);

  await ban(vandal);
  expect(await auditTrail()).toMatchObject([{ action: 'banAndTakeBack' }]);
  await ban(vandal);

  for (const id of [checkId, secondId, 'camera']) {
    expect(await checkOf(id)).toMatchObject({
      status: 'active',
      goneCount: 2,
      confirmCount: 0,
      flagReason: null,
    });
  }
  expect(await checkOf(checkId)).toMatchObject({
    note: 'Grey van',
    additions: [],
  });
  expect(await privateCopyOf(fake)).toMatchObject({
    status: 'removed',
    note: 'Fake',
  });
  expect(await trustOf(reporter)).toBe(50);
});

const ONE = { actionId: 'one' };
const discard = user => call(user, 'discardAction', ONE);
const WAYS_BACK = [
  ['is banned', ban, 'removed'],
  ['deletes the account', leave, 'withdrawn'],
  ['discards it', discard, 'withdrawn'],
];

describe.each(WAYS_BACK)(
  'a report on a check that is voted gone, whose author %s',
  (_, takeBack) => {
    const RUDE = { ...ONE, note: 'Something rude' };

    test('does not return when a voter leaves', async () => {
      const { reporter, checkId } = await aReport({}, RUDE);
      const [voter] = await outvote(checkId);
      await takeBack(reporter);
      await leave(voter);
      expect((await checkOf(checkId)).status).toMatch(/removed|withdrawn/);
    });

    test("does not return with another spotter's check", async () => {
      const { checkId } = await aReport();
      const { reporter: author } = await aReport({}, RUDE);
      const [voter] = await outvote(checkId);
      await takeBack(author);
      await leave(voter);
      expect(await checkOf(checkId)).toMatchObject({
        status: 'active',
        additions: [],
      });
    });
  },
);

describe.each(WAYS_BACK)('when each of two %s,', (_, takeBack, status) => {
  async function aConfirmedFake() {
    const { reporter, checkId } = await aReport({}, ONE);
    const accomplice = await aSpotter();
    await confirm(accomplice, checkId, ONE);
    return { pair: [reporter, accomplice], checkId };
  }

  test.each([
    ['reporter', 0, 1],
    ['accomplice', 1, 0],
  ])('their fake closes, also with the %s first', async (_who, ...order) => {
    const { pair, checkId } = await aConfirmedFake();
    for (const index of order) {
      expect((await checkOf(checkId)).status).toBe('active');
      await takeBack(pair[index]);
    }
    expect((await checkOf(checkId)).status).toBe(status);
  });

  test('their fake that is voted gone does not return', async () => {
    const { pair, checkId } = await aConfirmedFake();
    await takeBack(pair[0]);
    const [voter] = await outvote(checkId);
    await takeBack(pair[1]);
    await leave(voter);
    expect((await checkOf(checkId)).status).toBe(status);
  });

  test('a report that a moderator kept in between stays', async () => {
    const { pair, checkId } = await aConfirmedFake();
    await takeBack(pair[0]);
    await call(await aModerator(), 'reviewReport', {
      checkId,
      decision: 'keep',
    });
    await takeBack(pair[1]);
    expect((await checkOf(checkId)).status).toBe('active');
  });
});

describe.each(WAYS_BACK)('a merged report whose author %s', (_, takeBack) => {
  const FIRST = {
    roadNumber: null,
    carriageway: null,
    hectometre: null,
    heading: 180,
    course: 175,
  };
  const WRONG = {
    ...ONE,
    roadNumber: 'A2',
    carriageway: 'Li',
    hectometre: 999,
    course: 180,
  };

  test('takes its road, hectometre and heading along', async () => {
    const { checkId } = await aReport({}, FIRST);
    const { reporter: author } = await aReport({}, WRONG);
    expect(await checkOf(checkId)).toMatchObject({
      hectometre: 999,
      heading: null,
    });
    await takeBack(author);
    expect(await checkOf(checkId)).toMatchObject(FIRST);
  });

  test('gives way to what a later spotter said', async () => {
    const { checkId } = await aReport({}, FIRST);
    const { reporter: author } = await aReport({}, WRONG);
    const later = await aSpotter();
    await confirm(later, checkId);
    await report(later, { hectometre: 45.3, course: 180 });
    await takeBack(author);
    expect(await checkOf(checkId)).toMatchObject({
      roadNumber: null,
      hectometre: 45.3,
      heading: null,
    });
  });

  test('leaves what the reporter has added since', async () => {
    const { reporter, checkId } = await aReport({}, FIRST);
    const { reporter: author } = await aReport({}, WRONG);
    await call(reporter, 'amendReport', { checkId, hectometre: 45.3 });
    await report(reporter, { ...FIRST, roadNumber: 'A2' });
    await takeBack(author);
    expect(await checkOf(checkId)).toMatchObject({
      ...FIRST,
      roadNumber: 'A2',
      hectometre: 45.3,
    });
  });
});

test('a plain ban undoes nothing', async () => {
  const { checkId } = await aReport();
  await ban((await outvote(checkId))[0], false);
  expect((await checkOf(checkId)).status).toBe('withdrawn');
});

test('a report that someone else has confirmed keeps warning, without its text', async () => {
  const { reporter, checkId } = await aReport({}, { note: 'Something rude' });
  await confirm(await aSpotter(), checkId);
  await ban(reporter);
  expect(await checkOf(checkId)).toMatchObject({
    status: 'active',
    note: null,
  });
});

test.each([
  [{ trustScore: 10 }, 'pending', 'lowTrust'],
  [{ createdAt: MORNING }, 'active', 'newAccount'],
])(
  'a report by %j comes back %s, and still in the queue',
  async (profile, status, flagReason) => {
    const { checkId } = await aReport(profile);
    await ban((await outvote(checkId))[0]);
    expect(await checkOf(checkId)).toMatchObject({ status, flagReason });
  },
);

test.each([
  ['has run out', 'expired', () => wait(3 * HOUR_MS)],
  [
    'is no longer public',
    'expired',
    () => {
      wait(7 * DAY_MS);
      return tidyChecks.run({});
    },
  ],
  ['has been reported anew', 'withdrawn', () => aReport()],
])(
  'for a check that %s, only the trust comes back',
  async (_, status, meanwhile) => {
    const { reporter, checkId } = await aReport();
    const [vandal] = await outvote(checkId);
    await meanwhile();
    await ban(vandal);

    expect((await privateCopyOf(checkId)).status).toBe(status);
    expect(await trustOf(reporter)).toBe(50);
  },
);

test('a vote that Keep has overruled is not taken off the new count', async () => {
  const { reporter, checkId } = await aReport();
  const [vandal] = await outvote(checkId);
  await call(await aModerator(), 'reviewReport', {
    checkId,
    decision: 'keep',
    seenFlag: 'goneVotes',
  });
  await gone(await aSpotter(), checkId);
  await ban(vandal);

  expect((await checkOf(checkId)).goneCount).toBe(1);
  expect(await trustOf(reporter)).toBe(50);
});
