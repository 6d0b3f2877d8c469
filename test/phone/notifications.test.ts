import { Platform } from 'react-native';
import { newPhone } from './newPhone';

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

test.each(['active', 'background'] as const)(
  'a button is heard while the app is %s',
  async state => {
    const { device, lifecycle, tray } = newPhone();
    tray.isAllowed = true;
    const onPressed = jest.fn();
    for (const id of ['confirm', 'gone'] as const) {
      device.notifier.onButtonPressed(id, () => onPressed(id));
    }
    lifecycle.become(state);
    await device.notifier.show({
      ...notice('warnings'),
      buttons: [
        { id: 'confirm', label: 'Yes' },
        { id: 'gone', label: 'Gone' },
      ],
    });
    await tray.press('Gone');
    expect(onPressed.mock.calls).toEqual([['gone']]);
  },
);
