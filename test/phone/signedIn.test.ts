import { act, fireEvent, screen } from '@testing-library/react-native';
import { HOUR_MS } from '../../domain/time/durations';
import { aCamera, MORNING, ON_THE_A2 } from '../support/checks';
import {
  expectText,
  offlinePhone,
  startApp,
  stored,
  tap,
  wait,
  WELCOMED,
} from './wholeApp';

const UUID = /[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[\da-f]{4}-[\da-f]{12}/;

const claims = { moderator: true, auth_time: 1, iat: 1, exp: 2 };
const firebaseUser = {
  uid: 'moderator',
  email: 'moderator@example.com',
  emailVerified: true,
  isAnonymous: false,
  stsTokenManager: {
    refreshToken: 'refresh',
    accessToken: `header.${btoa(JSON.stringify(claims))}.signature`,
    expirationTime: MORNING + HOUR_MS,
  },
};
const profile = {
  id: firebaseUser.uid,
  displayName: 'Test moderator',
  role: 'moderator',
  createdAt: 0,
  reportCount: 0,
  trustScore: 50,
  bannedUntil: null,
  banReason: null,
};

test('a moderator is still signed in offline, and a report reaches the disk', async () => {
  const { disk, gps, permissions } = await offlinePhone([aCamera()]);
  disk.set('firebase:authUser:key:[DEFAULT]', JSON.stringify(firebaseUser));
  disk.set('persist:session', stored({ profile }));
  disk.set('persist:preferences', WELCOMED);
  permissions.granted = 'whileUsing';

  await startApp();
  act(() => gps.deliver({ ...ON_THE_A2, speed: 0 }));
  await wait();
  await tap('Report');
  fireEvent.changeText(screen.getByLabelText('Direction'), 'Eindhoven');
  await tap('Submit');
  expect(disk.get('persist:outbox')).toContain('Eindhoven');
  expect(disk.get('persist:outbox')).toMatch(UUID);

  await tap('Settings', 'tab');
  await tap(/^Account/);
  expectText('Pending');
  await tap('Back');

  await tap(/^Moderation/);
  await tap('Cameras', 'tab');
  await tap('Add camera');
  expectText('Save');
});
