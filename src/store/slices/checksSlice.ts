import { createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';
import type { SyncedChecks } from '../../../domain/sync/cachedChecks';

interface ChecksState extends SyncedChecks {
  isRefreshing: boolean;
  hasFailed: boolean;
}

const initialState: ChecksState = {
  mobile: [],
  cameras: [],
  closed: [],
  syncProgress: null,
  syncedAt: null,
  clockLeadMs: 0,
  isRefreshing: false,
  hasFailed: false,
};

export const checksSlice = createSlice({
  name: 'checks',
  initialState,
  reducers: {
    checksArrived(state, { payload }: PayloadAction<SyncedChecks>) {
      const { mobile, cameras, closed, syncProgress, syncedAt, clockLeadMs } =
        payload;
      // Immer skips what is frozen; otherwise it would walk every check.
      Object.assign(state, {
        mobile: freeze(mobile),
        cameras: freeze(cameras),
        closed: freeze(closed),
        syncProgress,
        syncedAt,
        clockLeadMs,
        hasFailed: false,
      });
    },
    refreshStarted(state) {
      state.isRefreshing = true;
    },
    refreshEnded(state, { payload }: PayloadAction<{ hasFailed: boolean }>) {
      state.isRefreshing = false;
      state.hasFailed = payload.hasFailed;
    },
  },
});

export const { checksArrived, refreshStarted, refreshEnded } =
  checksSlice.actions;
