import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RoadNetwork } from '../../../domain/roads/roads.types';

interface RoadsState {
  network: RoadNetwork | null;
  /** The phone's stored pack is still being read. */
  isLoading: boolean;
}

const initialState: RoadsState = { network: null, isLoading: false };

export const roadsSlice = createSlice({
  name: 'roads',
  initialState,
  reducers: {
    roadsLoadStarted: () => ({ network: null, isLoading: true }),
    roadsLoaded: (_state, { payload }: PayloadAction<RoadNetwork | null>) => ({
      network: payload,
      isLoading: false,
    }),
  },
  selectors: {
    /** Null until the pack is loaded, and where none is published. */
    selectRoadNetwork: roads => roads.network,
  },
});

export const { roadsLoadStarted, roadsLoaded } = roadsSlice.actions;
export const { selectRoadNetwork } = roadsSlice.selectors;
