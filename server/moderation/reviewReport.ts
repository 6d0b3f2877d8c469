import { checkLabel } from '../../domain/moderation/checkLabel';
import { decideReview } from '../../domain/moderation/decideReview';
import { moderatorCallable } from '../calls/callable';
import { applyVerdict } from '../checks/applyVerdict';
import { readCheck } from '../checks/storedCheck';
import { commit } from '../store/commit';
import { withdrawCorrections } from '../store/corrections';
import { audit } from './audit';

export const reviewReport = moderatorCallable(
  'reviewReport',
  ({ checkId, ...review }, moderator) =>
    commit(async (writes, now) => {
      const stored = await readCheck(checkId);
      const verdict = decideReview(stored.check, review, now);
      const check = await applyVerdict(writes, stored, verdict, now);
      if (check.status === 'removed') {
        await withdrawCorrections(writes, check);
      }
      audit(writes, moderator, {
        action: `${review.decision}Report`,
        targetId: checkId,
        detail: checkLabel(check),
      });
      return { status: check.status };
    }),
);
