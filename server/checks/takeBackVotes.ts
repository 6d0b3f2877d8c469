import type { JudgedCheck } from '../../domain/moderation/judgedCheck';
import type { Vote } from '../../domain/records/vote';
import { addressBy } from '../../domain/reports/merging';
import { VOTE_LAPSES_MS } from '../../domain/votes/voteStands';
import {
  hangsOnVotes,
  withoutVote,
  type Closing,
} from '../../domain/votes/withoutVote';
import { votes } from '../store/collections';
import { commit } from '../store/commit';
import { existing } from '../store/documents';
import { applyVerdict } from './applyVerdict';
import { votesOn } from './checkQueries';
import { restampLater } from './restamps';
import { findCheck } from './storedCheck';

/** Few, since several may move one reporter's trust and so conflict. */
const AT_ONCE = 10;

interface Order {
  /** For a report that is left with nobody's word for it. */
  closeAs: Closing;
  /** For the trust that the vote has cost others. */
  onClosedChecksToo?: boolean;
}

async function readAddressWithout(check: JudgedCheck, vote: Vote) {
  const { docs } = await votesOn(check.id, 'confirm').get();
  return addressBy(
    check,
    docs.filter(({ id }) => id !== vote.id).map(existing),
  );
}

/** Deletes a vote, and undoes what it and the report that cast it did. */
export const takeBackVote = (
  voteId: string,
  { closeAs, onClosedChecksToo }: Order,
) =>
  commit(async (writes, now) => {
    const read = await votes.doc(voteId).get();
    const vote = read.data();
    const stored = vote && (await findCheck(vote.checkId));
    if (!stored || !(onClosedChecksToo || hangsOnVotes(stored.check, now))) {
      return;
    }
    const { check } = stored;
    const verdict = withoutVote(check, { vote, closeAs }, now);
    const address = vote.address && (await readAddressWithout(check, vote));
    const changes = { ...verdict.changes, ...address };
    writes.delete(read);
    await applyVerdict(writes, stored, { ...verdict, changes }, now);
    await restampLater(writes, check, now);
  });

/** As far back as a vote can stand. */
export async function takeBackVotes(userId: string, order: Order) {
  const { docs } = await votes
    .where('userId', '==', userId)
    .where('createdAt', '>', new Date(Date.now() - VOTE_LAPSES_MS))
    .orderBy('createdAt', 'desc')
    .get();
  for (let from = 0; from < docs.length; from += AT_ONCE) {
    await Promise.all(
      docs.slice(from, from + AT_ONCE).map(({ id }) => takeBackVote(id, order)),
    );
  }
}
