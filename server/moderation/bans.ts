import { NO_BAN } from '../../domain/accounts/bans';
import { decideBan } from '../../domain/moderation/decideBan';
import { moderatorCallable } from '../calls/callable';
import { changeUser } from './changeUser';

export const banUser = moderatorCallable(
  'banUser',
  ({ userId, ...order }, actor) =>
    changeUser({ userId, actor, action: 'banUser' }, (user, now) =>
      decideBan(user, order, now),
    ),
);

export const liftBan = moderatorCallable('liftBan', ({ userId }, actor) =>
  changeUser({ userId, actor, action: 'liftBan' }, () => NO_BAN),
);
