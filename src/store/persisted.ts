import type { Reducer } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';
import type { z } from 'zod';
import type { KeyValueStorage } from '../types/device.types';

/** The version of everything that the app keeps on the phone. */
export const FORMAT_VERSION = 1;

/** Keeps the fields of a slice that `schema` names, under a key of their own. */
export function persisted<State>(
  slice: { name: string; reducer: Reducer<State> },
  schema: z.ZodObject,
  storage: KeyValueStorage,
) {
  return persistReducer(
    {
      key: slice.name,
      version: FORMAT_VERSION,
      storage,
      whitelist: Object.keys(schema.shape),
      // After a timeout, the defaults would be written over what is stored.
      timeout: 0,
      migrate: async stored =>
        stored && { ...schema.parse(stored), _persist: stored._persist },
    },
    slice.reducer,
  );
}
