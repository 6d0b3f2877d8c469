import { FirebaseError } from 'firebase/app';
import { SignInError, type SignInProblem } from '../types/accounts.types';

type Problems = Record<string, SignInProblem>;

const PROBLEMS: Problems = {
  'auth/invalid-credential': 'wrongCredentials',
  'auth/wrong-password': 'wrongCredentials',
  'auth/user-not-found': 'wrongCredentials',
  'auth/email-already-in-use': 'emailTaken',
  'auth/invalid-email': 'invalidEmail',
  'auth/weak-password': 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/expired-action-code': 'spentLink',
  'auth/invalid-action-code': 'spentLink',
  'auth/too-many-requests': 'tooManyTries',
  'auth/user-disabled': 'disabled',
};

/** Turns what Firebase refuses into a `SignInError`; an outage stays as it is. */
export async function withSignInErrors(
  request: Promise<unknown>,
  particular: Problems = {},
): Promise<void> {
  try {
    await request;
  } catch (error) {
    if (
      !(error instanceof FirebaseError) ||
      error.code === 'auth/network-request-failed'
    ) {
      throw error;
    }
    throw new SignInError(
      particular[error.code] ?? PROBLEMS[error.code] ?? 'refused',
    );
  }
}
