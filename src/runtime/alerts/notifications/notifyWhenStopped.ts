import { i18n } from '../../../content/i18n';
import { selectPhase } from '../../../store/selectors/driveSelectors';
import { selectStopReason } from '../../../store/selectors/healthSelectors';
import type { AppStore } from '../../../store/store.types';
import type { Notifier, Unsubscribe } from '../../../types/device.types';
import { channelOf } from '../../../utils/channelOf';
import { together } from '../../../utils/disposables';
import { follow } from '../../subscriptions';
import { REMINDER_ID, scheduleReminder } from './scheduleReminder';
import { showNotice } from './showNotice';

const STOPPED_ID = 'stoppage';

function notifyStopReason(store: AppStore, notifier: Notifier): Unsubscribe {
  // Whoever puts the phone away outside a drive has just seen what is wrong.
  let isNews = selectPhase(store.getState()) === 'driving';
  const stop = follow(
    store,
    state => selectStopReason(state) !== null,
    () => {
      const reason = selectStopReason(store.getState());
      if (reason && isNews) {
        return showNotice(notifier, {
          id: STOPPED_ID,
          channel: channelOf('status'),
          title: i18n.t('drive.stopped'),
          body: i18n.t(`drive.problems.${reason}.text`),
        });
      }
    },
  );
  isNews = true;
  return stop;
}

/** One notification when warnings stop out of sight, gone when they resume. */
export function notifyWhenStopped(
  store: AppStore,
  notifier: Notifier,
): Unsubscribe {
  // Unset until the app is seen: Android also starts it only to deliver a notification.
  let stopReminding: Unsubscribe | undefined;

  function onVisibility(foreground: boolean) {
    if (!foreground) {
      return stopReminding && notifyStopReason(store, notifier);
    }
    stopReminding?.();
    // An earlier run may have left these behind.
    [REMINDER_ID, STOPPED_ID].forEach(id =>
      notifier.dismiss(id).catch(console.warn),
    );
    // Already now: an app that is swiped away gets no time to do so.
    stopReminding = scheduleReminder(store, notifier);
  }

  return together(
    follow(store, state => state.phone.foreground, onVisibility),
    () => stopReminding?.(),
  );
}
