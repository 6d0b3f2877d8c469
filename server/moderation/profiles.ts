import { defaultName } from '../../domain/accounts/account';
import { publishName } from '../accounts/publishName';
import { moderatorCallable } from '../calls/callable';
import { changeUser } from './changeUser';

export const resetName = moderatorCallable(
  'resetName',
  async ({ userId }, actor) => {
    const displayName = defaultName(userId);
    await changeUser({ userId, actor, action: 'resetName' }, () => ({
      displayName,
    }));
    await publishName(userId);
    return null;
  },
);

export const dismissFlag = moderatorCallable(
  'dismissFlag',
  ({ userId }, actor) =>
    changeUser({ userId, actor, action: 'dismissFlag' }, () => ({
      flaggedAt: null,
    })),
);
