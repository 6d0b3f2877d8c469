import { fakeAudio } from './audio';
import { fakeGeolocation } from './geolocation';
import { fakeLifecycle } from './lifecycle';
import { fakeNotifee } from './notifee';
import { fakePermissions } from './permissions';
import { fakeDisk, fakeNetwork, fakeSystem } from './system';

/**
 * Replaces the native half of each library, so that its real JavaScript runs.
 * Call it before any of them is imported.
 */
export const fakePhone = () => ({
  ...fakeAudio(),
  disk: fakeDisk(),
  gps: fakeGeolocation(),
  lifecycle: fakeLifecycle(),
  network: fakeNetwork(),
  permissions: fakePermissions(),
  system: fakeSystem(),
  tray: fakeNotifee(),
});

export type FakePhone = ReturnType<typeof fakePhone>;
