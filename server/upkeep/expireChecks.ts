import { OPEN_STATUSES } from '../../domain/records/check';
import { checks } from '../store/collections';
import { drain } from '../store/drain';
import { scheduled } from './scheduled';

/** A confirm that lands in between makes the page conflict and be read again. */
export const expireChecks = scheduled('every 5 minutes', now =>
  drain(
    checks
      .where('status', 'in', OPEN_STATUSES)
      .where('expiresAt', '<=', new Date(now)),
    (writes, check) =>
      writes.update(check, { status: 'expired', flagReason: null }),
  ),
);
