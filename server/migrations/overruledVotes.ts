import { votesOn } from '../checks/checkQueries';
import { saveCheck, withPrivateCopy } from '../checks/storedCheck';
import { checks } from '../store/collections';
import { revise } from '../store/revise';
import type { Migration } from './migration.types';

/**
 * In format 1, Keep set the Gone count to 0 and left the votes unmarked. Those
 * that count are the newest, as many as the check says.
 */
export const overruledVotes: Migration = {
  title: 'Kept checks whose earlier voters may vote again',
  run: () =>
    revise(checks.where('isReviewed', '==', true), async (writes, found) => {
      const { id, goneRound, goneCount } = found.data();
      const { docs } = await votesOn(id, 'gone').get();
      if (goneRound || docs.length <= goneCount) {
        return false;
      }
      docs
        .sort((a, b) => b.data().createdAt - a.data().createdAt)
        .slice(0, goneCount)
        .forEach(vote => writes.update(vote, { goneRound: 1 }));
      saveCheck(writes, await withPrivateCopy(found), { goneRound: 1 });
      return true;
    }),
};
