import notifee, {
  AndroidCategory,
  AndroidImportance,
  AndroidVisibility,
  TriggerType,
  type Notification,
} from '@notifee/react-native';
import type { Notice, Notifier } from '../../types/device.types';
import { ANDROID_APPEARANCE, plainText } from './appearance';
import { inTurn } from './inTurn';

/** A warning is already spoken or played. */
const SOUND = { warnings: {}, status: { sound: 'default' } };

const PROMINENT = {
  importance: AndroidImportance.HIGH,
  visibility: AndroidVisibility.PUBLIC,
};

async function prepare({
  id,
  channel,
  title,
  body,
}: Notice): Promise<Notification> {
  const sound = SOUND[channel.id];
  // Creating a channel again renames it, so it follows the language.
  await notifee.createChannel({ ...channel, ...PROMINENT, ...sound });
  return {
    id,
    title: plainText(title),
    body: plainText(body),
    android: {
      ...ANDROID_APPEARANCE,
      ...PROMINENT,
      channelId: channel.id,
      category: AndroidCategory.NAVIGATION,
    },
    ios: { ...sound, interruptionLevel: 'timeSensitive' },
  };
}

export const notifier: Notifier = {
  show: notice =>
    inTurn(async () => {
      await notifee.displayNotification(await prepare(notice));
    }),

  showLater: (notice, delayMs) =>
    inTurn(async () => {
      await notifee.createTriggerNotification(await prepare(notice), {
        type: TriggerType.TIMESTAMP,
        timestamp: Date.now() + delayMs,
      });
    }),

  dismiss: id => inTurn(() => notifee.cancelNotification(id)),
};
