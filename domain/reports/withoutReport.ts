import { withoutTextBy } from '../checks/words';
import type { JudgedCheck } from '../moderation/judgedCheck';
import type { Check } from '../records/check';
import {
  closedForGood,
  hangsOnVotes,
  type Closing,
} from '../votes/withoutVote';

/** Takes an author's text off a check, with the flag that it raised. */
export function textRemoval(check: Check, authorId: string): Partial<Check> {
  const changes = withoutTextBy(check, [authorId]);
  return check.flagReason === 'addedText' && changes.additions?.length === 0
    ? { ...changes, flagReason: null }
    : changes;
}

/**
 * Takes a user's report back, also one that is voted gone and could return. A
 * check that others have seen stays, without the user's text, while they say so.
 */
export function withoutReport(
  check: JudgedCheck,
  { userId, closeAs }: { userId: string; closeAs: Closing },
  now: number,
): Partial<JudgedCheck> {
  if (!hangsOnVotes(check, now)) {
    return {};
  }
  if (check.reporterId !== userId) {
    return textRemoval(check, userId);
  }
  return check.confirmCount === 0
    ? closedForGood(check, closeAs)
    : { ...textRemoval(check, userId), isDisowned: true };
}
