import { newPhone, testOn } from './newPhone';

test('a new install is granted each permission in turn', async () => {
  const { permissions: service } = newPhone().device;
  expect(await service.read()).toEqual({
    location: 'denied',
    preciseLocation: false,
    notifications: false,
  });
  expect((await service.ask('whileUsing')).location).toBe('whileUsing');
  expect((await service.ask('always')).location).toBe('always');
  expect(await service.ask('notifications')).toEqual({
    location: 'always',
    preciseLocation: true,
    notifications: true,
  });
});

test('approximate location is told from precise', async () => {
  const { device, permissions } = newPhone();
  permissions.isPrecise = false;
  expect(await device.permissions.ask('whileUsing')).toMatchObject({
    location: 'whileUsing',
    preciseLocation: false,
  });
});

test('refusing "always" leaves "while using"', async () => {
  const { device, permissions } = newPhone();
  await device.permissions.ask('whileUsing');
  permissions.userAgrees = false;
  expect((await device.permissions.ask('always')).location).toBe('whileUsing');
});

test('a refusal for good outlasts a restart, until the settings undo it', async () => {
  const { device, permissions, launchApp } = newPhone();
  permissions.userAgrees = false;
  await device.permissions.ask('whileUsing');
  await device.permissions.ask('whileUsing');
  const { permissions: service } = launchApp();
  expect((await service.read()).location).toBe('blocked');

  await service.openSystemSettings();
  expect(permissions.openedSettings).toEqual(['application']);
  Object.assign(permissions, { granted: 'whileUsing', refusals: 0 });
  expect((await service.read()).location).toBe('whileUsing');
  permissions.granted = 'none';
  expect((await service.read()).location).toBe('denied');
});

testOn('android')(
  'before Android 10, one grant covers the background',
  async () => {
    const { device, permissions } = newPhone();
    permissions.androidApiLevel = 28;
    expect((await device.permissions.ask('whileUsing')).location).toBe(
      'always',
    );
  },
);

testOn('android')(
  'a blocked warnings channel counts as no notifications',
  async () => {
    const { device, tray } = newPhone();
    tray.blockedChannels = ['warnings'];
    expect((await device.permissions.ask('notifications')).notifications).toBe(
      false,
    );
  },
);
