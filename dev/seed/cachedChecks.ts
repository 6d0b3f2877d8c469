import type { Check } from '../../domain/records/check';
import { withChanges } from '../../domain/sync/cachedChecks';
import { openCheckCache } from '../../src/store/persistence/checkCache';
import { createMemoryStorage } from '../hardware/memoryStorage';

export const holding = (checks: Check[]) =>
  withChanges({ mobile: [], cameras: [], closed: [] }, checks);

/** What a phone has on disk after it fetched `checks` at `syncedAt`. */
export async function cacheOf(checks: Check[], syncedAt: number) {
  const disk = new Map<string, string>();
  await openCheckCache(createMemoryStorage(disk)).save({
    ...holding(checks),
    cursor: syncedAt,
    digestAt: syncedAt,
    syncedAt,
    clockLeadMs: 0,
  });
  return disk;
}
