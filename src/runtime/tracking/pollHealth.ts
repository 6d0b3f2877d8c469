import { MINUTE_MS, SECOND_MS } from '../../../domain/time/durations';
import {
  selectPhase,
  selectShouldTrack,
} from '../../store/selectors/driveSelectors';
import type { AppStore, StoreState } from '../../store/store.types';
import { rereadPermissions } from '../../store/thunks/permissionThunks';
import { checkService } from '../../store/thunks/serviceThunks';
import type { Unsubscribe } from '../../types/device.types';
import { every } from '../../utils/disposables';
import { follow } from '../subscriptions';

function selectIntervalMs(state: StoreState): number | null {
  if (!selectShouldTrack(state)) {
    return null;
  }
  return selectPhase(state) === 'parked' ? MINUTE_MS : 5 * SECOND_MS;
}

/** A permission can go, and the service can fail, without an event to say so. */
export function pollHealth(store: AppStore): Unsubscribe {
  function poll() {
    void store.dispatch(rereadPermissions());
    void store.dispatch(checkService());
  }

  return follow(store, selectIntervalMs, intervalMs =>
    intervalMs ? every(intervalMs, poll) : undefined,
  );
}
