import { isLive, statusAt } from '../checks/liveness';
import type { CallPayload } from '../contracts/callables';
import { RefusalError } from '../contracts/refusal';
import type { JudgedCheck, Verdict } from './judgedCheck';

const REVIEWED = { flagReason: null, isReviewed: true };

type Review = Pick<CallPayload<'reviewReport'>, 'decision' | 'seenFlag'>;

/** Besides the queue, any live report can be. */
function requireReviewable(
  check: JudgedCheck,
  { decision, seenFlag }: Review,
  now: number,
): void {
  if (
    decision === 'keep' &&
    check.flagReason === 'goneVotes' &&
    seenFlag !== 'goneVotes'
  ) {
    throw new RefusalError({ reason: 'votedGone' });
  }
  if (check.flagReason !== null) {
    return;
  }
  if ((seenFlag !== null && check.isReviewed) || check.type !== 'mobile') {
    throw new RefusalError({ reason: 'alreadyHandled' });
  }
  if (!isLive(check, now)) {
    throw new RefusalError({ reason: 'checkClosed' });
  }
}

/** What a moderator's Keep or Remove does. Only the first to decide is heard. */
export function decideReview(
  check: JudgedCheck,
  review: Review,
  now: number,
): Verdict {
  requireReviewable(check, review, now);
  if (review.decision === 'remove') {
    return { changes: { ...REVIEWED, status: 'removed' }, trustChange: 0 };
  }
  const status = statusAt({ ...check, status: 'active' }, now);
  return check.status === 'withdrawn'
    ? {
        changes: { ...REVIEWED, status, goneCount: 0, trustTaken: 0 },
        trustChange: check.trustTaken ?? 0,
      }
    : { changes: { ...REVIEWED, status }, trustChange: 0 };
}
