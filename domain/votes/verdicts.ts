import { TRUST_FOR_CONFIRMED, TRUST_FOR_WITHDRAWN } from '../accounts/trust';
import { MOBILE_LIFETIME_MS } from '../checks/lifetime';
import type { Verdict } from '../moderation/judgedCheck';
import type { Check } from '../records/check';

const CONFIRMS_TO_ACTIVATE = 2;
const GONE_VOTES_TO_WITHDRAW = 3;

/** A sighting may have waited in a queue, so no time moves back for it. */
export const seenAgain = (check: Check, tappedAt: number) => ({
  lastConfirmedAt: Math.max(
    check.lastConfirmedAt ?? check.reportedAt,
    tappedAt,
  ),
  ...(check.expiresAt !== null && {
    expiresAt: Math.max(check.expiresAt, tappedAt + MOBILE_LIFETIME_MS),
  }),
});

export function confirmVerdict(check: Check, tappedAt: number): Verdict {
  const confirmCount = check.confirmCount + 1;
  const isActivated =
    check.status === 'pending' && confirmCount >= CONFIRMS_TO_ACTIVATE;
  return {
    changes: {
      confirmCount,
      ...seenAgain(check, tappedAt),
      ...(isActivated && { status: 'active', flagReason: null }),
    },
    trustChange: confirmCount === 1 ? TRUST_FOR_CONFIRMED : 0,
  };
}

export function goneVerdict(check: Check, isByModerator: boolean): Verdict {
  const goneCount = check.goneCount + 1;
  const isOutvoted = goneCount >= GONE_VOTES_TO_WITHDRAW;
  if (!isOutvoted && !isByModerator) {
    return { changes: { goneCount }, trustChange: 0 };
  }
  // The queue is the only way back for a camera, so it always goes there.
  const isQueued = isOutvoted || check.type !== 'mobile';
  return {
    changes: {
      goneCount,
      status: 'withdrawn',
      flagReason: isQueued ? 'goneVotes' : null,
    },
    trustChange: TRUST_FOR_WITHDRAWN,
  };
}

export const WITHDRAWN_BY_REPORTER: Verdict = {
  changes: { status: 'withdrawn', flagReason: null },
  trustChange: 0,
};
