import { decodeCheckPack } from '../../../domain/sync/checkPack';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../domain/time/durations';
import { expireChecks, tidyChecks } from '../../../server';
import { publishCheckPacks } from '../../../server/store/checkPacks';
import { checks, mobileUpdates } from '../../../server/store/collections';
import { readPack } from '../../../server/store/packs';
import { createModerationReads } from '../../../src/api/moderationReads';
import { readReportHistory } from '../../../src/api/reportHistory';
import { closeClients, openClient } from '../../emulator/clients';
import { aCamera } from '../../support/checks';
import {
  allIn,
  aModerator,
  aReport,
  aSpotter,
  call,
  checkOf,
  confirm,
  everything,
  gone,
  leave,
  north,
  outvote,
  privateCopyOf,
  report,
  store,
  wait,
  withEmptyBackend,
} from './harness';

withEmptyBackend();
afterEach(closeClients);

const NOTE = 'Jan in 12-ABC-3';

async function aSharedReport() {
  const first = await aReport(
    { displayName: 'Test first' },
    { note: NOTE, street: 'Dorpsstraat', course: 180 },
  );
  const second = await aSpotter({ displayName: 'Test second' });
  await report(second, {
    direction: 'Maastricht',
    note: 'Grey van',
    course: 180,
  });
  return { ...first, second };
}

/** Every place where anyone can read a check. */
async function publicTextOf(checkId) {
  const stored = await everything();
  return JSON.stringify([
    stored[`checks/${checkId}`],
    stored[`mobileUpdates/${checkId}`],
    decodeCheckPack(await readPack('mobile')).map(packed => packed.data()),
  ]);
}

async function pass(ms) {
  wait(ms);
  await expireChecks.run({});
  await tidyChecks.run({});
}

test.each([
  ['expires', () => pass(3 * HOUR_MS)],
  ['is voted gone', ({ checkId }) => outvote(checkId)],
  ['is withdrawn', ({ reporter, checkId }) => gone(reporter, checkId)],
  [
    'is removed',
    async ({ checkId }) =>
      call(await aModerator(), 'reviewReport', { checkId, decision: 'remove' }),
  ],
])(
  'a report that %s loses its text and names in public at once',
  async (_, close) => {
    const made = await aSharedReport();
    const live = await checkOf(made.checkId);
    await publishCheckPacks();
    await close(made);

    const closed = await checkOf(made.checkId);
    expect(await publicTextOf(made.checkId)).not.toMatch(
      new RegExp(
        `Jan|van|Dorps|Eindhoven|Test|${made.reporter.uid}|${made.second.uid}`,
      ),
    );
    expect(closed.updatedAt).toBeGreaterThan(live.updatedAt);
    expect(await privateCopyOf(made.checkId)).toMatchObject({
      status: closed.status,
      note: NOTE,
      reporterId: made.reporter.uid,
      additions: [{ authorName: 'Test second', note: 'Grey van' }],
    });
  },
);

test('Keep makes the text public again', async () => {
  const { checkId } = await aSharedReport();
  const { note, direction, street, additions, reporterId, reporterName } =
    await checkOf(checkId);
  await outvote(checkId);
  await call(await aModerator(), 'reviewReport', {
    checkId,
    decision: 'keep',
    seenFlag: 'goneVotes',
  });

  expect(await checkOf(checkId)).toMatchObject({
    note,
    direction,
    street,
    additions,
    reporterId,
    reporterName,
  });
  expect(await privateCopyOf(checkId)).toBeUndefined();
});

test('a name that was reset meanwhile does not return with a report', async () => {
  const { checkId, reporter, second } = await aSharedReport();
  const moderator = await aModerator();
  const [voter] = await outvote(checkId);
  for (const { uid } of [reporter, second]) {
    await call(moderator, 'resetName', { userId: uid });
  }
  expect((await checkOf(checkId)).reporterName).toBeNull();
  await leave(voter);

  expect(await checkOf(checkId)).toMatchObject({
    reporterName: expect.stringMatching(/^Spotter/),
    additions: [{ authorName: expect.stringMatching(/^Spotter/) }],
  });
});

