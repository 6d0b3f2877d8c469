import { withoutTextBy } from '../checks/words';
import type { JudgedCheck } from '../moderation/judgedCheck';
import type { Check } from '../records/check';
import { hangsOnVotes } from '../votes/withoutVote';

/** Takes an author's text off a check, with the flag that it raised. */
export function textRemoval(check: Check, authorId: string): Partial<Check> {
  const changes = withoutTextBy(check, [authorId]);
  return check.flagReason === 'addedText' && changes.additions?.length === 0
    ? { ...changes, flagReason: null }
    : changes;
}

/**
 * Takes a user's report back, also one that is voted gone and could return. A
 * check that others have seen is real, so that one stays, without the user's text.
 */
export function withoutReport(
  check: JudgedCheck,
  { userId, closeAs }: { userId: string; closeAs: 'withdrawn' | 'removed' },
  now: number,
): Partial<Check> {
  if (!hangsOnVotes(check, now)) {
    return {};
  }
  // Its Gone votes no longer count, so taking one back revives nothing.
  const goneRound = (check.goneRound ?? 0) + 1;
  return check.reporterId === userId && check.confirmCount === 0
    ? { status: closeAs, flagReason: null, goneRound }
    : textRemoval(check, userId);
}
