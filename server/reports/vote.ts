import { timingOf } from '../../domain/checks/lifetime';
import type { CallPayload } from '../../domain/contracts/callables';
import { voteId } from '../../domain/records/vote';
import { DAY_MS } from '../../domain/time/durations';
import { decideVote } from '../../domain/votes/decideVote';
import { readAccount } from '../accounts/readAccount';
import { spotterCallable } from '../calls/callable';
import { isModerator, requireMaker, type Spotter } from '../calls/callers';
import { checks, receiptsOf, votes } from '../store/collections';
import type { Writes } from '../store/commit';
import { commitOnce } from '../store/commitOnce';
import { existing } from '../store/documents';
import { applyVerdict } from './applyVerdict';

/** A phone that missed the answer may stay off for days before it asks again. */
const RECEIPT_KEPT_MS = 7 * DAY_MS;

async function planVote(
  writes: Writes,
  payload: CallPayload<'vote'>,
  caller: Spotter,
  now: number,
) {
  const { checkId, kind, ageMs } = payload;
  const [voter, check, earlierVote] = await Promise.all([
    readAccount(caller.userId),
    checks.doc(checkId).get(),
    votes.doc(voteId(checkId, caller.userId, kind)).get(),
  ]);
  const decision = decideVote({
    ...timingOf(ageMs, now),
    check: existing(check),
    kind,
    voter: existing(voter),
    isByModerator: isModerator(caller, existing(voter)),
    position: payload,
    hasVoted: earlierVote.exists,
  });

  if (decision.vote) {
    writes.create(earlierVote.ref, decision.vote);
  }
  // Also for a withdrawal: no receipt may land once the account is deleted.
  writes.update(voter, { id: voter.id, ...decision.voterChanges });
  const { status, confirmCount, goneCount } = await applyVerdict(
    writes,
    check,
    decision.verdict,
  );
  return {
    answer: { status, confirmCount, goneCount },
    deleteAt: now + RECEIPT_KEPT_MS,
  };
}

export const vote = spotterCallable('vote', async (payload, caller) => {
  requireMaker(caller, payload.madeBy);
  const { answer } = await commitOnce(
    receiptsOf(caller.userId).doc(payload.actionId),
    (writes, now) => planVote(writes, payload, caller, now),
  );
  return answer;
});
