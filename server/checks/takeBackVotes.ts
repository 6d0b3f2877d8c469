import type { JudgedCheck } from '../../domain/moderation/judgedCheck';
import { VOTE_LAPSES_MS } from '../../domain/votes/voteStands';
import { withoutVote } from '../../domain/votes/withoutVote';
import { votes } from '../store/collections';
import { commit } from '../store/commit';
import { applyVerdict } from './applyVerdict';
import { findCheck } from './storedCheck';

/** Few, since several may move one reporter's trust and so conflict. */
const AT_ONCE = 10;

type Scope = (check: JudgedCheck, now: number) => boolean;

/** Deletes a vote and undoes what it did, if its check is within `scope`. */
export const takeBackVote = (voteId: string, scope: Scope) =>
  commit(async (writes, now) => {
    const read = await votes.doc(voteId).get();
    const vote = read.data();
    const stored = vote && (await findCheck(vote.checkId));
    if (stored && scope(stored.check, now)) {
      writes.delete(read);
      await applyVerdict(
        writes,
        stored,
        withoutVote(stored.check, vote, now),
        now,
      );
    }
  });

/** As far back as a vote can stand. */
export async function takeBackVotes(userId: string, scope: Scope) {
  const { docs } = await votes
    .where('userId', '==', userId)
    .where('createdAt', '>', new Date(Date.now() - VOTE_LAPSES_MS))
    .orderBy('createdAt', 'desc')
    .get();
  for (let from = 0; from < docs.length; from += AT_ONCE) {
    await Promise.all(
      docs.slice(from, from + AT_ONCE).map(({ id }) => takeBackVote(id, scope)),
    );
  }
}
