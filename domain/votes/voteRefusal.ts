import type { Limit } from '../accounts/limits';
import type { Timing } from '../checks/lifetime';
import { isLive } from '../checks/liveness';
import { metresToCheck } from '../checks/placement';
import type { Refusal } from '../contracts/refusal';
import type { Point } from '../geo/sphere';
import type { Check, CheckType } from '../records/check';
import type { VoteKind } from '../records/vote';
import { MINUTE_MS } from '../time/durations';

const VOTE_WITHIN_M = 5000;
const WITHDRAW_WITHIN_MS = 10 * MINUTE_MS;

export interface VoteAttempt extends Timing {
  check: Check;
  kind: VoteKind;
  userId: string;
  position: Point;
  /** Whether such a vote by this user already stands. */
  hasVoted: boolean;
}

/** Whether Gone, tapped by this user at that time, takes back their report. */
export const mayWithdraw = (
  check: Pick<Check, 'reporterId' | 'reportedAt' | 'submittedAt'>,
  userId: string,
  tappedAt: number,
) =>
  check.reporterId === userId &&
  tappedAt - (check.submittedAt ?? check.reportedAt) <= WITHDRAW_WITHIN_MS;

export const limitsOnVote = (kind: VoteKind, type: CheckType): Limit[] =>
  kind === 'gone' && type !== 'mobile' ? ['vote', 'cameraGone'] : ['vote'];

/** Why this check takes no such vote or withdrawal; null if it does. */
export function voteRefusal(attempt: VoteAttempt): Refusal | null {
  const { check, kind, userId, tappedAt, now } = attempt;
  if (!isLive(check, now)) {
    return { reason: 'checkClosed' };
  }
  if (check.reporterId === userId) {
    // At any distance: the reporter has driven on.
    const isWithdrawal =
      kind === 'gone' && mayWithdraw(check, userId, tappedAt);
    return isWithdrawal ? null : { reason: 'ownReport' };
  }
  if (attempt.hasVoted) {
    return { reason: 'alreadyVoted' };
  }
  return metresToCheck(attempt.position, check) > VOTE_WITHIN_M
    ? { reason: 'tooFar' }
    : null;
}
