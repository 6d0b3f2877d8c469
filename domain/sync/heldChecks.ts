import { hasOpenStatus, isLive } from '../checks/liveness';
import type { Check } from '../records/check';
import { HOUR_MS } from '../time/durations';

/** Apart, so that a vote on a mobile check leaves the catalogue untouched. */
export interface HeldChecks {
  mobile: readonly Check[];
  cameras: readonly Check[];
  /** Kept a while, so that a slow answer cannot reopen one. */
  closed: readonly Check[];
}

const CLOSED_KEPT_MS = 3 * HOUR_MS;

function groupOf(check: Check): keyof HeldChecks {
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

function newsAmong(changes: readonly Check[], held: HeldChecks) {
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
  held: HeldChecks,
  changes: readonly Check[],
): HeldChecks {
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
  const merged = (group: keyof HeldChecks) => {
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
