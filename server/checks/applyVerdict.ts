import { isClosedReport } from '../../domain/checks/words';
import type { JudgedCheck, Verdict } from '../../domain/moderation/judgedCheck';
import { settleVerdict } from '../../domain/moderation/settleVerdict';
import { mergeTarget } from '../../domain/reports/sameCheck';
import { users } from '../store/collections';
import type { Writes } from '../store/commit';
import { existing } from '../store/documents';
import { readReportsAround } from './checkQueries';
import { saveCheck, type StoredCheck } from './storedCheck';

async function moveTrust(
  writes: Writes,
  { reporterId }: JudgedCheck,
  verdict: Verdict,
) {
  const reporter =
    verdict.trustChange && reporterId
      ? await users.doc(reporterId).get()
      : null;
  if (!reporter?.exists) {
    return verdict.changes;
  }
  const settled = settleVerdict(verdict, existing(reporter).trustScore);
  writes.update(reporter, { trustScore: settled.trustScore });
  return settled.changes;
}

async function isReportedAnew(check: JudgedCheck, now: number) {
  const nearby = (await readReportsAround(check, now))
    .map(stored => stored.check)
    .filter(({ id }) => id !== check.id);
  return mergeTarget(check, nearby, now) !== undefined;
}

/**
 * Changes a check and its reporter's trust; answers with the changed check. A
 * report is not brought back beside a newer one of the same spot.
 */
export async function applyVerdict(
  writes: Writes,
  stored: StoredCheck,
  verdict: Verdict,
  now: number,
): Promise<JudgedCheck> {
  const { check } = stored;
  const changes = await moveTrust(writes, check, verdict);
  const wouldDouble =
    isClosedReport(check) &&
    !isClosedReport({ ...check, ...changes }) &&
    (await isReportedAnew(check, now));
  return saveCheck(writes, stored, {
    ...changes,
    ...(wouldDouble && { status: check.status, flagReason: null }),
  });
}
