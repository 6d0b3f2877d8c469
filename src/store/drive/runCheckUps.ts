import { MINUTE_MS, SECOND_MS } from '../../../domain/time/durations';
import type { Device, Unsubscribe } from '../../types/device.types';
import { driveChanged } from '../slices/driveSlice';
import type { AppStore, StoreState } from '../store.types';
import { every, follow } from '../subscriptions';
import { rereadAccess } from './driveActions';
import { selectExpectsService, selectIsOnDuty } from './selectors';

function selectIntervalMs(state: StoreState): number | null {
  if (!selectIsOnDuty(state)) {
    return null;
  }
  return state.drive.pace === 'parked' ? MINUTE_MS : 5 * SECOND_MS;
}

/** The system can take a permission or the service away without telling the app. */
export function runCheckUps(
  store: AppStore,
  { background }: Device,
): Unsubscribe {
  function noteService(isRunning: boolean) {
    if (selectExpectsService(store.getState())) {
      store.dispatch(
        driveChanged({ service: isRunning ? 'running' : 'failed' }),
      );
    }
  }

  function checkUp() {
    void store.dispatch(rereadAccess());
    if (selectExpectsService(store.getState())) {
      background.isRunning().then(noteService, console.warn);
    }
  }

  return follow(store, selectIntervalMs, intervalMs =>
    intervalMs ? every(intervalMs, checkUp) : undefined,
  );
}
