import { newAccount } from '../../domain/accounts/account';
import { inherited } from '../../domain/accounts/formerAccount';
import { RefusalError } from '../../domain/contracts/refusal';
import { users } from '../store/collections';
import { commit } from '../store/commit';
import { findSignIn } from './findSignIn';
import { readFormerAccount } from './readFormerAccount';

async function createAccount(id: string, displayName: string | null) {
  // The token of a deleted account stays valid for up to an hour.
  const signIn = await findSignIn({ uid: id });
  if (!signIn) {
    throw new RefusalError({ reason: 'accountDeleted' });
  }
  const former = signIn.email && (await readFormerAccount(signIn.email)).data();
  await commit(async (writes, now) => {
    const { exists, ref } = await users.doc(id).get();
    if (!exists) {
      writes.create(ref, {
        ...newAccount({ id, displayName }, now),
        ...(former && inherited(former, now)),
      });
    }
  });
}

/** Reads a user's account. One who has none yet gets it here. */
export async function readAccount(
  userId: string,
  nameIfNew: string | null = null,
) {
  const read = await users.doc(userId).get();
  if (read.exists) {
    return read;
  }
  await createAccount(userId, nameIfNew);
  return read.ref.get();
}
