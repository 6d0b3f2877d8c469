import { pointAt } from '../../../domain/geo/sphere';
import { MAX_UNSENT, reportObstacle } from '../../../domain/outbox/obstacles';
import {
  draftFromForm,
  reportFormSchema,
} from '../../../domain/outbox/reportForm';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../domain/time/durations';
import { castVote, queueReport } from '../../../src/store/thunks/spotterThunks';
import { aCamera, aMobileCheck, ON_THE_A2 } from '../../support/checks';
import { changeClock, pass, Rig, withFakeTime } from './rig';

withFakeTime();

const north = metres => pointAt(ON_THE_A2, 0, metres);
const vote = (kind, position, fields = {}) =>
  castVote({ check: aMobileCheck(fields), kind, tap: { position } });
const goneOn = fields =>
  castVote({
    check: aCamera(fields),
    kind: 'gone',
    tap: { position: ON_THE_A2 },
  });

test.each([
  ['tooFar', vote('confirm', north(5100))],
  ['noPosition', vote('gone', null)],
  ['checkClosed', vote('confirm', ON_THE_A2, { status: 'withdrawn' })],
  ['ownReport', vote('confirm', ON_THE_A2, { reporterId: 'first' })],
  ['outsideCountry', queueReport({ lat: 50.85, lng: 4.35 })],
])('%s is answered on the phone', async (reason, tap) => {
  const rig = await Rig.started();
  expect(await rig.tap(tap)).toEqual({ reason });
  expect([rig.calls, rig.actions]).toEqual([[], []]);
});

test('a double tap is one vote, which is remembered after it has arrived', async () => {
  const rig = await Rig.started();
  void rig.store.dispatch(vote('confirm', north(4900)));
  expect(await rig.tap(vote('confirm', north(4900)))).toEqual({
    reason: 'alreadyVoted',
  });
  await pass(1000);
  await rig.restart();
  expect(await rig.tap(vote('confirm', north(4900)))).toEqual({
    reason: 'alreadyVoted',
  });
  expect(await rig.tap(vote('gone', north(4900)))).toBeNull();
});

test('Gone on a camera can be said again after Keep, and after 30 days', async () => {
  const rig = await Rig.started();
  await rig.tap(goneOn({}));
  expect(await rig.tap(goneOn({ goneRound: 1 }))).toBeNull();
  await pass(1000);
  rig.sleep(29 * DAY_MS);
  expect(await rig.tap(goneOn({ goneRound: 1 }))).toEqual({
    reason: 'alreadyVoted',
  });
  rig.sleep(DAY_MS);
  expect(await rig.tap(goneOn({ goneRound: 1 }))).toBeNull();
});

test('the sixth Gone on a camera in a day is answered on the phone', async () => {
  const rig = await Rig.started();
  for (const id of 'abcde') {
    await rig.tap(goneOn({ id }));
  }
  expect(await rig.tap(goneOn({}))).toEqual({ reason: 'cameraGoneLimit' });
});

test('a withdrawal is taken once, within 10 minutes, and tells no position', async () => {
  const rig = await Rig.started();
  const withdrawal = id =>
    vote('gone', north(15_000), { id, reporterId: 'first' });
  await pass(9 * MINUTE_MS);
  await rig.tap(withdrawal('early'));
  await rig.tap(withdrawal('early'));
  await pass(2 * MINUTE_MS);

  expect(rig.calls).toMatchObject([{ checkId: 'early', ...ON_THE_A2 }]);
  expect(await rig.tap(withdrawal('late'))).toEqual({ reason: 'ownReport' });
});

test('sent and queued reports count toward the limit, for one true hour', async () => {
  const rig = await Rig.started();
  for (let count = 1; count <= 5; count++) {
    rig.setOnline(count <= 3);
    expect(await rig.report()).toBeNull();
    await pass(1000);
  }
  changeClock(2 * HOUR_MS);
  expect(await rig.report()).toEqual({ reason: 'reportLimit' });
  rig.sleep(HOUR_MS);
  expect(await rig.report()).toBeNull();
});

test('a full queue takes no more', () => {
  const actions = Array(MAX_UNSENT).fill({ state: 'failed' });
  expect(
    reportObstacle({ isSessionKnown: true, userId: 'first', actions }),
  ).toEqual({ reason: 'queueFull' });
});

test.each([
  ['mine', 0, { course: 350, heading: 350 }],
  ['other', 0, { course: 350, heading: 170 }],
  ['both', 0, { course: 350, heading: null }],
  ['mine', 3000, { course: null, heading: null }],
])('side "%s" with the pin %d m from the car', (side, metres, expected) => {
  const values = reportFormSchema.parse({
    pin: north(metres),
    province: 'Utrecht',
    side,
  });
  expect(draftFromForm(values, { ...ON_THE_A2, courseDeg: 350 })).toMatchObject(
    expected,
  );
});
