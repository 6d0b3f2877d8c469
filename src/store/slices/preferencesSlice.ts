import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  DEFAULT_PREFERENCES,
  preferencesSchema,
  type Preferences,
} from '../../../domain/preferences/preferences';
import type { KeyValueStorage } from '../../types/device.types';
import { persisted } from '../persistence/persisted';
import { accountChanged } from './sessionSlice';

const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: DEFAULT_PREFERENCES,
  reducers: {
    preferencesChanged(
      state,
      { payload }: PayloadAction<Partial<Preferences>>,
    ) {
      Object.assign(state, payload);
    },
  },
  extraReducers: builder =>
    // Where one user has driven is not for the next to see.
    builder.addCase(accountChanged, (state, { payload: user }) => {
      if (!user && state.recentRoads.length > 0) {
        state.recentRoads = [];
      }
    }),
});

export const { preferencesChanged } = preferencesSlice.actions;
export const selectPreferences = (state: { preferences: Preferences }) =>
  state.preferences;

export const preferencesReducer = (storage: KeyValueStorage) =>
  persisted(preferencesSlice, preferencesSchema, storage);
