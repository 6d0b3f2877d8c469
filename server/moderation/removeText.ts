import { textBy } from '../../domain/checks/words';
import { RefusalError } from '../../domain/contracts/refusal';
import { checkLabel } from '../../domain/moderation/checkLabel';
import { textRemoval } from '../../domain/reports/withoutReport';
import { moderatorCallable } from '../calls/callable';
import { readCheck, saveCheck } from '../checks/storedCheck';
import { commit } from '../store/commit';
import { audit } from './audit';

export const removeText = moderatorCallable(
  'removeText',
  ({ checkId, authorId }, moderator) =>
    commit(async writes => {
      const stored = await readCheck(checkId);
      const text = textBy(stored.check, authorId);
      if (!text) {
        throw new RefusalError({ reason: 'alreadyHandled' });
      }
      saveCheck(writes, stored, textRemoval(stored.check, authorId));
      // Filed under the author, so that the text is erased with their account.
      audit(writes, moderator, {
        action: 'removeText',
        targetId: authorId,
        detail: checkLabel(stored.check),
        changes: [{ field: 'text', from: text, to: null }],
      });
      return null;
    }),
);
