import { driveTransitioned } from '../../store/slices/driveSlice';
import type { AppStore, StoreState } from '../../store/store.types';
import { startService } from '../../store/thunks/serviceThunks';
import type { Device, Unsubscribe } from '../../types/device.types';
import { together } from '../../utils/disposables';
import { follow } from '../subscriptions';

const selectIsWanted = ({ preferences, phone }: StoreState) =>
  preferences.background && phone.permissions?.location === 'always';

/** The service's notification follows the language. */
const selectVisibleLanguage = ({ preferences, phone }: StoreState) =>
  phone.foreground ? preferences.language : null;

/** Starts the background service whenever the app comes into view, as only then it may. */
export function runService(
  store: AppStore,
  { background, position }: Device,
): Unsubscribe {
  function stop(type: 'serviceSwitchedOff' | 'serviceDismissed') {
    store.dispatch(driveTransitioned({ type }));
    background.stop().catch(console.warn);
  }

  function run() {
    position.allowInBackground();
    return together(
      follow(store, selectVisibleLanguage, language => {
        if (language) {
          void store.dispatch(startService());
        }
      }),
      // Stop ends this drive only: the switch stays on for the next.
      background.onStopPressed(() => stop('serviceDismissed')),
      () => stop('serviceSwitchedOff'),
    );
  }

  return follow(store, selectIsWanted, isWanted =>
    isWanted ? run() : undefined,
  );
}
