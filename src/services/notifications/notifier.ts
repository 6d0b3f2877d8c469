import notifee, { EventType, TriggerType } from '@notifee/react-native';
import type { Notifier } from '../../types/device.types';
import { onNotificationEvent } from './events';
import { inTurn } from './inTurn';
import { prepareNotification } from './prepareNotification';

export const notifier: Notifier = {
  show: notice =>
    inTurn(async () => {
      await notifee.displayNotification(await prepareNotification(notice));
    }),

  showLater: (notice, delayMs) =>
    inTurn(async () => {
      await notifee.createTriggerNotification(
        await prepareNotification(notice),
        {
          type: TriggerType.TIMESTAMP,
          timestamp: Date.now() + delayMs,
        },
      );
    }),

  dismiss: id => inTurn(() => notifee.cancelNotification(id)),

  onButtonPressed: (id, listener) =>
    onNotificationEvent(({ type, detail }) => {
      if (type === EventType.ACTION_PRESS && detail.pressAction?.id === id) {
        listener();
      }
    }),
};
