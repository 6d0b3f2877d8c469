import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Access } from '../../types/device.types';

interface PhoneState {
  online: boolean;
  foreground: boolean;
  /** Null until the phone has answered. */
  access: Access | null;
  /** Ticks coarsely, for ages and expiry on screen. */
  now: number;
}

export const phoneSlice = createSlice({
  name: 'phone',
  initialState: (): PhoneState => ({
    online: true,
    foreground: true,
    access: null,
    now: Date.now(),
  }),
  reducers: {
    phoneChanged(state, { payload }: PayloadAction<Partial<PhoneState>>) {
      Object.assign(state, payload);
    },
  },
  selectors: {
    selectIsOnline: phone => phone.online,
    selectMayLocate: ({ access }) =>
      access?.location === 'always' || access?.location === 'whileUsing',
  },
});

export const { phoneChanged } = phoneSlice.actions;
export const { selectIsOnline, selectMayLocate } = phoneSlice.selectors;
