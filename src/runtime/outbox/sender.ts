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
} from '../../store/selectors/outboxSelectors';
import {
  accountErased,
  actionAccepted,
  actionRefused,
  attemptFailed,
  outcomeReached,
  type Outcome,
} from '../../store/slices/outboxSlice';
import type { AppStore } from '../../store/store.types';
import { readClock } from '../../store/thunks/queueClock';
import type { Backend } from '../../types/backend.types';
import type { Unsubscribe } from '../../types/device.types';
import { deliver } from './deliver';
import { refreshAfterWrite } from './refreshAfterWrite';

/** A call fails a moment before the phone says that it is offline. */
const OFFLINE_NOTICE_MS = SECOND_MS;

/** When a token cannot be renewed, the call goes out as nobody's: that is a fault. */
const finalRefusalIn = (error: unknown) =>
  error instanceof RefusalError && error.refusal.reason !== 'signInRequired'
    ? error.refusal
    : null;

/**
 * Sends one action at a time, for as long as one user stays online. Once it is
 * stopped, a late answer still counts but a fault costs no attempt.
 */
export function createSender(store: AppStore, backend: Backend) {
  const { dispatch } = store;
  let isBusy = false;
  let isStopped = false;
  let cancelSync: Unsubscribe | undefined;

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
    const beforeWrite = store.getState();
    try {
      const { checkId, event } = await deliver(
        backend,
        action,
        dispatch(readClock()),
      );
      const now = dispatch(readClock());
      settle(actionAccepted({ id: action.id, checkId, now }), { event });
      cancelSync?.();
      cancelSync = isStopped
        ? undefined
        : refreshAfterWrite(store, checkId, beforeWrite);
    } catch (error) {
      await handleFailure(action, error);
    }
  }

  function sendWhatIsDue() {
    const oldest = selectOwnActions(store.getState()).find(isWaiting);
    if (
      isBusy ||
      isStopped ||
      oldest?.state !== 'queued' ||
      oldest.dueAt > Date.now()
    ) {
      return;
    }
    isBusy = true;
    void attempt(oldest).finally(() => {
      isBusy = false;
      sendWhatIsDue();
    });
  }

  function stop() {
    isStopped = true;
    cancelSync?.();
  }

  return { sendWhatIsDue, stop };
}
