import type { Account } from '../accounts/account';
import { counted, timesOf } from '../accounts/hourlyLimits';
import { ageRefusal, type Timing } from '../checks/lifetime';
import { RefusalError } from '../contracts/refusal';
import { refuseIf } from '../contracts/refuseIf';
import type { Verdict } from '../moderation/judgedCheck';
import { provinceAt } from '../places/provinceAt';
import type { Check } from '../records/check';
import type { Vote } from '../records/vote';
import { newVote } from '../votes/newVote';
import { confirmVerdict, seenAgain } from '../votes/verdicts';
import { nextNumber, type DayCounter } from './dayCounter';
import { mergedDetails } from './merging';
import { newMobileCheck, type Report } from './newMobileCheck';
import { reportRefusal } from './reportRefusal';

interface Situation extends Timing {
  reporter: Account;
  counter: DayCounter | undefined;
  /** As `mergeTarget` found it. */
  target: Check | undefined;
  hasConfirmedTarget: boolean;
  newCheckId: string;
}

interface Added {
  merged: false;
  check: Check;
  counter: DayCounter;
}

interface Merged {
  merged: true;
  check: Check;
  verdict: Verdict;
  vote: Vote | null;
}

function merge(report: Report, check: Check, situation: Situation): Merged {
  const { reporter, hasConfirmedTarget, tappedAt } = situation;
  const details = mergedDetails(check, report);
  if (hasConfirmedTarget || check.reporterId === reporter.id) {
    const changes = { ...details, ...seenAgain(check, tappedAt) };
    const verdict = { changes, trustChange: 0 };
    return { merged: true, check, verdict, vote: null };
  }
  const { changes, trustChange } = confirmVerdict(check, tappedAt);
  return {
    merged: true,
    check,
    verdict: { changes: { ...details, ...changes }, trustChange },
    vote: newVote(check, {
      userId: reporter.id,
      kind: 'confirm',
      position: report,
      tappedAt,
    }),
  };
}

/** What a report does. Throws a `RefusalError` if it may not be made. */
export function decideReport(
  report: Report,
  situation: Situation,
): (Added | Merged) & { reporterChanges: Partial<Account> } {
  const { reporter, target, newCheckId: id, now } = situation;
  refuseIf(reportRefusal(reporter, timesOf(reporter, 'report'), now));
  refuseIf(ageRefusal(situation));
  const provinceThere = provinceAt(report);
  if (!provinceThere) {
    throw new RefusalError({ reason: 'outsideCountry' });
  }

  const reporterChanges = {
    ...counted(reporter, 'report', now),
    reportCount: reporter.reportCount + 1,
  };
  if (target) {
    return { ...merge(report, target, situation), reporterChanges };
  }
  const counter = nextNumber(situation.counter, now);
  const province = report.province ?? provinceThere;
  const check = newMobileCheck(report, { ...situation, id, counter, province });
  return { merged: false, check, counter, reporterChanges };
}
