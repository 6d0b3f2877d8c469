import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type {
  DriveEvent,
  DriveView,
  SectionResult,
  Warning,
} from '../../../domain/drive/drive.types';
import { initialDriveState } from '../../../domain/drive/stepDrive';
import type { Fix } from '../../../domain/geo/fix';
import type { Check } from '../../../domain/records/check';
import type { ClockReading } from '../../../domain/time/clock';
import {
  initialDriveStatus,
  transition,
  type DriveStatus,
  type DriveTransition,
} from '../../../domain/tracking/driveMachine';
import { viewAfter } from '../../../domain/tracking/viewAfter';
import { appShown } from './phoneSlice';

interface DriveSliceState {
  status: DriveStatus;
  view: DriveView;
  isMocked: boolean;
  sectionResult: SectionResult | null;
  /** The check that "Still there?" asks about. */
  passedCheck: Check | null;
  isDashboardShown: boolean;
  /** The warning that was closed over another screen. */
  closedOverlay: Warning | null;
}

/** A fix, and what `stepDrive` made of it. */
interface SteppedFix {
  fix: Fix;
  at: ClockReading;
  /** Null when the fix is not trusted. */
  view: DriveView | null;
  events: DriveEvent[];
}

const initialState: DriveSliceState = {
  status: initialDriveStatus,
  view: initialDriveState.view,
  isMocked: false,
  sectionResult: null,
  passedCheck: null,
  isDashboardShown: false,
  closedOverlay: null,
};

function applyTransition(state: DriveSliceState, event: DriveTransition) {
  const status = transition(state.status, event);
  state.view = viewAfter(state.view, event, state.status, status);
  state.status = status;
}

export const driveSlice = createSlice({
  name: 'drive',
  initialState,
  reducers: {
    fixReceived(
      state,
      { payload: { fix, at, view } }: PayloadAction<SteppedFix>,
    ) {
      if (view) {
        state.view = view;
        state.isMocked = fix.mocked;
      }
      if (view?.warnings.length === 0) {
        state.closedOverlay = null;
      }
      const motion = view?.motion ?? null;
      applyTransition(state, { type: 'fixReceived', fix, at, motion });
    },
    driveTransitioned(state, { payload }: PayloadAction<DriveTransition>) {
      applyTransition(state, payload);
    },
    sectionResultShown(state, { payload }: PayloadAction<SectionResult>) {
      state.sectionResult = payload;
    },
    sectionResultClosed(state) {
      state.sectionResult = null;
    },
    stillThereAsked(state, { payload }: PayloadAction<Check>) {
      state.passedCheck = payload;
    },
    stillThereClosed(state) {
      state.passedCheck = null;
    },
    overlayClosed(state, { payload }: PayloadAction<Warning>) {
      state.closedOverlay = payload;
    },
    dashboardFocusChanged(state, { payload }: PayloadAction<boolean>) {
      state.isDashboardShown = payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(appShown, (state, { payload: at }) => {
      applyTransition(state, { type: 'appShown', at });
    }),
});

export const {
  fixReceived,
  driveTransitioned,
  sectionResultShown,
  sectionResultClosed,
  stillThereAsked,
  stillThereClosed,
  overlayClosed,
  dashboardFocusChanged,
} = driveSlice.actions;

/** The user wants to hear what a warning sounds like. */
export const sampleRequested = createAction('drive/sampleRequested');

export const serviceRestartRequested = createAction(
  'drive/serviceRestartRequested',
);

/** A call kept these words from being spoken. */
export const remarkUnspoken = createAction<string>('drive/remarkUnspoken');
