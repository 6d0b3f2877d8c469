import { createSelector } from '@reduxjs/toolkit';
import type { Check } from '../../../domain/records/check';
import type { StoreState } from '../store.types';
import { selectLiveMobile } from './selectors';

export const withoutWordsOf = (mobile: readonly Check[], hiddenIds: string[]) =>
  mobile.map(check =>
    check.reporterId && hiddenIds.includes(check.reporterId)
      ? { ...check, direction: '' }
      : check,
  );

/** Live mobile checks, without the words of reporters that the user has hidden. */
export const selectShownMobile = createSelector(
  [
    selectLiveMobile,
    (state: StoreState) => state.preferences.hiddenReporterIds,
  ],
  withoutWordsOf,
);
