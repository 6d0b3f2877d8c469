import { MINUTE_MS, SECOND_MS } from '../../../domain/time/durations';
import type { Unsubscribe } from '../../types/device.types';
import type { AppStore, StoreState } from '../store.types';
import { every, follow } from '../subscriptions';
import { checkService, rereadAccess } from './driveActions';
import { selectIsOnDuty } from './selectors';

function selectIntervalMs(state: StoreState): number | null {
  if (!selectIsOnDuty(state)) {
    return null;
  }
  return state.drive.pace === 'parked' ? MINUTE_MS : 5 * SECOND_MS;
}

/** A permission can go, and the service can fail, without an event to say so. */
export function runCheckUps(store: AppStore): Unsubscribe {
  function checkUp() {
    void store.dispatch(rereadAccess());
    void store.dispatch(checkService());
  }

  return follow(store, selectIntervalMs, intervalMs =>
    intervalMs ? every(intervalMs, checkUp) : undefined,
  );
}
