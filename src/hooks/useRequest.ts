import { useCallback, useState } from 'react';
import type { Thunk } from '../store/store.types';
import { failureText } from '../utils/failureText';
import { useStoreDispatch } from './useStore';

/** Runs a thunk that the user waits for. `send` answers whether it succeeded. */
export function useRequest() {
  const dispatch = useStoreDispatch();
  const [state, setState] = useState({
    busy: false,
    error: null as string | null,
  });
  const send = useCallback(
    async (request: Thunk<Promise<unknown>>) => {
      setState({ busy: true, error: null });
      const error = await dispatch(request).then(() => null, failureText);
      setState({ busy: false, error });
      return error === null;
    },
    [dispatch],
  );
  return { ...state, send };
}
