import notifee, { type Event } from '@notifee/react-native';
import type { Unsubscribe } from '../../types/device.types';

const listeners = new Set<(event: Event) => void>();

const tell = async (event: Event) =>
  listeners.forEach(listener => listener(event));

// Notifee takes one background handler, which it needs at launch.
notifee.onBackgroundEvent(tell);
notifee.onForegroundEvent(tell);

export function onNotificationEvent(
  listener: (event: Event) => void,
): Unsubscribe {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
