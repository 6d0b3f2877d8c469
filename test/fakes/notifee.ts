import { existsSync } from 'node:fs';
import { AppRegistry, AppState, NativeModules } from 'react-native';
import { crash, emit, emitterOf, isIos, rejection } from './nativeSide';

const EVENT = 'app.notifee.notification-event';
const SERVICE_TASK = 'app.notifee.foreground-service-headless-task';
const DRAWABLES = 'android/app/src/main/res/drawable-xxhdpi';
const [DISMISSED, ACTION_PRESS] = [0, 2];
/** An intent reaches the service after the call that sent it has been answered. */
const INTENT_MS = 50;

/** NotifeeEventSubscriber.java, the core's ForegroundService.java, and NotifeeCore.m. */
export function fakeNotifee() {
  const tasks = new Map<string, any>();
  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((name, provide) => tasks.set(name, provide));
  let categories: any[] = [];
  /** Static in ForegroundService.java, so it outlives the service. */
  let currentNotificationId: string | null = null;
  let isStopping = false;

  function send(type: number, detail: object) {
    if (AppState.currentState !== 'background') {
      return emit(EVENT, { type, detail });
    }
    return isIos
      ? emit(`${EVENT}-background`, { type, detail })
      : tasks.get(EVENT)()({ type, detail });
  }

  const buttonsOf = ({ android, ios }): any[] =>
    (isIos ? categories.find(({ id }) => id === ios.categoryId) : android)
      ?.actions ?? [];

  const displayed = () =>
    [...tray.shown.values(), tray.service].filter(
      each =>
        each &&
        tray.isAllowed &&
        !tray.blockedChannels.includes(each.android?.channelId),
    );

  const tray = {
    isAllowed: false,
    blockedChannels: [] as string[],
    channels: new Map<string, any>(),
    shown: new Map<string, any>(),
    scheduled: new Map<string, any>(),
    /** The service's notification. */
    service: null as any,
    /** While there is one, Android runs timers in the background. */
    pendingTasks: 0,

    async press(label: string) {
      const buttonOf = notification =>
        buttonsOf(notification).find(({ title }) => title === label);
      const notification = displayed().find(buttonOf);
      const button = buttonOf(notification);
      await send(ACTION_PRESS, {
        notification,
        pressAction: button.pressAction ?? button,
      });
    },
    /** As a battery saver does. Notifee is not told. */
    endService: () => (tray.service = null),
    /** Android 14 allows it, and leaves the service running. */
    async swipeServiceAway() {
      const notification = tray.service;
      tray.service = null;
      await send(DISMISSED, { notification });
    },
  };

  async function onStartIntent(notification) {
    if (currentNotificationId) {
      if (!tray.service) {
        crash('ForegroundServiceDidNotStartInTimeException');
      }
      tray.service = notification;
      return;
    }
    currentNotificationId = notification.id;
    tray.service = notification;
    tray.pendingTasks++;
    await tasks.get(SERVICE_TASK)()({ notification });
    tray.pendingTasks--;
    currentNotificationId = null;
  }

  function startService(notification) {
    if (!tray.service && AppState.currentState === 'background') {
      return rejection('ForegroundServiceStartNotAllowedException');
    }
    if (isStopping) {
      crash('stopSelf() before startForeground()');
    }
    setTimeout(onStartIntent, INTENT_MS, notification);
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
    setNotificationCategories: async all => (categories = all),
    getDisplayedNotifications: async () =>
      displayed().map(notification => ({ id: notification.id, notification })),
    async displayNotification(notification) {
      if (!canShow(notification)) {
        crash('Bad notification: no such channel or icon');
      } else if (notification.android?.asForegroundService) {
        await startService(notification);
      } else {
        tray.shown.set(notification.id, notification);
      }
    },
    createTriggerNotification: async ({ id, body }, trigger) =>
      tray.scheduled.set(id, { ...trigger, body }),
    cancelNotification: cancel,
    cancelAllNotificationsWithIds: ([id]) => cancel(id),
    async stopForegroundService() {
      isStopping = true;
      setTimeout(() => {
        isStopping = false;
        currentNotificationId = tray.service = null;
      }, INTENT_MS);
    },
  };
  return tray;
}
