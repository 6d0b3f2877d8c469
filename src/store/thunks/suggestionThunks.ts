import { isAppeal } from '../../../domain/moderation/complaints';
import type { Obstacle } from '../../../domain/outbox/obstacles';
import type { Message } from '../../../domain/outbox/pendingAction';
import { selectMessageObstacle } from '../selectors/outboxSelectors';
import { selectNow } from '../selectors/timeSelectors';
import { selectProfile } from '../slices/sessionSlice';
import type { Thunk } from '../store.types';
import { enqueue } from './queueThunks';

/** Answers with the queued action's id, or with what stood in the way. */
export const queueSuggestion =
  (payload: Message): Thunk<Promise<string | Obstacle>> =>
  async (dispatch, getState) => {
    const state = getState();
    const profile = selectProfile(state);
    const appeals =
      !!profile && isAppeal(payload.category, profile, selectNow(state));
    return (
      selectMessageObstacle(state, appeals) ??
      dispatch(enqueue({ kind: 'suggestion', payload, isAppeal: appeals }))
    );
  };
