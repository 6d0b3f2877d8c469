import { createSelector } from '@reduxjs/toolkit';
import { metresToCheck } from '../../../domain/checks/placement';
import type { Point } from '../../../domain/geo/sphere';
import { movedBy } from '../../../domain/outbox/clockChange';
import {
  reportObstacle,
  voteObstacle,
  type SpotterState,
  type VoteDraft,
} from '../../../domain/outbox/obstacles';
import {
  contributionOf,
  isUnsent,
  isWaiting,
  type Contribution,
  type PendingAction,
} from '../../../domain/outbox/pendingAction';
import type { Check } from '../../../domain/records/check';
import { mayWithdraw } from '../../../domain/votes/voteRefusal';
import {
  selectAccount,
  selectIsSessionKnown,
  selectProfile,
} from '../slices/sessionSlice';
import type { StoreState } from '../store.types';
import { selectIsMocked, selectMotion } from './driveSelectors';
import { selectClockOffsetMs, selectNow } from './timeSelectors';

export interface VoteRequest extends Pick<VoteDraft, 'check' | 'kind'> {
  /** Where the user first tapped, if they had to sign in since. */
  heldAt?: Point | null;
}

export const selectUserId = (state: StoreState) =>
  selectAccount(state)?.id ?? null;

export const selectAction = ({ outbox }: StoreState, id: string) =>
  outbox.actions.find(action => action.id === id);

/** The signed-in user's, oldest first. */
export const selectOwnActions = createSelector(
  [(state: StoreState) => state.outbox.actions, selectUserId],
  (actions, id) => actions.filter(({ userId }) => userId === id),
);

export const selectOwnReceipts = createSelector(
  [(state: StoreState) => state.outbox.receipts, selectUserId],
  (receipts, id) => receipts.filter(({ userId }) => userId === id),
);

export const selectUnsentCount = (state: StoreState) =>
  selectOwnActions(state).filter(isUnsent).length;

/** The one-tap report that can still be undone. */
export const selectHeldAction = (state: StoreState) =>
  selectOwnActions(state)
    .filter(action => action.kind === 'report')
    .find(action => action.state === 'held');

/** What the screens call an action: never "pending" unless it is on disk. */
export function selectShownState(
  { outbox }: StoreState,
  { id, state }: PendingAction,
) {
  if (state === 'failed' || state === 'refused') {
    return state;
  }
  return outbox.unsavedIds.includes(id) ? 'unsaved' : 'pending';
}

/** The shown states, but for actions that are simply on their way. */
export const selectDelayedStates = (state: StoreState) =>
  selectOwnActions(state)
    .filter(
      action =>
        !(state.phone.online && isWaiting(action) && action.attempts === 0),
    )
    .map(action => selectShownState(state, action));

export const selectActionsOnCheck = createSelector(
  [selectOwnActions, (_state, checkId: string) => checkId],
  (actions, checkId) =>
    actions.filter(
      action => action.kind !== 'report' && action.payload.checkId === checkId,
    ),
);

/** Whether it has arrived or is still on its way. */
export const selectHasDone = (
  state: StoreState,
  contribution: Contribution,
  id: string,
) =>
  selectOwnReceipts(state).some(
    ({ kind, checkId }) => kind === contribution && checkId === id,
  ) ||
  selectActionsOnCheck(state, id).some(
    action => isUnsent(action) && contributionOf(action) === contribution,
  );

export function selectMayWithdraw(state: StoreState, check: Check): boolean {
  const userId = selectUserId(state);
  return (
    userId !== null &&
    mayWithdraw(check, userId, selectNow(state)) &&
    !selectHasDone(state, 'withdrawal', check.id)
  );
}

const selectSpotterState = (state: StoreState): SpotterState => ({
  isSessionKnown: selectIsSessionKnown(state),
  userId: selectUserId(state),
  ban: selectProfile(state),
  isMocked: selectIsMocked(state),
  isRooted: state.outbox.isRooted,
  ...movedBy(selectClockOffsetMs(state), {
    actions: selectOwnActions(state),
    receipts: selectOwnReceipts(state),
  }),
  now: selectNow(state),
});

export function selectVotePosition(
  state: StoreState,
  { check, heldAt = null }: VoteRequest,
): Point | null {
  const current = selectMotion(state) ?? heldAt;
  const wasNearer =
    heldAt &&
    current &&
    metresToCheck(heldAt, check) < metresToCheck(current, check);
  return wasNearer ? heldAt : current;
}

// Each obstacle is a new object: in React, select these two with `shallowEqual`.

export const selectReportObstacle = (state: StoreState) =>
  reportObstacle(selectSpotterState(state));

export const selectVoteObstacle = (state: StoreState, request: VoteRequest) =>
  voteObstacle(selectSpotterState(state), {
    ...request,
    position: selectVotePosition(state, request),
  });
