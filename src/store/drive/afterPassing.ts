import type { DriveEvent } from '../../../domain/drive/drive.types';
import type { Check } from '../../../domain/records/check';
import type { VoteKind } from '../../../domain/records/vote';
import { SECOND_MS } from '../../../domain/time/durations';
import {
  invitesStillThere,
  QUESTION_STAYS_MS,
} from '../../../domain/watch/stillThere';
import type { Unsubscribe } from '../../types/device.types';
import { selectVoteObstacle } from '../outbox/selectors';
import { castVote } from '../outbox/spotterActions';
import { driveChanged } from '../slices/driveSlice';
import type { AppStore, StoreState, Thunk } from '../store.types';
import { every, follow, together } from '../subscriptions';

const RESULT_STAYS_MS = 15 * SECOND_MS;

/** Whoever has already answered, or made the report, is not asked. */
const mayVoteOn = (check: Check, state: StoreState) =>
  !selectVoteObstacle(state, { check, kind: 'confirm' }) &&
  !selectVoteObstacle(state, { check, kind: 'gone' });

/** Puts up a section's result or "Still there?", if the event calls for it. */
export const lookBackOn =
  (event: DriveEvent): Thunk =>
  (dispatch, getState) => {
    if (event.kind === 'sectionEnd') {
      dispatch(driveChanged({ sectionResult: event }));
    } else if (invitesStillThere(event) && mayVoteOn(event.check, getState())) {
      dispatch(driveChanged({ passedCheck: event.check }));
    }
  };

export const answerStillThere =
  (kind: VoteKind): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    const check = getState().drive.passedCheck;
    if (check) {
      dispatch(driveChanged({ passedCheck: null }));
      await dispatch(castVote({ check, kind }));
    }
  };

/** Both go away by themselves, so that the driver need not touch the phone. */
export function clearAfterPassing(store: AppStore): Unsubscribe {
  const clearAfter = (
    field: 'sectionResult' | 'passedCheck',
    staysMs: number,
  ) =>
    follow(
      store,
      state => state.drive[field],
      shown =>
        shown
          ? every(staysMs, () =>
              store.dispatch(driveChanged({ [field]: null })),
            )
          : undefined,
    );
  return together(
    clearAfter('sectionResult', RESULT_STAYS_MS),
    clearAfter('passedCheck', QUESTION_STAYS_MS),
  );
}
