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

  /** Its first answer is the delta, so no poll goes with it. */
  const startListening = () =>
    new Promise<void>(resolve => {
      newest.stamp = getState().checks.cursor ?? 0;
      stopListening = backend.checks.observeAfter(
        newest.stamp,
        changes => resolve(hear(changes)),
        onLost,
      );
    });

  async function catchUpIfDue(): Promise<boolean> {
    const { cursor, digestAt } = getState().checks;
    const isDue = isDigestDue(digestAt, clock.now());
    if (isDue) {
      const isListening = stopListening !== undefined;
      dispatch(
        caughtUp(await catchUp(backend, clock, { cursor, isListening })),
      );
    }
    return isDue;
  }

  /** Requests share the listener's stream, so any answer shows that it is current. */
  async function poll() {
    const cursor = cursorAfter(newest, device.uptimeMs());
    const changes = (await catchUpIfDue())
      ? []
      : await backend.checks.changedAfter(newest.stamp);
    if (!isClosed) {
      receive(changes, cursor);
    }
  }

  async function start() {
    await catchUpIfDue();
    if (!isClosed) {
      await startListening();
    }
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
