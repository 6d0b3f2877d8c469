import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { isLive } from '../../../domain/checks/liveness';
import type { Check } from '../../../domain/records/check';
import type { StoreState } from '../store.types';

/** Fixed, section and local. Changes identity only when a camera changes. */
export const selectCameras = (state: StoreState) => state.checks.cameras;

const selectHeldMobile = (state: StoreState) => state.checks.mobile;

export const selectSyncedAt = (state: StoreState) => state.checks.syncedAt;

/** The coarse time on screen, less what the phone's clock runs ahead. */
export const selectNow = ({ phone, checks }: StoreState) =>
  phone.now - checks.clockLeadMs;

export const selectLiveMobile = createSelector(
  [selectHeldMobile, selectNow],
  (mobile, now) => mobile.filter(check => isLive(check, now)),
  // A tick of the clock in which nothing expired must not look like a change.
  {
    memoize: lruMemoize,
    memoizeOptions: { resultEqualityCheck: shallowEqual },
  },
);

/** Also finds a check that closed in the last few hours. */
export const selectCheck = createSelector(
  [
    selectHeldMobile,
    (state: StoreState) => state.checks.closed,
    selectCameras,
    (_state, id: string) => id,
  ],
  (mobile, closed, cameras, id) => {
    const hasId = (check: Check) => check.id === id;
    return mobile.find(hasId) ?? closed.find(hasId) ?? cameras.find(hasId);
  },
);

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
