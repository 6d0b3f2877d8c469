import { Query } from 'firebase-admin/firestore';
import { documentsUsedBy } from '../../../dev/bench/server/documentCounts';
import { checkSchema } from '../../../domain/records/check';
import { mergeCellsOf } from '../../../domain/reports/mergeCells';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../domain/time/durations';
import { checks, reportsOf, votes } from '../../../server/store/collections';
import { aCamera, MORNING, ON_THE_A2 } from '../../support/checks';
import {
  allIn,
  aReport,
  aSpotter,
  call,
  checkOf,
  everything,
  gone,
  north,
  outcome,
  profileOf,
  report,
  store,
  trustOf,
  wait,
  withEmptyBackend,
} from './harness';

withEmptyBackend();

describe('a report', () => {
  test('becomes a numbered, active check in the province of its place', async () => {
    const { reporter, checkId } = await aReport(
      { displayName: 'Test reporter' },
      { actionId: 'first', roadNumber: 'a 2', hectometre: '45,3' },
    );

    expect(await checkOf(checkId)).toMatchObject({
      type: 'mobile',
      status: 'active',
      flagReason: null,
      number: 1,
      numberDay: '2027-01-11',
      province: 'Utrecht',
      roadNumber: 'A2',
      hectometre: 45.3,
      reporterId: reporter.uid,
      reporterName: 'Test reporter',
      reportedAt: MORNING,
      expiresAt: MORNING + 3 * HOUR_MS,
    });
    expect(await profileOf(reporter)).toMatchObject({ reportCount: 1 });
    expect(await allIn(reportsOf(reporter.uid))).toMatchObject([
      { id: 'first', checkId, merged: false, reportedAt: MORNING },
    ]);
  });

  test("is stored with every field, and by the database's clock", async () => {
    const read = await checks.doc((await aReport()).checkId).get();
    const stored = (await everything())[read.ref.path];

    expect(Object.keys(stored).sort()).toEqual(
      Object.keys(checkSchema.shape).sort(),
    );
    expect(stored.reportedAt.toMillis()).toBe(MORNING);
    expect(
      Math.abs(stored.updatedAt.toMillis() - read.updateTime.toMillis()),
    ).toBeLessThan(MINUTE_MS);
  });

  test('keeps the province that the reporter chose', async () => {
    const { checkId } = await aReport({}, { province: 'Gelderland' });
    expect((await checkOf(checkId)).province).toBe('Gelderland');
  });

  test('from abroad is refused, whichever province it names', async () => {
    const brussels = { lat: 50.85, lng: 4.35, province: 'Limburg' };
    expect(await outcome(aReport({}, brussels))).toBe('outsideCountry');
  });

  test.each([
    [{ trustScore: 19 }, 'pending', 'lowTrust'],
    [{ trustScore: 20 }, 'active', null],
    [{ createdAt: MORNING - DAY_MS + 1 }, 'active', 'newAccount'],
    [{ createdAt: MORNING - DAY_MS }, 'active', null],
  ])('by %j starts %s, flagged %s', async (profile, status, flagReason) => {
    const { checkId } = await aReport(profile);
    expect(await checkOf(checkId)).toMatchObject({ status, flagReason });
  });

  test('that waited in a queue is dated by its tap, up to 3 hours', async () => {
    const { checkId } = await aReport({}, { ageMs: HOUR_MS });
    expect(await checkOf(checkId)).toMatchObject({
      reportedAt: MORNING - HOUR_MS,
      expiresAt: MORNING + 2 * HOUR_MS,
    });
    expect(await outcome(aReport({}, { ageMs: 3 * HOUR_MS }))).toBe('tooOld');
  });

  test('is blocked for as long as a ban lasts', async () => {
    const user = await aSpotter({
      bannedUntil: MORNING + DAY_MS,
      banReason: 'Spam',
    });
    expect(await outcome(report(user))).toBe('banned');
    wait(DAY_MS);
    expect(await outcome(report(user))).toBe('accepted');
  });

  test('counts for a sliding hour, merged or not, but not when refused', async () => {
    const user = await aSpotter();
    for (let sent = 0; sent < 5; sent++) {
      await report(user);
      wait(10 * MINUTE_MS);
    }
    expect(await outcome(report(user))).toBe('reportLimit');
    wait(10 * MINUTE_MS);
    expect(await outcome(report(user))).toBe('accepted');
    expect(await outcome(report(user))).toBe('reportLimit');
  });

  test('sent again days later has the first answer and no effect', async () => {
    const user = await aSpotter();
    const answer = await report(user, { actionId: 'once' });
    const before = await everything();
    wait(2 * DAY_MS);

    expect(await report(user, { actionId: 'once', ageMs: 2 * DAY_MS })).toEqual(
      answer,
    );
    expect(await everything()).toEqual(before);
  });

  test("does not get the answer to another user's action of the same id", async () => {
    const first = await aReport({}, { actionId: 'same' });
    const second = await aReport({}, { actionId: 'same', ...north(2000) });
    expect(second.checkId).not.toBe(first.checkId);
  });
});

