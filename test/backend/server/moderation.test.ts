import { BANNED_FOR_GOOD } from '../../../domain/records/profile';
import { DAY_MS, HOUR_MS } from '../../../domain/time/durations';
import { aCamera, MORNING } from '../../support/checks';
import {
  aModerator,
  aReport,
  aSpotter,
  auditTrail,
  call,
  checkOf,
  gone,
  outcome,
  outvote,
  profileOf,
  report,
  store,
  trustOf,
  wait,
  withEmptyBackend,
} from './harness';

withEmptyBackend();

let moderator;
beforeEach(async () => {
  moderator = await aModerator();
});

const reviewAsSeen = ({ id, flagReason }, decision, by = moderator) =>
  call(by, 'reviewReport', { checkId: id, decision, seenFlag: flagReason });

const review = async (checkId, decision) =>
  reviewAsSeen(await checkOf(checkId), decision);

describe('Keep', () => {
  test('approves an unconfirmed report, in the trail', async () => {
    const { checkId } = await aReport({ trustScore: 5 }, { roadNumber: 'A2' });
    expect(await review(checkId, 'keep')).toEqual({ status: 'active' });
    expect((await checkOf(checkId)).flagReason).toBeNull();
    expect(await auditTrail()).toMatchObject([
      {
        actorId: moderator.uid,
        actorName: 'Test moderator',
        action: 'keepReport',
        targetId: checkId,
        detail: '#1 A2',
        at: MORNING,
      },
    ]);
  });

  test.each([50, 3])(
    'restores a withdrawn report and a trust of %i',
    async trustScore => {
      const { reporter, checkId } = await aReport({ trustScore });
      const [voter] = await outvote(checkId);
      await review(checkId, 'keep');

      expect(await trustOf(reporter)).toBe(trustScore);
      expect(await gone(voter, checkId)).toMatchObject({
        status: 'active',
        goneCount: 1,
      });
      expect(await outcome(gone(voter, checkId))).toBe('alreadyVoted');
    },
  );

  test('gives the trust back, but not the check, once its time is up', async () => {
    const { reporter, checkId } = await aReport();
    await outvote(checkId);
    wait(3 * HOUR_MS);
    expect(await review(checkId, 'keep')).toEqual({ status: 'expired' });
    expect(await trustOf(reporter)).toBe(50);
  });

  test('gives the trust back, but doubles no newer report', async () => {
    const { reporter, checkId } = await aReport();
    await outvote(checkId);
    await aReport();
    expect(await review(checkId, 'keep')).toEqual({ status: 'withdrawn' });
    expect((await checkOf(checkId)).flagReason).toBeNull();
    expect(await trustOf(reporter)).toBe(50);
  });

  test('restores a camera each time that it is voted away', async () => {
    await store(aCamera());
    await outvote('camera');
    wait(30 * DAY_MS);
    expect(await review('camera', 'keep')).toEqual({ status: 'active' });
    await gone(moderator, 'camera');
    expect(await review('camera', 'keep')).toEqual({ status: 'active' });
  });

  test('does not overrule Gone votes that the moderator has not seen', async () => {
    const { checkId } = await aReport({ createdAt: MORNING });
    const card = await checkOf(checkId);
    await outvote(checkId);
    expect(await outcome(reviewAsSeen(card, 'keep'))).toBe('votedGone');
  });

  test('approves no text that the moderator has not seen', async () => {
    const { checkId } = await aReport({ createdAt: MORNING });
    await aReport({ createdAt: MORNING }, { note: 'Rude' });
    const keep = seenText =>
      outcome(
        call(moderator, 'reviewReport', {
          checkId,
          decision: 'keep',
          seenFlag: 'newAccount',
          seenText,
        }),
      );
    expect(await keep('Eindhoven')).toBe('textChanged');
    expect(await keep('Eindhoven\nRude')).toBe('accepted');
  });

  test('leaves a report open to Remove later', async () => {
    const { checkId } = await aReport({ createdAt: MORNING });
    await review(checkId, 'keep');
    expect(await review(checkId, 'remove')).toEqual({ status: 'removed' });
  });

  test('does not bring back what its reporter withdrew', async () => {
    const { reporter, checkId } = await aReport({ createdAt: MORNING });
    await gone(reporter, checkId);
    expect(await outcome(review(checkId, 'keep'))).toBe('checkClosed');
  });
});

test('Remove closes a report, flagged or not, and keeps its document', async () => {
  const { checkId } = await aReport();
  await review(checkId, 'remove');
  expect((await checkOf(checkId)).status).toBe('removed');
  expect(await auditTrail()).toMatchObject([{ action: 'removeReport' }]);
});

