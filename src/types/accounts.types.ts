import type { Profile } from '../../domain/records/profile';
import type { Language, Unsubscribe } from './device.types';

export interface AuthUser {
  id: string;
  email: string;
}

export interface Credentials {
  email: string;
  password: string;
}

export type SignInProblem =
  | 'wrongCredentials'
  | 'emailTaken'
  | 'invalidEmail'
  | 'otherEmail'
  | 'weakPassword'
  | 'spentLink'
  | 'tooManyTries'
  | 'disabled'
  | 'refused';

export class SignInError extends Error {
  readonly problem: SignInProblem;

  constructor(problem: SignInProblem) {
    super(problem);
    this.problem = problem;
  }
}

export interface Accounts {
  /** First called once it is known whether anyone is signed in. */
  observe(listener: (account: AuthUser | null) => void): Unsubscribe;
  signUp(credentials: Credentials): Promise<void>;
  signIn(credentials: Credentials): Promise<void>;
  mailPasswordReset(email: string, language: Language): Promise<void>;
  mailSignInLink(email: string, language: Language): Promise<void>;
  isSignInLink(link: string): boolean;
  signInByLink(email: string, link: string): Promise<void>;
  signOut(): Promise<void>;
  /** Null when the server says that there is no profile. */
  observeProfile(
    userId: string,
    listener: (profile: Profile | null) => void,
  ): Unsubscribe;
  rename(userId: string, displayName: string): Promise<void>;
  /** Renews the token if it lacks the claim, so that a new role works at once. */
  hasModeratorClaim(): Promise<boolean>;
}
