import { existsSync } from 'node:fs';
import { AppRegistry, AppState, NativeModules } from 'react-native';
import { crash, emit, emitterOf, isIos } from './nativeSide';

const EVENT = 'app.notifee.notification-event';
const SERVICE_TASK = 'app.notifee.foreground-service-headless-task';
const DRAWABLES = 'android/app/src/main/res/drawable-xxhdpi';
const ACTION_PRESS = 2;

/** NotifeeEventSubscriber.java and the core's ForegroundService.java. */
export function fakeNotifee() {
  const tasks = new Map<string, any>();
  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((name, provide) => tasks.set(name, provide));

  const tray = {
    isAllowed: false,
    blockedChannels: [] as string[],
    channels: new Map<string, any>(),
    shown: new Map<string, any>(),
    scheduled: new Map<string, any>(),
    service: null as any,
    /** While there is one, Android runs timers in the background. */
    pendingTasks: 0,

    async pressServiceAction() {
      const [{ pressAction }] = tray.service.android.actions;
      const event = { type: ACTION_PRESS, detail: { pressAction } };
      await (AppState.currentState === 'active'
        ? emit(EVENT, event)
        : tasks.get(EVENT)()(event));
    },
  };

  async function runService(notification) {
    const wasRunning = Boolean(tray.service);
    tray.service = notification;
    if (!wasRunning) {
      if (AppState.currentState !== 'active') {
        crash('ForegroundServiceStartNotAllowedException');
      }
      tray.pendingTasks++;
      await tasks.get(SERVICE_TASK)()({ notification });
      tray.pendingTasks--;
    }
  }

  const canShow = ({ android }) =>
    isIos ||
    (tray.channels.has(android.channelId) &&
      existsSync(`${DRAWABLES}/${android.smallIcon}.png`));

  async function cancel(id: string) {
    tray.shown.delete(id);
    tray.scheduled.delete(id);
  }

  const settings = async () => ({ authorizationStatus: +tray.isAllowed });

  NativeModules.NotifeeApiModule = {
    ...emitterOf(EVENT, `${EVENT}-background`),
    ANDROID_API_LEVEL: 36,
    getNotificationSettings: settings,
    requestPermission() {
      tray.isAllowed = true;
      return settings();
    },
    isChannelBlocked: async id => tray.blockedChannels.includes(id),
    createChannel: async channel => tray.channels.set(channel.id, channel),
    async displayNotification(notification) {
      if (!canShow(notification)) {
        crash('Bad notification: no such channel or icon');
      } else if (notification.android?.asForegroundService) {
        void runService(notification);
      } else {
        tray.shown.set(notification.id, notification);
      }
    },
    createTriggerNotification: async ({ id }, trigger) =>
      tray.scheduled.set(id, trigger),
    cancelNotification: cancel,
    cancelAllNotificationsWithIds: ([id]) => cancel(id),
    stopForegroundService: async () => (tray.service = null),
  };
  return tray;
}
