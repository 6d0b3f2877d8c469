import { admissionRefusal } from '../accounts/admit';
import { NO_BAN, type Ban } from '../accounts/bans';
import type { Limit } from '../accounts/limits';
import { REFUSALS, type Refusal } from '../contracts/refusal';
import type { Point } from '../geo/sphere';
import type { Check } from '../records/check';
import type { VoteKind } from '../records/vote';
import { limitsOnVote, voteRefusal } from '../votes/voteRefusal';
import { voteStands } from '../votes/voteStands';
import {
  isUnsent,
  receiptOf,
  type Contribution,
  type PendingAction,
  type Receipt,
} from './pendingAction';

/** Half a day at the hourly limits, and well within what a phone can store. */
export const MAX_UNSENT = 500;

type PhoneReason =
  'signInSlow' | 'mocked' | 'rooted' | 'noPosition' | 'queueFull';

/** Why an action is not queued: what the server would say, or what only the phone knows. */
export type Obstacle = Refusal | { reason: PhoneReason };

export const isRefusal = (obstacle: Obstacle): obstacle is Refusal =>
  obstacle.reason in REFUSALS;

export interface SpotterState {
  isSessionKnown: boolean;
  userId: string | null;
  /** Null until the profile has arrived; the server then has the last word. */
  ban: Ban | null;
  isMocked: boolean;
  isRooted: boolean;
  /** This user's. */
  actions: readonly PendingAction[];
  receipts: readonly Receipt[];
  now: number;
}

export interface VoteDraft {
  check: Check;
  kind: VoteKind;
  position: Point | null;
}

/** What the user has done, whether it has arrived or is on its way. */
const doneSoFar = ({ actions, receipts }: SpotterState) => [
  ...receipts,
  ...actions.filter(isUnsent).map(action => receiptOf(action)),
];

function limitsOn({
  kind,
  checkType = 'mobile',
}: Pick<Receipt, 'kind' | 'checkType'>): Limit[] {
  if (kind === 'confirm' || kind === 'gone') {
    return limitsOnVote(kind, checkType);
  }
  if (kind === 'correction') {
    return ['report'];
  }
  return kind === 'withdrawal' ? [] : [kind];
}

/** A vote counts as done for as long as it stands. */
export const hasDone = (
  spotter: SpotterState,
  contribution: Contribution,
  check: Check,
) =>
  doneSoFar(spotter).some(
    ({ kind, checkId, at, goneRound }) =>
      kind === contribution &&
      checkId === check.id &&
      ((kind !== 'confirm' && kind !== 'gone') ||
        voteStands({ kind, createdAt: at, goneRound }, check, spotter.now)),
  );

function queueObstacle(
  spotter: SpotterState,
  next: Pick<Receipt, 'kind' | 'checkType'>,
): Obstacle | null {
  const { actions, ban, now } = spotter;
  if (actions.filter(isUnsent).length >= MAX_UNSENT) {
    return { reason: 'queueFull' };
  }
  const limits = limitsOn(next);
  const timesFor = (limit: Limit) =>
    doneSoFar(spotter)
      .filter(done => limitsOn(done).includes(limit))
      .map(({ at }) => at);
  const recent = Object.fromEntries(
    limits.map(limit => [limit, timesFor(limit)]),
  );
  return admissionRefusal(
    { ...(ban ?? NO_BAN), recent },
    { limits, tappedAt: now, now },
  );
}

function phoneObstacle(spotter: SpotterState): Obstacle | null {
  const { isSessionKnown, isRooted, isMocked, userId } = spotter;
  if (!isSessionKnown) {
    return { reason: 'signInSlow' };
  }
  if (isRooted || isMocked) {
    return { reason: isRooted ? 'rooted' : 'mocked' };
  }
  return userId === null ? { reason: 'signInRequired' } : null;
}

export const reportObstacle = (spotter: SpotterState): Obstacle | null =>
  phoneObstacle(spotter) ?? queueObstacle(spotter, { kind: 'report' });

/** Any phone may write to the moderators, signed in or not. */
export const messageObstacle = (spotter: SpotterState, isAppeal: boolean) =>
  queueObstacle(spotter, { kind: isAppeal ? 'appeal' : 'suggestion' });

export function voteObstacle(
  spotter: SpotterState,
  { check, kind, position }: VoteDraft,
): Obstacle | null {
  const { userId, now } = spotter;
  const obstacle = phoneObstacle(spotter);
  if (obstacle || userId === null) {
    return obstacle;
  }
  if (hasDone(spotter, 'withdrawal', check)) {
    return { reason: 'checkClosed' };
  }
  const isOwn = check.reporterId === userId;
  return (
    queueObstacle(spotter, {
      kind: isOwn ? 'withdrawal' : kind,
      checkType: check.type,
    }) ??
    voteRefusal({
      check,
      kind,
      userId,
      position: position ?? check,
      // A report that was merged into the check has confirmed it.
      hasVoted:
        hasDone(spotter, kind, check) ||
        (kind === 'confirm' && hasDone(spotter, 'report', check)),
      tappedAt: now,
      now,
    }) ??
    (position || isOwn ? null : { reason: 'noPosition' })
  );
}