test('a report leaves the queue after a day and the public after three; a camera neither', async () => {
  const { checkId } = await aReport();
  await store(aCamera());
  await outvote('camera');
  await outvote(checkId);
  const { updatedAt } = await checkOf(checkId);

  await pass(3 * HOUR_MS + DAY_MS - 1);
  expect((await checkOf(checkId)).flagReason).toBe('goneVotes');
  await pass(2 * DAY_MS);
  expect(await checkOf(checkId)).toMatchObject({ flagReason: null, updatedAt });
  await pass(1);
  expect(await allIn(checks)).toMatchObject([
    { id: 'camera', flagReason: 'goneVotes' },
  ]);
});

test.each([3 * HOUR_MS, 30 * DAY_MS])(
  'after %i ms, each reporter still reads their own words, and moderators all',
  async ms => {
    const { reporter, second, checkId } = await aSharedReport();
    const moderator = await aModerator();
    await pass(ms);
    jest.useRealTimers();
    const historyOf = async user =>
      readReportHistory((await openClient(user)).firestore, user.uid, 5);

    expect(await historyOf(reporter)).toMatchObject([
      {
        check: {
          number: 1,
          direction: 'Eindhoven',
          note: NOTE,
          status: 'expired',
        },
      },
    ]);
    expect(await historyOf(second)).toMatchObject([
      {
        check: {
          number: 1,
          direction: 'Maastricht',
          note: 'Grey van',
          reporterId: null,
        },
      },
    ]);
    const reads = createModerationReads(
      (await openClient(moderator)).firestore,
    );
    expect(await reads.check(checkId)).toMatchObject({
      note: NOTE,
      additions: [{ authorId: second.uid }],
    });
    expect(
      await call(moderator, 'lookUpUsers', { query: checkId }),
    ).toMatchObject({ users: [{ id: reporter.uid }] });
  },
);

describe('deleting an account', () => {
  test('leaves its closed reports untouched', async () => {
    const user = await aSpotter();
    const closed = [];
    for (const metres of [0, 1000]) {
      const { checkId } = await report(user, north(metres));
      await gone(user, checkId);
      closed.push(await checks.doc(checkId).get());
    }
    await leave(user);

    for (const { ref, updateTime } of closed) {
      expect((await ref.get()).updateTime).toEqual(updateTime);
    }
  });

  test('has each check that it changed stamped anew, in a minute of its own', async () => {
    const user = await aSpotter();
    await store(aCamera());
    await report(user, north(1000));
    await report(user, north(2000));
    await confirm(await aSpotter(), (await report(user, north(3000))).checkId);
    await confirm(user, (await aReport()).checkId);
    await confirm(user, 'camera');
    await leave(user);

    async function stampedAfter(ms) {
      const before = await allIn(checks);
      wait(ms);
      await expireChecks.run({});
      return (await allIn(checks)).filter(
        (check, index) => check.updatedAt > before[index].updatedAt,
      );
    }
    const runs = [];
    for (const minutes of [60, 1, 1, 1, 1]) {
      runs.push(await stampedAfter(minutes * MINUTE_MS));
    }
    const reports = runs.flat().filter(({ type }) => type === 'mobile');
    expect(runs.filter(run => run.length > 1)).toEqual([]);
    expect(new Set(reports.map(({ id }) => id)).size).toBe(4);
    const stampsOf = all => all.map(({ updatedAt }) => updatedAt).sort();
    expect(stampsOf(await allIn(mobileUpdates))).toEqual(stampsOf(reports));

    runs.push(await stampedAfter(7 * DAY_MS));
    expect(runs.flat().filter(({ id }) => id === 'camera')).toHaveLength(1);
    expect(
      (await allIn(checks)).filter(
        check => check.isDisowned || check.goneRound,
      ),
    ).toEqual([]);
    expect(Object.keys(await everything()).join()).not.toContain('restamps');
  });

  test.each([0, 30 * DAY_MS])(
    "erases its own words after %i ms, and nobody else's",
    async ms => {
      const { reporter, second } = await aSharedReport();
      const storedText = async () => JSON.stringify(await everything());
      await pass(ms);

      await leave(second);
      expect(await storedText()).not.toMatch(
        new RegExp(`Grey van|Test second|${second.uid}`),
      );
      expect(await storedText()).toContain(NOTE);
      await leave(reporter);
      expect(await storedText()).not.toMatch(
        new RegExp(`${NOTE}|Test first|${reporter.uid}`),
      );
    },
  );
});
