import type { PendingAction } from '../../../domain/outbox/pendingAction';
import type { Acceptance } from '../../store/slices/outboxSlice';
import type { Backend } from '../../types/backend.types';

/** One attempt at an action. Its id makes a second attempt harmless. */
export async function deliver(
  backend: Backend,
  action: PendingAction,
  now: number,
): Promise<{ checkId: string; event: Acceptance }> {
  const envelope = {
    actionId: action.id,
    madeBy: action.userId,
    ageMs: Math.max(0, now - action.createdAt),
  };
  if (action.kind !== 'report') {
    await backend.call('vote', {
      ...action.payload,
      ...envelope,
      kind: action.kind,
    });
    return { checkId: action.payload.checkId, event: 'accepted' };
  }
  const { checkId, status, merged } = await backend.call('submitReport', {
    ...action.payload,
    ...envelope,
  });
  const asNew = status === 'pending' ? 'unconfirmed' : 'accepted';
  return { checkId, event: merged ? 'merged' : asNew };
}
