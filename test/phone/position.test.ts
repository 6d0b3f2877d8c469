import { Platform } from 'react-native';
import { ON_THE_A2 } from '../support/checks';
import { newPhone, settled, testOn } from './newPhone';

function watching() {
  const { device, gps } = newPhone();
  const [onFix, onTrouble] = [jest.fn(), jest.fn()];
  const watch = mode => device.position.watch(mode, onFix, onTrouble);
  return { gps, onFix, onTrouble, watch, stop: watch('driving') };
}

test('driving asks for every precise fix, and opens no dialog', () => {
  const { gps, onFix } = watching();
  expect(gps.watch).toMatchObject({
    enableHighAccuracy: true,
    distanceFilter: 0,
    interval: 1000,
    maximumAge: 0,
  });
  expect(gps.configuration.locationProvider).toBe('playServices');
  expect(gps.dialogs).toBe(0);

  gps.deliver({ ...ON_THE_A2, at: 7, speed: 25, heading: 0, mocked: true });
  expect(onFix).toHaveBeenCalledWith({
    ...ON_THE_A2,
    at: 7,
    speedMps: 25,
    headingDeg: 0,
    accuracyM: 5,
    mocked: true,
  });
});

testOn('ios')('an unknown speed and heading become null', () => {
  const { gps, onFix } = watching();
  gps.deliver(ON_THE_A2);
  expect(onFix.mock.lastCall).toMatchObject([
    { speedMps: null, headingDeg: null },
  ]);
});

test('a new watch replaces the old, whose stop then does nothing', () => {
  const { gps, onFix, watch, stop } = watching();
  const stopParked = watch('parked');
  stop();
  expect(gps.watch).toMatchObject({
    enableHighAccuracy: false,
    distanceFilter: 0,
  });
  gps.deliver(ON_THE_A2);
  expect(onFix).toHaveBeenCalledTimes(1);

  stopParked();
  expect(gps.watch).toBeNull();
});

test('a tunnel is no trouble, and fixes resume after it', async () => {
  const { gps, onFix, onTrouble, stop } = watching();
  gps.deliver(ON_THE_A2);
  gps.loseSignal();
  gps.loseSignal();
  await settled();
  gps.deliver(ON_THE_A2);
  expect(onTrouble).not.toHaveBeenCalled();
  expect(onFix).toHaveBeenCalledTimes(2);

  stop();
  expect(gps.watch).toBeNull();
});

test('switching location off is trouble, and a new watch mends it', async () => {
  const { gps, onFix, onTrouble, watch } = watching();
  gps.deliver(ON_THE_A2);
  gps.switchOff();
  await settled();
  expect(onTrouble.mock.calls).toEqual([
    [Platform.select({ ios: 'denied', android: 'unavailable' })],
  ]);

  gps.switchOn();
  watch('driving');
  gps.deliver(ON_THE_A2);
  expect(onFix).toHaveBeenCalledTimes(2);
});

test('iOS is told to go on in the background, and Android shows no dialog', () => {
  const { device, gps } = newPhone();
  device.position.allowInBackground();
  expect(gps.worksInBackground).toBe(Platform.OS === 'ios');
  expect(gps.dialogs).toBe(0);
});
