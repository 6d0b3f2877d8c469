import { timingOf } from '../../domain/checks/lifetime';
import type { CallPayload } from '../../domain/contracts/callables';
import { checkLabel } from '../../domain/moderation/checkLabel';
import { voteId } from '../../domain/records/vote';
import { DAY_MS } from '../../domain/time/durations';
import { decideVote } from '../../domain/votes/decideVote';
import { readAccount } from '../accounts/readAccount';
import { spotterCallable } from '../calls/callable';
import { isModerator, requireMaker, type Spotter } from '../calls/callers';
import { applyVerdict } from '../checks/applyVerdict';
import { readGoneCount } from '../checks/checkQueries';
import { readCheck } from '../checks/storedCheck';
import { audit } from '../moderation/audit';
import { receiptsOf, votes } from '../store/collections';
import type { Writes } from '../store/commit';
import { commitOnce } from '../store/commitOnce';
import { withdrawCorrections } from '../store/corrections';
import { existing } from '../store/documents';

/** A phone that missed the answer may stay off for days before it asks again. */
const RECEIPT_KEPT_MS = 7 * DAY_MS;

async function planVote(
  writes: Writes,
  payload: CallPayload<'vote'>,
  caller: Spotter,
  now: number,
) {
  const { actionId, checkId, kind, ageMs } = payload;
  const [account, stored, earlierVote] = await Promise.all([
    readAccount(caller.userId),
    readCheck(checkId),
    votes.doc(voteId(checkId, caller.userId, kind)).get(),
  ]);
  const voter = existing(account);
  const isByModerator = isModerator(caller, voter);
  const decision = decideVote({
    ...timingOf(ageMs, now),
    actionId,
    check: {
      ...stored.check,
      goneCount: await readGoneCount(stored.check, now),
    },
    kind,
    voter,
    isByModerator,
    position: payload,
    earlierVote: earlierVote.data(),
  });

  if (decision.vote) {
    writes.put(earlierVote, decision.vote);
  }
  const isModeratorsGone = decision.vote?.kind === 'gone' && isByModerator;
  // A camera goes to the queue instead, and can return from there.
  if (!decision.vote || (isModeratorsGone && stored.check.type === 'mobile')) {
    await withdrawCorrections(writes, stored.check);
  }
  if (isModeratorsGone) {
    const detail = checkLabel(stored.check);
    audit(writes, voter, { action: 'voteGone', targetId: checkId, detail });
  }
  // Also for a withdrawal: no receipt may land once the account is deleted.
  writes.update(account, decision.voterChanges);
  const { status, confirmCount, goneCount } = await applyVerdict(
    writes,
    stored,
    decision.verdict,
    now,
  );
  return {
    answer: { status, confirmCount, goneCount },
    ...(decision.vote && { voteId: decision.vote.id }),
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
