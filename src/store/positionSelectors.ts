import { selectMotion } from './drive/selectors';
import type { StoreState } from './store.types';

export const selectHasPosition = (state: StoreState) =>
  selectMotion(state) !== null;
