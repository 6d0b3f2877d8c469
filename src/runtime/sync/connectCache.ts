import { Mutex } from 'async-mutex';
import { listen } from '../../store/listen';
import { openCheckCache } from '../../store/persistence/checkCache';
import { cacheLoaded, deltaReceived } from '../../store/slices/checksSlice';
import type { AppStore } from '../../store/store.types';
import type { KeyValueStorage, Unsubscribe } from '../../types/device.types';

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
    store.dispatch(cacheLoaded(cached));
  }
  const saves = new Mutex();
  return listen(store, deltaReceived, () =>
    saves
      .runExclusive(() => cache.save(store.getState().checks))
      .catch(error => console.warn('The checks were not cached', error)),
  );
}
