import fc from 'fast-check';
import { UNDO_MS } from '../../../domain/outbox/attempts';
import { HOUR_MS, MINUTE_MS } from '../../../domain/time/durations';
import { retryAction } from '../../../src/store/thunks/queueThunks';
import { castVote, queueReport } from '../../../src/store/thunks/spotterThunks';
import { aCamera, ON_THE_A2 } from '../../support/checks';
import { changeClock, pass, Rig, withFakeTime } from './rig';

withFakeTime();

const USERS = ['first', 'second'];

/** Each tap is told by a mark in its content, so that a changed id would show. */
const markOf = ({ note, checkId }) => note ?? checkId;

function tap({ rig, taps }, thunkFor) {
  const mark = `tap${taps.length}`;
  taps.push({ mark, userId: rig.userId, at: rig.trueTime, since: new Set() });
  void rig.store.dispatch(thunkFor(mark));
}

const STEPS = {
  report: [
    fc.constantFrom(0, 0, UNDO_MS),
    (run, holdMs) =>
      tap(run, note => queueReport({ ...ON_THE_A2, note }, holdMs)),
  ],
  vote: [
    fc.constantFrom('confirm', 'gone'),
    (run, kind) =>
      tap(run, id =>
        castVote({
          check: aCamera({ id }),
          kind,
          tap: { position: ON_THE_A2 },
        }),
      ),
  ],
  online: [fc.boolean(), ({ rig }, online) => rig.setOnline(online)],
  server: [
    fc.constantFrom(
      'works',
      'timeout',
      'crash',
      'answerLost',
      'signInRequired',
      'banned',
    ),
    ({ rig }, server) => (rig.server = server),
  ],
  disk: [
    fc.constantFrom({}, {}, { reads: true }, { writes: true }),
    ({ rig }, failing) => (rig.failing = failing),
  ],
  signIn: [
    fc.constantFrom(...USERS, null),
    ({ rig }, userId) => rig.signIn(userId),
  ],
  clock: [
    fc.constantFrom(-24, -1, 1, 4),
    (_run, hours) => {
      changeClock(hours * HOUR_MS);
      // Within the same second as falling asleep, it would pass for sleep.
      return pass(1000, 2);
    },
  ],
  sleep: [
    fc.constantFrom(10, 100),
    ({ rig }, minutes) => rig.sleep(minutes * MINUTE_MS),
  ],
  kill: [fc.constant(null), ({ rig }) => rig.restart()],
  retry: [
    fc.constant(null),
    ({ rig }) =>
      rig.actions.forEach(({ id }) => rig.store.dispatch(retryAction(id))),
  ],
};

/** From the middle of a write or a call to beyond the last attempt. */
const pauses = fc.constantFrom(0, 10, 50, 150, 1500, 20_000, 6 * MINUTE_MS);

const sequences = fc.array(
  fc.oneof(
    ...Object.entries(STEPS).map(([name, [values]]) =>
      fc.tuple(fc.constant(name), values, pauses),
    ),
  ),
  { minLength: 10, maxLength: 25 },
);

async function play(sequence) {
  const run = { rig: await Rig.started(), taps: [], calledPending: new Set() };
  const { rig, taps, calledPending } = run;
  for (const [name, value, pauseMs] of sequence) {
    taps.forEach(({ since }) => since.add(name));
    await STEPS[name][1](run, value);
    const stopWatching = rig.store.subscribe(() =>
      rig.shown.forEach(
        (shown, index) =>
          shown === 'pending' &&
          calledPending.add(markOf(rig.actions[index].payload)),
      ),
    );
    await pass(pauseMs, Math.min(30, pauseMs / 10));
    stopWatching();
  }
  return run;
}

/** Mends everything, and gives what each user is then left looking at. */
async function recover(rig) {
  Object.assign(rig, { server: 'works', failing: {} });
  await pass(2 * MINUTE_MS, 10);
  rig.setOnline(true);
  await rig.restart();
  const left = [];
  for (const userId of USERS) {
    rig.signIn(userId);
    for (let waits = 0; waits < 100 && rig.shown.includes('pending'); waits++) {
      await pass(1000, 2);
    }
    left.push(...rig.actions);
  }
  rig.kill();
  return left;
}

test(
  'in 1,000 runs of faults, each action takes effect once or stays visible',
  async () => {
    const seen = { published: 0, repeated: 0, failed: 0, refused: 0 };

    await fc.assert(
      fc.asyncProperty(sequences, async sequence => {
        const { rig, taps, calledPending } = await play(sequence);
        const left = await recover(rig);

        for (const { state, attempts, refusal } of left) {
          expect(
            state === 'refused'
              ? Boolean(refusal)
              : state === 'failed' && attempts === 5,
          ).toBe(true);
          seen[state]++;
        }
        for (const { mark, userId, at, since } of taps) {
          const calls = rig.calls.filter(call => markOf(call) === mark);
          const effects = rig.effects.filter(call => markOf(call) === mark);
          const isVisible = left.some(
            ({ payload }) => markOf(payload) === mark,
          );
          expect(effects.length).toBeLessThanOrEqual(1);
          expect(
            effects.length === 1 || isVisible || !calledPending.has(mark),
          ).toBe(true);
          expect(calls.filter(({ caller }) => caller !== userId)).toEqual([]);

          // A change of clock that a kill kept from the disk leaves no trace.
          if (!(since.has('clock') && since.has('kill'))) {
            expect(
              calls.filter(call => Math.abs(call.at - at - call.ageMs) > 2000),
            ).toEqual([]);
          }
          seen.published += effects.length;
          seen.repeated += Number(
            effects.length === 1 && calls.at(-1) !== effects[0],
          );
        }
      }),
      { seed: 5, numRuns: 1000 },
    );

    Object.values(seen).forEach(count => expect(count).toBeGreaterThan(100));
  },
  5 * MINUTE_MS,
);
