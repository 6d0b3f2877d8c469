import { newPhone, testOn } from './newPhone';

test('a new install is granted each permission in turn', async () => {
  const { access } = newPhone().device;
  expect(await access.read()).toEqual({
    location: 'denied',
    preciseLocation: false,
    notifications: false,
  });
  expect((await access.ask('whileUsing')).location).toBe('whileUsing');
  expect((await access.ask('always')).location).toBe('always');
  expect(await access.ask('notifications')).toEqual({
    location: 'always',
    preciseLocation: true,
    notifications: true,
  });
});

test('approximate location is told from precise', async () => {
  const { device, permissions } = newPhone();
  permissions.isPrecise = false;
  expect(await device.access.ask('whileUsing')).toMatchObject({
    location: 'whileUsing',
    preciseLocation: false,
  });
});

test('refusing "always" leaves "while using"', async () => {
  const { device, permissions } = newPhone();
  await device.access.ask('whileUsing');
  permissions.userAgrees = false;
  expect((await device.access.ask('always')).location).toBe('whileUsing');
});

test('a refusal for good outlasts a restart, until the settings undo it', async () => {
  const { device, permissions, launchApp } = newPhone();
  permissions.userAgrees = false;
  await device.access.ask('whileUsing');
  await device.access.ask('whileUsing');
  const { access } = launchApp();
  expect((await access.read()).location).toBe('blocked');

  await access.openSystemSettings();
  expect(permissions.openedSettings).toEqual(['application']);
  Object.assign(permissions, { granted: 'whileUsing', refusals: 0 });
  expect((await access.read()).location).toBe('whileUsing');
  permissions.granted = 'none';
  expect((await access.read()).location).toBe('denied');
});

testOn('android')(
  'before Android 10, one grant covers the background',
  async () => {
    const { device, permissions } = newPhone();
    permissions.androidApiLevel = 28;
    expect((await device.access.ask('whileUsing')).location).toBe('always');
  },
);

testOn('android')(
  'a blocked warnings channel counts as no notifications',
  async () => {
    const { device, tray } = newPhone();
    tray.blockedChannels = ['warnings'];
    expect((await device.access.ask('notifications')).notifications).toBe(
      false,
    );
  },
);
