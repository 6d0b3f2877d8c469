import { metresToCheck } from '../checks/placement';
import type { Point } from '../geo/sphere';
import type { Check } from '../records/check';
import { voteId, type Vote, type VoteKind } from '../records/vote';

interface Ballot {
  userId: string;
  kind: VoteKind;
  position: Point;
  tappedAt: number;
}

/** The voter's position is not kept, only its distance to the check. */
export const newVote = (
  check: Check,
  { userId, kind, position, tappedAt }: Ballot,
): Vote => ({
  id: voteId(check.id, userId, kind),
  checkId: check.id,
  userId,
  kind,
  createdAt: tappedAt,
  distanceM: Math.round(metresToCheck(position, check)),
  goneRound: check.goneRound ?? 0,
});
