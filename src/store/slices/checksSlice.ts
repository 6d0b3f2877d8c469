import { createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';
import type { SyncPosition } from '../../../domain/sync/cursor';
import type { HeldChecks } from '../../../domain/sync/heldChecks';

export interface SyncedChecks extends HeldChecks {
  /** Null until the first sync, and when the cache was damaged. */
  position: SyncPosition | null;
  /** When the server last answered, by the phone's clock. */
  syncedAt: number | null;
  clockLeadMs: number;
}

interface ChecksState extends SyncedChecks {
  isRefreshing: boolean;
  hasFailed: boolean;
}

const initialState: ChecksState = {
  mobile: [],
  cameras: [],
  closed: [],
  position: null,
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
      const { mobile, cameras, closed, position, syncedAt, clockLeadMs } =
        payload;
      // Immer skips what is frozen; otherwise it would walk every check.
      Object.assign(state, {
        mobile: freeze(mobile),
        cameras: freeze(cameras),
        closed: freeze(closed),
        position,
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