test.each([
  ['the 23-hour day', '2027-03-27T23:00Z', 23],
  ['the 25-hour day', '2027-10-30T22:00Z', 25],
])(
  'numbers restart at both Amsterdam midnights of %s',
  async (_, start, hours) => {
    const midnight = Date.parse(start);
    const next = midnight + hours * HOUR_MS;
    const numbers = [];
    for (const at of [midnight - 1, midnight, next - 1, next]) {
      jest.setSystemTime(at);
      const { checkId } = await aReport(
        {},
        { direction: `${at}`, ageMs: MINUTE_MS },
      );
      numbers.push((await checkOf(checkId)).number);
    }
    expect(numbers).toEqual([1, 1, 2, 1]);
  },
);

describe('a second report', () => {
  test('within 300 m in the same direction is a confirm that fills gaps', async () => {
    const { reporter, checkId } = await aReport({}, { heading: 180 });
    const second = await aSpotter();
    wait(HOUR_MS);

    expect(
      await report(second, {
        ...north(299),
        direction: 'ri. eindhoven',
        roadNumber: 'A2',
      }),
    ).toEqual({ checkId, status: 'active', merged: true });
    expect(await allIn(checks)).toMatchObject([
      {
        confirmCount: 1,
        expiresAt: MORNING + 4 * HOUR_MS,
        direction: 'Eindhoven',
        roadNumber: 'A2',
        heading: null,
      },
    ]);
    expect(await allIn(votes)).toMatchObject([
      { userId: second.uid, kind: 'confirm', distanceM: 299 },
    ]);
    expect(await trustOf(reporter)).toBe(52);
  });

  test('by the reporter, or by one who has confirmed, extends the check without a vote', async () => {
    const { reporter, checkId } = await aReport();
    const second = await aSpotter();
    for (const user of [second, reporter, second]) {
      wait(2 * HOUR_MS);
      expect((await report(user)).merged).toBe(true);
    }
    expect(await checkOf(checkId)).toMatchObject({
      confirmCount: 1,
      expiresAt: MORNING + 9 * HOUR_MS,
    });
    expect(await allIn(votes)).toHaveLength(1);
  });

  test.each([
    ['301 m away', () => aReport({}, north(301))],
    ['in another direction', () => aReport({}, { direction: 'Utrecht' })],
    ['that is unconfirmed', () => aReport({ trustScore: 0 })],
    ['past its time', () => aReport().then(() => wait(3 * HOUR_MS))],
    ['that is a camera', () => store(aCamera({ direction: 'Eindhoven' }))],
  ])('does not merge into a check %s', async (_, prepare) => {
    await prepare();
    expect((await report(await aSpotter())).merged).toBe(false);
  });
});

test('only its reporter adds details to a report, and only while it is live', async () => {
  const { reporter, checkId } = await aReport({}, { direction: '' });
  const details = { roadNumber: 'A2', direction: 'Utrecht', hectometre: 70.1 };
  const amend = user =>
    outcome(call(user, 'amendReport', { checkId, ...details }));

  expect(await amend(await aSpotter())).toBe('notOwnReport');
  const before = await checkOf(checkId);
  expect(await amend(reporter)).toBe('accepted');
  const after = await checkOf(checkId);
  expect(after).toEqual({ ...before, ...details, updatedAt: after.updatedAt });
  expect(after.updatedAt).toBeGreaterThan(before.updatedAt);
  wait(3 * HOUR_MS);
  expect(await amend(reporter)).toBe('checkClosed');
});

test('a report takes one query, and reads none of the earlier days at its place', async () => {
  for (let day = 0; day < 2; day++) {
    const { reporter, checkId } = await aReport();
    await gone(reporter, checkId);
    wait(DAY_MS);
  }
  const user = await aSpotter();
  const { read } = await documentsUsedBy(() => report(user));
  // The account, the empty search, the counter and the new check.
  expect(read).toBe(4 + mergeCellsOf(ON_THE_A2).length);

  const queries = jest.spyOn(Query.prototype, 'get');
  await report(user, north(1000));
  expect(queries).toHaveBeenCalledTimes(1);
  queries.mockRestore();
});
