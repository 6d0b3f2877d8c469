import type { Check } from '../../../domain/records/check';
import { newestUpdateOf } from '../../../domain/sync/cachedChecks';
import { cursorAfter, type NewestStamp } from '../../../domain/sync/cursor';
import { isDigestDue } from '../../../domain/sync/digest';
import { caughtUp, deltaReceived } from '../../store/slices/checksSlice';
import type { AppStore } from '../../store/store.types';
import type { Adapters } from '../../types/adapters.types';
import type { Unsubscribe } from '../../types/device.types';
import { catchUp } from './catchUp';
import type { ServerClock } from './serverClock';

/** One listener on the delta, from catching up until it is closed or lost. */
export function openSyncSession(
  { dispatch, getState }: AppStore,
  { backend, device }: Adapters,
  clock: ServerClock,
  onLost: (error: unknown) => void,
) {
  let stopListening: Unsubscribe | undefined;
  let isClosed = false;
  let newest: NewestStamp = { stamp: 0, heardAtMs: -Infinity };

  const receive = (changes: Check[], cursor: number) =>
    dispatch(deltaReceived({ changes, cursor, syncedAt: Date.now() }));

  function hear(changes: Check[]) {
    const stamp = newestUpdateOf(changes);
    if (stamp > newest.stamp) {
      newest = { stamp, heardAtMs: device.uptimeMs() };
    }
    receive(changes, cursorAfter(newest, newest.heardAtMs));
  }

  function catchUpIfDue() {
    const { cursor, digestAt } = getState().checks;
    const isListening = stopListening !== undefined;
    return isDigestDue(digestAt, clock.now())
      ? catchUp(backend, clock, { cursor, isListening })
      : null;
  }

  /** The listener's first answer is the delta. Packs show only together with it. */
  async function start() {
    let fetched = await catchUpIfDue();
    if (isClosed) {
      return;
    }
    const { cursor } = getState().checks;
    newest.stamp = Math.max(cursor ?? 0, fetched?.cursor ?? 0);
    await new Promise<void>(resolve => {
      stopListening = backend.checks.observeAfter(
        newest.stamp,
        changes => {
          if (fetched) {
            dispatch(caughtUp(fetched));
            fetched = null;
          }
          resolve(hear(changes));
        },
        onLost,
      );
    });
  }

  /** Requests share the listener's stream, so any answer shows that it is current. */
  async function poll() {
    const cursor = cursorAfter(newest, device.uptimeMs());
    const fetched = await catchUpIfDue();
    const changes = fetched
      ? []
      : await backend.checks.changedAfter(newest.stamp);
    if (isClosed) {
      return;
    }
    if (fetched) {
      dispatch(caughtUp(fetched));
    }
    receive(changes, cursor);
  }

  return {
    refresh: () => (stopListening ? poll() : start()),
    close() {
      isClosed = true;
      stopListening?.();
    },
  };
}

export type SyncSession = ReturnType<typeof openSyncSession>;
