import type { StoreState } from '../store.types';
import { selectPhase, selectShouldTrack } from './driveSelectors';

export const selectSyncedAt = (state: StoreState) => state.checks.syncedAt;

/** With `offline` and `unreachable`, `selectSyncedAt` tells if there is a cache. */
export function selectSyncStatus({ checks, phone }: StoreState) {
  if (!phone.online) {
    return 'offline';
  }
  if (checks.hasFailed) {
    return 'unreachable';
  }
  return checks.syncedAt === null ? 'loading' : 'current';
}

/** Until it is `done`, having no checks says nothing about the road. */
export function selectFirstSyncStatus(state: StoreState) {
  const status = selectSyncStatus(state);
  return status === 'current' || selectSyncedAt(state) !== null
    ? 'done'
    : status;
}

/** A phone that is out of sight and not on a drive rests: it reads nothing. */
export function selectSyncMode(state: StoreState) {
  const { phone } = state;
  const isWarning =
    selectShouldTrack(state) && selectPhase(state) === 'driving';
  if (!phone.foreground && !isWarning) {
    return 'resting';
  }
  return phone.online ? 'online' : 'offline';
}
