import { withDiscarded } from '../../domain/accounts/admit';
import { banRefusal } from '../../domain/accounts/bans';
import { refuseIf } from '../../domain/contracts/refuseIf';
import { withoutReport } from '../../domain/reports/withoutReport';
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

async function takeBackReport(
  userId: string,
  checkId: string,
  discardedIds: string[],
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
  await changeCheck(checkId, (check, now) =>
    withoutReport(check, { userId, closeAs }, now),
  );
}

export const discardAction = spotterCallable(
  'discardAction',
  async ({ actionId, madeBy }, caller) => {
    requireMaker(caller, madeBy);
    const { userId } = caller;
    const discardedIds = await bar(userId, actionId);
    const [entry, receipt] = await Promise.all([
      reportsOf(userId).doc(actionId).get(),
      receiptsOf(userId).doc(actionId).get(),
      correctionOf({ userId, actionId }).delete(),
    ]);
    const voteId = receipt.data()?.voteId;
    if (entry.exists) {
      await takeBackReport(userId, existing(entry).checkId, discardedIds);
    } else if (voteId) {
      await takeBackVote(voteId, { closeAs });
      // Or this call, sent again, would take back a vote that was cast anew.
      await receipt.ref.delete();
    }
    return null;
  },
);
