import { isBanned } from '../../domain/records/profile';
import { NO_REPORTER } from '../../domain/reports/anonymity';
import {
  auditEvents,
  checks,
  suggestions,
  users,
  votes,
} from '../store/collections';
import { commit } from '../store/commit';
import { drain } from '../store/drain';
import { db } from '../store/firebase';
import { readKeptBan } from './keptBan';

const deleteProfile = (userId: string, email: string | undefined) =>
  commit(async (writes, now) => {
    const read = await users.doc(userId).get();
    const profile = read.data();
    if (!profile) {
      return;
    }
    if (email && isBanned(profile, now)) {
      const { bannedUntil, banReason } = profile;
      writes.put(await readKeptBan(email), { bannedUntil, banReason });
    }
    writes.delete(read);
  });

/** Removes what is left of a user whose sign-in is gone. Safe to repeat. */
export async function eraseAccount(
  userId: string,
  email: string | undefined,
): Promise<void> {
  // Every action that leaves a trace also changes the profile. So once that is
  // gone, none can land behind the sweep below.
  await deleteProfile(userId, email);
  await Promise.all([
    db.recursiveDelete(users.doc(userId)),
    drain(votes.where('userId', '==', userId), (writes, vote) =>
      writes.delete(vote),
    ),
    drain(checks.where('reporterId', '==', userId), (writes, check) =>
      writes.update(check, NO_REPORTER),
    ),
    drain(suggestions.where('userId', '==', userId), (writes, suggestion) =>
      writes.update(suggestion, { userId: null }),
    ),
    drain(auditEvents.where('targetId', '==', userId), (writes, event) =>
      writes.update(event, { targetId: '', detail: null }),
    ),
    drain(
      auditEvents.where('actorId', '==', userId).where('actorName', '>', ''),
      (writes, event) => writes.update(event, { actorName: null }),
    ),
  ]);
}
