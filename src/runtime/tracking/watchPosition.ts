import { SECOND_MS } from '../../../domain/time/durations';
import type { DriveTransition } from '../../../domain/tracking/driveMachine';
import { listen } from '../../store/listen';
import {
  selectPhase,
  selectShouldTrack,
} from '../../store/selectors/driveSelectors';
import { driveTransitioned } from '../../store/slices/driveSlice';
import { appShown, selectMayLocate } from '../../store/slices/phoneSlice';
import type { AppStore, StoreState } from '../../store/store.types';
import { rereadPermissions } from '../../store/thunks/permissionThunks';
import type {
  Device,
  PositionMode,
  PositionTrouble,
  Unsubscribe,
} from '../../types/device.types';
import { clockReadingOf } from '../../utils/clock';
import { every, together } from '../../utils/disposables';
import { follow } from '../subscriptions';
import type { FixHandler } from './createFixHandler';

const RESTART_EVERY_MS = 10 * SECOND_MS;

export function selectWatchMode(state: StoreState): PositionMode | null {
  const mayWatch =
    state.preferences.disclaimerAccepted && selectMayLocate(state);
  if (!mayWatch || !selectShouldTrack(state)) {
    return null;
  }
  return selectPhase(state) === 'parked' ? 'parked' : 'driving';
}

/** Keeps the one position watch running at the power that the moment needs. */
export function watchPosition(
  store: AppStore,
  device: Device,
  { onFix, onSecond }: FixHandler,
): Unsubscribe {
  const send = (event: DriveTransition) =>
    store.dispatch(driveTransitioned(event));
  let stopWatch: Unsubscribe | null = null;

  function onTrouble(trouble: PositionTrouble) {
    if (trouble === 'denied') {
      void store.dispatch(rereadPermissions());
    } else {
      send({ type: 'locationSwitchedOff' });
    }
  }

  function restart() {
    const mode = selectWatchMode(store.getState());
    stopWatch?.();
    stopWatch = mode && device.position.watch(mode, onFix, onTrouble);
  }

  function applyMode(mode: PositionMode | null) {
    restart();
    if (mode === null) {
      const { foreground } = store.getState().phone;
      send({ type: foreground ? 'positionForgotten' : 'watchEnded' });
    } else if (mode === 'driving') {
      send({ type: 'fullPowerStarted', at: clockReadingOf(device) });
      return every(SECOND_MS, onSecond);
    }
  }

  // On Android, a watch that began with Location off stays dead until restarted.
  return together(
    follow(store, selectWatchMode, applyMode),
    listen(store, appShown, restart),
    follow(
      store,
      state => state.drive.status.isLocationOff,
      isOff => (isOff ? every(RESTART_EVERY_MS, restart) : undefined),
    ),
    () => stopWatch?.(),
  );
}
