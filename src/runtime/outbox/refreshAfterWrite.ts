import { SECOND_MS } from '../../../domain/time/durations';
import { selectCheck } from '../../store/selectors/checkSelectors';
import type { AppStore, StoreState } from '../../store/store.types';
import { refreshChecks } from '../../store/thunks/syncThunks';
import type { Unsubscribe } from '../../types/device.types';
import { every } from '../../utils/disposables';

/** Fetches a check that the server has just changed, if no listener brings it. */
export function refreshAfterWrite(
  store: AppStore,
  checkId: string,
  beforeWrite: StoreState,
): Unsubscribe {
  const stop = every(SECOND_MS, () => {
    const state = store.getState();
    // A refresh that is under way may have started before the write.
    if (state.checks.isRefreshing) {
      return;
    }
    stop();
    if (
      selectCheck(state, checkId)?.updatedAt ===
      selectCheck(beforeWrite, checkId)?.updatedAt
    ) {
      void store.dispatch(refreshChecks());
    }
  });
  return stop;
}
