import { profileSchema } from '../../../domain/records/profile';
import {
  checks,
  suggestions,
  users,
  votes,
} from '../../../server/store/collections';
import { Writes } from '../../../server/store/commit';
import { runScheduled } from '../../emulator/schedule';
import { createSignIn } from '../../emulator/testUsers';
import {
  allIn,
  aReport,
  aSpotter,
  call,
  checkOf,
  confirm,
  gone,
  north,
  outcome,
  profileOf,
  report,
  spotters,
  suggest,
  times,
  trustOf,
  withEmptyBackend,
} from './harness';

withEmptyBackend();

const atOnce = (count, start) => Promise.all(times(count, start));

test('50 reports at once get 50 numbers with no gap', async () => {
  const crowd = await spotters(50);
  await atOnce(50, index => report(crowd[index], north(index * 400)));

  const numbers = (await allIn(checks)).map(check => check.number);
  expect(numbers.sort((a, b) => a - b)).toEqual(times(50, index => index + 1));
});

test('reports far apart do not make each other start again', async () => {
  const crowd = await spotters(12);
  const attempts = jest.spyOn(Writes.prototype, 'createUnnoticed');
  await atOnce(12, index => report(crowd[index], north(index * -3000)));

  expect(attempts).toHaveBeenCalledTimes(12);
  attempts.mockRestore();
});

test.each([
  ['it is sent again', user => report(user, { actionId: 'once' })],
  ['the schedule runs', runScheduled],
])(
  'a report whose call died halfway gets its number when %s',
  async (_, goOn) => {
    const user = await aSpotter();
    const { send } = Writes.prototype;
    const dying = jest
      .spyOn(Writes.prototype, 'send')
      .mockImplementationOnce(send)
      .mockRejectedValueOnce(new Error('Instance stopped'));
    await expect(report(user, { actionId: 'once' })).rejects.toThrow('stopped');
    dying.mockRestore();
    expect(await allIn(checks)).toMatchObject([{ number: 0, updatedAt: 0 }]);

    await goOn(user);

    const stored = await allIn(checks);
    expect(stored).toMatchObject([{ number: 1, numberDay: '2027-01-11' }]);
    expect(stored[0].updatedAt).toBeGreaterThan(0);
  },
);

test('20 people reporting one spot at once make one check with 19 confirms', async () => {
  const crowd = await spotters(20);
  const answers = await atOnce(20, index =>
    report(crowd[index], north(index * 10)),
  );

  expect(await allIn(checks)).toMatchObject([{ number: 1, confirmCount: 19 }]);
  expect(answers.filter(answer => answer.merged)).toHaveLength(19);
  expect(await allIn(votes)).toHaveLength(19);
});

test('of 10 reports at once from one user, exactly 5 pass', async () => {
  const user = await aSpotter();
  const outcomes = await atOnce(10, index =>
    outcome(report(user, north(index * 400))),
  );

  expect(outcomes.sort()).toEqual([
    ...times(5, () => 'accepted'),
    ...times(5, () => 'reportLimit'),
  ]);
  expect(await allIn(checks)).toHaveLength(5);
});

test('50 votes at once are all counted, and earn trust once', async () => {
  const { reporter, checkId } = await aReport();
  const crowd = await spotters(50);
  await atOnce(50, index => confirm(crowd[index], checkId));

  expect((await checkOf(checkId)).confirmCount).toBe(50);
  expect(await allIn(votes)).toHaveLength(50);
  expect(await trustOf(reporter)).toBe(52);
});

test.each([3, 8])(
  '%i Gone at once cost the reporter 5 trust once',
  async count => {
    const { reporter, checkId } = await aReport();
    const crowd = await spotters(count);
    await atOnce(count, index => outcome(gone(crowd[index], checkId)));

    expect(await checkOf(checkId)).toMatchObject({
      status: 'withdrawn',
      goneCount: 3,
    });
    expect(await allIn(votes)).toHaveLength(3);
    expect(await trustOf(reporter)).toBe(45);
  },
);

describe('one action sent 10 times at once has one effect and one answer', () => {
  const once = { actionId: 'once' };

  test('a report', async () => {
    const user = await aSpotter();
    const answers = await atOnce(10, () => report(user, once));

    const [{ id: checkId }, ...others] = await allIn(checks);
    expect(others).toEqual([]);
    expect(answers).toEqual(
      times(10, () => ({ checkId, status: 'active', merged: false })),
    );
    expect((await profileOf(user)).reportCount).toBe(1);
  });

  test('a vote', async () => {
    const { checkId } = await aReport();
    const voter = await aSpotter();
    const answer = { status: 'active', confirmCount: 1, goneCount: 0 };

    expect(await atOnce(10, () => confirm(voter, checkId, once))).toEqual(
      times(10, () => answer),
    );
    expect(await checkOf(checkId)).toMatchObject(answer);
  });

  test('a withdrawal', async () => {
    const { reporter, checkId } = await aReport();
    expect(await atOnce(10, () => gone(reporter, checkId, once))).toEqual(
      times(10, () => ({ status: 'withdrawn', confirmCount: 0, goneCount: 0 })),
    );
  });

  test('a suggestion', async () => {
    await atOnce(10, () => suggest({}, once));
    expect(await allIn(suggestions)).toHaveLength(1);
  });

  test('a first call', async () => {
    const user = await createSignIn();
    const answers = await atOnce(10, index =>
      call(user, 'openProfile', { displayName: `Name ${index}` }),
    );
    const [profile] = await allIn(users);
    expect(answers).toEqual(times(10, () => profileSchema.parse(profile)));
  });
});
