import { driveTransitioned } from '../slices/driveSlice';
import { preferencesChanged } from '../slices/preferencesSlice';
import type { Thunk } from '../store.types';
import { askForBackground } from './permissionThunks';

/** The wish outlasts a refusal, so that granting "always" later is enough. */
export const switchBackground =
  (on: boolean): Thunk<Promise<void>> =>
  async dispatch => {
    if (on) {
      await dispatch(askForBackground());
    }
    dispatch(preferencesChanged({ background: on }));
  };

export const checkService =
  (): Thunk<Promise<void>> =>
  (dispatch, _getState, { device }) =>
    device.background.isRunning().then(isRunning => {
      dispatch(driveTransitioned({ type: 'serviceChecked', isRunning }));
    }, console.warn);
