import type { Check } from '../../../domain/records/check';
import {
  newestUpdateOf,
  withChanges,
  type CachedChecks,
  type SyncedChecks,
} from '../../../domain/sync/cachedChecks';
import { clockLeadAfter } from '../../../domain/sync/clockLead';
import {
  advance,
  syncProgressAt,
  serverTimeAtLeast,
  type Answer,
} from '../../../domain/sync/cursor';
import { MINUTE_MS } from '../../../domain/time/durations';
import type { CheckFeed } from '../../types/backend.types';
import { startStopwatch } from '../../utils/clock';
import {
  checksArrived,
  refreshEnded,
  refreshStarted,
} from '../slices/checksSlice';
import type { Thunk } from '../store.types';

/** Past this, more mobile checks have changed than are live. */
const LONG_ABSENCE_MS = 90 * MINUTE_MS;

const START = syncProgressAt(0);

interface Fetched {
  newest: number;
  changes: Check[];
  /** Groups that were read afresh. */
  replaces?: Partial<CachedChecks>;
}

export const isRecentlySynced = ({ syncProgress, syncedAt }: SyncedChecks) =>
  syncProgress !== null &&
  syncedAt !== null &&
  Math.abs(Date.now() - syncedAt) < LONG_ABSENCE_MS;

export const asDelta = (changes: Check[]): Fetched => ({
  changes,
  newest: newestUpdateOf(changes),
});

async function fetchCheapest(
  feed: CheckFeed,
  held: SyncedChecks,
): Promise<Fetched> {
  const { syncProgress } = held;
  if (syncProgress && isRecentlySynced(held)) {
    return asDelta(await feed.changedAfter(syncProgress.cursor));
  }
  // Asked first, so that what changes during the reads below comes as a delta.
  const newest = await feed.newestUpdate();
  const [mobile, cameras] = await Promise.all([
    feed.open('mobile'),
    syncProgress
      ? feed.changedAfter(syncProgress.cursor, 'cameras')
      : feed.open('cameras'),
  ]);
  return syncProgress
    ? { newest, changes: cameras, replaces: { mobile } }
    : { newest, changes: [], replaces: { mobile, cameras } };
}

function clockLeadWith(
  changes: Check[],
  { syncProgress, syncedAt, clockLeadMs }: SyncedChecks,
): number {
  const stamp = newestUpdateOf(changes);
  // The first answer after a start may repeat what the cache already holds.
  const isNews =
    syncProgress &&
    syncProgress.serverLeadMs !== null &&
    stamp > syncProgress.newest;
  return isNews && syncedAt !== null
    ? clockLeadAfter(clockLeadMs, {
        stamp,
        unheardAt: syncedAt,
        heardAt: Date.now(),
      })
    : clockLeadMs;
}

export const storeFetched =
  (
    { newest, changes, replaces }: Fetched,
    request: Pick<Answer, 'elapsedMs' | 'askedAtLeast'> = {
      elapsedMs: 0,
      askedAtLeast: 0,
    },
  ): Thunk =>
  (dispatch, getState, { device }) => {
    const held = getState().checks;
    dispatch(
      checksArrived({
        ...withChanges({ ...held, ...replaces }, changes),
        syncProgress: advance(held.syncProgress ?? START, {
          ...request,
          newest,
          uptimeMs: device.uptimeMs(),
        }),
        syncedAt: Date.now(),
        clockLeadMs: clockLeadWith(changes, held),
      }),
    );
  };

/** Does nothing while a refresh runs. A failure shows in the sync status. */
export const refreshChecks =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, { backend, device }) => {
    const held = getState().checks;
    if (held.isRefreshing) {
      return;
    }
    dispatch(refreshStarted());
    const elapsedMs = startStopwatch(device);
    const askedAtLeast = serverTimeAtLeast(
      held.syncProgress ?? START,
      device.uptimeMs(),
    );
    try {
      const fetched = await fetchCheapest(backend.checks, held);
      dispatch(storeFetched(fetched, { elapsedMs: elapsedMs(), askedAtLeast }));
      dispatch(refreshEnded({ hasFailed: false }));
    } catch (error) {
      console.warn('Checks could not be refreshed', error);
      dispatch(refreshEnded({ hasFailed: true }));
    }
  };
