import { newPhone, settled } from './newPhone';

test('only a lost connection is offline, and no address is probed', async () => {
  const fetched = jest.spyOn(global, 'fetch').mockRejectedValue(new Error());
  const { device, network } = newPhone();
  const onChange = jest.fn();
  device.observeOnline(onChange);
  await settled();
  expect(onChange).toHaveBeenLastCalledWith(true);
  network.connect('none');
  expect(onChange).toHaveBeenLastCalledWith(false);
  network.connect('unknown');
  expect(onChange).toHaveBeenLastCalledWith(true);
  expect(fetched).not.toHaveBeenCalled();
});

test('the app is still in the foreground under a system dialog', () => {
  const { device, lifecycle } = newPhone();
  const seen: boolean[] = [];
  const stop = device.observeForeground(foreground => seen.push(foreground));
  lifecycle.become('inactive');
  lifecycle.become('background');
  stop();
  lifecycle.become('active');
  expect(seen).toEqual([true, true, false]);
});

test.each([
  [['nl-BE', 'en-GB'], 'nl'],
  [['fy-NL', 'nl-NL'], 'nl'],
  [['en-NL', 'nl-NL'], 'en'],
  [['de-DE'], 'en'],
])('a phone set to %j speaks %s', (languages, language) => {
  const { device, system } = newPhone();
  system.languages = languages;
  expect(device.language()).toBe(language);
});

test.each([true, false])('on CarPlay, only rooting counts (%s)', isRooted => {
  const { device, system } = newPhone();
  system.isRooted = isRooted;
  expect(device.isRooted()).toBe(isRooted);
});

test('what is stored outlasts a restart', async () => {
  const { device, launchApp } = newPhone();
  await device.storage.setMany({ kept: '1', removed: '2' });
  await device.storage.removeItem('removed');
  expect(await launchApp().storage.getMany(['kept', 'removed'])).toEqual({
    kept: '1',
    removed: null,
  });
});

test('the screen is kept awake and let go', () => {
  const { device, system } = newPhone();
  device.keepScreenAwake(true);
  expect(system.isAwake).toBe(true);
  device.keepScreenAwake(false);
  expect(system.isAwake).toBe(false);
});

test('text goes to the share sheet', async () => {
  const { device, system } = newPhone();
  await device.share('Mobile check A12');
  expect(system.shared).toEqual(['Mobile check A12']);
});
