import { i18n } from '../../../content/i18n';
import type { Notifier, Unsubscribe } from '../../../types/device.types';
import type { AppStore } from '../../store.types';
import { follow } from '../../subscriptions';
import { selectStoppage } from '../healthSelectors';
import { post } from './post';

const NOTICE_ID = 'stoppage';

/** One notification when warnings stop out of sight, gone when they resume. */
export function notifyStoppages(
  store: AppStore,
  notifier: Notifier,
): Unsubscribe {
  function watchWhileHidden() {
    // Whoever puts the phone away standing still has just seen what is wrong.
    let isNews = store.getState().drive.wasMoving;
    const stop = follow(
      store,
      state => selectStoppage(state) !== null,
      () => {
        const stoppage = selectStoppage(store.getState());
        if (stoppage && isNews) {
          return post(notifier, 'status', {
            id: NOTICE_ID,
            title: i18n.t('drive.stopped'),
            body: i18n.t(`drive.problems.${stoppage}.text`),
          });
        }
      },
    );
    isNews = true;
    return stop;
  }

  // The app may have been closed with the notification still up.
  notifier.dismiss(NOTICE_ID).catch(console.warn);
  return follow(
    store,
    state => state.phone.foreground,
    foreground => (foreground ? undefined : watchWhileHidden()),
  );
}
