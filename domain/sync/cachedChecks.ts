import { hasOpenStatus } from '../checks/liveness';
import type { Check } from '../records/check';
import { HOUR_MS } from '../time/durations';
import { supersedes } from './checkChanges';

/** Apart, so that a change to a mobile check leaves the catalogue untouched. */
export interface CachedChecks {
  mobile: readonly Check[];
  cameras: readonly Check[];
  /** Kept a while, so that a slow answer or an older pack cannot reopen one. */
  closed: readonly Check[];
}

export interface SyncedChecks extends CachedChecks {
  /** Every change stamped up to here is held. Null without a whole cache. */
  cursor: number | null;
  /** The server time up to which every confirm's new expiry is held. */
  digestAt: number | null;
  /** When the server last answered the delta, by the phone's clock. */
  syncedAt: number | null;
  clockLeadMs: number;
}

export type OpenGroup = 'mobile' | 'cameras';

/** All open checks of a group, with every change stamped up to `cursor`. */
export interface Snapshot {
  group: OpenGroup;
  checks: readonly Check[];
  cursor: number;
}

const CLOSED_KEPT_MS = 3 * HOUR_MS;

function groupOf(check: Check): keyof CachedChecks {
  if (!hasOpenStatus(check)) {
    return 'closed';
  }
  return check.type === 'mobile' ? 'mobile' : 'cameras';
}

export const newestUpdateOf = (checks: readonly Check[]) =>
  checks.reduce((newest, check) => Math.max(newest, check.updatedAt), 0);

function newsAmong(changes: readonly Check[], cached: CachedChecks) {
  const news = new Map(
    [...changes]
      .sort((a, b) => a.updatedAt - b.updatedAt)
      .map(change => [change.id, change]),
  );
  for (const group of news.size > 0
    ? [cached.mobile, cached.cameras, cached.closed]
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

/** Merges by id. A group in which nothing changed keeps its identity. */
export function withChanges(
  cached: CachedChecks,
  changes: readonly Check[],
): CachedChecks {
  const news = newsAmong(changes, cached);
  if (news.size === 0) {
    return cached;
  }
  const merged = (group: keyof CachedChecks) => {
    const kept = cached[group].filter(check => !news.has(check.id));
    const added = [...news.values()].filter(check => groupOf(check) === group);
    const isSame = kept.length === cached[group].length && added.length === 0;
    return isSame ? cached[group] : kept.concat(added);
  };
  const keptSince = newestUpdateOf(changes) - CLOSED_KEPT_MS;
  return {
    mobile: merged('mobile'),
    cameras: merged('cameras'),
    closed: merged('closed').filter(({ updatedAt }) => updatedAt > keptSince),
  };
}

/** What the snapshot lacks has closed, unless it is newer than the snapshot. */
export function withSnapshot(
  cached: CachedChecks,
  { group, checks, cursor }: Snapshot,
): CachedChecks {
  const openIds = new Set(checks.map(check => check.id));
  const kept = cached[group].filter(
    ({ id, updatedAt }) => openIds.has(id) || updatedAt > cursor,
  );
  const isSame = kept.length === cached[group].length;
  return withChanges(isSame ? cached : { ...cached, [group]: kept }, checks);
}
