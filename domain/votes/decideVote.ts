import type { Account } from '../accounts/account';
import { admit } from '../accounts/admit';
import { refuseIf } from '../contracts/refuseIf';
import type { Verdict } from '../moderation/judgedCheck';
import type { Vote } from '../records/vote';
import { newVote } from './newVote';
import {
  confirmVerdict,
  goneVerdict,
  seenAgain,
  WITHDRAWN_BY_REPORTER,
} from './verdicts';
import { limitsOnVote, voteRefusal, type VoteAttempt } from './voteRefusal';
import { voteStands } from './voteStands';

interface Situation extends Omit<VoteAttempt, 'userId' | 'hasVoted'> {
  actionId: string;
  voter: Account;
  isByModerator: boolean;
  /** Of the same kind, by this voter on this check. */
  earlierVote: Vote | undefined;
}

interface Decision {
  verdict: Verdict;
  /** Null for a reporter's withdrawal. */
  vote: Vote | null;
  voterChanges: Partial<Account>;
}

function verdictOf(situation: Situation): Verdict {
  const { check, kind, earlierVote, tappedAt } = situation;
  if (kind === 'gone') {
    return goneVerdict(check, situation);
  }
  // The count is of people, so a confirm that is renewed adds none.
  return earlierVote
    ? { changes: seenAgain(check, tappedAt) }
    : confirmVerdict(check, tappedAt);
}

/** What a vote does. Throws a `RefusalError` if it may not be cast. */
export function decideVote(situation: Situation): Decision {
  const { check, kind, voter, earlierVote, position, now } = situation;
  const attempt = {
    ...situation,
    userId: voter.id,
    hasVoted: !!earlierVote && voteStands(earlierVote, check, now),
  };
  const isWithdrawal = check.reporterId === voter.id;
  const voterChanges = admit(voter, {
    ...attempt,
    // A withdrawal is no vote, and does not say where its sender is.
    ...(isWithdrawal
      ? { limits: [] }
      : { limits: limitsOnVote(kind, check.type), place: position }),
  });
  refuseIf(voteRefusal(attempt));
  return isWithdrawal
    ? { verdict: WITHDRAWN_BY_REPORTER, vote: null, voterChanges }
    : {
        verdict: verdictOf(situation),
        vote: newVote(check, attempt),
        voterChanges,
      };
}
