import fc from 'fast-check';
import { MINUTE_MS } from '../../../domain/time/durations';
import { preferencesChanged } from '../../../src/store/slices/preferencesSlice';
import { queueReport } from '../../../src/store/thunks/spotterThunks';
import { ON_THE_A2 } from '../../support/checks';
import { pass, Rig, withFakeTime } from './rig';

withFakeTime();

const QUEUE = 'persist:outbox';
const SETTINGS = 'persist:preferences';
const notesIn = rig => rig.actions.map(({ payload }) => payload.note);

async function aUsedPhone() {
  const rig = await Rig.started({ online: false });
  rig.store.dispatch(preferencesChanged({ warnDistanceM: 1000, voice: false }));
  await rig.report('first');
  await rig.report('second');
  return rig;
}

test('a report is called pending only once it is on disk', async () => {
  const rig = await Rig.started({ online: false });
  const onDisk = new Set();
  rig.store.subscribe(() => {
    if (rig.shown.includes('pending') || rig.lastOutcome) {
      onDisk.add(rig.stored.get(QUEUE)?.includes('grey van'));
    }
  });
  void rig.store.dispatch(queueReport({ ...ON_THE_A2, note: 'grey van' }));
  await pass(200);
  expect([...onDisk]).toEqual([true]);
});

test('a full disk is admitted, and the report is saved once there is room', async () => {
  const rig = await Rig.started({ online: false, failing: { writes: true } });
  await rig.report();
  expect([rig.lastOutcome.event, rig.shown]).toEqual(['unsaved', ['unsaved']]);

  rig.failing.writes = false;
  await pass(15_000, 150);
  expect(rig.shown).toEqual(['pending']);
  await rig.restart();
  expect(notesIn(rig)).toEqual(['report']);
});

test('a full disk does not stop a report from being sent', async () => {
  const rig = await Rig.started({ failing: { writes: true } });
  await rig.report();
  await pass(1000);
  expect(rig.published).toEqual(['report']);
});

test('while the disk cannot be read nothing is overwritten, and later all is joined', async () => {
  const rig = await aUsedPhone();
  const before = new Map(rig.stored);
  rig.failing.reads = true;
  await rig.restart();
  rig.store.dispatch(preferencesChanged({ listSort: 'road' }));
  await rig.report('third');
  await pass(5 * MINUTE_MS);
  expect(rig.shown).toEqual(['unsaved']);
  expect(rig.stored).toEqual(before);

  rig.failing.reads = false;
  await pass(2 * MINUTE_MS);
  await rig.restart();
  expect(notesIn(rig)).toEqual(['first', 'second', 'third']);
  expect(rig.store.getState().preferences).toMatchObject({
    warnDistanceM: 1000,
    listSort: 'road',
  });
});

test('one damaged action or setting costs no others, and its text is kept', async () => {
  const rig = await aUsedPhone();
  const queue = rig.stored.get(QUEUE).replace('queued', 'quxued');
  const settings = rig.stored.get(SETTINGS).replace('"1000"', '"10}0"');
  rig.stored.set(QUEUE, queue).set(SETTINGS, settings);
  await rig.restart();
  await pass(1000);

  expect(notesIn(rig)).toEqual(['second']);
  expect(rig.store.getState().preferences).toMatchObject({
    warnDistanceM: 500,
    voice: false,
  });
  expect(rig.stored.get(`${QUEUE}:damaged`)).toBe(queue);
  expect(rig.stored.get(`${SETTINGS}:damaged`)).toBe(settings);
});

test('sound data is never taken for damaged', async () => {
  const rig = await aUsedPhone();
  rig.setOnline(true);
  rig.server = 'tooOld';
  await pass(2000, 100);
  await rig.restart();
  expect(rig.shown).toEqual(['refused']);
  expect([...rig.stored.keys()].filter(key => key.includes('damaged'))).toEqual(
    [],
  );
});

test('whatever the queue has turned into, the app starts and takes reports', async () => {
  const field = fc.oneof(fc.json(), fc.jsonValue());
  const fields = fc
    .record({ actions: field, receipts: field, seenAt: field })
    .map(JSON.stringify);
  await fc.assert(
    fc.asyncProperty(fc.oneof(fc.string(), fc.json(), fields), async text => {
      const rig = await Rig.started({
        online: false,
        stored: new Map([[QUEUE, text]]),
      });
      await rig.report();
      await rig.restart();
      expect(notesIn(rig)).toEqual(['report']);
      rig.kill();
    }),
    { seed: 1, numRuns: 100 },
  );
});
