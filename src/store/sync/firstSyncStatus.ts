import type { StoreState } from '../store.types';
import { selectSyncedAt, selectSyncStatus } from './selectors';

/** Until it is `done`, having no checks says nothing about the road. */
export function selectFirstSyncStatus(state: StoreState) {
  const status = selectSyncStatus(state);
  return status === 'current' || selectSyncedAt(state) !== null
    ? 'done'
    : status;
}
