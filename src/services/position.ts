import Geolocation, {
  type GeolocationError,
  type GeolocationOptions,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import type { Fix } from '../../domain/geo/fix';
import type {
  PositionMode,
  PositionSource,
  PositionTrouble,
  Unsubscribe,
} from '../types/device.types';

// With a distance filter, iOS may suspend a parked app for good.
const EVERY_FRESH_FIX = { distanceFilter: 0, maximumAge: 0 };

const OPTIONS: Record<PositionMode, GeolocationOptions> = {
  driving: { ...EVERY_FRESH_FIX, enableHighAccuracy: true, interval: 1000 },
  parked: {
    ...EVERY_FRESH_FIX,
    enableHighAccuracy: false,
    interval: 20_000,
    // Fixes that a navigation app asks for come free.
    fastestInterval: 1000,
  },
};

/** A tunnel has the same error code as location that is switched off. */
const SWITCHED_OFF = /\/settings|No location provider available|not authorized/;

/** iOS marks an unknown value by making it negative. */
const known = (value: number | null) =>
  value !== null && value >= 0 ? value : null;

const fixOf = ({
  coords,
  timestamp,
  mocked,
}: GeolocationResponse & { mocked?: boolean }): Fix => ({
  at: timestamp,
  lat: coords.latitude,
  lng: coords.longitude,
  speedMps: known(coords.speed),
  headingDeg: known(coords.heading),
  accuracyM: known(coords.accuracy),
  mocked: Boolean(mocked),
});

function troubleOf(error: GeolocationError): PositionTrouble | null {
  if (error.code === error.PERMISSION_DENIED) {
    return 'denied';
  }
  return SWITCHED_OFF.test(error.message) ? 'unavailable' : null;
}

const startWatch: PositionSource['watch'] = (mode, onFix, onTrouble) => {
  let hasSignal = false;
  let watchId = begin();

  function begin() {
    return Geolocation.watchPosition(onPosition, onError, OPTIONS[mode]);
  }

  function onPosition(position: GeolocationResponse) {
    hasSignal = true;
    onFix(fixOf(position));
  }

  function onError(error: GeolocationError) {
    const trouble = troubleOf(error);
    if (trouble) {
      onTrouble(trouble);
    } else if (hasSignal && Platform.OS === 'android') {
      // Play Services tells only a new watch that location was switched off.
      hasSignal = false;
      Geolocation.clearWatch(watchId);
      watchId = begin();
    }
  }

  return () => Geolocation.clearWatch(watchId);
};

export function createPositionSource(): PositionSource {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'always',
    locationProvider: 'playServices',
  });
  let stopLatest: Unsubscribe | undefined;

  return {
    watch(...request) {
      stopLatest?.();
      const stop = startWatch(...request);
      stopLatest = stop;
      return () => {
        // Watch ids are reused, so a replaced watch would stop its successor.
        if (stopLatest === stop) {
          stop();
        }
      };
    },

    allowInBackground() {
      // Only this call sets iOS's allowsBackgroundLocationUpdates.
      if (Platform.OS === 'ios') {
        Geolocation.requestAuthorization(undefined, console.warn);
      }
    },
  };
}
