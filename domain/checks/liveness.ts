import type { Check } from '../records/check';

type Lifetime = Pick<Check, 'status' | 'expiresAt'>;

export const hasOpenStatus = ({ status }: Pick<Check, 'status'>) =>
  status === 'active' || status === 'pending';

/** A check past its time is expired, whether or not the server has said so. */
export function statusAt(check: Lifetime, now: number): Check['status'] {
  const isOverdue = check.expiresAt !== null && check.expiresAt <= now;
  return isOverdue && hasOpenStatus(check) ? 'expired' : check.status;
}

/** Shown and open to votes, unconfirmed reports included. */
export const isLive = (check: Lifetime, now: number) =>
  hasOpenStatus({ status: statusAt(check, now) });

/** Warns and counts. */
export const isActive = (check: Lifetime, now: number) =>
  statusAt(check, now) === 'active';

/** An imported camera's `reportedAt` is only the time of the import. */
export const hasKnownAge = ({ sourceId }: Pick<Check, 'sourceId'>) =>
  sourceId === null;
