import { aCamera, aMobileCheck } from '../support/checks';
import { aSection, north } from '../support/road';
import { testOn } from './newPhone';
import { appOutOfSight, wait } from './runningApp';

const onAndroid = testOn('android');

test.each([
  ['Yes', 'confirm'],
  ['Gone', 'gone'],
])(
  '%s in the "Still there?" notification casts that vote, once',
  async (label, kind) => {
    const check = aMobileCheck();
    const app = await appOutOfSight({ checks: [check] });
    await app.driveTo(120);
    expect(app.notices()).toMatchObject([{ title: 'Still there?' }]);
    await Promise.all([app.tray.press(label), app.tray.press(label)]);
    await app.go(2, 100);
    expect(app.calls).toMatchObject([
      { name: 'vote', checkId: check.id, kind },
    ]);
    expect(app.notices()).toEqual([]);
  },
);

test('an unanswered "Still there?" goes away by itself', async () => {
  const app = await appOutOfSight({ checks: [aMobileCheck()] });
  await app.driveTo(1200);
  expect([...app.notices(), ...app.calls]).toEqual([]);
});

onAndroid(
  'the ongoing notification follows the next check and the section',
  async () => {
    const app = await appOutOfSight({
      checks: [aCamera(), aSection(1000, 4000)],
    });
    await app.driveTo(-1210);
    expect(app.tray.service).toMatchObject({
      title: 'Fixed camera in 1.2 km',
      body: 'Limit 100.',
    });
    await app.driveTo(1990, 90);
    expect(app.tray.service).toMatchObject({
      title: 'Section average 90 km/h',
      body: 'Limit 100. 2.0 km left.',
    });
    await app.driveTo(4300, 90);
    expect(app.tray.service.title).toBe('Kiekuit is looking out');
  },
);

onAndroid(
  'Report here reports the place of the press, unless it is undone',
  async () => {
    const app = await appOutOfSight();
    await app.tray.press('Report here');
    await app.go(1, 100);
    await app.tray.press('Undo');
    await app.driveTo(-10);
    expect(app.calls).toEqual([]);

    await app.tray.press('Report here');
    await app.tray.press('Report here');
    await app.go(10, 100);
    expect(app.calls).toMatchObject([
      { name: 'submitReport', lat: expect.closeTo(north(0).lat, 3) },
    ]);
    expect(app.audio.heard.at(-1)).toMatch(/reported/i);
    expect(app.notices()).toEqual([]);
  },
);

onAndroid(
  'Report here has the guards of the button, and names them',
  async () => {
    const app = await appOutOfSight();
    for (let count = 0; count < 6; count++) {
      await app.tray.press('Report here');
      await app.go(15, 100);
    }
    expect(app.calls).toHaveLength(5);
    expect(app.notices()).toMatchObject([{ title: 'Report limit reached' }]);
  },
);

onAndroid(
  'signed out, the place is kept, and sign-in is asked for once the car stands',
  async () => {
    const app = await appOutOfSight({ userId: null });
    await app.driveTo(-10);
    await app.tray.press('Report here');
    await app.go(5, 100);
    expect(app.notices()).toMatchObject([{ title: 'Place kept' }]);
    await app.go(105, 100);
    expect(app.notices()).toEqual([]);
    await app.go(10, 0);
    expect(app.notices()).toMatchObject([
      { title: 'Sign in to send your report' },
    ]);

    app.signIn('driver');
    await wait(2);
    expect(app.calls).toMatchObject([
      { lat: expect.closeTo(north(0).lat, 3), ageMs: 120_000 },
    ]);
    expect(app.notices()).toEqual([]);
  },
);

onAndroid(
  'Stop lets the GPS and the service rest until the app is opened',
  async () => {
    const app = await appOutOfSight();
    await app.tray.press('Stop');
    await wait(60);
    expect(app.gps.watch).toBeNull();
    expect(app.tray).toMatchObject({ service: null, pendingTasks: 0 });
    expect(app.notices()).toEqual([]);

    await app.become('active');
    await wait(1);
    expect(app.gps.watch).toMatchObject({ enableHighAccuracy: true });
    expect(app.tray.pendingTasks).toBe(1);
  },
);

onAndroid('Report here in a tunnel does not report its entrance', async () => {
  const app = await appOutOfSight();
  await wait(30);
  await app.tray.press('Report here');
  await wait(10);
  expect(app.calls).toEqual([]);
  expect(app.notices()).toMatchObject([
    { title: expect.stringMatching(/position/i) },
  ]);
});
