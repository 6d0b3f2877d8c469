import type { CallableRequest } from 'firebase-functions/https';
import { RefusalError } from '../../domain/contracts/refusal';
import type { Profile } from '../../domain/records/profile';
import { users } from '../store/collections';
import { networkOf } from './network';

export const visitorOf = ({ auth, rawRequest }: CallableRequest) => ({
  userId: auth?.uid ?? null,
  network: networkOf(String(rawRequest.headers['x-forwarded-for'] ?? '')),
});

export function spotterOf({ auth }: CallableRequest) {
  if (!auth) {
    throw new RefusalError({ reason: 'signInRequired' });
  }
  return {
    userId: auth.uid,
    email: auth.token.email,
    hasModeratorClaim: auth.token.moderator === true,
  };
}

export type Spotter = ReturnType<typeof spotterOf>;

/** The phone's sign-in can change while a queued action is on its way out. */
export function requireMaker(
  { userId }: { userId: string | null },
  madeBy: string | null,
): void {
  if (madeBy !== null && madeBy !== userId) {
    throw new RefusalError({ reason: 'signInRequired' });
  }
}

/** A claim lives on in a token for an hour, so the profile must agree. */
export const isModerator = (
  { hasModeratorClaim }: Spotter,
  { role }: Profile,
) => hasModeratorClaim && role === 'moderator';

export async function moderatorOf(request: CallableRequest): Promise<Profile> {
  const caller = spotterOf(request);
  const profile = (await users.doc(caller.userId).get()).data();
  if (!profile || !isModerator(caller, profile)) {
    throw new RefusalError({ reason: 'notModerator' });
  }
  return profile;
}
