import { admit } from '../../domain/accounts/admit';
import { proposeCorrection } from '../../domain/cameras/corrections';
import { timingOf } from '../../domain/checks/lifetime';
import { readAccount } from '../accounts/readAccount';
import { spotterCallable } from '../calls/callable';
import { requireMaker } from '../calls/callers';
import { checks } from '../store/collections';
import { commitOnce } from '../store/commitOnce';
import { correctionOf, newCorrection } from '../store/corrections';
import { existing } from '../store/documents';

export const submitCorrection = spotterCallable(
  'submitCorrection',
  async (payload, caller) => {
    const { actionId, checkId, ageMs, madeBy } = payload;
    requireMaker(caller, madeBy);
    const sender = { userId: caller.userId, actionId };
    await commitOnce(correctionOf(sender), async (writes, now) => {
      const timing = timingOf(ageMs, now);
      const [account, camera] = await Promise.all([
        readAccount(caller.userId),
        checks.doc(checkId).get(),
      ]);
      writes.update(
        account,
        admit(existing(account), { actionId, limits: ['report'], ...timing }),
      );
      const proposal = proposeCorrection(existing(camera), payload);
      return newCorrection(proposal, sender, timing.tappedAt);
    });
    return null;
  },
);
