import type { UserIdentifier } from 'firebase-admin/auth';
import { auth } from '../store/firebase';

export const findSignIn = async (identifier: UserIdentifier) =>
  (await auth.getUsers([identifier])).users[0];
