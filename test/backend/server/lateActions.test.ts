import { MINUTE_MS } from '../../../domain/time/durations';
import { checks } from '../../../server/store/collections';
import { aCamera } from '../../support/checks';
import {
  allIn,
  aReport,
  aSpotter,
  beforeNextWrite,
  call,
  checkOf,
  confirm,
  gone,
  north,
  outcome,
  outvote,
  report,
  store,
  trustOf,
  wait,
  withEmptyBackend,
} from './harness';

withEmptyBackend();

test.each([
  [[70, 70, 70, 0, 0, 0], 'accepted'],
  [[0, 0, 0, 0, 0, 60], 'accepted'],
  [[0, 0, 0, 0, 0, 59], 'reportLimit'],
  [[170, 160, 150, 0, 140, 130, 120], 'reportLimit'],
])('of reports tapped %j minutes ago, the last is %s', async (ages, last) => {
  const user = await aSpotter();
  const outcomes = [];
  for (const [index, age] of ages.entries()) {
    outcomes.push(
      await outcome(
        report(user, { ...north(400 * index), ageMs: age * MINUTE_MS }),
      ),
    );
  }
  expect(outcomes).toEqual([...ages.slice(1).map(() => 'accepted'), last]);
});

test.each([
  ['before it was voted gone', { ageMs: 40 * MINUTE_MS }, 'votedGone'],
  [
    'before, for the other direction',
    { ageMs: 40 * MINUTE_MS, direction: 'Utrecht' },
    'accepted',
  ],
  ['after it was voted gone', { ageMs: 5 * MINUTE_MS }, 'accepted'],
])('a check that was seen %s: %j is %s', async (_, fields, expected) => {
  const { checkId } = await aReport();
  wait(40 * MINUTE_MS);
  await outvote(checkId);
  wait(10 * MINUTE_MS);
  expect(await outcome(aReport({}, fields))).toBe(expected);
});

test.each([
  [10 * MINUTE_MS, 'accepted'],
  [10 * MINUTE_MS + 1, 'ownReport'],
])(
  'withdrawing %i ms after submitting a form that took 9 minutes is %s',
  async (ms, expected) => {
    const { reporter, checkId } = await aReport(
      {},
      { ageMs: 9 * MINUTE_MS, draftingMs: 9 * MINUTE_MS },
    );
    wait(ms);
    expect(await outcome(gone(reporter, checkId))).toBe(expected);
  },
);

describe('discarding', () => {
  const lost = { actionId: 'lost' };
  const discard = user => call(user, 'discardAction', lost);

  test('a report that had arrived withdraws it, at no cost and only for its maker', async () => {
    const { reporter, checkId } = await aReport({}, lost);
    wait(30 * MINUTE_MS);
    await discard(await aSpotter());
    expect((await checkOf(checkId)).status).toBe('active');
    await discard(reporter);
    await discard(reporter);
    expect((await checkOf(checkId)).status).toBe('withdrawn');
    expect(await trustOf(reporter)).toBe(50);
  });

  test('a report that is still on its way bars it', async () => {
    const user = await aSpotter();
    beforeNextWrite(() => discard(user));
    expect(await outcome(report(user, lost))).toBe('discarded');
    expect(await allIn(checks)).toEqual([]);
  });

  test.each([
    ['has made again', ({ reporter }) => report(reporter)],
    [
      'has had confirmed',
      async ({ checkId }) => confirm(await aSpotter(), checkId),
    ],
  ])('a report that its maker %s leaves the check', async (_, meanwhile) => {
    const made = await aReport({}, lost);
    await meanwhile(made);
    await discard(made.reporter);
    expect((await checkOf(made.checkId)).status).toBe('active');
  });

  test("a merged report takes its confirm and text off the other's check", async () => {
    const { checkId } = await aReport();
    await discard((await aReport({}, { ...lost, note: 'Oops' })).reporter);
    expect(await checkOf(checkId)).toMatchObject({
      status: 'active',
      confirmCount: 0,
      additions: [],
    });
  });

  test('a vote takes it back, and not the one that is cast after it', async () => {
    await store(aCamera());
    const voter = await aSpotter();
    await gone(voter, 'camera', lost);
    await discard(voter);
    expect((await checkOf('camera')).goneCount).toBe(0);

    await gone(voter, 'camera');
    await discard(voter);
    expect((await checkOf('camera')).goneCount).toBe(1);
  });
});
