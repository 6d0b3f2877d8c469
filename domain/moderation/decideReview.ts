import { isLive, statusAt } from '../checks/liveness';
import type { CallPayload } from '../contracts/callables';
import { RefusalError } from '../contracts/refusal';
import type { JudgedCheck, Verdict } from './judgedCheck';

const REVIEWED = { flagReason: null, isReviewed: true };

/** Besides the queue, a live report that nobody has reviewed can be. */
function requireReviewable(check: JudgedCheck, now: number): void {
  if (check.flagReason !== null) {
    return;
  }
  if (check.isReviewed || check.type !== 'mobile') {
    throw new RefusalError({ reason: 'alreadyHandled' });
  }
  if (!isLive(check, now)) {
    throw new RefusalError({ reason: 'checkClosed' });
  }
}

/** What a moderator's Keep or Remove does. Only the first to decide is heard. */
export function decideReview(
  check: JudgedCheck,
  decision: CallPayload<'reviewReport'>['decision'],
  now: number,
): Verdict {
  requireReviewable(check, now);
  if (decision === 'remove') {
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
