import {
  createAction,
  createSlice,
  freeze,
  original,
  type Draft,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { Check } from '../../../domain/records/check';
import {
  withChanges,
  withSnapshot,
  type CachedChecks,
  type Snapshot,
  type SyncedChecks,
} from '../../../domain/sync/cachedChecks';

interface ChecksState extends SyncedChecks {
  isRefreshing: boolean;
  hasFailed: boolean;
}

export interface CatchUp {
  snapshots: Snapshot[];
  changes: Check[];
  cursor: number;
  digestAt: number;
}

interface Delta {
  changes: Check[];
  cursor: number;
  syncedAt: number;
}

const initialState: ChecksState = {
  mobile: [],
  cameras: [],
  closed: [],
  cursor: null,
  digestAt: null,
  syncedAt: null,
  clockLeadMs: 0,
  isRefreshing: false,
  hasFailed: false,
};

/** Immer would walk every check, unless they are read undrafted and stored frozen. */
function merge(
  state: Draft<ChecksState>,
  changes: readonly Check[],
  snapshots: Snapshot[] = [],
) {
  const cached: CachedChecks = original(state) ?? state;
  const merged = withChanges(snapshots.reduce(withSnapshot, cached), changes);
  Object.assign(state, frozenGroups(merged));
}

const frozenGroups = ({ mobile, cameras, closed }: CachedChecks) => ({
  mobile: freeze(mobile),
  cameras: freeze(cameras),
  closed: freeze(closed),
});

export const checksSlice = createSlice({
  name: 'checks',
  initialState,
  reducers: {
    cacheLoaded(state, { payload }: PayloadAction<SyncedChecks>) {
      Object.assign(state, payload, frozenGroups(payload));
    },
    caughtUp(state, { payload }: PayloadAction<CatchUp>) {
      merge(state, payload.changes, payload.snapshots);
      state.cursor = Math.max(state.cursor ?? 0, payload.cursor);
      state.digestAt = payload.digestAt;
    },
    deltaReceived(state, { payload }: PayloadAction<Delta>) {
      merge(state, payload.changes);
      state.cursor = Math.max(state.cursor ?? 0, payload.cursor);
      state.syncedAt = payload.syncedAt;
      state.hasFailed = false;
    },
    /** Single checks, which say nothing of how current the others are. */
    checksFetched(state, { payload }: PayloadAction<Check[]>) {
      merge(state, payload);
    },
    clockLeadMeasured(state, { payload }: PayloadAction<number>) {
      state.clockLeadMs = payload;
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

export const {
  cacheLoaded,
  caughtUp,
  deltaReceived,
  checksFetched,
  clockLeadMeasured,
  refreshStarted,
  refreshEnded,
} = checksSlice.actions;

export const refreshRequested = createAction('checks/refreshRequested');
