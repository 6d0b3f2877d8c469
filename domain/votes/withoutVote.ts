import { isLive, statusAt } from '../checks/liveness';
import type { JudgedCheck, Verdict } from '../moderation/judgedCheck';
import { restoration } from '../moderation/restoration';
import type { Vote } from '../records/vote';
import { GONE_VOTES_TO_WITHDRAW, openStatus } from './verdicts';
import { voteStands } from './voteStands';

const isOutvoted = (check: JudgedCheck) =>
  check.status === 'withdrawn' &&
  check.goneCount >= GONE_VOTES_TO_WITHDRAW &&
  !check.isGoneByModerator;

/** Whether drivers see the check, or would but for its Gone votes. */
export const hangsOnVotes = (check: JudgedCheck, now: number) =>
  isLive(isOutvoted(check) ? { ...check, status: 'active' } : check, now);

/** By its maker, or by a moderator. */
export type Closing = 'withdrawn' | 'removed';

/** Its Gone votes no longer count, so taking one back revives nothing. */
export const closedForGood = (
  { goneCount, goneRound = 0 }: JudgedCheck,
  status: Closing,
) => ({
  status,
  flagReason: null,
  ...(goneCount > 0 && { goneRound: goneRound + 1 }),
});

function withoutConfirm(
  check: JudgedCheck,
  closeAs: Closing,
  now: number,
): Verdict {
  const confirmCount = Math.max(0, check.confirmCount - 1);
  const isUnconfirmedAgain =
    check.status === 'active' &&
    openStatus({ ...check, confirmCount }) === 'pending';
  const changes: Verdict['changes'] = {
    confirmCount,
    ...(isUnconfirmedAgain && { status: 'pending', flagReason: 'lowTrust' }),
  };
  if (confirmCount > 0) {
    return { changes };
  }
  const isUnfounded = check.isDisowned && hangsOnVotes(check, now);
  return {
    changes: {
      ...changes,
      lastConfirmedAt: null,
      trustGiven: 0,
      ...(isUnfounded && closedForGood(check, closeAs)),
    },
    trustChange: -(check.trustGiven ?? 0),
  };
}

function withoutGone(check: JudgedCheck, now: number): Verdict {
  const goneCount = Math.max(0, check.goneCount - 1);
  const status = statusAt({ ...check, status: openStatus(check) }, now);
  const flagReason =
    status === 'expired' ? null : (check.flagBeforeGone ?? null);
  return isOutvoted(check)
    ? restoration(check, { goneCount, status, flagReason })
    : { changes: { goneCount } };
}

/** The check and its reporter's trust, had this vote never been cast. */
export function withoutVote(
  check: JudgedCheck,
  { vote, closeAs }: { vote: Vote; closeAs: Closing },
  now: number,
): Verdict {
  if (vote.kind === 'confirm') {
    return withoutConfirm(check, closeAs, now);
  }
  return voteStands(vote, check, now)
    ? withoutGone(check, now)
    : { changes: {} };
}
