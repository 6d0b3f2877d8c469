import { MINUTE_MS, SECOND_MS } from '../../../domain/time/durations';
import type { Unsubscribe } from '../../types/device.types';
import type { Loop } from '../store.types';
import { every, follow, together } from '../subscriptions';
import {
  asDelta,
  isRecentlySynced,
  refreshChecks,
  takeIn,
} from './refreshChecks';
import { startStopwatch } from './stopwatch';

const FOREGROUND_POLL_MS = MINUTE_MS;
const BACKGROUND_POLL_MS = 5 * MINUTE_MS;
/** After a failure, the wait is this share of the usual one. */
const RETRY_SHARE = 1 / 6;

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
    if (!isWanted || !checks.position) {
      stopListening?.();
      stopListening = undefined;
      return;
    }
    stopListening ??= backend.checks.observeAfter(
      checks.position.cursor,
      changes => store.dispatch(takeIn(asDelta(changes))),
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

  function pollOnReturn(isBack: boolean) {
    if (isBack) {
      silenceMs = () => Infinity;
    }
  }

  function keepCurrent() {
    listenIfWanted();
    pollIfDue();
  }

  const stop = together(
    follow(store, state => state.checks.position, restartSilence),
    follow(store, state => state.phone.online, pollOnReturn),
    follow(store, state => state.phone.foreground, pollOnReturn),
    // Timers can stall with the screen off, but each fix changes the store.
    store.subscribe(keepCurrent),
    every(SECOND_MS, keepCurrent),
    () => stopListening?.(),
  );
  keepCurrent();
  return stop;
};
