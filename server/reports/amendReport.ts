import { refuseIf } from '../../domain/contracts/refuseIf';
import { amendRefusal } from '../../domain/reports/amendRefusal';
import { readAccount } from '../accounts/readAccount';
import { spotterCallable } from '../calls/callable';
import { checks } from '../store/collections';
import { commit } from '../store/commit';
import { existing } from '../store/documents';

export const amendReport = spotterCallable(
  'amendReport',
  ({ checkId, ...details }, { userId }) =>
    commit(async (writes, now) => {
      const [reporter, check] = await Promise.all([
        readAccount(userId),
        checks.doc(checkId).get(),
      ]);
      refuseIf(amendRefusal(existing(check), existing(reporter), now));
      writes.update(check, details);
      return null;
    }),
);
