import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  DEFAULT_PREFERENCES,
  preferencesSchema,
  type Preferences,
} from '../../../domain/preferences/preferences';
import type { KeyValueStorage } from '../../types/device.types';
import { persisted } from '../persistence/persisted';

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
});

export const { preferencesChanged } = preferencesSlice.actions;
export const selectPreferences = (state: { preferences: Preferences }) =>
  state.preferences;

export const preferencesReducer = (storage: KeyValueStorage) =>
  persisted(preferencesSlice, preferencesSchema, storage);
