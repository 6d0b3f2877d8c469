import { NO_REPORTER, REPORTER_SHOWN_MS } from '../../domain/reports/anonymity';
import { checks } from '../store/collections';
import { drain } from '../store/drain';
import { scheduled } from './scheduled';

/**
 * Only mobile checks have a reporter, and one that has not changed for a day
 * closed at least that long ago. It leaves the moderators' queue as well.
 */
export const forgetReporters = scheduled('every 15 minutes', now =>
  drain(
    checks
      .where('reporterId', '>', '')
      .where('updatedAt', '<=', new Date(now - REPORTER_SHOWN_MS)),
    (writes, check) =>
      writes.updateUnnoticed(check, { ...NO_REPORTER, flagReason: null }),
  ),
);
