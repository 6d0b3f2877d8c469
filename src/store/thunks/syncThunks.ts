import type { Unsubscribe } from '../../types/device.types';
import { listen } from '../listen';
import {
  checksFetched,
  refreshEnded,
  refreshRequested,
} from '../slices/checksSlice';
import type { Thunk } from '../store.types';

/** Resolves when the refresh has ended. A failure shows in the sync status. */
export const refreshChecks = (): Thunk<Promise<void>> => dispatch =>
  new Promise(resolve => {
    const stop = listen({ dispatch }, refreshEnded, () => {
      stop();
      resolve();
    });
    dispatch(refreshRequested());
  });

/** Brings every change to one check, also the votes that the delta leaves out. */
export const watchCheck =
  (checkId: string): Thunk<Unsubscribe> =>
  (dispatch, _getState, { backend }) =>
    backend.checks.observeOne(checkId, check =>
      dispatch(checksFetched([check])),
    );

/** The same, once. After a failure, the next digest brings it. */
export const fetchCheck =
  (checkId: string): Thunk<Promise<unknown>> =>
  (dispatch, _getState, { backend }) =>
    backend.checks.byIds([checkId]).then(
      checks => dispatch(checksFetched(checks)),
      () => {},
    );
