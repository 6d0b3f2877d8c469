import { isOnTheMove } from '../../../domain/tracking/driveMachine';
import { selectIsSessionKnown } from '../slices/sessionSlice';
import type { StoreState } from '../store.types';
import { selectPhase } from './driveSelectors';
import { selectUserId } from './outboxSelectors';

/** Only once the car stands. In a tunnel it has no speed, but still moves. */
export const selectAsksSignIn = (state: StoreState) =>
  state.keptReports.places.length > 0 &&
  selectIsSessionKnown(state) &&
  selectUserId(state) === null &&
  !(selectPhase(state) === 'driving' && isOnTheMove(state.drive.status));
