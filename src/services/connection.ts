import NetInfo from '@react-native-community/netinfo';
import type { Device } from '../types/device.types';

// Left alone, iOS would call a Google address every minute to test the line.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** An unknown state counts as online, so that nothing waits on it. */
export const observeOnline: Device['observeOnline'] = listener =>
  NetInfo.addEventListener(state => listener(state.isConnected !== false));
