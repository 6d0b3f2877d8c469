import { TRUST_FOR_WITHDRAWN } from '../accounts/trust';
import { isLive, statusAt } from '../checks/liveness';
import { textOn } from '../checks/words';
import type { CallPayload } from '../contracts/callables';
import { RefusalError } from '../contracts/refusal';
import type { JudgedCheck, Verdict } from './judgedCheck';
import { restoration } from './restoration';

const REVIEWED = { flagReason: null, isReviewed: true };

type Review = Omit<CallPayload<'reviewReport'>, 'checkId'>;

/** Besides the queue, any live report can be. */
function requireReviewable(
  check: JudgedCheck,
  { decision, seenFlag, seenText = textOn(check) }: Review,
  now: number,
): void {
  if (
    decision === 'keep' &&
    check.flagReason === 'goneVotes' &&
    seenFlag !== 'goneVotes'
  ) {
    throw new RefusalError({ reason: 'votedGone' });
  }
  if (decision === 'keep' && seenText !== textOn(check)) {
    throw new RefusalError({ reason: 'textChanged' });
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
  const isVotedGone = check.status === 'withdrawn';
  if (review.decision === 'remove') {
    return {
      changes: { ...REVIEWED, status: 'removed' },
      // One that was voted gone has been paid for.
      ...(!isVotedGone && {
        trustChange: TRUST_FOR_WITHDRAWN,
        notedAs: 'trustTaken',
      }),
    };
  }
  const kept = {
    ...REVIEWED,
    needsConfirms: false,
    isDisowned: false,
    status: statusAt({ ...check, status: 'active' }, now),
  };
  const goneRound = (check.goneRound ?? 0) + 1;
  return isVotedGone
    ? restoration(check, { ...kept, goneCount: 0, goneRound })
    : { changes: kept };
}
