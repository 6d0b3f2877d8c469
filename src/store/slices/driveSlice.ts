import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type {
  DriveEvent,
  DriveView,
  Warning,
} from '../../../domain/drive/drive.types';
import { initialDriveState } from '../../../domain/drive/stepDrive';
import type { Check } from '../../../domain/records/check';
import type { ServiceState } from '../../../domain/watch/health';
import { isDrivingSpeed, type Pace } from '../../../domain/watch/parking';
import type { Signal } from '../../../domain/watch/signal';
import { quickReportQueued } from './outboxSlice';

export type SectionResult = Extract<DriveEvent, { kind: 'sectionEnd' }>;

interface DriveSliceState {
  view: DriveView;
  isMocked: boolean;
  signal: Signal;
  pace: Pace;
  /** At the last fix, however long ago that was. */
  wasMoving: boolean;
  isLocationOff: boolean;
  service: ServiceState;
  sectionResult: SectionResult | null;
  /** The check that "Still there?" asks about. */
  passedCheck: Check | null;
  /** The latest sound asked for by a tap; a new object each time. */
  cue: { kind: 'sample' | 'reported' } | null;
  isDashboardShown: boolean;
  /** The warning that was closed over another screen. */
  closedOverlay: Warning | null;
}

const initialState: DriveSliceState = {
  view: initialDriveState.view,
  isMocked: false,
  signal: 'searching',
  pace: 'idle',
  wasMoving: false,
  isLocationOff: false,
  service: 'off',
  sectionResult: null,
  passedCheck: null,
  cue: null,
  isDashboardShown: false,
  closedOverlay: null,
};

const withoutSpeed = ({ motion }: DriveView) =>
  motion && { ...motion, speedKmh: null };

export const driveSlice = createSlice({
  name: 'drive',
  initialState,
  reducers: {
    fixBelieved(
      state,
      { payload }: PayloadAction<{ view: DriveView; isMocked: boolean }>,
    ) {
      const { view, isMocked } = payload;
      state.isMocked = isMocked;
      state.signal = 'live';
      state.wasMoving = isDrivingSpeed(view.motion?.speedKmh ?? null);
      if (state.wasMoving) {
        state.pace = 'driving';
      }
      state.view = state.pace === 'parked' ? { ...view, warnings: [] } : view;
      if (view.warnings.length === 0) {
        state.closedOverlay = null;
      }
    },
    signalChanged(state, { payload: signal }: PayloadAction<Signal>) {
      state.signal = signal;
      if (signal === 'stale') {
        state.view.motion = withoutSpeed(state.view);
      } else if (signal === 'searching') {
        state.view = initialState.view;
        state.wasMoving = false;
      } else if (signal !== 'live') {
        // A section goes on through a tunnel.
        state.view = { ...initialState.view, section: state.view.section };
      }
    },
    carParked(state) {
      state.pace = 'parked';
      state.view.warnings = [];
    },
    watchEnded(state) {
      state.pace = 'idle';
      state.isLocationOff = false;
      state.view = { ...initialState.view, motion: withoutSpeed(state.view) };
    },
    driveChanged(state, { payload }: PayloadAction<Partial<DriveSliceState>>) {
      Object.assign(state, payload);
    },
  },
  extraReducers: builder =>
    builder.addCase(quickReportQueued, state => {
      state.cue = { kind: 'reported' };
    }),
});

export const {
  fixBelieved,
  signalChanged,
  carParked,
  watchEnded,
  driveChanged,
} = driveSlice.actions;
