import notifee, {
  AndroidForegroundServiceType,
  EventType,
  type NotificationAndroid,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { BackgroundService, Notice } from '../../types/device.types';
import { isInForeground } from '../foreground';
import { onNotificationEvent } from './events';
import { inTurn } from './inTurn';
import { mayNotify } from './permission';
import { prepareNotification } from './prepareNotification';

/** Notifee answers before Android has acted, and nothing tells when it has. */
const STOPPING_MS = 500;
const APPEARING_MS = 3000;

const AS_SERVICE: NotificationAndroid = {
  asForegroundService: true,
  foregroundServiceTypes: [
    AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
  ],
  ongoing: true,
  autoCancel: false,
  onlyAlertOnce: true,
};

const show = async (notice: Notice) =>
  notifee.displayNotification(await prepareNotification(notice, AS_SERVICE));

/** In the background, Android runs timers only while `ended` is pending. */
function beginRun({ id }: Notice) {
  let end = () => {};
  const ended = new Promise<void>(resolve => (end = resolve));
  return { id, ended, end, startedAt: performance.now(), isSwipedAway: false };
}

/**
 * Notifee never learns that Android has ended its service, and showing the
 * notification again then crashes the app. The only sign is that it is gone.
 */
function createAndroidService(): BackgroundService {
  let run: ReturnType<typeof beginRun> | undefined;

  const isShown = async () =>
    (await notifee.getDisplayedNotifications()).some(
      ({ id }) => id === run?.id,
    );

  const hasJustStarted = () =>
    run && performance.now() - run.startedAt < APPEARING_MS;

  async function isRunning() {
    if (!run) {
      return false;
    }
    const mayBeHidden =
      run.isSwipedAway || hasJustStarted() || !(await mayNotify('background'));
    return mayBeHidden || isShown();
  }

  async function stop() {
    if (run) {
      await notifee.stopForegroundService();
      // A start that overtakes the stop crashes the app too.
      await new Promise<void>(resolve => setTimeout(resolve, STOPPING_MS));
      run.end();
      run = undefined;
    }
  }

  async function start(notice: Notice) {
    if (await isShown()) {
      await show(notice);
      return;
    }
    await stop();
    // Notifee does not catch Android's refusal, which would end the app.
    if (!isInForeground()) {
      throw new Error('The background service can only start from the screen');
    }
    run = beginRun(notice);
    await show(notice).catch(error => {
      run = undefined;
      throw error;
    });
  }

  notifee.registerForegroundService(async () => run?.ended);
  onNotificationEvent(({ type, detail }) => {
    if (
      run &&
      type === EventType.DISMISSED &&
      detail.notification?.id === run.id
    ) {
      run.isSwipedAway = true;
    }
  });

  return {
    start: notice => inTurn(() => start(notice)),
    update: notice =>
      inTurn(async () => {
        if (hasJustStarted() || (await isShown())) {
          await show(notice);
        }
      }),
    stop: () => inTurn(stop),
    isRunning: () => inTurn(isRunning),
  };
}

/** iOS has no service: there the position watch itself keeps the app running. */
const iosService: BackgroundService = {
  start: async () => {},
  update: async () => {},
  stop: async () => {},
  isRunning: async () => true,
};

/** Registers with Notifee, so create it at launch and outside React. */
export const createBackgroundService = () =>
  Platform.OS === 'android' ? createAndroidService() : iosService;
