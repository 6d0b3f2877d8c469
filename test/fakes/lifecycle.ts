import { AppState, DeviceEventEmitter, Linking } from 'react-native';

/** Brings the Jest preset's inert AppState and Linking to life. */
export function fakeLifecycle() {
  const lifecycle = {
    launchLink: null as string | null,
    become(state: 'active' | 'inactive' | 'background') {
      AppState.currentState = state;
      DeviceEventEmitter.emit('lifecycle:change', state);
    },
    openLink: (url: string) =>
      DeviceEventEmitter.emit('lifecycle:url', { url }),
  };
  const listen: any = (name: string, listener) =>
    DeviceEventEmitter.addListener(`lifecycle:${name}`, listener);

  AppState.currentState = 'active';
  AppState.addEventListener = listen;
  Linking.addEventListener = listen;
  Linking.getInitialURL = async () => lifecycle.launchLink;
  Linking.openURL = jest.fn(async () => {});
  return lifecycle;
}
