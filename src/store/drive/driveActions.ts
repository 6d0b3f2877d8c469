import { shallowEqual } from 'react-redux';
import { i18n } from '../../content/i18n';
import { askAccess, openSystemSettings } from '../phoneActions';
import { driveChanged } from '../slices/driveSlice';
import { phoneChanged, selectMayLocate } from '../slices/phoneSlice';
import { preferencesChanged } from '../slices/preferencesSlice';
import type { Thunk } from '../store.types';
import { selectExpectsService } from './selectors';

export const playSample = () => driveChanged({ cue: { kind: 'sample' } });

export const rereadAccess =
  (): Thunk<Promise<void>> =>
  (dispatch, getState, { device }) =>
    device.access.read().then(access => {
      if (!shallowEqual(access, getState().phone.access)) {
        dispatch(phoneChanged({ access }));
      }
    }, console.warn);

/** Asks for what warnings need with the app open; answers whether they may run. */
export const askForWarnings =
  (): Thunk<Promise<boolean>> => async (dispatch, getState) => {
    if (!selectMayLocate(getState())) {
      await dispatch(askAccess('whileUsing'));
    }
    if (selectMayLocate(getState())) {
      await dispatch(askAccess('notifications'));
    }
    return selectMayLocate(getState());
  };

/** The same for warnings in the background. "Always" must be asked for apart. */
export const askForBackground = (): Thunk<Promise<boolean>> => async dispatch =>
  (await dispatch(askForWarnings())) &&
  (await dispatch(askAccess('always'))).location === 'always';

/** The wish outlasts a refusal, so that granting "always" later is enough. */
export const switchBackground =
  (on: boolean): Thunk<Promise<void>> =>
  async dispatch => {
    if (on) {
      await dispatch(askForBackground());
    }
    dispatch(preferencesChanged({ background: on }));
  };

/** A phone shows its prompt once; after that only the system settings help. */
export const allowNotifications =
  (): Thunk<Promise<void>> => async dispatch => {
    const { notifications } = await dispatch(askAccess('notifications'));
    if (!notifications) {
      await dispatch(openSystemSettings());
    }
  };

export const checkService =
  (): Thunk<Promise<void>> =>
  (dispatch, getState, { device }) =>
    device.background.isRunning().then(isRunning => {
      if (selectExpectsService(getState())) {
        dispatch(driveChanged({ service: isRunning ? 'running' : 'failed' }));
      }
    }, console.warn);

export const startService =
  (): Thunk<Promise<void>> =>
  async (dispatch, _getState, { device }) => {
    // Set first, so that locking the phone at once does not end the watch.
    dispatch(driveChanged({ service: 'running' }));
    await device.background
      .start(i18n.t('drive.service', { returnObjects: true }))
      .catch(error =>
        console.warn('The background service did not start', error),
      );
    await dispatch(checkService());
  };
