import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';
import type { Device } from '../types/device.types';

// Left alone, iOS would call a Google address every minute to test the line.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** `isConnected` is also false for a connection of an unknown kind, which may work. */
export const observeOnline: Device['observeOnline'] = listener =>
  NetInfo.addEventListener(state =>
    listener(state.type !== NetInfoStateType.none),
  );
