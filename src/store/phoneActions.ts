import type { Access, AccessGate } from '../types/device.types';
import { phoneChanged } from './slices/phoneSlice';
import type { Thunk } from './store.types';

export const askAccess =
  (...request: Parameters<AccessGate['ask']>): Thunk<Promise<Access>> =>
  async (dispatch, _getState, { device }) => {
    const access = await device.access.ask(...request);
    dispatch(phoneChanged({ access }));
    return access;
  };

export const openSystemSettings =
  (): Thunk<Promise<void>> =>
  (_dispatch, _getState, { device }) =>
    device.access.openSystemSettings();
