import { amsterdamTime } from '../../domain/time/amsterdam';
import { HOUR_MS, MINUTE_MS } from '../../domain/time/durations';
import { aCamera, aMobileCheck } from '../support/checks';
import { aSection } from '../support/road';
import { testOn } from './newPhone';
import { appOutOfSight, runningApp, wait } from './runningApp';

const CAMERA_WORDS = 'Fixed camera in 500 metres. Limit 100.';

test.each([
  [false, /switch on Background warnings/],
  [true, /^Set location to “Always”/],
])(
  'locking the phone at a red light says why warnings stop (background: %s)',
  async (background, advice) => {
    const app = await runningApp({
      granted: 'whileUsing',
      preferences: { background },
    });
    await app.go(20, 50);
    await app.go(40, 0);
    await app.become('background');
    expect(app.notices()).toMatchObject([
      { title: 'Warnings have stopped', body: expect.stringMatching(advice) },
    ]);
    expect(app.server.listeners).toBe(0);
    await app.become('active');
    expect(app.notices()).toEqual([]);
  },
);

test('a notice stays armed from the drive through the night, and would wake nobody', async () => {
  const app = await appOutOfSight();
  const armed = () => app.tray.scheduled.get('killed');
  expect(armed().timestamp - Date.now()).toBeLessThanOrEqual(9 * MINUTE_MS);

  await app.go(11 * 60, 0);
  expect(armed().body).toMatch(/before you drive/);
  const times = new Set<string>();
  for (let hour = 0; hour < 24; hour++) {
    // The phone sleeps, and its timers with it.
    jest.setSystemTime(Date.now() + 59 * MINUTE_MS);
    expect(armed().timestamp).toBeGreaterThan(Date.now());
    await wait(60);
    expect(armed().timestamp).toBeLessThan(Date.now() + 13 * HOUR_MS);
    times.add(amsterdamTime(armed().timestamp));
  }
  expect(times).toContain('07:00');
  expect([...times].filter(time => time < '07:00' || time > '21:00')).toEqual(
    [],
  );

  await app.become('active');
  expect(armed().timestamp).toBeGreaterThan(Date.now() + HOUR_MS);
});

test('a notice that showed while the app only slept is taken back', async () => {
  const app = await runningApp();
  await app.become('background');
  jest.setSystemTime(Date.now() + 3 * HOUR_MS);
  app.tray.shown.set('killed', app.tray.scheduled.get('killed'));
  await wait(60);
  expect(app.notices()).toEqual([]);
  expect(app.tray.scheduled.get('killed').timestamp).toBeGreaterThan(
    Date.now(),
  );
});

test('nothing is armed without background warnings', async () => {
  const app = await appOutOfSight({ preferences: { background: false } });
  expect(app.tray.scheduled.size).toBe(0);
});

testOn('android')(
  'a service that Android ends is noticed, and opening the app brings it back',
  async () => {
    const app = await appOutOfSight({ checks: [aCamera()] });
    app.tray.endService();
    await app.go(10, 100);
    expect(app.notices()).toMatchObject([
      { body: expect.stringMatching(/battery saving/) },
    ]);

    await app.become('active');
    await app.go(10, 100);
    expect(app.tray.service.title).toMatch(/^Fixed camera/);
    expect([...app.notices(), ...app.limitations()]).toEqual([]);
  },
);

testOn('android')(
  'a warning is spoken after the speech engine was updated',
  async () => {
    const app = await appOutOfSight({ checks: [aCamera()] });
    app.speech.updateEngine();
    await app.driveTo(0);
    expect(app.audio.heard).toEqual([CAMERA_WORDS]);
  },
);

test('a slow voice is heard out, and no tone follows it', async () => {
  const app = await appOutOfSight({ checks: [aCamera()] });
  app.speech.lastsMs = 10_000;
  await app.driveTo(0);
  expect(app.audio).toMatchObject({ heard: [CAMERA_WORDS], music: 'full' });
  expect(app.speech.cutOff).toBe(0);
});

test('a missing Dutch voice is told until it is installed, and the tone stands in', async () => {
  const app = await appOutOfSight({
    checks: [aCamera()],
    preferences: { language: 'nl' },
  });
  app.speech.voices = ['en-GB'];
  await app.become('active');
  expect(app.limitations()).toEqual(['noVoice']);
  await app.driveTo(0);
  expect(app.audio.heard).toEqual(['tone_fixed.wav']);

  await app.become('background');
  app.speech.voices.push('nl-BE');
  await app.become('active');
  expect(app.limitations()).toEqual([]);
});

test('during a call, a tone and one notification stand in for each sentence', async () => {
  const app = await appOutOfSight({ checks: [aSection(0, 1500)] });
  app.audio.isInPhoneCall = true;
  await app.driveTo(-400);
  expect(app.notices()).toMatchObject([
    { title: expect.stringMatching(/^Section control in/) },
  ]);
  await app.driveTo(1700);
  expect(app.notices()).toMatchObject([
    { body: expect.stringMatching(/Average 100/) },
  ]);
  expect(app.audio.heard).toEqual(['tone_section.wav', 'tone_done.wav']);
  await app.go(30, 100);
  expect(app.notices()).toEqual([]);
});

test('a connection that returns unannounced is found, and the queue is sent', async () => {
  // Each try that fails is logged.
  const logged = jest.spyOn(console, 'warn').mockImplementation();
  const app = await runningApp({ checks: [aMobileCheck()] });
  app.server.isReachable = false;
  app.network.connect('none');
  await app.become('background');
  await app.driveTo(120);
  await app.tray.press('Yes');
  await app.go(5 * 60, 100);
  expect(app.server).toMatchObject({ listeners: 0, calls: [] });

  app.server.isReachable = true;
  await app.go(62, 100);
  expect(app.server).toMatchObject({ listeners: 1, calls: [{ name: 'vote' }] });
  logged.mockRestore();
});
