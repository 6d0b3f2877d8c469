import { UNDO_MS } from '../../../domain/outbox/attempts';
import { MINUTE_MS } from '../../../domain/time/durations';
import { discardAction } from '../../../src/store/thunks/queueThunks';
import { pass, Rig, withFakeTime } from './rig';

withFakeTime();

const discardFirst = rig => rig.tap(discardAction(rig.actions[0].id));
const untold = rig => rig.store.getState().outbox.discarded;

test('a discard outlasts an outage, holds up no report, and is sent only as its maker', async () => {
  const rig = await Rig.started({ server: 'crash' });
  await rig.report('discarded');
  const [{ id }] = rig.actions;
  await discardFirst(rig);
  await pass(10 * MINUTE_MS, 100);
  await pass(1000);

  rig.server = 'works';
  await rig.report('next');
  await pass(1000);
  expect(rig.published).toContain('next');
  rig.signIn('second');
  await pass(MINUTE_MS);
  rig.signIn('first');
  await pass(1000);

  expect(rig.calls.filter(({ caller }) => caller === 'second')).toEqual([]);
  expect(rig.effects).toContainEqual(expect.objectContaining({ actionId: id }));
  expect([rig.published.includes('discarded'), untold(rig)]).toEqual([
    false,
    [],
  ]);
});

test('undoing a report that was never sent costs no call', async () => {
  const rig = await Rig.started();
  await rig.report('undone', UNDO_MS);
  await discardFirst(rig);
  await pass(MINUTE_MS);
  expect(rig.calls).toEqual([]);
});
