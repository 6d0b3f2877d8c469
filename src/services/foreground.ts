import { AppState } from 'react-native';
import type { Device } from '../types/device.types';

/** iOS's "inactive", under a dialog or an incoming call, is still on screen. */
export const isInForeground = () => AppState.currentState !== 'background';

export const observeForeground: Device['observeForeground'] = listener => {
  const report = () => listener(isInForeground());
  const subscription = AppState.addEventListener('change', report);
  report();
  return () => subscription.remove();
};
