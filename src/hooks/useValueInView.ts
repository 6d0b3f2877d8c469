import { useIsFocused } from '@react-navigation/native';
import type { StoreState } from '../store/store.types';
import { useStoreValue } from './useStore';

const unchanged = () => true;

/** A value from the store that stands still while its screen cannot be seen. */
export function useValueInView<Value>(
  select: (state: StoreState) => Value,
  isSame: (shown: Value, next: Value) => boolean = Object.is,
): Value {
  const isFocused = useIsFocused();
  const isInView = useStoreValue(({ phone }) => isFocused && phone.foreground);
  return useStoreValue(select, isInView ? isSame : unchanged);
}
