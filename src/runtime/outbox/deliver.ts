import type { PendingAction } from '../../../domain/outbox/pendingAction';
import type { Acceptance } from '../../store/slices/outboxSlice';
import type { Backend } from '../../types/backend.types';

/** One attempt at an action. Its id makes a second attempt harmless. */
export async function deliver(
  backend: Backend,
  action: PendingAction,
  { now, chosenName }: { now: number; chosenName: string | null },
): Promise<{ checkId: string | null; event: Acceptance }> {
  const envelope = {
    actionId: action.id,
    madeBy: action.userId,
    ageMs: Math.max(0, now - action.createdAt),
  };
  switch (action.kind) {
    case 'report': {
      const { checkId, status, merged } = await backend.call('submitReport', {
        ...action.payload,
        ...envelope,
        draftingMs: action.draftingMs,
        displayName: chosenName,
      });
      const asNew = status === 'pending' ? 'unconfirmed' : 'accepted';
      return { checkId, event: merged ? 'merged' : asNew };
    }
    case 'confirm':
    case 'gone':
      await backend.call('vote', {
        ...action.payload,
        ...envelope,
        kind: action.kind,
      });
      return { checkId: action.payload.checkId, event: 'accepted' };
    case 'correction':
      await backend.call('submitCorrection', {
        ...action.payload,
        ...envelope,
      });
      return { checkId: null, event: 'accepted' };
    case 'suggestion':
      await backend.call('sendSuggestion', {
        ...action.payload,
        ...envelope,
        isAnonymous: action.userId === null,
      });
      return { checkId: null, event: 'accepted' };
  }
}
