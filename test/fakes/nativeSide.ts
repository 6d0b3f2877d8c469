import { DeviceEventEmitter, Platform } from 'react-native';

export const isIos = Platform.OS === 'ios';

export const emit = (name: string, event: object) =>
  DeviceEventEmitter.emit(name, event);

export const rejection = (code: string) =>
  Promise.reject(Object.assign(new Error(code), { code }));

/** What would crash a phone. Any console error fails the test. */
export const crash = (reason: string) => console.error(`Crash: ${reason}`);

/** iOS accepts listeners only for the events that a module names. */
export const emitterOf = (...events: string[]) => ({
  addListener(name: string) {
    if (isIos && !events.includes(name)) {
      crash(`${name} is not a supported event type`);
    }
  },
  removeListeners() {},
});
