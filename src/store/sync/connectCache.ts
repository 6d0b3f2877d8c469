import type { KeyValueStorage, Unsubscribe } from '../../types/device.types';
import { checksArrived } from '../slices/checksSlice';
import type { AppStore } from '../store.types';
import { follow } from '../subscriptions';
import { openCheckCache } from './checkCache';

/** Fills the store from the cache, then saves each answer from the server. */
export async function connectCache(
  store: AppStore,
  storage: KeyValueStorage,
): Promise<Unsubscribe> {
  const cache = openCheckCache(storage);
  const cached = await cache
    .load()
    .catch(error => console.warn('The cached checks are unreadable', error));
  if (cached) {
    store.dispatch(checksArrived(cached));
  }
  const loaded = store.getState().checks.position;
  let saving = Promise.resolve();
  return follow(
    store,
    state => state.checks.position,
    position => {
      if (position !== loaded) {
        saving = saving
          .then(() => cache.save(store.getState().checks))
          .catch(error => console.warn('The checks were not cached', error));
      }
    },
  );
}
