import { RefusalError } from '../../../domain/contracts/refusal';
import {
  isWaiting,
  type PendingAction,
} from '../../../domain/outbox/pendingAction';
import { SECOND_MS } from '../../../domain/time/durations';
import type { Backend } from '../../types/backend.types';
import type { Unsubscribe } from '../../types/device.types';
import {
  accountErased,
  actionAccepted,
  actionRefused,
  attemptFailed,
} from '../slices/outboxSlice';
import type { AppStore } from '../store.types';
import { deliver } from './deliver';
import { readClock } from './queueClock';
import { selectOwnActions } from './selectors';
import { syncUnlessHeard } from './syncUnlessHeard';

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

  async function takeFailure({ id, userId }: PendingAction, error: unknown) {
    const refusal = finalRefusalIn(error);
    if (refusal) {
      dispatch(actionRefused({ id, refusal }));
      if (refusal.reason === 'accountDeleted') {
        dispatch(accountErased(userId));
      }
      return;
    }
    await new Promise<void>(resolve => setTimeout(resolve, OFFLINE_NOTICE_MS));
    if (!isStopped) {
      dispatch(attemptFailed({ id, now: dispatch(readClock()) }));
    }
  }

  async function attempt(action: PendingAction) {
    const beforeWrite = store.getState();
    try {
      const answer = await deliver(backend, action, dispatch(readClock()));
      dispatch(
        actionAccepted({
          ...answer,
          id: action.id,
          now: dispatch(readClock()),
        }),
      );
      cancelSync?.();
      cancelSync = isStopped
        ? undefined
        : syncUnlessHeard(store, answer.checkId, beforeWrite);
    } catch (error) {
      await takeFailure(action, error);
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
