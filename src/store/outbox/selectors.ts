import { createSelector } from '@reduxjs/toolkit';
import {
  reportObstacle,
  voteObstacle,
  type Circumstances,
  type VoteWish,
} from '../../../domain/outbox/obstacles';
import { isUnsent } from '../../../domain/outbox/pendingAction';
import { selectIsMocked, selectMotion } from '../drive/selectors';
import { selectNow } from '../slices/phoneSlice';
import {
  selectAccount,
  selectIsSessionKnown,
  selectProfile,
} from '../slices/sessionSlice';
import type { StoreState } from '../store.types';

/** Without a `position`, the vote is cast from where the phone is now. */
export type VoteRequest = Pick<VoteWish, 'check' | 'kind'> & Partial<VoteWish>;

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

const selectCircumstances = (state: StoreState): Circumstances => ({
  isSessionKnown: selectIsSessionKnown(state),
  userId: selectUserId(state),
  ban: selectProfile(state),
  isMocked: selectIsMocked(state),
  isRooted: state.outbox.isRooted,
  actions: selectOwnActions(state),
  receipts: selectOwnReceipts(state),
  now: selectNow(state),
});

// Each obstacle is a new object: in React, select these two with `shallowEqual`.

export const selectReportObstacle = (state: StoreState) =>
  reportObstacle(selectCircumstances(state));

export const selectVoteObstacle = (state: StoreState, request: VoteRequest) =>
  voteObstacle(selectCircumstances(state), {
    ...request,
    position: request.position ?? selectMotion(state),
  });
