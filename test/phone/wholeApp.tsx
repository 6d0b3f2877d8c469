import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { cacheOf } from '../../dev/seed/cachedChecks';
import type { Check } from '../../domain/records/check';
import { fakePhone, type FakePhone } from '../fakes/fakePhone';
import { narrowToHermes } from '../fakes/hermes';
import { MORNING } from '../support/checks';

jest.mock('react-native-maps', () => require('../fakes/maps'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// With a cold cache, the first test compiles every library.
jest.setTimeout(300_000);
jest.useFakeTimers({ now: MORNING });

export const wait = (ms = 1000) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function tap(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await wait();
}

export const expectText = (text: string | RegExp) =>
  expect(screen.getAllByText(text)).not.toEqual([]);

/** A phone with no network, which last synced these checks. */
export async function offlinePhone(checks: Check[]): Promise<FakePhone> {
  const phone = fakePhone();
  phone.network.connect('none');
  global.fetch = () => Promise.reject(new TypeError('Network request failed'));
  // Each failed sync is logged.
  jest.spyOn(console, 'warn').mockImplementation();
  const cache = await cacheOf(checks, Date.now());
  cache.forEach((value, key) => phone.disk.set(key, value));
  return phone;
}

/** As redux-persist stores a slice. */
export const stored = (fields: object) =>
  JSON.stringify(fields, (key, value) => (key ? JSON.stringify(value) : value));

export const WELCOMED = stored({
  disclaimerAccepted: true,
  welcomeFinished: true,
});

/** Runs index.js, which a test file can do once, and shows what it registers. */
export async function startApp() {
  narrowToHermes();
  process.env.FIREBASE_PROJECT_ID = 'demo-kiekuit';
  process.env.FIREBASE_API_KEY = 'key';
  process.env.PRIVACY_POLICY_URL = 'https://example.com/privacy';
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const Root = register.mock.calls[0][1]();
  render(<Root />);
  await wait();
}
