import type { StoreState } from '../store.types';

/** Null without a recent position. */
export const selectMotion = (state: StoreState) => state.drive.view.motion;

export const selectIsMocked = (state: StoreState) => state.drive.isMocked;
