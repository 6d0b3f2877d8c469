import { profileSchema } from '../../domain/records/profile';
import { spotterCallable } from '../calls/callable';
import { existing } from '../store/documents';
import { readAccount } from './readAccount';

export const openProfile = spotterCallable(
  'openProfile',
  async ({ displayName }, { userId }) =>
    profileSchema.parse(existing(await readAccount(userId, displayName))),
);
