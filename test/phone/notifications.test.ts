import { Platform } from 'react-native';
import { newPhone, settled, testOn } from './newPhone';

const LOCATION_SERVICE_TYPE = 8;
const wording = {
  channelName: 'Background',
  title: 'Warnings are on',
  body: 'Also with the screen off',
  stopLabel: 'Stop',
};
const notice = (channelId: 'warnings' | 'status', body = 'In 500 m') => ({
  id: channelId,
  channel: { id: channelId, name: channelId },
  title: 'Mobile check',
  body,
});

test('a warning is silent, and news that warnings stopped is not', async () => {
  const { device, tray } = newPhone();
  await device.notifier.show(notice('warnings'));
  await device.notifier.show(notice('status'));
  const soundOf = id => (tray.channels.get(id) ?? tray.shown.get(id).ios).sound;
  expect(soundOf('warnings')).toBeUndefined();
  expect(soundOf('status')).toBe('default');

  await device.notifier.dismiss('warnings');
  expect([...tray.shown.keys()]).toEqual(['status']);
});

test("a spotter's text stays text, and a tap opens the app", async () => {
  const { device, tray } = newPhone();
  await device.notifier.show(notice('warnings', '<b>Ede</b> & Arnhem'));
  expect(tray.shown.get('warnings')).toMatchObject(
    Platform.select<object>({
      ios: { body: '<b>Ede</b> & Arnhem' },
      android: {
        body: '&lt;b&gt;Ede&lt;/b&gt; &amp; Arnhem',
        android: { pressAction: { launchActivity: 'default' } },
      },
    }),
  );
});

test('a notice for later needs no exact alarm, and can be called off', async () => {
  const { device, tray } = newPhone();
  const earliest = Date.now() + 60_000;
  await device.notifier.showLater(notice('status'), 60_000);
  const { timestamp, alarmManager } = tray.scheduled.get('status');
  expect(timestamp).toBeGreaterThanOrEqual(earliest);
  expect(alarmManager).toBeUndefined();

  await device.notifier.dismiss('status');
  expect(tray.scheduled.size).toBe(0);
});

test('a dismissal does not overtake the notice before it', async () => {
  const { device, tray } = newPhone();
  await Promise.all([
    device.notifier.showLater(notice('status'), 60_000),
    device.notifier.show(notice('status')),
    device.notifier.dismiss('status'),
  ]);
  expect([...tray.shown, ...tray.scheduled]).toEqual([]);
});

test('the service runs from its start to its stop', async () => {
  const { device, tray } = newPhone();
  expect(await device.background.isRunning()).toBe(false);
  await device.background.start(wording);
  expect(await device.background.isRunning()).toBe(true);

  await device.background.stop();
  await settled();
  expect(await device.background.isRunning()).toBe(false);
  expect(tray).toMatchObject({ service: null, pendingTasks: 0 });
});

test('a stop straight after a start leaves nothing running', async () => {
  const { device, tray } = newPhone();
  await Promise.all([
    device.background.start(wording),
    device.background.stop(),
  ]);
  await settled();
  expect(await device.background.isRunning()).toBe(false);
  expect(tray).toMatchObject({ service: null, pendingTasks: 0 });
});

testOn('android')(
  'starting again only rewords the one location service',
  async () => {
    const { device, tray } = newPhone();
    await device.background.start(wording);
    await device.background.start({ ...wording, title: 'Waarschuwingen aan' });
    await settled();
    expect(tray.pendingTasks).toBe(1);
    expect(tray.service).toMatchObject({
      title: 'Waarschuwingen aan',
      android: { foregroundServiceTypes: [LOCATION_SERVICE_TYPE] },
    });
  },
);

testOn('android')(
  'a start out of sight is refused, and a later one works',
  async () => {
    const { device, lifecycle } = newPhone();
    lifecycle.become('background');
    await expect(device.background.start(wording)).rejects.toThrow('screen');
    expect(await device.background.isRunning()).toBe(false);

    lifecycle.become('active');
    await device.background.start(wording);
    expect(await device.background.isRunning()).toBe(true);
  },
);

for (const state of ['active', 'background'] as const) {
  testOn('android')(
    `Stop ends the service while the app is ${state}`,
    async () => {
      const { device, lifecycle, tray } = newPhone();
      const onStop = jest.fn();
      device.background.onStopPressed(onStop);
      await device.background.start(wording);
      lifecycle.become(state);
      await tray.pressServiceAction();
      await settled();
      expect(onStop).toHaveBeenCalledTimes(1);
      expect(tray).toMatchObject({ service: null, pendingTasks: 0 });
    },
  );
}
