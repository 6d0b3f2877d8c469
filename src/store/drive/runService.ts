import type { Device, Unsubscribe } from '../../types/device.types';
import { driveChanged } from '../slices/driveSlice';
import type { AppStore, StoreState } from '../store.types';
import { follow, together } from '../subscriptions';
import { startService } from './driveActions';

const selectIsWanted = ({ preferences, phone }: StoreState) =>
  preferences.background && phone.access?.location === 'always';

/** The service's notification follows the language. */
const selectVisibleLanguage = ({ preferences, phone }: StoreState) =>
  phone.foreground ? preferences.language : null;

/** Starts the background service whenever the app comes into view, as only then it may. */
export function runService(
  store: AppStore,
  { background, position }: Device,
): Unsubscribe {
  function stop(service: 'off' | 'dismissed') {
    store.dispatch(driveChanged({ service }));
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
      background.onStopPressed(() => stop('dismissed')),
      () => stop('off'),
    );
  }

  return follow(store, selectIsWanted, isWanted =>
    isWanted ? run() : undefined,
  );
}
