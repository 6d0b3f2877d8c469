import { createSelector } from '@reduxjs/toolkit';
import type { Point } from '../../../domain/geo/sphere';
import { movedBy } from '../../../domain/outbox/clockChange';
import {
  hasDone,
  messageObstacle,
  reportObstacle,
  voteObstacle,
  type SpotterState,
  type VoteDraft,
} from '../../../domain/outbox/obstacles';
import {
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
import { selectCheck } from './checkSelectors';
import { selectIsMocked, selectMotion } from './driveSelectors';
import { selectClockOffsetMs, selectNow } from './timeSelectors';

export interface VoteRequest extends Pick<VoteDraft, 'check' | 'kind'> {
  /** Where and when the user tapped, if they have had to sign in since. */
  tap?: { position: Point; at: number };
}

export const selectUserId = (state: StoreState) =>
  selectAccount(state)?.id ?? null;

export const selectAction = ({ outbox }: StoreState, id: string) =>
  outbox.actions.find(action => action.id === id);

/** The signed-in user's and those that are nobody's, oldest first. */
export const selectOwnActions = createSelector(
  [(state: StoreState) => state.outbox.actions, selectUserId],
  (actions, id) => actions.filter(({ userId }) => userId === id || !userId),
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

/** Nothing has held it up so far. */
export const selectIsOnItsWay = (state: StoreState, action: PendingAction) =>
  state.phone.online && isWaiting(action) && action.attempts === 0;

/** The shown states, but for actions that are simply on their way. */
export const selectDelayedStates = (state: StoreState) =>
  selectOwnActions(state)
    .filter(action => !selectIsOnItsWay(state, action))
    .map(action => selectShownState(state, action));

export const selectActionsOnCheck = createSelector(
  [selectOwnActions, (_state, checkId: string) => checkId],
  (actions, checkId) =>
    actions.filter(
      action => 'subject' in action && action.payload.checkId === checkId,
    ),
);

/** Whether it has arrived or is still on its way. */
export function selectHasDone(
  state: StoreState,
  contribution: Contribution,
  checkId: string,
): boolean {
  const check = selectCheck(state, checkId);
  return !!check && hasDone(selectSpotterState(state), contribution, check);
}

export function selectMayWithdraw(state: StoreState, check: Check): boolean {
  const userId = selectUserId(state);
  return (
    userId !== null &&
    mayWithdraw(check, userId, selectNow(state)) &&
    !hasDone(selectSpotterState(state), 'withdrawal', check)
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

export const selectVotePosition = (state: StoreState, { tap }: VoteRequest) =>
  tap?.position ?? selectMotion(state);

// Each obstacle is a new object: in React, select these with `shallowEqual`.

export const selectReportObstacle = (state: StoreState) =>
  reportObstacle(selectSpotterState(state));

export const selectMessageObstacle = (state: StoreState, isAppeal: boolean) =>
  messageObstacle(selectSpotterState(state), isAppeal);

export const selectVoteObstacle = (state: StoreState, request: VoteRequest) =>
  voteObstacle(selectSpotterState(state), {
    ...request,
    position: selectVotePosition(state, request),
  });
