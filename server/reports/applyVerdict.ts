import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { JudgedCheck, Verdict } from '../../domain/moderation/judgedCheck';
import { settleVerdict } from '../../domain/moderation/settleVerdict';
import { users } from '../store/collections';
import type { Writes } from '../store/commit';
import { existing } from '../store/documents';

/** Changes a check and its reporter's trust; answers with the changed check. */
export async function applyVerdict(
  writes: Writes,
  read: DocumentSnapshot<JudgedCheck>,
  verdict: Verdict,
): Promise<JudgedCheck> {
  const check = existing(read);
  const reporter =
    verdict.trustChange !== 0 && check.reporterId !== null
      ? await users.doc(check.reporterId).get()
      : null;
  let { changes } = verdict;
  if (reporter?.exists) {
    const settled = settleVerdict(verdict, existing(reporter).trustScore);
    writes.update(reporter, { trustScore: settled.trustScore });
    changes = settled.changes;
  }
  writes.update(read, changes);
  return { ...check, ...changes };
}
