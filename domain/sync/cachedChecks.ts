import { hasOpenStatus, isLive } from '../checks/liveness';
import type { Check } from '../records/check';
import { HOUR_MS } from '../time/durations';
import type { SyncProgress } from './cursor';

/** Apart, so that a vote on a mobile check leaves the catalogue untouched. */
export interface CachedChecks {
  mobile: readonly Check[];
  cameras: readonly Check[];
  /** Kept a while, so that a slow answer cannot reopen one. */
  closed: readonly Check[];
}

export interface SyncedChecks extends CachedChecks {
  /** Null until the first sync, and when the cache was damaged. */
  syncProgress: SyncProgress | null;
  /** When the server last answered, by the phone's clock. */
  syncedAt: number | null;
  clockLeadMs: number;
}

const CLOSED_KEPT_MS = 3 * HOUR_MS;

function groupOf(check: Check): keyof CachedChecks {
  if (!hasOpenStatus(check)) {
    return 'closed';
  }
  return check.type === 'mobile' ? 'mobile' : 'cameras';
}

const supersedes = (change: Check, held: Check) =>
  change.updatedAt === held.updatedAt
    ? JSON.stringify(change) !== JSON.stringify(held)
    : change.updatedAt > held.updatedAt;

export const newestUpdateOf = (checks: readonly Check[]) =>
  checks.reduce((newest, check) => Math.max(newest, check.updatedAt), 0);

function newsAmong(changes: readonly Check[], held: CachedChecks) {
  const news = new Map(changes.map(change => [change.id, change]));
  for (const group of news.size > 0
    ? [held.mobile, held.cameras, held.closed]
    : []) {
    for (const check of group) {
      const change = news.get(check.id);
      if (change && !supersedes(change, check)) {
        news.delete(check.id);
      }
    }
  }
  return news;
}

/**
 * Merges by id, and closes what the changes' stamps show to have expired.
 * A group in which nothing changed keeps its identity.
 */
export function withChanges(
  held: CachedChecks,
  changes: readonly Check[],
): CachedChecks {
  const news = newsAmong(changes, held);
  if (news.size === 0) {
    return held;
  }
  const serverTime = newestUpdateOf(changes);
  for (const check of held.mobile) {
    if (!news.has(check.id) && !isLive(check, serverTime)) {
      news.set(check.id, { ...check, status: 'expired' });
    }
  }
  const merged = (group: keyof CachedChecks) => {
    const kept = held[group].filter(check => !news.has(check.id));
    const added = [...news.values()].filter(check => groupOf(check) === group);
    const isSame = kept.length === held[group].length && added.length === 0;
    return isSame ? held[group] : kept.concat(added);
  };
  const isRecent = ({ updatedAt, expiresAt }: Check) =>
    Math.max(updatedAt, expiresAt ?? 0) > serverTime - CLOSED_KEPT_MS;
  return {
    mobile: merged('mobile'),
    cameras: merged('cameras'),
    closed: merged('closed').filter(isRecent),
  };
}
