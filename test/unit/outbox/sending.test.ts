import { UNDO_MS } from '../../../domain/outbox/attempts';
import { MINUTE_MS } from '../../../domain/time/durations';
import { selectUnsentCount } from '../../../src/store/selectors/outboxSelectors';
import {
  discardAction,
  retryAction,
} from '../../../src/store/thunks/queueThunks';
import { undoReportHere } from '../../../src/store/thunks/quickReportThunks';
import { pass, Rig, withFakeTime } from './rig';

withFakeTime();

test('attempts back off, stop at five, and Retry starts afresh', async () => {
  const rig = await Rig.started({ server: 'crash' });
  await rig.report();
  await pass(10 * MINUTE_MS, 2400);

  const gaps = rig.calls
    .slice(1)
    .map(({ at }, index) => at - rig.calls[index].at);
  expect(gaps).toHaveLength(4);
  gaps
    .slice(1)
    .forEach((gap, index) => expect(gap).toBeGreaterThan(2 * gaps[index]));
  expect(rig.lastOutcome).toEqual({ contribution: 'report', event: 'failed' });
  rig.server = 'works';
  await rig.restart();
  await pass(MINUTE_MS);
  expect(rig.shown).toEqual(['failed']);

  await rig.tap(retryAction(rig.actions[0].id));
  await pass(1000);
  expect([rig.published, rig.shown]).toEqual([['report'], []]);
});

test('a failed action holds up no later one, and can be discarded', async () => {
  const rig = await Rig.started({ server: 'timeout' });
  await rig.report('first');
  await pass(10 * MINUTE_MS, 600);
  rig.server = 'works';
  await rig.report('second');
  await pass(1000);
  expect(rig.published).toEqual(['second']);

  await rig.tap(discardAction(rig.actions[0].id));
  await rig.restart();
  expect(rig.actions).toEqual([]);
});

test('the oldest goes first, also when it has to be repeated', async () => {
  const rig = await Rig.started({ server: 'crash' });
  await rig.report('first');
  rig.server = 'works';
  await rig.report('second');
  await pass(10_000, 100);
  expect(rig.published).toEqual(['first', 'second']);
});

test('losing the connection costs no attempt, even if the phone says so late', async () => {
  const rig = await Rig.started({ online: false, server: 'crash' });
  await rig.report();
  await pass(30 * MINUTE_MS);
  expect(rig.calls).toEqual([]);

  for (let flicker = 0; flicker < 8; flicker++) {
    rig.setOnline(true);
    await pass(600);
    rig.setOnline(false);
    await pass(5000);
  }
  expect(rig.calls).toHaveLength(8);
  expect(rig.actions).toMatchObject([{ state: 'queued', attempts: 0 }]);
});

test.each(['crash', 'timeout'])(
  'after a %s, reconnecting sends at once',
  async server => {
    const rig = await Rig.started({ server });
    await rig.report();
    await pass(20_000, 80);
    rig.setOnline(false);
    rig.server = 'works';
    rig.setOnline(true);
    expect(rig.calls.at(-1).at).toBe(rig.trueTime);
  },
);

test('a refusal is final, and stays with its reason', async () => {
  const rig = await Rig.started({ server: 'reportLimit' });
  await rig.report();
  await pass(MINUTE_MS);
  await rig.restart();
  await pass(MINUTE_MS);

  expect(rig.calls).toHaveLength(1);
  expect(rig.actions).toMatchObject([
    { state: 'refused', refusal: { reason: 'reportLimit' } },
  ]);
  expect(selectUnsentCount(rig.store.getState())).toBe(0);
});

test('a call that went out without its token is tried again', async () => {
  const rig = await Rig.started({ server: 'signInRequired' });
  await rig.report();
  rig.server = 'works';
  await pass(10_000, 100);
  expect(rig.published).toEqual(['report']);
});

test('an action waits, unseen, for the account that made it', async () => {
  const rig = await Rig.started({ online: false });
  await rig.report();
  rig.signIn('second');
  rig.setOnline(true);
  await pass(MINUTE_MS);
  expect([rig.calls, rig.actions]).toEqual([[], []]);

  rig.signIn('first');
  await pass(1000);
  expect(rig.effects).toMatchObject([{ caller: 'first' }]);
});

test("a deleted account's actions leave the phone, and nobody else's", async () => {
  const rig = await Rig.started({ online: false, server: 'accountDeleted' });
  await rig.report('kept');
  rig.signIn('second');
  await rig.report('erased 1');
  await rig.report('erased 2');
  rig.setOnline(true);
  await pass(1000);

  expect(rig.stored.get('persist:outbox')).toContain('kept');
  expect(rig.stored.get('persist:outbox')).not.toContain('erased');
});

test('a held report can be undone until it is released, and survives a kill', async () => {
  const rig = await Rig.started();
  await rig.report('undone', UNDO_MS);
  await pass(UNDO_MS - 500);
  expect(await rig.tap(undoReportHere())).toBe(true);

  await rig.report('kept', UNDO_MS);
  await rig.restart();
  await pass(UNDO_MS + 2000);
  expect(await rig.tap(undoReportHere())).toBe(false);
  expect(rig.calls.map(({ note }) => note)).toEqual(['kept']);
});
