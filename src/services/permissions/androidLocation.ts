import {
  check,
  PERMISSIONS,
  request,
  requestMultiple,
} from 'react-native-permissions';
import type { KeyValueStorage } from '../../types/device.types';
import type { LocationPermission } from './location.types';

const {
  ACCESS_BACKGROUND_LOCATION: BACKGROUND,
  ACCESS_COARSE_LOCATION: COARSE,
  ACCESS_FINE_LOCATION: FINE,
} = PERMISSIONS.ANDROID;

/** Android says "blocked" only in answer to a request, so the answer is kept. */
const BLOCKED_KEY = 'locationBlocked';

export const androidLocation = (
  storage: KeyValueStorage,
): LocationPermission => ({
  async read() {
    const [coarse, fine, background] = await Promise.all([
      check(COARSE),
      check(FINE),
      check(BACKGROUND),
    ]);
    if (coarse !== 'granted' && fine !== 'granted') {
      const isBlocked = await storage.getItem(BLOCKED_KEY).catch(console.warn);
      const location = isBlocked ? 'blocked' : 'denied';
      return { location, preciseLocation: false };
    }
    storage.removeItem(BLOCKED_KEY).catch(console.warn);
    return {
      // It is "unavailable" before Android 10, where one grant covers both.
      location: background === 'denied' ? 'whileUsing' : 'always',
      preciseLocation: fine === 'granted',
    };
  },

  async ask(what) {
    if (what === 'always') {
      await request(BACKGROUND);
      return;
    }
    // Android 12 ignores a request for precise location alone.
    const answers = await requestMultiple([COARSE, FINE]);
    if (answers[COARSE] === 'blocked') {
      await storage.setItem(BLOCKED_KEY, 'true').catch(console.warn);
    }
  },
});
