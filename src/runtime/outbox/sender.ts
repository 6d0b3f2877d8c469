import type { PayloadAction } from '@reduxjs/toolkit';
import { RefusalError } from '../../../domain/contracts/refusal';
import {
  contributionOf,
  isWaiting,
  type PendingAction,
} from '../../../domain/outbox/pendingAction';
import { SECOND_MS } from '../../../domain/time/durations';
import {
  selectAction,
  selectOwnActions,
  selectUserId,
} from '../../store/selectors/outboxSelectors';
import {
  accountErased,
  actionAccepted,
  actionRefused,
  attemptFailed,
  discardAnswered,
  outcomeReached,
  type Outcome,
} from '../../store/slices/outboxSlice';
import type { AppStore } from '../../store/store.types';
import { readClock } from '../../store/thunks/queueClock';
import type { Backend } from '../../types/backend.types';
import { deliver } from './deliver';

/** A call fails a moment before the phone says that it is offline. */
const OFFLINE_NOTICE_MS = SECOND_MS;
const DISCARD_RETRY_MS = 30 * SECOND_MS;

/** When a token cannot be renewed, the call goes out as nobody's: that is a fault. */
const finalRefusalIn = (error: unknown) =>
  error instanceof RefusalError && error.refusal.reason !== 'signInRequired'
    ? error.refusal
    : null;

/**
 * Sends one action at a time, while online and until the user changes. Once it
 * is stopped, a late answer still counts but a fault costs no attempt.
 */
export function createSender(store: AppStore, backend: Backend) {
  const { dispatch } = store;
  let isBusy = false;
  let isStopped = false;
  let discardRetry: ReturnType<typeof setTimeout> | undefined;

  /** Nobody is told of an action that was discarded meanwhile. */
  function settle(change: PayloadAction<{ id: string }>, outcome: Outcome) {
    const { id } = change.payload;
    const before = selectAction(store.getState(), id);
    dispatch(change);
    const after = selectAction(store.getState(), id);
    if (before && !(after && isWaiting(after))) {
      dispatch(
        outcomeReached({ contribution: contributionOf(before), ...outcome }),
      );
    }
  }

  async function handleFailure({ id, userId }: PendingAction, error: unknown) {
    const refusal = finalRefusalIn(error);
    if (refusal) {
      settle(actionRefused({ id, refusal }), { event: 'refused', refusal });
      if (refusal.reason === 'accountDeleted') {
        dispatch(accountErased(userId));
      }
      return;
    }
    await new Promise<void>(resolve => setTimeout(resolve, OFFLINE_NOTICE_MS));
    if (!isStopped) {
      settle(attemptFailed({ id, now: dispatch(readClock()) }), {
        event: 'failed',
      });
    }
  }

  async function attempt(action: PendingAction) {
    try {
      const { checkId, event } = await deliver(backend, action, {
        now: dispatch(readClock()),
        chosenName: store.getState().session.chosenName,
      });
      settle(actionAccepted({ id: action.id, checkId }), { event });
    } catch (error) {
      await handleFailure(action, error);
    }
  }

  /** Is never given up, as the user no longer sees it, and holds up nothing. */
  async function sendDiscard(id: string, madeBy: string | null) {
    const isAnswered = await backend
      .call('discardAction', { actionId: id, madeBy })
      .then(() => true, finalRefusalIn);
    if (isAnswered) {
      dispatch(discardAnswered({ id }));
    } else if (!isStopped) {
      discardRetry = setTimeout(() => {
        discardRetry = undefined;
        sendWhatIsDue();
      }, DISCARD_RETRY_MS);
    }
  }

  function nextCall() {
    const state = store.getState();
    const discarded = state.outbox.discarded.find(
      ({ userId }) => userId === selectUserId(state),
    );
    if (discarded && !discardRetry) {
      return () => sendDiscard(discarded.id, discarded.userId);
    }
    const oldest = selectOwnActions(state).find(isWaiting);
    return oldest?.state === 'queued' && oldest.dueAt <= Date.now()
      ? () => attempt(oldest)
      : null;
  }

  function sendWhatIsDue() {
    const call = !isBusy && !isStopped && nextCall();
    if (!call) {
      return;
    }
    isBusy = true;
    void call().finally(() => {
      isBusy = false;
      sendWhatIsDue();
    });
  }

  function stop() {
    isStopped = true;
    clearTimeout(discardRetry);
  }

  return { sendWhatIsDue, stop };
}
