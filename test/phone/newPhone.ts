import { Platform } from 'react-native';
import type { Device } from '../../src/types/device.types';
import type { FakePhone } from '../fakes/fakePhone';

/** The libraries keep state, so each test loads them afresh. */
export function newPhone() {
  jest.resetModules();
  jest.useFakeTimers();
  const phone: FakePhone = require('../fakes/fakePhone').fakePhone();
  const launchApp: () => Device =
    require('../../src/services/createDevice').createDevice;
  return { ...phone, device: launchApp(), launchApp };
}

export const settled = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

export const testOn = (platform: 'android' | 'ios') =>
  Platform.OS === platform ? test : () => {};
