import { MINUTE_MS } from '../../../../domain/time/durations';
import type { Stoppage } from '../../../../domain/watch/health';
import { LONGEST_TUNNEL_MS } from '../../../../domain/watch/signal';
import { i18n } from '../../../content/i18n';
import type {
  Notice,
  Notifier,
  Unsubscribe,
} from '../../../types/device.types';
import type { AppStore, StoreState } from '../../store.types';
import { every, follow, together } from '../../subscriptions';
import { selectStoppage } from '../healthSelectors';
import { channelOf, post } from './post';

const KILLED = 'killed';
const STOPPAGE = 'stoppage';
const POSTPONE_EVERY_MS = MINUTE_MS;

const noticeOf = (cause: Stoppage | typeof KILLED): Notice => ({
  id: cause === KILLED ? KILLED : STOPPAGE,
  channel: channelOf('status'),
  title: i18n.t('drive.stopped'),
  body: i18n.t(`drive.problems.${cause}.text`),
});

function tellCause(store: AppStore, notifier: Notifier): Unsubscribe {
  // Whoever puts the phone away standing still has just seen what is wrong.
  let isNews = store.getState().drive.wasMoving;
  const stop = follow(
    store,
    state => selectStoppage(state) !== null,
    () => {
      const cause = selectStoppage(store.getState());
      return cause && isNews ? post(notifier, noticeOf(cause)) : undefined;
    },
  );
  isNews = true;
  return stop;
}

const selectIsReliedOn = (state: StoreState) =>
  state.drive.pace === 'driving' && !selectStoppage(state);

/** A killed app can say nothing, so it leaves a notice that it postpones while it lives. */
function leaveLastWords(store: AppStore, notifier: Notifier): Unsubscribe {
  const withdraw = () => notifier.dismiss(KILLED).catch(console.warn);
  // Timers may sleep for as long as a tunnel lasts.
  const postpone = () =>
    notifier
      .showLater(noticeOf(KILLED), LONGEST_TUNNEL_MS + POSTPONE_EVERY_MS)
      .catch(console.warn);
  const renew = () =>
    store.getState().drive.wasMoving ? postpone() : withdraw();

  return follow(store, selectIsReliedOn, isReliedOn => {
    if (isReliedOn) {
      void renew();
      return together(every(POSTPONE_EVERY_MS, renew), withdraw);
    }
  });
}

/** One notification when warnings stop out of sight, gone when they resume. */
export function notifyStoppages(
  store: AppStore,
  notifier: Notifier,
): Unsubscribe {
  // Android also starts the app unseen, only to deliver a notification.
  let hasBeenSeen = false;
  return follow(
    store,
    state => state.phone.foreground,
    foreground => {
      if (foreground && !hasBeenSeen) {
        hasBeenSeen = true;
        // An earlier run may have left these behind.
        [KILLED, STOPPAGE].forEach(id =>
          notifier.dismiss(id).catch(console.warn),
        );
      } else if (!foreground && hasBeenSeen) {
        return together(
          tellCause(store, notifier),
          leaveLastWords(store, notifier),
        );
      }
    },
  );
}
