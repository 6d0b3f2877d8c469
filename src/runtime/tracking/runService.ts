import type { DriveTransition } from '../../../domain/tracking/driveMachine';
import { listen } from '../../store/listen';
import { selectIsResting } from '../../store/selectors/driveSelectors';
import {
  driveTransitioned,
  serviceRestartRequested,
} from '../../store/slices/driveSlice';
import type { AppStore, StoreState } from '../../store/store.types';
import { switchPause } from '../../store/thunks/driveThunks';
import { checkService } from '../../store/thunks/serviceThunks';
import type { Device, Unsubscribe } from '../../types/device.types';
import { together } from '../../utils/disposables';
import { follow } from '../subscriptions';
import { selectServiceNotice } from './serviceNotice';

const selectIsWanted = (state: StoreState) =>
  state.preferences.background &&
  state.phone.permissions?.location === 'always' &&
  !selectIsResting(state);

/** As text, so that it changes only when its words do. */
const selectShownNotice = (state: StoreState) =>
  state.drive.status.service === 'running' &&
  JSON.stringify(selectServiceNotice(state));

/** Starts the background service whenever the app comes into view, as only then it may. */
export function runService(
  store: AppStore,
  { background, notifier, position }: Device,
): Unsubscribe {
  const send = (event: DriveTransition) =>
    store.dispatch(driveTransitioned(event));
  const notice = () => selectServiceNotice(store.getState());

  function start() {
    // Sent first, so that locking the phone at once does not end the watch.
    send({ type: 'serviceStarted' });
    background
      .start(notice())
      .catch(error =>
        console.warn('The background service did not start', error),
      )
      .finally(() => store.dispatch(checkService()));
  }

  function update() {
    background.update(notice()).catch(console.warn);
  }

  function stop() {
    send({ type: 'serviceSwitchedOff' });
    background.stop().catch(console.warn);
  }

  function run() {
    position.allowInBackground();
    return together(
      follow(
        store,
        state => state.phone.foreground,
        foreground => (foreground ? start() : undefined),
      ),
      follow(store, selectShownNotice, shown => (shown ? update() : undefined)),
      listen(store, serviceRestartRequested, start),
      notifier.onButtonPressed('stop', () => store.dispatch(switchPause(true))),
      stop,
    );
  }

  return follow(store, selectIsWanted, isWanted =>
    isWanted ? run() : undefined,
  );
}
