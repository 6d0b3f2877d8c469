import { isBanned, type Profile } from '../../domain/records/profile';
import { findSignIn } from '../accounts/findSignIn';
import { readAccount } from '../accounts/readAccount';
import { existing } from '../store/documents';
import { auth } from '../store/firebase';
import { OPERATOR } from './audit';
import { changeUser } from './changeUser';

/** Sets both halves of a role: the profile's field and the token's claim. */
export async function assignRole(email: string, role: Profile['role']) {
  const signIn = await findSignIn({ email: email.toLowerCase() });
  if (!signIn) {
    throw new Error(`Nobody has signed up as ${email}.`);
  }
  const { uid: userId, customClaims, emailVerified } = signIn;
  const { displayName } = existing(await readAccount(userId));
  const moderator = role === 'moderator';
  const action = moderator ? 'grantModerator' : 'revokeModerator';

  await changeUser({ userId, actor: OPERATOR, action }, (user, now) => {
    if (moderator && isBanned(user, now)) {
      throw new Error(`${email} is banned. Lift the ban first.`);
    }
    return { role };
  });
  await auth.setCustomUserClaims(userId, { ...customClaims, moderator });
  return { displayName, emailVerified };
}
