import {
  check,
  checkLocationAccuracy,
  PERMISSIONS,
  request,
} from 'react-native-permissions';
import type { LocationPermission } from './location.types';

const PERMISSION = {
  whileUsing: PERMISSIONS.IOS.LOCATION_WHEN_IN_USE,
  always: PERMISSIONS.IOS.LOCATION_ALWAYS,
};

export const iosLocation: LocationPermission = {
  async read() {
    const whileUsing = await check(PERMISSION.whileUsing);
    if (whileUsing !== 'granted') {
      const location = whileUsing === 'denied' ? 'denied' : 'blocked';
      return { location, preciseLocation: false };
    }
    const always = await check(PERMISSION.always);
    return {
      location: always === 'granted' ? 'always' : 'whileUsing',
      preciseLocation: (await checkLocationAccuracy()) === 'full',
    };
  },

  async ask(what) {
    await request(PERMISSION[what]);
  },
};
