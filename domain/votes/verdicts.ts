import { TRUST_FOR_CONFIRMED, TRUST_FOR_WITHDRAWN } from '../accounts/trust';
import { MOBILE_LIFETIME_MS } from '../checks/lifetime';
import type { JudgedCheck, Verdict } from '../moderation/judgedCheck';
import type { Check } from '../records/check';

const CONFIRMS_TO_ACTIVATE = 2;
export const GONE_VOTES_TO_WITHDRAW = 3;

/** The status that a check has for as long as nothing closes it. */
export const openStatus = ({ needsConfirms, confirmCount }: JudgedCheck) =>
  needsConfirms && confirmCount < CONFIRMS_TO_ACTIVATE ? 'pending' : 'active';

/** A sighting may have waited in a queue, so no time moves back for it. */
export const prolonged = ({ type, expiresAt }: Check, tappedAt: number) =>
  type === 'mobile'
    ? { expiresAt: Math.max(expiresAt ?? 0, tappedAt + MOBILE_LIFETIME_MS) }
    : {};

/** Someone other than its reporter has seen it. */
export const seenAgain = (check: Check, tappedAt: number) => ({
  ...prolonged(check, tappedAt),
  lastConfirmedAt: Math.max(
    check.lastConfirmedAt ?? check.reportedAt,
    tappedAt,
  ),
});

export function confirmVerdict(check: Check, tappedAt: number): Verdict {
  const confirmCount = check.confirmCount + 1;
  const isActivated =
    check.status === 'pending' && confirmCount >= CONFIRMS_TO_ACTIVATE;
  return {
    changes: {
      confirmCount,
      ...seenAgain(check, tappedAt),
      ...(isActivated && {
        status: 'active',
        flagReason: null,
        needsConfirms: true,
      }),
    },
    ...(confirmCount === 1 && {
      trustChange: TRUST_FOR_CONFIRMED,
      notedAs: 'trustGiven',
    }),
  };
}

export function goneVerdict(
  check: Check,
  { isByModerator, tappedAt }: { isByModerator: boolean; tappedAt: number },
): Verdict {
  const goneCount = check.goneCount + 1;
  const isOutvoted = goneCount >= GONE_VOTES_TO_WITHDRAW;
  if (!isOutvoted && !isByModerator) {
    return { changes: { goneCount } };
  }
  // The queue is the only way back for a camera, so it always goes there.
  const isQueued = isOutvoted || check.type !== 'mobile';
  return {
    changes: {
      goneCount,
      status: 'withdrawn',
      flagReason: isQueued ? 'goneVotes' : null,
      votedGoneAt: tappedAt,
      flagBeforeGone: check.flagReason,
      isGoneByModerator: isByModerator,
      ...(check.status === 'pending' && { needsConfirms: true }),
    },
    trustChange: TRUST_FOR_WITHDRAWN,
    notedAs: 'trustTaken',
  };
}

export const WITHDRAWN_BY_REPORTER: Verdict = {
  changes: { status: 'withdrawn', flagReason: null },
};
