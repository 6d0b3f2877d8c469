import { MINUTE_MS } from '../../../../domain/time/durations';
import { isOnTheMove } from '../../../../domain/tracking/driveMachine';
import type { StopReason } from '../../../../domain/tracking/health';
import { LONGEST_TUNNEL_MS } from '../../../../domain/tracking/signal';
import { i18n } from '../../../content/i18n';
import { selectPhase } from '../../../store/selectors/driveSelectors';
import { selectStopReason } from '../../../store/selectors/healthSelectors';
import type { AppStore, StoreState } from '../../../store/store.types';
import type {
  Notice,
  Notifier,
  Unsubscribe,
} from '../../../types/device.types';
import { every, together } from '../../../utils/disposables';
import { follow } from '../../subscriptions';
import { channelOf, showNotice } from './showNotice';

const KILLED = 'killed';
const STOPPED = 'stoppage';
const POSTPONE_EVERY_MS = MINUTE_MS;

const noticeOf = (cause: StopReason | typeof KILLED): Notice => ({
  id: cause === KILLED ? KILLED : STOPPED,
  channel: channelOf('status'),
  title: i18n.t('drive.stopped'),
  body: i18n.t(`drive.problems.${cause}.text`),
});

function notifyStopReason(store: AppStore, notifier: Notifier): Unsubscribe {
  // Whoever puts the phone away standing still has just seen what is wrong.
  let isNews = isOnTheMove(store.getState().drive.status);
  const stop = follow(
    store,
    state => selectStopReason(state) !== null,
    () => {
      const cause = selectStopReason(store.getState());
      return cause && isNews
        ? showNotice(notifier, noticeOf(cause))
        : undefined;
    },
  );
  isNews = true;
  return stop;
}

const selectIsReliedOn = (state: StoreState) =>
  selectPhase(state) === 'driving' && !selectStopReason(state);

/** A killed app can say nothing, so it leaves a notice that it postpones while it lives. */
function scheduleKilledNotice(
  store: AppStore,
  notifier: Notifier,
): Unsubscribe {
  const withdraw = () => notifier.dismiss(KILLED).catch(console.warn);
  // Timers may sleep for as long as a tunnel lasts.
  const postpone = () =>
    notifier
      .showLater(noticeOf(KILLED), LONGEST_TUNNEL_MS + POSTPONE_EVERY_MS)
      .catch(console.warn);
  const renew = () =>
    isOnTheMove(store.getState().drive.status) ? postpone() : withdraw();

  return follow(store, selectIsReliedOn, isReliedOn => {
    if (isReliedOn) {
      void renew();
      return together(every(POSTPONE_EVERY_MS, renew), withdraw);
    }
  });
}

/** One notification when warnings stop out of sight, gone when they resume. */
export function notifyWhenStopped(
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
        [KILLED, STOPPED].forEach(id =>
          notifier.dismiss(id).catch(console.warn),
        );
      } else if (!foreground && hasBeenSeen) {
        return together(
          notifyStopReason(store, notifier),
          scheduleKilledNotice(store, notifier),
        );
      }
    },
  );
}
