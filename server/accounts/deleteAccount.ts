import { region } from 'firebase-functions/v1';
import { FUNCTIONS_REGION } from '../../domain/contracts/callables';
import { spotterCallable } from '../calls/callable';
import { auth } from '../store/firebase';
import { eraseAccount } from './eraseAccount';

export const deleteAccount = spotterCallable(
  'deleteAccount',
  async (_payload, { userId, email }) => {
    await auth.deleteUser(userId).catch((error: { code?: string }) => {
      if (error.code !== 'auth/user-not-found') {
        throw error;
      }
    });
    await eraseAccount(userId, email);
    return null;
  },
);

/**
 * Finishes a deletion that was cut short, and covers one made in the Firebase
 * console. Only first-generation functions have this trigger.
 */
export const eraseDeletedUser = region(FUNCTIONS_REGION)
  .runWith({ failurePolicy: true, maxInstances: 2 })
  .auth.user()
  .onDelete(({ uid, email }) => eraseAccount(uid, email));
