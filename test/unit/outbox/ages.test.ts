import { HOUR_MS, MINUTE_MS } from '../../../domain/time/durations';
import { queueReport } from '../../../src/store/thunks/spotterThunks';
import { ON_THE_A2 } from '../../support/checks';
import { changeClock, pass, Rig, withFakeTime } from './rig';

withFakeTime();

const inSettings = change => async rig => {
  rig.hardware.set({ foreground: false });
  change();
  rig.hardware.set({ foreground: true });
};

const whileClosed = change => async rig => {
  rig.kill();
  change();
  await rig.start();
};

const thenRestart = change => async rig => {
  change();
  await pass(2000, 100);
  await rig.restart();
};

const by = ms => () => changeClock(ms);

test.each([
  ['the clock is set forward', by(5 * HOUR_MS), 20],
  ['the clock is set back', by(-5 * HOUR_MS), 20],
  ['the clock is set back in Settings', inSettings(by(-5 * HOUR_MS)), 20],
  [
    'the clock is set forward and the app restarts',
    thenRestart(by(5 * HOUR_MS)),
    20,
  ],
  [
    'the clock is set back and the app restarts',
    thenRestart(by(-5 * HOUR_MS)),
    20,
  ],
  [
    'the clock is set back while the app is closed',
    whileClosed(by(-5 * HOUR_MS)),
    20,
  ],
  ['the app is closed for an hour', whileClosed(by(HOUR_MS)), 80],
  ['the phone sleeps for an hour', rig => rig.sleep(HOUR_MS), 80],
])(
  'a report has its true age when, halfway 20 minutes, %s',
  async (_what, happen, minutes) => {
    const rig = await Rig.started({ online: false });
    await rig.report();
    await pass(10 * MINUTE_MS, 600);
    await happen(rig);
    await pass(10 * MINUTE_MS);
    rig.setOnline(true);

    expect(Math.abs(rig.calls[0].ageMs / MINUTE_MS - minutes)).toBeLessThan(
      1.1,
    );
  },
);

test('a report from a form is as old as the tap that opened it', async () => {
  const rig = await Rig.started();
  await rig.tap(queueReport(ON_THE_A2, { tappedAt: Date.now() - 2 * HOUR_MS }));
  expect(rig.calls[0].ageMs / HOUR_MS).toBeCloseTo(2);
});
