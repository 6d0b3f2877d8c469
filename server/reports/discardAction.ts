import { withDiscarded } from '../../domain/accounts/admit';
import { banRefusal } from '../../domain/accounts/bans';
import { timingOf } from '../../domain/checks/lifetime';
import { refuseIf } from '../../domain/contracts/refuseIf';
import {
  discardRefusal,
  withoutReport,
} from '../../domain/reports/withoutReport';
import { readAccount } from '../accounts/readAccount';
import { spotterCallable } from '../calls/callable';
import { requireMaker } from '../calls/callers';
import { changeCheck } from '../checks/changeChecks';
import { takeBackVote } from '../checks/takeBackVotes';
import { receiptsOf, reportsOf } from '../store/collections';
import { commit } from '../store/commit';
import { correctionOf } from '../store/corrections';
import { existing } from '../store/documents';

const closeAs = 'withdrawn';

/** From this commit on, the action has either landed or will be refused. */
const bar = (userId: string, actionId: string) =>
  commit(async (writes, now) => {
    const account = await readAccount(userId);
    refuseIf(banRefusal(existing(account), now));
    const discardedIds = withDiscarded(existing(account), actionId);
    writes.update(account, { discardedIds });
    return discardedIds;
  });

interface Discard {
  userId: string;
  discardedIds: string[];
  tappedAt: number;
}

async function takeBackReport(
  checkId: string,
  { userId, discardedIds, tappedAt }: Discard,
) {
  // Whoever thinks that a report was lost may well have made it again.
  const { docs } = await reportsOf(userId)
    .where('checkId', '==', checkId)
    .get();
  if (docs.some(({ id }) => !discardedIds.includes(id))) {
    return;
  }
  for (const voteId of docs.flatMap(entry => entry.data().voteId ?? [])) {
    await takeBackVote(voteId, { closeAs });
  }
  await changeCheck(checkId, (check, now) => {
    refuseIf(discardRefusal(check, userId, { tappedAt, now }));
    return withoutReport(check, { userId, closeAs }, now);
  });
}

export const discardAction = spotterCallable(
  'discardAction',
  async ({ actionId, ageMs, madeBy }, caller) => {
    requireMaker(caller, madeBy);
    const { userId } = caller;
    const { tappedAt } = timingOf(ageMs, Date.now());
    const discardedIds = await bar(userId, actionId);
    const [entry, receipt] = await Promise.all([
      reportsOf(userId).doc(actionId).get(),
      receiptsOf(userId).doc(actionId).get(),
      correctionOf({ userId, actionId }).delete(),
    ]);
    const voteId = receipt.data()?.voteId;
    if (entry.exists) {
      await takeBackReport(existing(entry).checkId, {
        userId,
        discardedIds,
        tappedAt,
      });
    } else if (voteId) {
      await takeBackVote(voteId, { closeAs });
      // Or this call, sent again, would take back a vote that was cast anew.
      await receipt.ref.delete();
    }
    return null;
  },
);
