import type { Preferences } from '../../domain/preferences/preferences';
import {
  preferencesChanged,
  selectPreferences,
} from '../store/slices/preferencesSlice';
import { useStoreDispatch, useStoreValue } from './useStore';

export function usePreferences() {
  const dispatch = useStoreDispatch();
  const change = (changes: Partial<Preferences>) =>
    dispatch(preferencesChanged(changes));
  return [useStoreValue(selectPreferences), change] as const;
}
