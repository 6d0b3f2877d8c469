import type { Thunk } from '../store.types';

export const openShareSheet =
  (text: string): Thunk<Promise<void>> =>
  (_dispatch, _getState, { device }) =>
    device.share(text);
