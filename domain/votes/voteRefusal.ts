import { banRefusal, type Ban } from '../accounts/bans';
import { limitRefusal } from '../accounts/hourlyLimits';
import { ageRefusal, type Timing } from '../checks/lifetime';
import { isLive } from '../checks/liveness';
import { metresToCheck } from '../checks/placement';
import type { Refusal } from '../contracts/refusal';
import type { Point } from '../geo/sphere';
import type { Check } from '../records/check';
import type { VoteKind } from '../records/vote';
import { MINUTE_MS } from '../time/durations';

const VOTE_WITHIN_M = 5000;
const WITHDRAW_WITHIN_MS = 10 * MINUTE_MS;

export interface VoteAttempt extends Timing {
  check: Check;
  kind: VoteKind;
  voter: Ban & { id: string };
  position: Point;
  /** Whether this voter already cast this kind of vote on this check. */
  hasVoted: boolean;
  /** When this voter's earlier votes arrived. */
  voteTimes: readonly number[];
}

/** Whether Gone, tapped by this user at that time, takes back their report. */
export const mayWithdraw = (
  check: Pick<Check, 'reporterId' | 'reportedAt'>,
  userId: string,
  tappedAt: number,
) =>
  check.reporterId === userId &&
  tappedAt - check.reportedAt <= WITHDRAW_WITHIN_MS;

function refusalAtCheck(attempt: VoteAttempt): Refusal | null {
  const { check, kind, voter, tappedAt, now } = attempt;
  if (!isLive(check, now)) {
    return { reason: 'checkClosed' };
  }
  if (check.reporterId === voter.id) {
    // A withdrawal is no vote: its sender has driven on, and no limit applies.
    const isWithdrawal =
      kind === 'gone' && mayWithdraw(check, voter.id, tappedAt);
    return isWithdrawal ? null : { reason: 'ownReport' };
  }
  if (attempt.hasVoted) {
    return { reason: 'alreadyVoted' };
  }
  if (metresToCheck(attempt.position, check) > VOTE_WITHIN_M) {
    return { reason: 'tooFar' };
  }
  return limitRefusal('vote', attempt.voteTimes, now);
}

/** Why a vote or a reporter's withdrawal is refused; null if it is not. */
export const voteRefusal = (attempt: VoteAttempt): Refusal | null =>
  banRefusal(attempt.voter, attempt.now) ??
  ageRefusal(attempt) ??
  refusalAtCheck(attempt);
