import { signedBy } from '../../domain/checks/words';
import { changeChecksNaming } from '../checks/changeChecks';
import { users } from '../store/collections';
import { commit } from '../store/commit';

/**
 * Brings the name on a user's live reports in line with their profile. If that
 * changes meanwhile, the commit conflicts and it is all done again.
 */
export const publishName = (userId: string) =>
  commit(async writes => {
    const read = await users.doc(userId).get();
    const account = read.data();
    if (account) {
      await changeChecksNaming(userId, check => signedBy(check, account));
      writes.update(read, { isRenamed: false });
    }
  });

/** A phone may fall silent between a rename and its call to `openProfile`. */
export async function publishRenames(): Promise<void> {
  const { docs } = await users.where('isRenamed', '==', true).get();
  await Promise.all(docs.map(({ id }) => publishName(id)));
}
