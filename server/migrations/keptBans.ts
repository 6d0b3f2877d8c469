import { STARTING_TRUST } from '../../domain/accounts/trust';
import { profileSchema } from '../../domain/records/profile';
import { formerAccounts } from '../store/collections';
import { collectionOf } from '../store/documents';
import { withKey } from '../store/hashedId';
import { revise } from '../store/revise';
import type { Migration } from './migration.types';

/** Format 1 kept these under a plain hash of the e-mail address. */
const plainlyHashed = collectionOf(
  'keptBans',
  profileSchema.pick({ bannedUntil: true, banReason: true }),
);

export const keptBans: Migration = {
  title: 'Bans of deleted accounts put under a keyed hash',
  run: () =>
    revise(plainlyHashed, async (writes, kept) => {
      const read = await formerAccounts.doc(await withKey(kept.id)).get();
      const former = read.data() ?? {
        trustScore: STARTING_TRUST,
        distrustedUntil: 0,
        deleteAt: 0,
      };
      const ban = kept.data();
      const deleteAt = Math.max(former.deleteAt, ban.bannedUntil ?? 0);
      writes.put(read, { ...former, ...ban, deleteAt });
      writes.delete(kept);
    }),
};
