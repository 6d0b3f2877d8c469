import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { UNDO_MS } from '../../../domain/outbox/attempts';
import type { KeyValueStorage } from '../../types/device.types';
import { persisted } from '../persistence/persisted';

const keptPlaceSchema = z.object({
  lat: z.number(),
  lng: z.number(),
  courseDeg: z.number().nullable(),
  drivenRoad: z.string().nullish(),
  tappedAt: z.number(),
});

const storedSchema = z.object({ places: z.array(keptPlaceSchema).catch([]) });

type KeptPlace = z.output<typeof keptPlaceSchema>;

/** One-tap reports of a driver who has yet to sign in, oldest first. */
export const keptReportsSlice = createSlice({
  name: 'keptReports',
  initialState: storedSchema.parse({}),
  reducers: {
    reportKept({ places }, { payload }: PayloadAction<KeptPlace>) {
      if (
        !places.some(
          ({ tappedAt }) => Math.abs(payload.tappedAt - tappedAt) < UNDO_MS,
        )
      ) {
        places.push(payload);
      }
    },
    /** Those tapped up to this time. */
    keptReportsDropped(state, { payload }: PayloadAction<number>) {
      state.places = state.places.filter(({ tappedAt }) => tappedAt > payload);
    },
  },
});

export const { reportKept, keptReportsDropped } = keptReportsSlice.actions;

export const keptReportsReducer = (storage: KeyValueStorage) =>
  persisted(keptReportsSlice, storedSchema, storage);
