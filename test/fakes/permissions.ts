import { NativeModules } from 'react-native';
import { isIos, rejection } from './nativeSide';

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const isForBackground = (name: string) => /BACKGROUND|ALWAYS/.test(name);

/** RNPermissionsModuleImpl.kt and the iOS location handlers. */
export function fakePermissions() {
  const system = {
    granted: 'none' as 'none' | 'whileUsing' | 'always',
    isPrecise: true,
    refusals: 0,
    userAgrees: true,
    androidApiLevel: 36,
    openedSettings: [] as string[],
  };
  const isBlocked = () => system.refusals >= (isIos ? 1 : 2);

  function check(name: string) {
    if (isForBackground(name) && !isIos && system.androidApiLevel < 29) {
      return 'unavailable';
    }
    const isGranted = isForBackground(name)
      ? system.granted === 'always'
      : system.granted !== 'none' && (name !== FINE || system.isPrecise);
    if (isGranted) {
      return 'granted';
    }
    return isIos && isBlocked() ? 'blocked' : 'denied';
  }

  function request(names: string[]) {
    if (names.some(isForBackground)) {
      if (system.userAgrees && system.granted === 'whileUsing') {
        system.granted = 'always';
      }
    } else if (!isBlocked() && (isIos || names.includes(COARSE))) {
      system.granted = system.userAgrees ? 'whileUsing' : 'none';
      system.refusals += system.userAgrees ? 0 : 1;
    }
    return Object.fromEntries(
      names.map(name => [name, isBlocked() ? 'blocked' : check(name)]),
    );
  }

  NativeModules.RNPermissions = {
    check: async name => check(name),
    request: async name => request([name])[name],
    requestMultiple: async names => request(names),
    async checkLocationAccuracy() {
      if (!isIos || system.granted === 'none') {
        return rejection('cannot_check_location_accuracy');
      }
      return system.isPrecise ? 'full' : 'reduced';
    },
    openSettings: async type => system.openedSettings.push(type),
  };
  return system;
}
