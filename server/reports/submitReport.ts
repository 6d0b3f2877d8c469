import { randomUUID } from 'node:crypto';
import { proposePole } from '../../domain/cameras/corrections';
import { timingOf, type Timing } from '../../domain/checks/lifetime';
import { sightingOf } from '../../domain/checks/words';
import { voteId } from '../../domain/records/vote';
import { decideReport } from '../../domain/reports/decideReport';
import { mergeCellsOf } from '../../domain/reports/mergeCells';
import type { Report } from '../../domain/reports/newMobileCheck';
import { mergeTarget } from '../../domain/reports/sameCheck';
import { HOUR_MS } from '../../domain/time/durations';
import { readAccount } from '../accounts/readAccount';
import { spotterCallable } from '../calls/callable';
import { requireMaker } from '../calls/callers';
import { applyVerdict } from '../checks/applyVerdict';
import { readReportsAround } from '../checks/checkQueries';
import { numberReport } from '../checks/numberReports';
import { checks, mergeLocks, reportsOf, votes } from '../store/collections';
import type { Writes } from '../store/commit';
import { commitOnce } from '../store/commitOnce';
import { correctionOf, newCorrection } from '../store/corrections';
import { existing } from '../store/documents';

/**
 * The locks are read first. Every new check nearby changes one, so a check that
 * the search misses makes this commit conflict, and the next attempt merges.
 */
async function readSurroundings(
  report: Report,
  userId: string,
  { tappedAt, now }: Timing,
) {
  const locks = await Promise.all(
    mergeCellsOf(report).map(cell => mergeLocks.doc(cell).get()),
  );
  const around = await readReportsAround(report, tappedAt);
  const nearby = around.map(({ check }) => check);
  const same = mergeTarget({ ...report, reporterId: userId }, nearby, now);
  const earlierConfirm =
    same && (await votes.doc(voteId(same.id, userId, 'confirm')).get());
  return {
    locks,
    nearby,
    target: around.find(({ check }) => check === same),
    earlierConfirm,
  };
}

async function planReport(
  writes: Writes,
  report: Report,
  userId: string,
  now: number,
) {
  const timing = timingOf(report.ageMs, now);
  const [reporter, { locks, nearby, target, earlierConfirm }] =
    await Promise.all([
      readAccount(userId, report.displayName),
      readSurroundings(report, userId, timing),
    ]);
  const decision = decideReport(report, {
    ...timing,
    nearby,
    reporter: existing(reporter),
    target: target?.check,
    earlierConfirm: earlierConfirm?.data(),
    newCheckId: randomUUID(),
  });
  const { check, merged } = decision;
  const vote = decision.merged && decision.vote;

  if (!decision.merged) {
    const lock = { checkId: check.id, deleteAt: now + HOUR_MS };
    locks.forEach(read => writes.put(read, lock));
    writes.createUnnoticed(checks.doc(check.id), check);
  } else if (target) {
    await applyVerdict(writes, target, decision.verdict, now);
  }
  if (vote && earlierConfirm) {
    writes.put(earlierConfirm, vote);
  }
  if (report.pole) {
    const sender = { userId, actionId: report.actionId };
    writes.create(
      correctionOf(sender),
      newCorrection(proposePole(check, report), sender, timing.tappedAt),
    );
  }
  writes.update(reporter, decision.reporterChanges);
  return {
    id: report.actionId,
    checkId: check.id,
    status: check.status,
    merged,
    reportedAt: timing.tappedAt,
    ...(merged && { sighting: sightingOf(check, report) }),
    ...(vote && !earlierConfirm?.exists && { voteId: vote.id }),
  };
}

export const submitReport = spotterCallable(
  'submitReport',
  async (report, caller) => {
    requireMaker(caller, report.madeBy);
    const { checkId, status, merged } = await commitOnce(
      reportsOf(caller.userId).doc(report.actionId),
      (writes, now) => planReport(writes, report, caller.userId, now),
    );
    if (!merged) {
      await numberReport(checkId);
    }
    return { checkId, status, merged };
  },
);
