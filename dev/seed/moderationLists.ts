import { newAccount } from '../../domain/accounts/account';
import { OPERATOR_ID } from '../../domain/records/auditEvent';
import { DAY_MS } from '../../domain/time/durations';
import {
  auditEvents,
  suggestions,
  users,
} from '../../server/store/collections';
import { db } from '../../server/store/firebase';
import { madeUpChecks } from './madeUpChecks';
import { storeStamped } from './storeChecks';

/** Gives each list that moderators fetch `count` made-up entries. */
export async function storeModerationLists(count: number): Promise<void> {
  const flagged = madeUpChecks(count, { now: Date.now() - DAY_MS }).map(
    check => ({
      ...check,
      id: `flagged-${check.id}`,
      status: 'withdrawn' as const,
      flagReason: 'goneVotes' as const,
    }),
  );
  await storeStamped(flagged);

  const writer = db.bulkWriter({ throttling: false });
  for (const { id, number, reportedAt: at } of flagged) {
    void writer.set(
      users.doc(id),
      newAccount({ id, displayName: `Test spotter ${number}` }, at),
    );
    void writer.set(suggestions.doc(id), {
      id,
      userId: null,
      category: 'idea',
      text: 'A made-up idea',
      appVersion: '',
      createdAt: at,
      status: 'new',
    });
    void writer.set(auditEvents.doc(id), {
      id,
      actorId: OPERATOR_ID,
      actorName: null,
      action: 'keepReport',
      targetId: id,
      detail: null,
      at,
    });
  }
  await writer.close();
}
