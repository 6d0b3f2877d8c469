import type { Ban } from '../accounts/bans';
import type { CallPayload } from '../contracts/callables';
import { RefusalError } from '../contracts/refusal';
import { BANNED_FOR_GOOD, type Profile } from '../records/profile';

export function decideBan(
  user: Pick<Profile, 'role'>,
  { reason, until }: Pick<CallPayload<'banUser'>, 'reason' | 'until'>,
  now: number,
): Ban & Pick<Profile, 'flaggedAt'> {
  if (user.role === 'moderator') {
    throw new RefusalError({ reason: 'cannotBanModerator' });
  }
  if (until !== null && until <= now) {
    throw new RefusalError({ reason: 'invalidInput', field: 'until' });
  }
  return {
    bannedUntil: until ?? BANNED_FOR_GOOD,
    banReason: reason,
    flaggedAt: null,
  };
}
