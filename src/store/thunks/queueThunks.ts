import { unattempted } from '../../../domain/outbox/attempts';
import {
  contributionOf,
  isUnsent,
  pendingActionSchema,
  type ActionContent,
} from '../../../domain/outbox/pendingAction';
import { selectAction, selectUserId } from '../selectors/outboxSelectors';
import {
  actionDiscarded,
  actionQueued,
  actionRetried,
  actionsSaved,
  outboxSlice,
  outcomeReached,
} from '../slices/outboxSlice';
import type { Thunk } from '../store.types';
import { readClock } from './queueClock';

/** What the disk refuses stays marked as unsaved, and is sent all the same. */
export const saveQueue =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, { disk }) => {
    const { unsavedIds, _persist } = getState().outbox;
    if (_persist.rehydrated) {
      await disk.save(outboxSlice.name).then(
        () => dispatch(actionsSaved(unsavedIds)),
        error => console.warn('The queue was not saved', error),
      );
    }
  };

/** Says nothing of an action that has been sent meanwhile, or can be undone. */
const answerTap =
  (id: string): Thunk =>
  (dispatch, getState) => {
    const action = selectAction(getState(), id);
    const isUnsaved = getState().outbox.unsavedIds.includes(id);
    if (action && (isUnsaved ? isUnsent(action) : action.state === 'queued')) {
      dispatch(
        outcomeReached({
          contribution: contributionOf(action),
          event: isUnsaved ? 'unsaved' : 'pending',
        }),
      );
    }
  };

export interface QueueTiming {
  /** When the user saw it, if they have filled in a form or signed in since. */
  tappedAt?: number;
  /** How long it can be undone. */
  holdMs?: number;
}

/** Answers with the action's id. Waits for the disk, never for the network. */
export const enqueue =
  (
    content: ActionContent,
    { tappedAt = Infinity, holdMs }: QueueTiming = {},
  ): Thunk<Promise<string>> =>
  async (dispatch, getState, { device }) => {
    const now = dispatch(readClock());
    const action = pendingActionSchema.parse({
      ...content,
      ...unattempted(now, holdMs),
      id: device.newId(),
      userId: selectUserId(getState()),
      createdAt: Math.min(tappedAt, now),
      draftingMs: Math.max(0, now - tappedAt),
      refusal: null,
    });
    dispatch(actionQueued(action));
    await dispatch(saveQueue());
    dispatch(answerTap(action.id));
    return action.id;
  };

export const retryAction =
  (id: string): Thunk =>
  dispatch => {
    dispatch(actionRetried({ id, now: dispatch(readClock()) }));
  };

export const discardAction =
  (id: string): Thunk<Promise<void>> =>
  dispatch => {
    dispatch(actionDiscarded({ id }));
    return dispatch(saveQueue());
  };
