import { randomUUID } from 'node:crypto';
import { timingOf } from '../../domain/checks/lifetime';
import { M_PER_DEG_LAT, metresPerDegLng } from '../../domain/geo/sphere';
import { voteId } from '../../domain/records/vote';
import { decideReport } from '../../domain/reports/decideReport';
import { MERGE_WITHIN_M, mergeTarget } from '../../domain/reports/merging';
import type { Report } from '../../domain/reports/newMobileCheck';
import { readAccount } from '../accounts/readAccount';
import { spotterCallable } from '../calls/callable';
import { requireMaker } from '../calls/callers';
import { checks, mobileCounter, reportsOf, votes } from '../store/collections';
import type { Writes } from '../store/commit';
import { commitOnce } from '../store/commitOnce';
import { existing } from '../store/documents';
import { applyVerdict } from './applyVerdict';

async function readMergeTarget(report: Report, now: number) {
  const latReach = MERGE_WITHIN_M / M_PER_DEG_LAT;
  const lngReach = MERGE_WITHIN_M / metresPerDegLng(report.lat);
  const { docs } = await checks
    .where('type', '==', 'mobile')
    .where('status', '==', 'active')
    .where('lat', '>=', report.lat - latReach)
    .where('lat', '<=', report.lat + latReach)
    .where('lng', '>=', report.lng - lngReach)
    .where('lng', '<=', report.lng + lngReach)
    .get();
  const target = mergeTarget(report, docs.map(existing), now);
  return docs.find(({ id }) => id === target?.id);
}

/**
 * The counter is read first. Every new check changes it, so one that the search
 * then misses makes this commit conflict, and the next attempt merges into it.
 */
async function readSurroundings(report: Report, userId: string, now: number) {
  const counter = await mobileCounter.get();
  const target = await readMergeTarget(report, now);
  const earlierConfirm =
    target && (await votes.doc(voteId(target.id, userId, 'confirm')).get());
  return { counter, target, hasConfirmedTarget: !!earlierConfirm?.exists };
}

async function planReport(
  writes: Writes,
  report: Report,
  userId: string,
  now: number,
) {
  const timing = timingOf(report.ageMs, now);
  const [reporter, { counter, target, hasConfirmedTarget }] = await Promise.all(
    [readAccount(userId), readSurroundings(report, userId, now)],
  );
  const decision = decideReport(report, {
    ...timing,
    reporter: existing(reporter),
    counter: counter.data(),
    target: target?.data(),
    hasConfirmedTarget,
    newCheckId: randomUUID(),
  });
  const { check, merged } = decision;

  if (!decision.merged) {
    writes.put(counter, decision.counter);
    writes.create(checks.doc(check.id), check);
  } else if (target) {
    await applyVerdict(writes, target, decision.verdict);
  }
  if (decision.merged && decision.vote) {
    writes.create(votes.doc(decision.vote.id), decision.vote);
  }
  writes.update(reporter, decision.reporterChanges);
  return {
    id: report.actionId,
    checkId: check.id,
    status: check.status,
    merged,
    reportedAt: timing.tappedAt,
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
    return { checkId, status, merged };
  },
);
