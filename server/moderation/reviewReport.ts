import { checkLabel } from '../../domain/moderation/checkLabel';
import { decideReview } from '../../domain/moderation/decideReview';
import { moderatorCallable } from '../calls/callable';
import { applyVerdict } from '../reports/applyVerdict';
import { checks } from '../store/collections';
import { commit } from '../store/commit';
import { existing } from '../store/documents';
import { audit } from './audit';

export const reviewReport = moderatorCallable(
  'reviewReport',
  ({ checkId, ...review }, moderator) =>
    commit(async (writes, now) => {
      const read = await checks.doc(checkId).get();
      const verdict = decideReview(existing(read), review, now);
      const check = await applyVerdict(writes, read, verdict);
      audit(writes, moderator, {
        action: `${review.decision}Report`,
        targetId: checkId,
        detail: checkLabel(check),
      });
      return { status: check.status };
    }),
);
