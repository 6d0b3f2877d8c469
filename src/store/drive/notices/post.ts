import { i18n } from '../../../content/i18n';
import type {
  Notice,
  Notifier,
  Unsubscribe,
} from '../../../types/device.types';

/** Shows a notification until the returned function is called. */
export function post(
  notifier: Notifier,
  channelId: Notice['channel']['id'],
  notice: Omit<Notice, 'channel'>,
): Unsubscribe {
  const channel = {
    id: channelId,
    name: i18n.t(`drive.channels.${channelId}`),
  };
  const shown = notifier.show({ ...notice, channel }).catch(console.warn);
  return () => {
    shown.then(() => notifier.dismiss(notice.id)).catch(console.warn);
  };
}
