import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RoadNetwork } from '../../../domain/roads/roads.types';

const initialState: { network: RoadNetwork | null } = { network: null };

export const roadsSlice = createSlice({
  name: 'roads',
  initialState,
  reducers: {
    roadsLoaded: (_state, { payload }: PayloadAction<RoadNetwork>) => ({
      network: payload,
    }),
  },
  selectors: {
    /** Null until the pack is loaded, and where none is published. */
    selectRoadNetwork: roads => roads.network,
  },
});

export const { roadsLoaded } = roadsSlice.actions;
export const { selectRoadNetwork } = roadsSlice.selectors;
