import { isLive } from '../checks/liveness';
import { withoutTextBy } from '../checks/words';
import type { Check } from '../records/check';

/** Takes an author's text off a check, with the flag that it raised. */
export function textRemoval(check: Check, authorId: string): Partial<Check> {
  const changes = withoutTextBy(check, [authorId]);
  return check.flagReason === 'addedText' && changes.additions?.length === 0
    ? { ...changes, flagReason: null }
    : changes;
}

/**
 * Takes a user's report back. A check that others have seen is real, so that
 * one keeps warning, without the user's text.
 */
export function withoutReport(
  check: Check,
  { userId, closeAs }: { userId: string; closeAs: 'withdrawn' | 'removed' },
  now: number,
): Partial<Check> {
  if (!isLive(check, now)) {
    return {};
  }
  return check.reporterId === userId && check.confirmCount === 0
    ? { status: closeAs, flagReason: null }
    : textRemoval(check, userId);
}
