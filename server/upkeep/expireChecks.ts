import { overdueAt } from '../checks/checkQueries';
import { restampNext } from '../checks/restamps';
import { saveCheck, withPrivateCopy } from '../checks/storedCheck';
import { revise } from '../store/revise';
import { scheduled } from './scheduled';

/**
 * Runs often, as an overdue report names its reporter until it has. A confirm
 * that lands in between makes the page conflict and be read again.
 */
export const expireChecks = scheduled('every 1 minutes', async now => {
  await revise(overdueAt(now), async (writes, overdue) => {
    const stored = await withPrivateCopy(overdue);
    // Phones keep a camera until they hear that it is retired.
    const status = stored.check.type === 'mobile' ? 'expired' : 'removed';
    saveCheck(writes, stored, { status, flagReason: null });
  });
  await restampNext();
});
