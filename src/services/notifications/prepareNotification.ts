import notifee, {
  AndroidCategory,
  AndroidImportance,
  AndroidVisibility,
  type AndroidChannel,
  type Notification,
  type NotificationAndroid,
} from '@notifee/react-native';
import escapeHtml from 'escape-html';
import { Platform } from 'react-native';
import { palettes } from '../../theme/palettes';
import type { ChannelId, Notice } from '../../types/device.types';

const { HIGH, LOW } = AndroidImportance;
const visibility = AndroidVisibility.PUBLIC;

const CHANNELS: Record<
  ChannelId,
  Pick<AndroidChannel, 'importance' | 'sound' | 'badge'>
> = {
  // A warning is already spoken or played.
  warnings: { importance: HIGH },
  questions: { importance: HIGH },
  status: { importance: HIGH, sound: 'default' },
  background: { importance: LOW, badge: false },
};

/** On Android, Notifee reads every text as HTML. */
const plainText = (text: string) =>
  Platform.OS === 'android' ? escapeHtml(text) : text;

/** Registers the notice's channel and buttons anew, so that they follow the language. */
export async function prepareNotification(
  { id, channel, title, body, buttons = [] }: Notice,
  android?: NotificationAndroid,
): Promise<Notification> {
  const { importance, sound } = CHANNELS[channel.id];
  await notifee.createChannel({
    ...channel,
    ...CHANNELS[channel.id],
    visibility,
  });
  if (buttons.length > 0) {
    // This replaces all categories, but iOS shows one notice with buttons at a time.
    await notifee.setNotificationCategories([
      {
        id,
        actions: buttons.map(button => ({
          id: button.id,
          title: button.label,
        })),
      },
    ]);
  }
  return {
    id,
    title: plainText(title),
    body: plainText(body),
    android: {
      channelId: channel.id,
      importance,
      visibility,
      category: AndroidCategory.NAVIGATION,
      smallIcon: 'ic_notification',
      color: palettes.light.primary,
      // Without it, a tap does not open the app.
      pressAction: { id: 'default' },
      actions: buttons.map(button => ({
        title: plainText(button.label),
        pressAction: { id: button.id },
      })),
      ...android,
    },
    ios: {
      ...(sound && { sound }),
      categoryId: id,
      interruptionLevel: 'timeSensitive',
    },
  };
}
