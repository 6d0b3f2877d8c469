import type { UnknownAction } from '@reduxjs/toolkit';
import { MINUTE_MS, SECOND_MS } from '../../../domain/time/durations';
import { checksArrived } from '../../store/slices/checksSlice';
import { appShown, connectionChanged } from '../../store/slices/phoneSlice';
import {
  asDelta,
  isRecentlySynced,
  refreshChecks,
  storeFetched,
} from '../../store/thunks/syncThunks';
import type { Unsubscribe } from '../../types/device.types';
import { startStopwatch } from '../../utils/clock';
import { every, together } from '../../utils/disposables';
import type { Loop } from '../runtime.types';
import { afterEachAction } from '../subscriptions';

const FOREGROUND_POLL_MS = MINUTE_MS;
const BACKGROUND_POLL_MS = 5 * MINUTE_MS;
/** After a failure, the wait is this share of the usual one. */
const RETRY_SHARE = 1 / 6;

const isReturn = (action: UnknownAction) =>
  appShown.match(action) || (connectionChanged.match(action) && action.payload);

/** Listens in the foreground, and polls whenever the server has been silent. */
export const syncLoop: Loop = (store, { backend, device }) => {
  let silenceMs = () => Infinity;
  let stopListening: Unsubscribe | undefined;
  let isListenerLost = false;

  function listenIfWanted() {
    const { phone, checks } = store.getState();
    const isWanted =
      phone.online &&
      phone.foreground &&
      !isListenerLost &&
      isRecentlySynced(checks);
    if (!isWanted || !checks.syncProgress) {
      stopListening?.();
      stopListening = undefined;
      return;
    }
    stopListening ??= backend.checks.observeAfter(
      checks.syncProgress.cursor,
      changes => store.dispatch(storeFetched(asDelta(changes))),
      () => {
        isListenerLost = true;
      },
    );
  }

  function pollIfDue() {
    const { phone, checks } = store.getState();
    const usualMs = phone.foreground ? FOREGROUND_POLL_MS : BACKGROUND_POLL_MS;
    const waitMs = checks.hasFailed ? usualMs * RETRY_SHARE : usualMs;
    if (phone.online && !checks.isRefreshing && silenceMs() >= waitMs) {
      restartSilence();
      isListenerLost = false;
      void store.dispatch(refreshChecks());
    }
  }

  function restartSilence() {
    silenceMs = startStopwatch(device);
  }

  function keepCurrent() {
    listenIfWanted();
    pollIfDue();
  }

  function onAction(action: UnknownAction) {
    if (checksArrived.match(action)) {
      restartSilence();
    } else if (isReturn(action)) {
      silenceMs = () => Infinity;
    }
    keepCurrent();
  }

  const stop = together(
    // Timers can stall with the screen off, but each fix changes the store.
    afterEachAction(store, onAction),
    every(SECOND_MS, keepCurrent),
    () => stopListening?.(),
  );
  keepCurrent();
  return stop;
};
