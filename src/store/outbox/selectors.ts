import { createSelector } from '@reduxjs/toolkit';
import { metresToCheck } from '../../../domain/checks/placement';
import type { Point } from '../../../domain/geo/sphere';
import { movedBy } from '../../../domain/outbox/clockChange';
import {
  reportObstacle,
  voteObstacle,
  type Circumstances,
  type VoteWish,
} from '../../../domain/outbox/obstacles';
import {
  deedOf,
  isUnsent,
  isWaiting,
  type Deed,
  type PendingAction,
} from '../../../domain/outbox/pendingAction';
import type { Check } from '../../../domain/records/check';
import { mayWithdraw } from '../../../domain/votes/voteRefusal';
import { selectIsMocked, selectMotion } from '../drive/selectors';
import { selectNow } from '../sync/selectors';
import {
  selectAccount,
  selectIsSessionKnown,
  selectProfile,
} from '../slices/sessionSlice';
import type { StoreState } from '../store.types';

export interface VoteRequest extends Pick<VoteWish, 'check' | 'kind'> {
  /** Where the user first tapped, if they had to sign in since. */
  heldAt?: Point | null;
}

export const selectUserId = (state: StoreState) =>
  selectAccount(state)?.id ?? null;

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
  selectOwnActions(state).find(action => action.state === 'held');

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
export const selectHoldUps = (state: StoreState) =>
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
export const selectHasDone = (state: StoreState, deed: Deed, id: string) =>
  selectOwnReceipts(state).some(
    ({ kind, checkId }) => kind === deed && checkId === id,
  ) ||
  selectActionsOnCheck(state, id).some(
    action => isUnsent(action) && deedOf(action) === deed,
  );

export function selectMayWithdraw(state: StoreState, check: Check): boolean {
  const userId = selectUserId(state);
  return (
    userId !== null &&
    mayWithdraw(check, userId, selectNow(state)) &&
    !selectHasDone(state, 'withdrawal', check.id)
  );
}

const selectCircumstances = (state: StoreState): Circumstances => ({
  isSessionKnown: selectIsSessionKnown(state),
  userId: selectUserId(state),
  ban: selectProfile(state),
  isMocked: selectIsMocked(state),
  isRooted: state.outbox.isRooted,
  ...movedBy(-state.checks.clockLeadMs, {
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
  reportObstacle(selectCircumstances(state));

export const selectVoteObstacle = (state: StoreState, request: VoteRequest) =>
  voteObstacle(selectCircumstances(state), {
    ...request,
    position: selectVotePosition(state, request),
  });
