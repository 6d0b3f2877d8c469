import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStoreDispatch, useStoreValue } from '../../hooks/useStore';
import { watchCheck } from '../../store/thunks/syncThunks';

/** Keeps a check's counts current while its screen is in sight. Draws nothing. */
export function LiveCounts({ checkId }: { checkId: string }) {
  const dispatch = useStoreDispatch();
  const isInFront = useStoreValue(state => state.phone.foreground);
  useFocusEffect(
    useCallback(
      () => (isInFront ? dispatch(watchCheck(checkId)) : undefined),
      [dispatch, checkId, isInFront],
    ),
  );
  return null;
}
