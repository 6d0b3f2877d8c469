import { banRefusal, type Ban } from '../accounts/bans';
import { isLive } from '../checks/liveness';
import type { Refusal } from '../contracts/refusal';
import type { Check } from '../records/check';

/** Why this user may not add details to the report. */
export function amendRefusal(
  check: Check,
  user: Ban & { id: string },
  now: number,
): Refusal | null {
  if (!isLive(check, now)) {
    return { reason: 'checkClosed' };
  }
  return check.reporterId === user.id
    ? banRefusal(user, now)
    : { reason: 'notOwnReport' };
}
