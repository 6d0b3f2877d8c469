import { HOUR_MS } from '../../../domain/time/durations';
import { checks } from '../../../server/store/collections';
import { MORNING } from '../../support/checks';
import {
  allIn,
  aModerator,
  aReport,
  aSpotter,
  auditTrail,
  call,
  checkOf,
  north,
  outcome,
  report,
  trustOf,
  wait,
  withEmptyBackend,
} from './harness';

withEmptyBackend();

const A2 = { roadNumber: 'A2' };

test.each([
  [
    'different signposts on one carriageway',
    1,
    [
      { ...A2, course: 0, direction: 'Utrecht' },
      { ...A2, course: 5, direction: 'Amsterdam' },
    ],
  ],
  [
    '"Other side", then twice Report here on that side',
    1,
    [{ course: 0, heading: 180 }, { course: 180 }, { course: 175 }],
  ],
  [
    'Report here, then "Other side" from across',
    1,
    [{ course: 180 }, { course: 0, heading: 180 }],
  ],
  [
    'one carriageway in a tight bend',
    1,
    [
      { ...A2, carriageway: 'Re', course: 0 },
      { ...A2, carriageway: 'Re', course: 70 },
    ],
  ],
  ['two stopped spotters who name no direction', 1, [{}, {}]],
  [
    'two carriageways',
    2,
    [
      { ...A2, carriageway: 'Re' },
      { ...A2, carriageway: 'Li' },
    ],
  ],
  [
    'opposite courses with one text',
    2,
    [
      { course: 0, direction: 'Ring' },
      { course: 180, direction: 'Ring' },
    ],
  ],
  [
    'the A2 and the N397 beside it',
    2,
    [
      { ...A2, course: 0 },
      { roadNumber: 'N397', hectometre: 3.1, course: 0 },
    ],
  ],
  [
    'the A2 and a street beside it',
    2,
    [
      { ...A2, course: 0 },
      { street: 'Parallelweg', course: 0 },
    ],
  ],
  [
    'one numbered road under two names',
    1,
    [
      { ...A2, street: 'Ring', course: 0 },
      { ...A2, street: 'Tunnel', course: 0 },
    ],
  ],
])('%s make %i', async (_, count, reports) => {
  for (const [index, fields] of reports.entries()) {
    await aReport({}, { direction: '', ...north(50 * index), ...fields });
  }
  expect(await allIn(checks)).toHaveLength(count);
});

describe('a spotter who reports their own check again', () => {
  test.each([50, 10])(
    'makes no second one, stopped and at trust %i',
    async trustScore => {
      const { reporter } = await aReport(
        { trustScore },
        { direction: '', note: 'Van' },
      );
      await report(reporter, { direction: '', note: 'Van' });
      expect(await allIn(checks)).toMatchObject([
        { note: 'Van', additions: [] },
      ]);
      await report(reporter, { direction: 'Utrecht' });
      expect(await allIn(checks)).toMatchObject([{ direction: 'Utrecht' }]);
    },
  );

  test('renews it, but does not confirm it', async () => {
    const { reporter, checkId } = await aReport();
    wait(HOUR_MS);
    await report(reporter);
    expect(await checkOf(checkId)).toMatchObject({
      confirmCount: 0,
      lastConfirmedAt: null,
      expiresAt: MORNING + 4 * HOUR_MS,
    });
  });
});

describe('merged text', () => {
  async function addedBy(profile, first) {
    const made = await aReport({}, { note: 'First note', ...first });
    const author = await aSpotter({ displayName: 'Test second', ...profile });
    await report(author, {
      direction: 'Utrecht',
      note: 'Second note',
      course: 0,
    });
    return { ...made, author };
  }
  const ONE_TAP = { direction: '', course: 0 };

  test('is kept, under its own author', async () => {
    const { checkId, author } = await addedBy({}, ONE_TAP);
    expect(await checkOf(checkId)).toMatchObject({
      direction: 'Utrecht',
      note: 'First note',
      flagReason: null,
      additions: [
        {
          authorId: author.uid,
          authorName: 'Test second',
          direction: 'Utrecht',
          note: 'Second note',
        },
      ],
    });
  });

  test.each([
    ['Amsterdam', 'Utrecht'],
    [null, 'Amsterdam'],
  ])(
    'replaces only a direction that was filled in (%s)',
    async (inferredDirection, direction) => {
      const { checkId } = await addedBy(
        {},
        { direction: 'Amsterdam', inferredDirection, course: 0 },
      );
      expect(await checkOf(checkId)).toMatchObject({
        direction,
        inferredDirection: null,
      });
    },
  );

  test.each([{ createdAt: MORNING }, { trustScore: 5 }])(
    'by %j is queued, and can be removed by itself',
    async profile => {
      const { reporter, checkId, author } = await addedBy(profile, ONE_TAP);
      expect((await checkOf(checkId)).flagReason).toBe('addedText');

      const moderator = await aModerator();
      const remove = () =>
        outcome(
          call(moderator, 'removeText', { checkId, authorId: author.uid }),
        );
      expect([await remove(), await remove()]).toEqual([
        'accepted',
        'alreadyHandled',
      ]);
      expect(await checkOf(checkId)).toMatchObject({
        status: 'active',
        flagReason: null,
        direction: '',
        note: 'First note',
        additions: [],
      });
      expect(await trustOf(reporter)).toBe(52);
      expect(await auditTrail()).toMatchObject([
        { action: 'removeText', changes: [{ from: 'Utrecht\nSecond note' }] },
      ]);
    },
  );
});

describe('Add details', () => {
  test('leaves what another spotter added meanwhile, and clears only on request', async () => {
    const { reporter, checkId } = await aReport(
      {},
      { direction: '', course: 0 },
    );
    await aReport({}, { ...A2, direction: 'Utrecht', course: 0 });
    await call(reporter, 'amendReport', { checkId, hectometre: '70,1' });
    expect(await checkOf(checkId)).toMatchObject({
      ...A2,
      direction: 'Utrecht',
      hectometre: 70.1,
    });

    await call(reporter, 'amendReport', {
      checkId,
      roadNumber: '',
      hectometre: null,
    });
    expect(await checkOf(checkId)).toMatchObject({
      roadNumber: null,
      direction: 'Utrecht',
      hectometre: null,
    });
  });

  test("sends a new account's text past the moderators again", async () => {
    const { reporter, checkId } = await aReport({ createdAt: MORNING });
    await call(await aModerator(), 'reviewReport', {
      checkId,
      decision: 'keep',
      seenFlag: 'newAccount',
    });
    await call(reporter, 'amendReport', {
      checkId,
      direction: 'Something rude',
    });
    expect((await checkOf(checkId)).flagReason).toBe('newAccount');
  });
});
