import { flagFor } from '../accounts/account';
import { banRefusal } from '../accounts/bans';
import { isLive } from '../checks/liveness';
import type { CallPayload } from '../contracts/callables';
import type { Refusal } from '../contracts/refusal';
import { refuseIf } from '../contracts/refuseIf';
import type { JudgedCheck } from '../moderation/judgedCheck';
import { checkAddressSchema, type Check } from '../records/check';
import type { Profile } from '../records/profile';

type Details = Omit<CallPayload<'amendReport'>, 'checkId'>;

/** Why this user may not add details to the report. */
function amendRefusal(
  check: Check,
  user: Profile,
  now: number,
): Refusal | null {
  if (!isLive(check, now)) {
    return { reason: 'checkClosed' };
  }
  return check.reporterId === user.id
    ? banRefusal(user, now)
    : { reason: 'notOwnReport' };
}

/** Only these are saved: another spotter may have added the rest meanwhile. */
export const editedDetails = (opened: Details, saved: Details): Details =>
  Object.fromEntries(
    Object.entries(saved).filter(
      ([field, value]) => value !== opened[field as keyof Details],
    ),
  );

/** New text passes the moderators as the report did, even after their Keep. */
export function decideAmendment(
  check: JudgedCheck,
  details: Details,
  { reporter, now }: { reporter: Profile; now: number },
): Partial<JudgedCheck> {
  refuseIf(amendRefusal(check, reporter, now));
  const changes = editedDetails(check, details);
  const { flagReason, ownAddress } = check;
  return {
    ...changes,
    ...(changes.direction && {
      flagReason: flagReason ?? flagFor(reporter, now),
    }),
    ...(ownAddress && {
      ownAddress: checkAddressSchema.parse({ ...ownAddress, ...changes }),
    }),
  };
}
