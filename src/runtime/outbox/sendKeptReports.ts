import { MOBILE_LIFETIME_MS } from '../../../domain/checks/lifetime';
import { selectUserId } from '../../store/selectors/outboxSelectors';
import { keptReportsDropped } from '../../store/slices/keptReportsSlice';
import type { AppStore } from '../../store/store.types';
import { queueKeptReports } from '../../store/thunks/quickReportThunks';
import type { Unsubscribe } from '../../types/device.types';
import { together } from '../../utils/disposables';
import { afterEachAction, follow } from '../subscriptions';

/** A place waits for someone to sign in, for as long as its check would have lived. */
export function sendKeptReports(store: AppStore): Unsubscribe {
  function dropExpired() {
    const expiredUpTo = Date.now() - MOBILE_LIFETIME_MS;
    const [oldest] = store.getState().keptReports.places;
    if (oldest && oldest.tappedAt <= expiredUpTo) {
      store.dispatch(keptReportsDropped(expiredUpTo));
    }
  }

  dropExpired();
  return together(
    afterEachAction(store, dropExpired),
    follow(store, selectUserId, userId => {
      if (userId) {
        void store.dispatch(queueKeptReports());
      }
    }),
  );
}
