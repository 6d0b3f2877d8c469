import { isDigestDue } from '../../../domain/sync/digest';
import { OVERDUE_MS, refreshAfterMs } from '../../../domain/sync/refreshTimes';
import { SECOND_MS } from '../../../domain/time/durations';
import { listen } from '../../store/listen';
import { selectSyncMode } from '../../store/selectors/syncSelectors';
import {
  deltaReceived,
  refreshEnded,
  refreshRequested,
  refreshStarted,
} from '../../store/slices/checksSlice';
import { actionAccepted } from '../../store/slices/outboxSlice';
import { connectionChanged } from '../../store/slices/phoneSlice';
import { fetchCheck } from '../../store/thunks/syncThunks';
import { startStopwatch } from '../../utils/clock';
import { every, together } from '../../utils/disposables';
import type { Loop } from '../runtime.types';
import { afterEachAction, follow } from '../subscriptions';
import { createServerClock } from './serverClock';
import { openSyncSession, type SyncSession } from './syncSession';

/** Decides when the phone connects, asks, gives up and rests. */
export const syncLoop: Loop = (store, adapters) => {
  const { dispatch, getState } = store;
  const { backend, device } = adapters;
  const clock = createServerClock(store, adapters);
  let session: SyncSession | undefined;
  let isAsking = false;
  let silenceMs = () => Infinity;
  let unsettled = 0;
  let phoneSaysOnline = true;

  function closeSession() {
    session?.close();
    session = undefined;
    isAsking = false;
  }

  function fail(error: unknown) {
    console.warn('Checks could not be refreshed', error);
    closeSession();
    silenceMs = startStopwatch(device);
    dispatch(refreshEnded({ hasFailed: true }));
    if (!phoneSaysOnline) {
      backend.setOnline(false);
      dispatch(connectionChanged(false));
    }
  }

  function succeed() {
    isAsking = false;
    dispatch(refreshEnded({ hasFailed: false }));
    if (!getState().phone.online) {
      dispatch(connectionChanged(true));
    }
  }

  function connect(): SyncSession {
    // A new connection gets past one that has stalled, and past the SDK's backoff.
    if (getState().checks.hasFailed) {
      backend.setOnline(false);
    }
    backend.setOnline(true);
    return openSyncSession(store, adapters, clock, fail);
  }

  function refresh() {
    const asked = (session ??= connect());
    isAsking = true;
    silenceMs = startStopwatch(device);
    dispatch(refreshStarted());
    void clock.verify();
    asked.refresh().then(
      () => asked === session && succeed(),
      error => asked === session && fail(error),
    );
  }

  function refreshOnRequest() {
    const { phone, checks } = getState();
    if (phone.foreground && !checks.isRefreshing) {
      // A request that is overdue is given up.
      if (isAsking) {
        closeSession();
      }
      refresh();
    }
  }

  function changeMode(mode: ReturnType<typeof selectSyncMode>) {
    if (mode === 'online') {
      if (!session) {
        refresh();
      }
      return;
    }
    closeSession();
    backend.setOnline(false);
    silenceMs = startStopwatch(device);
    dispatch(refreshEnded({ hasFailed: getState().checks.hasFailed }));
  }

  function keepCurrent() {
    const { phone, checks } = getState();
    if (isAsking) {
      // The first sync has a whole catalogue to fetch, and nothing stale to show.
      const hasCache = checks.syncedAt !== null;
      if (checks.isRefreshing && hasCache && silenceMs() >= OVERDUE_MS) {
        dispatch(refreshEnded({ hasFailed: true }));
      }
    } else if (selectSyncMode(getState()) !== 'resting') {
      const dueAfterMs = refreshAfterMs({
        online: phone.online,
        foreground: phone.foreground,
        hasFailed: checks.hasFailed,
        isBehind:
          clock.hasJumped() || isDigestDue(checks.digestAt, clock.now()),
        unsettled,
      });
      if (silenceMs() >= dueAfterMs) {
        refresh();
      }
    }
  }

  return together(
    device.observeOnline(online => {
      phoneSaysOnline = online;
    }),
    listen(store, deltaReceived, ({ payload: { changes } }) => {
      silenceMs = startStopwatch(device);
      unsettled = changes.length;
    }),
    listen(store, refreshRequested, refreshOnRequest),
    // The delta does not bring one's own vote.
    listen(
      store,
      actionAccepted,
      ({ payload: { checkId } }) => checkId && dispatch(fetchCheck(checkId)),
    ),
    follow(store, selectSyncMode, changeMode),
    // Timers can stall with the screen off, but each fix is an action.
    afterEachAction(store, keepCurrent),
    every(SECOND_MS, keepCurrent),
    closeSession,
  );
};