test.each([
  ['live', () => {}],
  ['voted gone', outvote],
  ['voted gone and kept', id => outvote(id).then(() => review(id, 'keep'))],
])(
  'removing a report that was %s leaves it having cost 5 trust',
  async (_, before) => {
    const { reporter, checkId } = await aReport();
    await before(checkId);
    await review(checkId, 'remove');
    expect(await outcome(review(checkId, 'remove'))).toBe('checkClosed');
    expect(await trustOf(reporter)).toBe(45);
  },
);

test("a moderator's Gone is in the trail, and nobody else's", async () => {
  const { checkId } = await aReport();
  await gone(await aSpotter(), checkId);
  await gone(moderator, checkId);
  expect(await auditTrail()).toMatchObject([
    { action: 'voteGone', actorId: moderator.uid, targetId: checkId },
  ]);
});

test('resetting a name changes it on live reports too, in the trail', async () => {
  const { reporter, checkId } = await aReport({
    displayName: 'Something rude',
  });
  await call(moderator, 'resetName', { userId: reporter.uid });

  const { displayName } = await profileOf(reporter);
  expect(displayName).toMatch(/^Spotter \w{4}$/);
  expect((await checkOf(checkId)).reporterName).toBe(displayName);
  expect(await auditTrail()).toMatchObject([
    {
      changes: [
        { field: 'displayName', from: 'Something rude', to: displayName },
      ],
    },
  ]);
});

test('two moderators at once get one outcome and one audit event', async () => {
  const { checkId } = await aReport({ createdAt: MORNING });
  const colleague = await aModerator();
  const card = await checkOf(checkId);
  const [kept, removed] = await Promise.all([
    outcome(reviewAsSeen(card, 'keep')),
    outcome(reviewAsSeen(card, 'remove', colleague)),
  ]);

  expect([kept, removed].sort()).toEqual(['accepted', 'alreadyHandled']);
  expect((await checkOf(checkId)).status).toBe(
    kept === 'accepted' ? 'active' : 'removed',
  );
  expect(await auditTrail()).toHaveLength(1);
});

describe('a ban', () => {
  const ban = ({ uid }, until) =>
    call(moderator, 'banUser', { userId: uid, reason: 'False reports', until });

  test.each([
    [MORNING + DAY_MS, MORNING + DAY_MS],
    [null, BANNED_FOR_GOOD],
  ])('until %s holds until it is lifted', async (until, bannedUntil) => {
    const user = await aSpotter();
    await ban(user, until);
    await expect(report(user)).rejects.toMatchObject({
      details: { reason: 'banned', banReason: 'False reports', bannedUntil },
    });
    expect((await auditTrail())[0].changes).toEqual([
      { field: 'banReason', from: null, to: 'False reports' },
      { field: 'bannedUntil', from: null, to: bannedUntil },
    ]);

    await call(moderator, 'liftBan', { userId: user.uid });
    expect(await outcome(report(user))).toBe('accepted');
    expect((await auditTrail()).map(({ action }) => action).sort()).toEqual([
      'banUser',
      'liftBan',
    ]);
  });

  test('is refused for a moderator, for nobody, and into the past', async () => {
    expect(await outcome(ban(await aModerator(), null))).toBe(
      'cannotBanModerator',
    );
    expect(await outcome(ban({ uid: 'nobody' }, null))).toBe('notFound');
    expect(await outcome(ban(await aSpotter(), MORNING))).toBe('invalidInput');
    expect(await auditTrail()).toEqual([]);
  });
});

describe('looking up users', () => {
  const lookUp = async query =>
    (await call(moderator, 'lookUpUsers', { query })).users;

  test('finds one by id or e-mail address', async () => {
    const user = await aSpotter();
    const found = [{ ...(await profileOf(user)), email: user.email }];
    expect(await lookUp(user.uid)).toEqual(found);
    expect(await lookUp(` ${user.email.toUpperCase()} `)).toEqual(found);
    expect(await auditTrail()).toMatchObject([
      { targetId: user.uid },
      { targetId: user.uid },
    ]);
  });

  test('finds names by their start, in any letter case', async () => {
    const matching = ['ÉÉN TEST', 'Één tester', 'één TeSt 🚗'];
    await Promise.all(
      [...matching, 'Één proef'].map(displayName => aSpotter({ displayName })),
    );
    const found = await lookUp('éÉn tes');
    expect(found.map(({ displayName }) => displayName).sort()).toEqual(
      matching,
    );
  });

  test.each(['nobody@example.com', 'a/b', '__x__', '@@', 'x'.repeat(254)])(
    'finds nobody for odd query %#',
    async query => {
      expect(await lookUp(query)).toEqual([]);
    },
  );
});

test('the check named in a complaint leads to its reporter', async () => {
  const { reporter, checkId } = await aReport();
  expect(
    await call(moderator, 'lookUpUsers', { query: checkId }),
  ).toMatchObject({
    users: [{ id: reporter.uid }],
  });
});
