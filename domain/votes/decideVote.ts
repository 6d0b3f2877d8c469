import type { Account } from '../accounts/account';
import { counted, timesOf } from '../accounts/hourlyLimits';
import { refuseIf } from '../contracts/refuseIf';
import type { Verdict } from '../moderation/judgedCheck';
import type { Vote } from '../records/vote';
import { newVote } from './newVote';
import { confirmVerdict, goneVerdict, WITHDRAWN_BY_REPORTER } from './verdicts';
import { voteRefusal, type VoteAttempt } from './voteRefusal';

interface Situation extends Omit<VoteAttempt, 'voteTimes'> {
  voter: Account;
  isByModerator: boolean;
}

interface Decision {
  verdict: Verdict;
  /** Null for a reporter's withdrawal. */
  vote: Vote | null;
  voterChanges: Partial<Account>;
}

/** What a vote does. Throws a `RefusalError` if it may not be cast. */
export function decideVote(situation: Situation): Decision {
  const { check, kind, voter, tappedAt, now } = situation;
  refuseIf(voteRefusal({ ...situation, voteTimes: timesOf(voter, 'vote') }));
  if (check.reporterId === voter.id) {
    return { verdict: WITHDRAWN_BY_REPORTER, vote: null, voterChanges: {} };
  }
  return {
    verdict:
      kind === 'confirm'
        ? confirmVerdict(check, tappedAt)
        : goneVerdict(check, situation.isByModerator),
    vote: newVote(check, { ...situation, userId: voter.id }),
    voterChanges: counted(voter, 'vote', now),
  };
}
