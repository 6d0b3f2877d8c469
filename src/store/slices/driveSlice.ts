import {
  createAction,
  createSlice,
  isAnyOf,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type {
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
import type { TripStep } from '../../../domain/tracking/trip';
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
  /** Those that the driver has closed, for as long as they last. */
  closedWarnings: Warning[];
}

/** What the drive made of a fix, or of a second without one. */
interface Step extends Omit<TripStep, 'trip'> {
  at: ClockReading;
}

const initialState: DriveSliceState = {
  status: initialDriveStatus,
  view: initialDriveState.view,
  isMocked: false,
  sectionResult: null,
  passedCheck: null,
  isDashboardShown: false,
  closedWarnings: [],
};

function applyTransition(state: DriveSliceState, event: DriveTransition) {
  const status = transition(state.status, event);
  state.view = viewAfter(state.view, event, state.status, status);
  if (status.driveNumber !== state.status.driveNumber) {
    state.sectionResult = null;
    state.passedCheck = null;
  }
  state.status = status;
}

export const driveSlice = createSlice({
  name: 'drive',
  initialState,
  reducers: {
    fixReceived(
      state,
      { payload }: PayloadAction<Step & { fix: Fix; isAbroad: boolean }>,
    ) {
      const { fix, at, view, isAbroad } = payload;
      if (view) {
        state.view = view;
        state.isMocked = fix.mocked;
      }
      if (view?.warnings.length === 0) {
        state.closedWarnings = initialState.closedWarnings;
      }
      const motion = view?.motion ?? null;
      applyTransition(state, {
        type: 'fixReceived',
        fix,
        at,
        motion,
        isAbroad,
      });
    },
    secondPassed(state, { payload: { at, view } }: PayloadAction<Step>) {
      applyTransition(state, { type: 'secondPassed', at });
      if (view) {
        // Reports and votes go by the position, so that is never an estimate.
        state.view = { ...view, motion: state.view.motion };
      }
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
    warningsClosed(state) {
      state.closedWarnings = state.view.warnings;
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
  secondPassed,
  driveTransitioned,
  sectionResultShown,
  sectionResultClosed,
  stillThereAsked,
  stillThereClosed,
  warningsClosed,
  dashboardFocusChanged,
} = driveSlice.actions;

/** Either action that carries the drive's events. */
export const driveStepped = { match: isAnyOf(fixReceived, secondPassed) };

/** The user wants to hear what a warning sounds like. */
export const sampleRequested = createAction('drive/sampleRequested');

export const serviceRestartRequested = createAction(
  'drive/serviceRestartRequested',
);

/** A call kept these words from being spoken. */
export const remarkUnspoken = createAction<string>('drive/remarkUnspoken');
