import { NO_BAN, type Ban } from '../accounts/bans';
import type { Refusal } from '../contracts/refusal';
import type { Point } from '../geo/sphere';
import type { Check } from '../records/check';
import type { VoteKind } from '../records/vote';
import { reportRefusal } from '../reports/reportRefusal';
import { voteRefusal } from '../votes/voteRefusal';
import {
  deedOf,
  isUnsent,
  type Deed,
  type PendingAction,
  type Receipt,
} from './pendingAction';

/** Half a day at the hourly limits, and well within what a phone can store. */
export const MAX_UNSENT = 500;

type PhoneReason =
  'signInSlow' | 'mocked' | 'rooted' | 'noPosition' | 'queueFull';

/** Why an action is not queued: what the server would say, or what only the phone knows. */
export type Obstacle = Refusal | { reason: PhoneReason };

export interface Circumstances {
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

export interface VoteWish {
  check: Check;
  kind: VoteKind;
  position: Point | null;
}

/** What the user has done, whether it has arrived or is on its way. */
const doneSoFar = ({ actions, receipts }: Circumstances) => [
  ...receipts,
  ...actions.filter(isUnsent).map(action => ({
    kind: deedOf(action),
    checkId: action.kind === 'report' ? null : action.payload.checkId,
    at: action.createdAt,
  })),
];

const timesOfDeeds = (circumstances: Circumstances, ...kinds: Deed[]) =>
  doneSoFar(circumstances)
    .filter(({ kind }) => kinds.includes(kind))
    .map(({ at }) => at);

const deedsOn = (circumstances: Circumstances, { id }: Check) =>
  doneSoFar(circumstances)
    .filter(({ checkId }) => checkId === id)
    .map(({ kind }) => kind);

function phoneObstacle(circumstances: Circumstances): Obstacle | null {
  const { isSessionKnown, isRooted, isMocked, userId, actions } = circumstances;
  if (!isSessionKnown) {
    return { reason: 'signInSlow' };
  }
  if (isRooted || isMocked) {
    return { reason: isRooted ? 'rooted' : 'mocked' };
  }
  if (userId === null) {
    return { reason: 'signInRequired' };
  }
  return actions.filter(isUnsent).length >= MAX_UNSENT
    ? { reason: 'queueFull' }
    : null;
}

export const reportObstacle = (circumstances: Circumstances): Obstacle | null =>
  phoneObstacle(circumstances) ??
  reportRefusal(
    circumstances.ban ?? NO_BAN,
    timesOfDeeds(circumstances, 'report'),
    circumstances.now,
  );

export function voteObstacle(
  circumstances: Circumstances,
  wish: VoteWish,
): Obstacle | null {
  const { userId, ban, now } = circumstances;
  const { check, kind, position } = wish;
  const obstacle = phoneObstacle(circumstances);
  if (obstacle || userId === null) {
    return obstacle;
  }
  const deeds = deedsOn(circumstances, check);
  if (deeds.includes('withdrawal')) {
    return { reason: 'checkClosed' };
  }
  const lacksPosition = position === null && check.reporterId !== userId;
  return (
    voteRefusal({
      check,
      kind,
      voter: { ...(ban ?? NO_BAN), id: userId },
      position: position ?? check,
      // A report that was merged into the check has confirmed it.
      hasVoted:
        deeds.includes(kind) ||
        (kind === 'confirm' && deeds.includes('report')),
      voteTimes: timesOfDeeds(circumstances, 'confirm', 'gone'),
      tappedAt: now,
      now,
    }) ?? (lacksPosition ? { reason: 'noPosition' } : null)
  );
}
