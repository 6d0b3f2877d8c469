import { NO_BAN, type Ban } from '../accounts/bans';
import { REFUSALS, type Refusal } from '../contracts/refusal';
import type { Point } from '../geo/sphere';
import type { Check } from '../records/check';
import type { VoteKind } from '../records/vote';
import { reportRefusal } from '../reports/reportRefusal';
import { voteRefusal } from '../votes/voteRefusal';
import {
  contributionOf,
  isUnsent,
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
  ...actions.filter(isUnsent).map(action => ({
    kind: contributionOf(action),
    checkId: action.kind === 'report' ? null : action.payload.checkId,
    at: action.createdAt,
  })),
];

const timesOfDeeds = (spotter: SpotterState, ...kinds: Contribution[]) =>
  doneSoFar(spotter)
    .filter(({ kind }) => kinds.includes(kind))
    .map(({ at }) => at);

const deedsOn = (spotter: SpotterState, { id }: Check) =>
  doneSoFar(spotter)
    .filter(({ checkId }) => checkId === id)
    .map(({ kind }) => kind);

function phoneObstacle(spotter: SpotterState): Obstacle | null {
  const { isSessionKnown, isRooted, isMocked, userId, actions } = spotter;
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

export const reportObstacle = (spotter: SpotterState): Obstacle | null =>
  phoneObstacle(spotter) ??
  reportRefusal(
    spotter.ban ?? NO_BAN,
    timesOfDeeds(spotter, 'report'),
    spotter.now,
  );

export function voteObstacle(
  spotter: SpotterState,
  wish: VoteDraft,
): Obstacle | null {
  const { userId, ban, now } = spotter;
  const { check, kind, position } = wish;
  const obstacle = phoneObstacle(spotter);
  if (obstacle || userId === null) {
    return obstacle;
  }
  const deeds = deedsOn(spotter, check);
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
      voteTimes: timesOfDeeds(spotter, 'confirm', 'gone'),
      tappedAt: now,
      now,
    }) ?? (lacksPosition ? { reason: 'noPosition' } : null)
  );
}
