import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { chainsOf } from '../../../domain/checks/chains';
import { isLive } from '../../../domain/checks/liveness';
import { hidingTextBy } from '../../../domain/checks/words';
import { inProvinces } from '../../../domain/lists/filters';
import type { Check } from '../../../domain/records/check';
import type { StoreState } from '../store.types';
import { selectNow } from './timeSelectors';

/** Fixed, section and local. Changes identity only when a camera changes. */
export const selectCameras = (state: StoreState) => state.checks.cameras;

/** Each section's chain, by the section's id. */
export const selectChains = createSelector([selectCameras], cameras =>
  chainsOf(cameras.filter(({ type }) => type === 'section')),
);

const selectCachedMobile = (state: StoreState) => state.checks.mobile;

export const selectLiveMobile = createSelector(
  [selectCachedMobile, selectNow],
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
    selectCachedMobile,
    (state: StoreState) => state.checks.closed,
    selectCameras,
    (_state, id: string) => id,
  ],
  (mobile, closed, cameras, id) => {
    const hasId = (check: Check) => check.id === id;
    return mobile.find(hasId) ?? closed.find(hasId) ?? cameras.find(hasId);
  },
);

export const withoutHiddenText = (
  mobile: readonly Check[],
  hiddenIds: string[],
) => mobile.map(check => hidingTextBy(check, hiddenIds));

/** Live mobile checks, without the words of reporters that the user has hidden. */
export const selectShownMobile = createSelector(
  [
    selectLiveMobile,
    (state: StoreState) => state.preferences.hiddenReporterIds,
  ],
  withoutHiddenText,
);

/** Active mobile checks in the user's provinces. */
export const selectMobileCount = createSelector(
  [selectLiveMobile, (state: StoreState) => state.preferences.provinces],
  (mobile, provinces) =>
    inProvinces(mobile, provinces).filter(({ status }) => status === 'active')
      .length,
);
