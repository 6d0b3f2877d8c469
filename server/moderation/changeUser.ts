import { changesBetween } from '../../domain/moderation/changesBetween';
import type { AuditEvent } from '../../domain/records/auditEvent';
import type { Profile } from '../../domain/records/profile';
import { users } from '../store/collections';
import { commit } from '../store/commit';
import { existing } from '../store/documents';
import { audit, type Actor } from './audit';

interface Order {
  userId: string;
  actor: Actor;
  action: AuditEvent['action'];
}

/** Changes someone's profile, and records who did. */
export const changeUser = (
  { userId, actor, action }: Order,
  changesFor: (user: Profile, now: number) => Partial<Profile>,
) =>
  commit(async (writes, now) => {
    const read = await users.doc(userId).get();
    const user = existing(read);
    const changes = changesFor(user, now);
    const { displayName, bannedUntil, banReason } = { ...user, ...changes };
    writes.update(read, changes);
    audit(writes, actor, {
      action,
      targetId: userId,
      detail: user.displayName,
      changes: changesBetween(user, { displayName, banReason, bannedUntil }),
    });
    return null;
  });
