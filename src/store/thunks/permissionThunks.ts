import { shallowEqual } from 'react-redux';
import type {
  GrantedPermissions,
  PermissionsService,
} from '../../types/device.types';
import { permissionsChanged, selectMayLocate } from '../slices/phoneSlice';
import type { Thunk } from '../store.types';

export const askPermission =
  (
    ...request: Parameters<PermissionsService['ask']>
  ): Thunk<Promise<GrantedPermissions>> =>
  async (dispatch, _getState, { device }) => {
    const permissions = await device.permissions.ask(...request);
    dispatch(permissionsChanged(permissions));
    return permissions;
  };

export const openSystemSettings =
  (): Thunk<Promise<void>> =>
  (_dispatch, _getState, { device }) =>
    device.permissions.openSystemSettings();

export const rereadPermissions =
  (): Thunk<Promise<void>> =>
  (dispatch, getState, { device }) =>
    device.permissions.read().then(permissions => {
      if (!shallowEqual(permissions, getState().phone.permissions)) {
        dispatch(permissionsChanged(permissions));
      }
    }, console.warn);

/** Asks for what warnings need with the app open; answers whether they may run. */
export const askForWarnings =
  (): Thunk<Promise<boolean>> => async (dispatch, getState) => {
    if (!selectMayLocate(getState())) {
      await dispatch(askPermission('whileUsing'));
    }
    if (selectMayLocate(getState())) {
      await dispatch(askPermission('notifications'));
    }
    return selectMayLocate(getState());
  };

/** The same for warnings in the background. "Always" must be asked for apart. */
export const askForBackground = (): Thunk<Promise<boolean>> => async dispatch =>
  (await dispatch(askForWarnings())) &&
  (await dispatch(askPermission('always'))).location === 'always';

/** A phone shows its prompt once; after that only the system settings help. */
export const allowNotifications =
  (): Thunk<Promise<void>> => async dispatch => {
    const { notifications } = await dispatch(askPermission('notifications'));
    if (!notifications) {
      await dispatch(openSystemSettings());
    }
  };
