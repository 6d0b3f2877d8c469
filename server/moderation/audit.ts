import { randomUUID } from 'node:crypto';
import { OPERATOR_ID, type AuditEvent } from '../../domain/records/auditEvent';
import { auditEvents } from '../store/collections';
import type { Writes } from '../store/commit';

/** A moderator's profile will do. */
export interface Actor {
  id: string;
  displayName: string | null;
}

export const OPERATOR: Actor = { id: OPERATOR_ID, displayName: null };

/** Adds the audit event to the commit that holds the action itself. */
export function audit(
  writes: Writes,
  actor: Actor,
  event: Pick<AuditEvent, 'action' | 'targetId' | 'detail' | 'changes'>,
): void {
  const id = randomUUID();
  writes.create(auditEvents.doc(id), {
    ...event,
    id,
    actorId: actor.id,
    actorName: actor.displayName,
    at: Date.now(),
  });
}
