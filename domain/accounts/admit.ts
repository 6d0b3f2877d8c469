import { ageRefusal, type Timing } from '../checks/lifetime';
import { RefusalError, type Refusal } from '../contracts/refusal';
import { refuseIf } from '../contracts/refuseIf';
import type { Point } from '../geo/sphere';
import type { Account } from './account';
import { banRefusal, type Ban } from './bans';
import { afterTap } from './jumps';
import {
  limitRefusal,
  withOneMore,
  type Limit,
  type RecentTaps,
} from './limits';

const DISCARDS_KEPT = 20;

interface Attempt extends Timing {
  /** Those that it counts toward. */
  limits: Limit[];
}

/** Why this user may not act, whatever they act on. */
export const admissionRefusal = (
  user: Ban & { recent?: RecentTaps },
  { limits, ...timing }: Attempt,
): Refusal | null =>
  [
    limits.includes('appeal') ? null : banRefusal(user, timing.now),
    ageRefusal(timing),
    ...limits.map(limit =>
      limitRefusal(limit, user.recent?.[limit] ?? [], timing.tappedAt),
    ),
  ].find(Boolean) ?? null;

/** What an action changes on its maker's account. Throws if it is refused. */
export function admit(
  account: Account,
  attempt: Attempt & { actionId: string; place?: Point },
): Partial<Account> {
  const { actionId, limits, place, tappedAt } = attempt;
  if (account.discardedIds?.includes(actionId)) {
    throw new RefusalError({ reason: 'discarded' });
  }
  refuseIf(admissionRefusal(account, attempt));

  const recent = { ...account.recent };
  for (const limit of limits) {
    recent[limit] = withOneMore(limit, recent[limit] ?? [], attempt);
  }
  return { recent, ...(place && afterTap(account.lastTap, place, tappedAt)) };
}

export const withDiscarded = (
  { discardedIds = [] }: Account,
  actionId: string,
) => [...new Set([...discardedIds, actionId])].slice(-DISCARDS_KEPT);
