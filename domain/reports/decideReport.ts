import type { Account } from '../accounts/account';
import { admit } from '../accounts/admit';
import type { Timing } from '../checks/lifetime';
import { RefusalError } from '../contracts/refusal';
import type { JudgedCheck, Verdict } from '../moderation/judgedCheck';
import { provinceAt } from '../places/provinceAt';
import type { Check } from '../records/check';
import type { Vote } from '../records/vote';
import { newVote } from '../votes/newVote';
import { confirmVerdict, prolonged, seenAgain } from '../votes/verdicts';
import {
  addressSaid,
  mergedAddress,
  mergedWords,
  ownAddressAfter,
} from './merging';
import { newMobileCheck, type Report } from './newMobileCheck';
import { isVotedGoneSince } from './sameCheck';

interface Situation extends Timing {
  reporter: Account;
  /** Mobile checks around the report, closed ones too. */
  nearby: readonly JudgedCheck[];
  /** As `mergeTarget` found it. */
  target: JudgedCheck | undefined;
  /** Of the target, by this reporter. */
  earlierConfirm: Vote | undefined;
  newCheckId: string;
}

interface Added {
  merged: false;
  check: Check;
}

interface Merged {
  merged: true;
  check: Check;
  verdict: Verdict;
  vote: Vote | null;
}

/** Nobody confirms their own report, or another's twice. */
function asConfirm(
  report: Report,
  check: Check,
  { reporter, earlierConfirm, tappedAt }: Situation,
): Pick<Merged, 'verdict' | 'vote'> {
  if (check.reporterId === reporter.id) {
    const changes = { ...prolonged(check, tappedAt), isDisowned: false };
    return { verdict: { changes }, vote: null };
  }
  if (earlierConfirm) {
    return {
      verdict: { changes: seenAgain(check, tappedAt) },
      vote: earlierConfirm,
    };
  }
  return {
    verdict: confirmVerdict(check, tappedAt),
    vote: newVote(check, {
      userId: reporter.id,
      kind: 'confirm',
      position: report,
      tappedAt,
    }),
  };
}

function merge(
  report: Report,
  check: JudgedCheck,
  situation: Situation,
): Merged {
  const { verdict, vote } = asConfirm(report, check, situation);
  const changes = {
    ...mergedAddress(check, report),
    ownAddress: ownAddressAfter(check, report, situation.reporter.id),
    ...mergedWords(check, report, situation),
    ...verdict.changes,
  };
  return {
    merged: true,
    check,
    verdict: { ...verdict, changes },
    vote: vote && { ...vote, address: addressSaid(vote.address, report) },
  };
}

/** What a report does. Throws a `RefusalError` if it may not be made. */
export function decideReport(
  report: Report,
  situation: Situation,
): (Added | Merged) & { reporterChanges: Partial<Account> } {
  const { reporter, nearby, target, newCheckId: id, tappedAt, now } = situation;
  const { actionId } = report;
  const reporterChanges = {
    ...admit(reporter, {
      actionId,
      limits: ['report'],
      place: report,
      tappedAt,
      now,
    }),
    reportCount: reporter.reportCount + 1,
  };
  const provinceThere = provinceAt(report);
  if (!provinceThere) {
    throw new RefusalError({ reason: 'outsideCountry' });
  }
  if (target) {
    return { ...merge(report, target, situation), reporterChanges };
  }
  if (
    isVotedGoneSince({ ...report, reporterId: reporter.id }, nearby, tappedAt)
  ) {
    throw new RefusalError({ reason: 'votedGone' });
  }
  const province = report.province ?? provinceThere;
  const check = newMobileCheck(report, { ...situation, id, province });
  return { merged: false, check, reporterChanges };
}
