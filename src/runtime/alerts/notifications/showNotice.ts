import { i18n } from '../../../content/i18n';
import type {
  Notice,
  Notifier,
  Unsubscribe,
} from '../../../types/device.types';

export const channelOf = (id: Notice['channel']['id']) => ({
  id,
  name: i18n.t(`drive.channels.${id}`),
});

/** Shows a notification until the returned function is called. */
export function showNotice(notifier: Notifier, notice: Notice): Unsubscribe {
  const shown = notifier.show(notice).catch(console.warn);
  return () => {
    shown.then(() => notifier.dismiss(notice.id)).catch(console.warn);
  };
}
