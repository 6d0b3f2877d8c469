import { randomBytes } from 'node:crypto';
import { AppState, NativeModules } from 'react-native';
import { emit, emitterOf, isIos } from './nativeSide';

const NETWORK_EVENT = 'netInfo.networkStatusDidChange';

export function fakeDisk() {
  const disk = new Map<string, string>();
  NativeModules.RNAsyncStorage = {
    getValues: async (_name, keys) =>
      keys.map(key => ({ key, value: disk.get(key) ?? null })),
    setValues: async (_name, entries) =>
      entries.forEach(({ key, value }) => disk.set(key, value)),
    removeValues: async (_name, keys) => keys.forEach(key => disk.delete(key)),
  };
  return disk;
}

type Connection = 'cellular' | 'none' | 'unknown';

/** RNCConnectionStateWatcher.m and ConnectivityReceiver.java. */
export function fakeNetwork() {
  function stateOf(type: Connection) {
    const isConnected = type === 'cellular';
    // Only Android says itself whether the internet can be reached.
    return {
      type,
      isConnected,
      ...(!isIos && { isInternetReachable: isConnected }),
    };
  }
  let state = stateOf('cellular');
  NativeModules.RNCNetInfo = {
    ...emitterOf(NETWORK_EVENT),
    configure() {},
    getCurrentState: async () => state,
  };
  return {
    /** iOS may not tell an app in the background, and asking gives the old answer. */
    connect(type: Connection) {
      if (!isIos || AppState.currentState !== 'background') {
        state = stateOf(type);
        emit(NETWORK_EVENT, state);
      }
    },
  };
}

export function fakeSystem() {
  const system = {
    languages: ['en-GB'],
    isRooted: false,
    isAwake: false,
    shared: [] as string[],
  };
  Object.assign(NativeModules, {
    NativeAnimatedTurboModule: NativeModules.NativeAnimatedModule,
    RNLocalize: {
      getLocales: () =>
        system.languages.map(languageTag => {
          const [languageCode, countryCode] = languageTag.split('-');
          return { languageTag, languageCode, countryCode };
        }),
    },
    JailMonkey: {
      isJailBroken: () => system.isRooted,
      // As on any iPhone that takes its position from CarPlay.
      canMockLocation: () => true,
    },
    ReactNativeKCKeepAwake: {
      activate: () => (system.isAwake = true),
      deactivate: () => (system.isAwake = false),
    },
    RNGetRandomValues: {
      getRandomBase64: length => randomBytes(length).toString('base64'),
    },
    ShareModule: { share: async ({ message }) => system.shared.push(message) },
    ActionSheetManager: {
      showShareActionSheetWithOptions({ message }, _onError, onDone) {
        system.shared.push(message);
        onDone(true);
      },
    },
  });
  return system;
}
