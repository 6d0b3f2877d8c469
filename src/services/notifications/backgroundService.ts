import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  type Event,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type {
  BackgroundService,
  ServiceWording,
} from '../../types/device.types';
import { isInForeground } from '../foreground';
import { ANDROID_APPEARANCE, plainText } from './appearance';
import { inTurn } from './inTurn';

const SERVICE_ID = 'background';
const STOP_ACTION_ID = 'stop';

async function showAndroidService(wording: ServiceWording) {
  await notifee.createChannel({
    id: SERVICE_ID,
    name: wording.channelName,
    importance: AndroidImportance.LOW,
    badge: false,
  });
  // Notifee does not catch Android's refusal, which would end the app.
  if (!isInForeground()) {
    throw new Error('The background service can only start from the screen');
  }
  await notifee.displayNotification({
    id: SERVICE_ID,
    title: plainText(wording.title),
    body: plainText(wording.body),
    android: {
      ...ANDROID_APPEARANCE,
      channelId: SERVICE_ID,
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
      ],
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      actions: [
        {
          title: plainText(wording.stopLabel),
          pressAction: { id: STOP_ACTION_ID },
        },
      ],
    },
  });
}

/** In the background, Android runs timers only while `ended` is pending. */
function beginRun() {
  let end = () => {};
  const ended = new Promise<void>(resolve => (end = resolve));
  return { ended, end, isStarted: false };
}

/**
 * Registers with Notifee, so create it at launch and outside React. iOS has no
 * service: there the position watch itself keeps the app running.
 */
export function createBackgroundService(): BackgroundService {
  const stopListeners = new Set<() => void>();
  let run: ReturnType<typeof beginRun> | undefined;

  async function stop() {
    if (run) {
      run.end();
      run = undefined;
      await notifee.stopForegroundService();
    }
  }

  async function onEvent({ detail }: Event) {
    if (detail.pressAction?.id === STOP_ACTION_ID) {
      stopListeners.forEach(listener => listener());
      await inTurn(stop);
    }
  }

  notifee.registerForegroundService(async () => run?.ended);
  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);

  return {
    start: wording =>
      inTurn(async () => {
        run ??= beginRun();
        if (Platform.OS === 'android') {
          await showAndroidService(wording);
        }
        run.isStarted = true;
      }),
    stop: () => inTurn(stop),
    isRunning: async () => run?.isStarted ?? false,
    onStopPressed(listener) {
      stopListeners.add(listener);
      return () => stopListeners.delete(listener);
    },
  };
}
