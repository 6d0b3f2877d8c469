import { closedInPublic } from '../checks/checkQueries';
import { saveCheck, withPrivateCopy } from '../checks/storedCheck';
import { revise } from '../store/revise';
import type { Migration } from './migration.types';

export const closedReports: Migration = {
  title: 'Closed reports whose text and reporter became private',
  run: () =>
    revise(closedInPublic, async (writes, found) => {
      const stored = await withPrivateCopy(found);
      if (!stored.privateCopy) {
        saveCheck(writes, stored);
      }
      return !stored.privateCopy;
    }),
};
