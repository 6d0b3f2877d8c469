import { sightingOf } from '../../domain/checks/words';
import { findCheck, saveCheck } from '../checks/storedCheck';
import { reportsOf, users } from '../store/collections';
import { revise } from '../store/revise';
import type { Migration } from './migration.types';

/**
 * Format 1 showed a history from the public checks, and took the reporter off
 * those after a day. Only the history still knows whose a private copy is.
 */
const linkHistory = (userId: string, reporterName: string) =>
  revise(reportsOf(userId), async (writes, entry) => {
    const { checkId, merged, sighting } = entry.data();
    const stored = sighting ? undefined : await findCheck(checkId);
    if (stored && merged) {
      writes.update(entry, { sighting: sightingOf(stored.check) });
      return true;
    }
    if (stored?.privateCopy && stored.check.reporterId === null) {
      saveCheck(writes, stored, { reporterId: userId, reporterName });
      return true;
    }
    return false;
  });

export const histories: Migration = {
  title: 'Lines of report history that no longer need the public check',
  async run() {
    let changed = 0;
    await revise(users.where('reportCount', '>', 0), async (_writes, user) => {
      const linked = await linkHistory(user.id, user.data().displayName);
      changed += linked;
    });
    return changed;
  },
};
