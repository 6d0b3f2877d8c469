import { moderatorCallable } from '../calls/callable';
import { suggestions } from '../store/collections';
import { commit } from '../store/commit';
import { existing } from '../store/documents';
import { audit } from './audit';

export const markSuggestion = moderatorCallable(
  'markSuggestion',
  ({ suggestionId, status }, moderator) =>
    commit(async writes => {
      const read = await suggestions.doc(suggestionId).get();
      if (existing(read).status !== status) {
        writes.update(read, { status });
        audit(writes, moderator, {
          action: 'markSuggestion',
          targetId: suggestionId,
          detail: status,
        });
      }
      return null;
    }),
);
