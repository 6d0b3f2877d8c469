import type { Fix } from '../../../domain/geo/fix';
import { SECOND_MS } from '../../../domain/time/durations';
import type {
  Device,
  PositionMode,
  PositionTrouble,
  Unsubscribe,
} from '../../types/device.types';
import { driveChanged, watchEnded } from '../slices/driveSlice';
import { selectMayLocate } from '../slices/phoneSlice';
import type { AppStore, StoreState } from '../store.types';
import { every, follow, together } from '../subscriptions';
import { createLookout } from './createLookout';
import { rereadAccess } from './driveActions';
import { selectIsOnDuty } from './selectors';
import type { TakeFix } from './takeFixes';

const RESTART_EVERY_MS = 10 * SECOND_MS;

function selectMode(state: StoreState): PositionMode | null {
  const mayWatch =
    state.preferences.disclaimerAccepted && selectMayLocate(state);
  if (!mayWatch || !selectIsOnDuty(state)) {
    return null;
  }
  return state.drive.pace === 'parked' ? 'parked' : 'driving';
}

/** Keeps the one position watch running at the power that the moment needs. */
export function watchPosition(
  store: AppStore,
  device: Device,
  takeFix: TakeFix,
): Unsubscribe {
  const lookout = createLookout(store, device, takeFix);
  let stopWatch: Unsubscribe | null = null;

  function onFix(fix: Fix) {
    if (store.getState().drive.isLocationOff) {
      store.dispatch(driveChanged({ isLocationOff: false }));
    }
    lookout.onFix(fix);
  }

  function onTrouble(trouble: PositionTrouble) {
    if (trouble === 'denied') {
      void store.dispatch(rereadAccess());
    } else {
      store.dispatch(driveChanged({ isLocationOff: true }));
    }
  }

  function restart() {
    const mode = selectMode(store.getState());
    stopWatch?.();
    stopWatch = mode && device.position.watch(mode, onFix, onTrouble);
  }

  function applyMode(mode: PositionMode | null) {
    restart();
    if (mode === null) {
      store.dispatch(watchEnded());
    } else if (mode === 'driving') {
      lookout.onFullPower();
      return every(SECOND_MS, lookout.onTick);
    }
  }

  function resumeOnReturn(foreground: boolean) {
    if (foreground) {
      lookout.wake();
      restart();
    }
  }

  // On Android, a watch that began with Location off stays dead until restarted.
  return together(
    follow(store, selectMode, applyMode),
    follow(store, state => state.phone.foreground, resumeOnReturn),
    follow(
      store,
      state => state.drive.isLocationOff,
      isOff => (isOff ? every(RESTART_EVERY_MS, restart) : undefined),
    ),
    () => stopWatch?.(),
  );
}
