import type { NotificationAndroid } from '@notifee/react-native';
import escapeHtml from 'escape-html';
import { Platform } from 'react-native';
import { palettes } from '../../theme/palettes';

export const ANDROID_APPEARANCE: NotificationAndroid = {
  smallIcon: 'ic_notification',
  color: palettes.light.primary,
  // Without it, a tap does not open the app.
  pressAction: { id: 'default' },
};

/** On Android, Notifee reads every text as HTML. */
export const plainText = (text: string) =>
  Platform.OS === 'android' ? escapeHtml(text) : text;
