import notifee, {
  AndroidCategory,
  AndroidImportance,
  AndroidVisibility,
} from '@notifee/react-native';
import type { Notifier } from '../../types/device.types';
import { ANDROID_APPEARANCE, plainText } from './appearance';

/** A warning is already spoken or played. */
const SOUND = { warnings: {}, status: { sound: 'default' } };

const PROMINENT = {
  importance: AndroidImportance.HIGH,
  visibility: AndroidVisibility.PUBLIC,
};

export const notifier: Notifier = {
  async show({ id, channel, title, body }) {
    const sound = SOUND[channel.id];
    // Creating a channel again renames it, so it follows the language.
    await notifee.createChannel({ ...channel, ...PROMINENT, ...sound });
    await notifee.displayNotification({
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
    });
  },

  dismiss: id => notifee.cancelDisplayedNotification(id),
};
