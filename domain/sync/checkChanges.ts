import { hasOpenStatus } from '../checks/liveness';
import { checkSchema, type Check } from '../records/check';
import { EXPIRY_NOTICE_MS } from './digest';

/** What a vote can raise without moving `updatedAt`. */
const VOTE_FIELDS = [
  'confirmCount',
  'goneCount',
  'lastConfirmedAt',
  'expiresAt',
] as const;

const FIELDS = checkSchema.keyof().options;

const changedFields = (before: Check, after: Check) =>
  FIELDS.filter(
    field =>
      before[field] !== after[field] &&
      JSON.stringify(before[field]) !== JSON.stringify(after[field]),
  );

const losesVotes = (before: Check, after: Check) =>
  VOTE_FIELDS.some(field => (after[field] ?? 0) < (before[field] ?? 0));

/** Whether every phone must hear of this change at once, through `updatedAt`. */
export function isUrgentChange(before: Check, after: Check, now: number) {
  const canExpiryWait =
    before.type === 'mobile' &&
    (before.expiresAt ?? 0) - now > EXPIRY_NOTICE_MS;
  const canWait = (field: keyof Check) =>
    field === 'expiresAt'
      ? canExpiryWait
      : VOTE_FIELDS.some(voteField => voteField === field);
  return (
    losesVotes(before, after) || !changedFields(before, after).every(canWait)
  );
}

/** Whether `mobileUpdates` holds a copy. A phone expires checks by itself. */
export const hasUpdateCopy = ({ type, status }: Check) =>
  type === 'mobile' && status !== 'expired';

/** Whether the digest would go on showing a status or words that the check has lost. */
export const outdatesDigest = (before: Check, after: Check) =>
  before.type === 'mobile' &&
  hasOpenStatus(before) &&
  changedFields(before, after).some(
    field => before[field] && typeof before[field] !== 'number',
  );

/** Versions arrive in any order. Of two with one stamp, the later has more votes. */
export function supersedes(arrived: Check, held: Check): boolean {
  // The server's SDK drops a stamp's microseconds, and the app's does not.
  const laterMs = Math.floor(arrived.updatedAt) - Math.floor(held.updatedAt);
  return laterMs === 0
    ? !losesVotes(held, arrived) && changedFields(held, arrived).length > 0
    : laterMs > 0;
}
