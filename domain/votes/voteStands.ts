import type { Check } from '../records/check';
import type { Vote } from '../records/vote';
import { DAY_MS } from '../time/durations';

/** A camera stands for years, so stray votes must not add up. */
export const VOTE_LAPSES_MS = 30 * DAY_MS;

export type CastVote = Pick<Vote, 'kind' | 'createdAt' | 'goneRound'>;

/** One that has lapsed or was overruled does not count, and may be cast again. */
export function voteStands(vote: CastVote, check: Check, now: number): boolean {
  const hasLapsed =
    check.type !== 'mobile' && now - vote.createdAt >= VOTE_LAPSES_MS;
  const isOverruled =
    vote.kind === 'gone' && (vote.goneRound ?? 0) < (check.goneRound ?? 0);
  return !hasLapsed && !isOverruled;
}

export const countStanding = (
  votes: readonly CastVote[],
  check: Check,
  now: number,
) => votes.filter(vote => voteStands(vote, check, now)).length;
