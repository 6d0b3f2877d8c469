import { selectIsSessionKnown } from '../slices/sessionSlice';
import type { StoreState } from '../store.types';
import { selectIsAtSpeed } from './driveSelectors';
import { selectUserId } from './outboxSelectors';

/** Only once the car stands. */
export const selectAsksSignIn = (state: StoreState) =>
  state.keptReports.places.length > 0 &&
  selectIsSessionKnown(state) &&
  selectUserId(state) === null &&
  !selectIsAtSpeed(state);
