import { NO_BAN } from '../../domain/accounts/bans';
import { decideBan } from '../../domain/moderation/decideBan';
import { withoutReport } from '../../domain/reports/withoutReport';
import { moderatorCallable } from '../calls/callable';
import { changeChecksNaming } from '../checks/changeChecks';
import { takeBackVotes } from '../checks/takeBackVotes';
import { deleteCorrectionsBy } from '../store/corrections';
import { changeUser } from './changeUser';

/** The ban lands first, so that nothing new can slip in behind the undoing. */
export const banUser = moderatorCallable(
  'banUser',
  async ({ userId, takeBack, ...order }, actor) => {
    const action = takeBack ? 'banAndTakeBack' : 'banUser';
    await changeUser({ userId, actor, action }, (user, now) =>
      decideBan(user, order, now),
    );
    if (takeBack) {
      const closeAs = 'removed';
      await changeChecksNaming(userId, (check, now) =>
        withoutReport(check, { userId, closeAs }, now),
      );
      await takeBackVotes(userId, { closeAs, onClosedChecksToo: true });
      await deleteCorrectionsBy(userId);
    }
    return null;
  },
  { timeoutSeconds: 540 },
);

export const liftBan = moderatorCallable('liftBan', ({ userId }, actor) =>
  changeUser({ userId, actor, action: 'liftBan' }, () => NO_BAN),
);
