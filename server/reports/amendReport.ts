import { decideAmendment } from '../../domain/reports/decideAmendment';
import { readAccount } from '../accounts/readAccount';
import { spotterCallable } from '../calls/callable';
import { readCheck, saveCheck } from '../checks/storedCheck';
import { commit } from '../store/commit';
import { existing } from '../store/documents';

export const amendReport = spotterCallable(
  'amendReport',
  ({ checkId, ...details }, { userId }) =>
    commit(async (writes, now) => {
      const [reporter, stored] = await Promise.all([
        readAccount(userId).then(existing),
        readCheck(checkId),
      ]);
      const changes = decideAmendment(stored.check, details, { reporter, now });
      saveCheck(writes, stored, changes);
      return null;
    }),
);
