import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ClockReading } from '../../../domain/time/clock';
import type { GrantedPermissions } from '../../types/device.types';

interface PhoneState {
  online: boolean;
  foreground: boolean;
  /** The screen in view has a use of its own for the position. */
  showsPosition: boolean;
  /** For the app's language. */
  hasVoice: boolean;
  /** Null until the phone has answered. */
  permissions: GrantedPermissions | null;
  /** Ticks coarsely, for ages and expiry on screen. */
  now: number;
}

export const phoneSlice = createSlice({
  name: 'phone',
  initialState: (): PhoneState => ({
    online: true,
    foreground: true,
    showsPosition: false,
    hasVoice: true,
    permissions: null,
    now: Date.now(),
  }),
  reducers: {
    connectionChanged(state, { payload }: PayloadAction<boolean>) {
      state.online = payload;
    },
    appShown(state, { payload }: PayloadAction<ClockReading>) {
      state.foreground = true;
      state.now = payload.clockMs;
    },
    appHidden(state, { payload }: PayloadAction<ClockReading>) {
      state.foreground = false;
      state.now = payload.clockMs;
    },
    permissionsChanged(state, { payload }: PayloadAction<GrantedPermissions>) {
      state.permissions = payload;
    },
    screenChanged(
      state,
      { payload }: PayloadAction<{ showsPosition: boolean }>,
    ) {
      state.showsPosition = payload.showsPosition;
    },
    voiceChecked(state, { payload }: PayloadAction<boolean>) {
      state.hasVoice = payload;
    },
    clockTicked(state, { payload }: PayloadAction<number>) {
      state.now = payload;
    },
  },
  selectors: {
    selectIsOnline: phone => phone.online,
    selectMayLocate: ({ permissions }) =>
      permissions?.location === 'always' ||
      permissions?.location === 'whileUsing',
  },
});

export const {
  connectionChanged,
  appShown,
  appHidden,
  permissionsChanged,
  screenChanged,
  voiceChecked,
  clockTicked,
} = phoneSlice.actions;
export const { selectIsOnline, selectMayLocate } = phoneSlice.selectors;
