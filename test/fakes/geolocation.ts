import { NativeModules } from 'react-native';
import { emit, emitterOf, isIos } from './nativeSide';

const CODES = { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 };
const UNKNOWN = isIos ? -1 : 0;

const fail = (code: number, message: string) =>
  emit('geolocationError', { ...CODES, code, message });

/** RNCGeolocation.mm and PlayServicesLocationManager.java. */
export function fakeGeolocation() {
  let isSwitchedOn = true;
  const gps = {
    configuration: {} as any,
    /** The options of the watch that is running. */
    watch: null as any,
    worksInBackground: false,
    dialogs: 0,

    deliver({ at = Date.now(), lat, lng, mocked = false, ...coords }: any) {
      if (gps.watch && isSwitchedOn) {
        emit('geolocationDidChange', {
          timestamp: at,
          mocked,
          coords: {
            latitude: lat,
            longitude: lng,
            accuracy: 5,
            speed: UNKNOWN,
            heading: UNKNOWN,
            ...coords,
          },
        });
      }
    },
    loseSignal: () =>
      fail(
        CODES.POSITION_UNAVAILABLE,
        isIos
          ? 'Unable to retrieve location.'
          : 'Location not available (FusedLocationProvider).',
      ),
    deny: () => fail(CODES.PERMISSION_DENIED, 'User denied access.'),
    switchOff() {
      isSwitchedOn = false;
      return isIos ? gps.deny() : gps.loseSignal();
    },
    switchOn: () => (isSwitchedOn = true),
  };

  NativeModules.RNCGeolocation = {
    ...emitterOf('geolocationDidChange', 'geolocationError'),
    setConfiguration: configuration => (gps.configuration = configuration),
    requestAuthorization() {
      gps.dialogs += isIos ? 0 : 1;
      gps.worksInBackground =
        isIos && gps.configuration.authorizationLevel === 'always';
    },
    startObserving(options) {
      gps.dialogs += gps.configuration.skipPermissionRequests ? 0 : 1;
      if (isIos || isSwitchedOn) {
        gps.watch = { distanceFilter: 100, interval: 10_000, ...options };
      } else {
        void Promise.resolve().then(() =>
          fail(
            CODES.POSITION_UNAVAILABLE,
            'Location not available (FusedLocationProvider/settings).',
          ),
        );
      }
    },
    stopObserving: () => (gps.watch = null),
  };
  return gps;
}
