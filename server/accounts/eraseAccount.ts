import { leftBehind } from '../../domain/accounts/formerAccount';
import { NO_REPORTER } from '../../domain/checks/words';
import type { Check } from '../../domain/records/check';
import { textRemoval, withoutReport } from '../../domain/reports/withoutReport';
import { changeChecksNaming } from '../checks/changeChecks';
import { naming } from '../checks/checkQueries';
import { takeBackVotes } from '../checks/takeBackVotes';
import {
  auditEvents,
  closedChecks,
  suggestions,
  users,
  votes,
} from '../store/collections';
import { commit } from '../store/commit';
import { deleteCorrectionsBy } from '../store/corrections';
import { db } from '../store/firebase';
import { revise } from '../store/revise';
import { readFormerAccount } from './readFormerAccount';

const deleteProfile = (userId: string, email: string | undefined) =>
  commit(async (writes, now) => {
    const read = await users.doc(userId).get();
    const account = read.data();
    if (!account) {
      return;
    }
    writes.delete(read);
    const former = email ? await readFormerAccount(email) : null;
    const left = leftBehind(account, now);
    if (former && left) {
      writes.put(former, left);
    } else if (former?.exists) {
      writes.delete(former);
    }
  });

/** Nobody answers for a deleted account, so nothing may rest on its word alone. */
async function leaveChecks(userId: string) {
  const anonymous = (check: Check) => ({
    ...textRemoval(check, userId),
    ...(check.reporterId === userId && NO_REPORTER),
  });
  const closeAs = 'withdrawn';
  await takeBackVotes(userId, { closeAs });
  await changeChecksNaming(userId, (check, now) => ({
    ...withoutReport(check, { userId, closeAs }, now),
    ...anonymous(check),
  }));
  await revise(naming(userId, closedChecks), (writes, copy) =>
    writes.update(copy, {
      ...anonymous(copy.data()),
      contributorIds: (copy.data().contributorIds ?? []).filter(
        id => id !== userId,
      ),
    }),
  );
}

const leaveInbox = async (userId: string) => {
  await revise(suggestions.where('userId', '==', userId), (writes, sent) =>
    writes.update(sent, { userId: null }),
  );
  await revise(
    suggestions.where('subject.authorId', '==', userId),
    (writes, complaint) => {
      const { subject } = complaint.data();
      writes.update(complaint, {
        subject: subject && { ...subject, authorId: null, authorName: null },
      });
    },
  );
};

const leaveAuditTrail = async (userId: string) => {
  await revise(auditEvents.where('targetId', '==', userId), (writes, event) =>
    writes.update(event, { targetId: '', detail: null, changes: [] }),
  );
  await revise(
    auditEvents.where('actorId', '==', userId).where('actorName', '>', ''),
    (writes, event) => writes.update(event, { actorName: null }),
  );
};

/** Removes what is left of a user whose sign-in is gone. Safe to repeat. */
export async function eraseAccount(
  userId: string,
  email: string | undefined,
): Promise<void> {
  // Every action that leaves a trace also changes the profile. So once that is
  // gone, none can land behind the sweep below.
  await deleteProfile(userId, email);
  await leaveChecks(userId);
  await Promise.all([
    db.recursiveDelete(users.doc(userId)),
    revise(votes.where('userId', '==', userId), (writes, vote) =>
      writes.delete(vote),
    ),
    deleteCorrectionsBy(userId),
    leaveInbox(userId),
    leaveAuditTrail(userId),
  ]);
}
