import { randomUUID } from 'node:crypto';
import { newAccount, type Account } from '../../domain/accounts/account';
import { DAY_MS } from '../../domain/time/durations';
import { users } from '../../server/store/collections';
import { auth } from '../../server/store/firebase';
import { emulatorVariable } from './environment';

export interface TestUser {
  uid: string;
  email: string;
  password: string;
}

let made = 0;

/** A sign-in that has never called the server, and so has no profile. */
export async function createSignIn(
  email = `${randomUUID()}@example.com`,
  password: string = randomUUID(),
): Promise<TestUser> {
  emulatorVariable('FIREBASE_AUTH_EMULATOR_HOST');
  const { uid } = await auth.createUser({ email, password });
  return { uid, email, password };
}

/** A month-old account. With the moderator's role it gets the claim too. */
export async function createTestUser(
  fields: Partial<Account> = {},
  ...credentials: Parameters<typeof createSignIn>
): Promise<TestUser> {
  const displayName = `Test spotter ${++made}`;
  const user = await createSignIn(...credentials);
  await users.doc(user.uid).set({
    ...newAccount({ id: user.uid, displayName }, Date.now() - 30 * DAY_MS),
    ...fields,
  });
  if (fields.role === 'moderator') {
    await auth.setCustomUserClaims(user.uid, { moderator: true });
  }
  return user;
}
