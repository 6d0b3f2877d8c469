import { createSelector } from '@reduxjs/toolkit';
import type { StoreState } from '../store.types';
import { selectLiveMobile } from './selectors';

/** Live mobile checks, without the words of reporters that the user has hidden. */
export const selectShownMobile = createSelector(
  [
    selectLiveMobile,
    (state: StoreState) => state.preferences.hiddenReporterIds,
  ],
  (mobile, hiddenIds) =>
    mobile.map(check =>
      check.reporterId && hiddenIds.includes(check.reporterId)
        ? { ...check, direction: '' }
        : check,
    ),
);
