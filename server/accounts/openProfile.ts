import { defaultName } from '../../domain/accounts/account';
import { isBanned, profileSchema } from '../../domain/records/profile';
import { spotterCallable } from '../calls/callable';
import { commit } from '../store/commit';
import { existing } from '../store/documents';
import { publishName } from './publishName';
import { readAccount } from './readAccount';

/**
 * The app calls this after signing up and after a rename. A trigger on profiles
 * would do the latter too, but would run, and be billed, for every vote.
 */
export const openProfile = spotterCallable(
  'openProfile',
  async ({ displayName }, { userId }) => {
    const profile = await commit(async (writes, now) => {
      const read = await readAccount(userId, displayName);
      const account = existing(read);
      const isUnnamed = account.displayName === defaultName(userId);
      if (!displayName || !isUnnamed || isBanned(account, now)) {
        return account;
      }
      writes.update(read, { displayName });
      return { ...account, displayName };
    });
    await publishName(userId);
    return profileSchema.parse(profile);
  },
);
