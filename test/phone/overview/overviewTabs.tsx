import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';
import { View } from 'react-native';
import { Provider } from 'react-redux';
import { createSimulatedDevice } from '../../../dev/hardware/simulatedDevice';
import { alertsLoop } from '../../../src/runtime/alerts/alertsLoop';
import { phoneLoop } from '../../../src/runtime/phoneLoop';
import { trackingLoop } from '../../../src/runtime/tracking/trackingLoop';
import { CheckListScreen } from '../../../src/screens/main/list/CheckListScreen';
import { CheckMapScreen } from '../../../src/screens/main/map/CheckMapScreen';
import { createStore } from '../../../src/store/createStore';
import { preferencesChanged } from '../../../src/store/slices/preferencesSlice';
import { deltaReceived } from '../../../src/store/slices/checksSlice';
import { MORNING } from '../../support/checks';

jest.mock('react-native-maps', () => require('../../fakes/maps'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const Tabs = createBottomTabNavigator();

beforeEach(() => jest.useFakeTimers({ now: MORNING }));
afterEach(() => jest.clearAllTimers());

export const pass = (seconds: number) =>
  act(() => jest.advanceTimersByTimeAsync(seconds * 1000));

/** Answers the first sync, and nothing after it. */
const fadingServer = checks => ({
  setOnline() {},
  call: async () => ({ now: Date.now() }),
  checks: {
    pack: async () => ({ checks, readAt: Date.now() }),
    camerasChanged: async () => [],
    observeAfter(_cursor, hear) {
      hear([]);
      return jest.fn();
    },
    observeOne: () => jest.fn(),
    changedAfter: () => Promise.reject(new Error('unavailable')),
  },
});

/** The List and the Map on the real store, with `tab` in view. */
export async function showOverview(
  tab: 'List' | 'Map',
  { checks, preferences = {}, loops = [] },
) {
  const phone = createSimulatedDevice();
  const adapters = {
    device: phone.device,
    backend: fadingServer(checks),
  };
  const store = createStore(adapters);
  const deliver = changes =>
    store.dispatch(deltaReceived({ changes, cursor: 0, syncedAt: Date.now() }));
  [phoneLoop, trackingLoop, alertsLoop, ...loops].forEach(loop =>
    loop(store, adapters),
  );
  store.dispatch(
    preferencesChanged({ disclaimerAccepted: true, ...preferences }),
  );
  deliver(checks);
  await pass(0.1);

  const navigation = createNavigationContainerRef<any>();
  render(
    <Provider store={store}>
      <NavigationContainer ref={navigation}>
        <Tabs.Navigator
          initialRouteName={tab}
          tabBar={() => null}
          screenOptions={{ headerShown: false }}
        >
          <Tabs.Screen name="List" component={CheckListScreen} />
          <Tabs.Screen name="Map" component={CheckMapScreen} />
          <Tabs.Screen name="CheckDetail" component={View} />
        </Tabs.Navigator>
      </NavigationContainer>
    </Provider>,
  );
  await pass(0.1);
  return { phone, store, deliver, navigation };
}
