import type { FirebaseError } from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  isSignInWithEmailLink,
  onAuthStateChanged,
  sendPasswordResetEmail,
  sendSignInLinkToEmail,
  signInWithEmailAndPassword,
  signInWithEmailLink,
  signOut,
} from 'firebase/auth';
import { doc, onSnapshot, runTransaction } from 'firebase/firestore';
import { profileSchema } from '../../domain/records/profile';
import type { Accounts } from '../types/accounts.types';
import { decodeAll } from './decoding';
import type { FirebaseClients } from './firebaseClients';
import { withSignInErrors } from './signInErrors';

const APP_ID = 'nl.kiekuit.app';

/** The answer must not tell whether an address has an account. */
function ignoreUnknownAddress(error: FirebaseError) {
  if (error.code !== 'auth/user-not-found') {
    throw error;
  }
}

export function createAccounts({ auth, db }: FirebaseClients): Accounts {
  const claimsModerator = async (renew: boolean) =>
    (await auth.currentUser?.getIdTokenResult(renew))?.claims.moderator ===
    true;

  return {
    observe: listener =>
      onAuthStateChanged(auth, user =>
        listener(user && { id: user.uid, email: user.email ?? '' }),
      ),

    signUp: ({ email, password }) =>
      withSignInErrors(createUserWithEmailAndPassword(auth, email, password)),

    signIn: ({ email, password }) =>
      withSignInErrors(signInWithEmailAndPassword(auth, email, password)),

    mailPasswordReset(email, language) {
      auth.languageCode = language;
      return withSignInErrors(
        sendPasswordResetEmail(auth, email).catch(ignoreUnknownAddress),
      );
    },

    mailSignInLink(email, language) {
      auth.languageCode = language;
      return withSignInErrors(
        sendSignInLinkToEmail(auth, email, {
          url: `https://${auth.app.options.projectId}.firebaseapp.com`,
          handleCodeInApp: true,
          android: { packageName: APP_ID },
          iOS: { bundleId: APP_ID },
        }),
      );
    },

    isSignInLink: link => isSignInWithEmailLink(auth, link),

    signInByLink: (email, link) =>
      withSignInErrors(signInWithEmailLink(auth, email, link), {
        'auth/invalid-email': 'otherEmail',
      }),

    signOut: () => signOut(auth),

    observeProfile: (userId, listener) =>
      onSnapshot(
        doc(db, 'users', userId),
        { includeMetadataChanges: true },
        snapshot => {
          if (snapshot.exists()) {
            decodeAll(profileSchema, [snapshot]).forEach(profile =>
              listener(profile),
            );
          } else if (!snapshot.metadata.fromCache) {
            listener(null);
          }
        },
        error => console.warn('The profile is no longer followed', error.code),
      ),

    // Unlike a plain update, a transaction fails when offline instead of waiting.
    rename: (userId, displayName) =>
      runTransaction(
        db,
        async transaction => {
          transaction.update(doc(db, 'users', userId), {
            displayName,
            isRenamed: true,
          });
        },
        { maxAttempts: 1 },
      ),

    hasModeratorClaim: async () =>
      (await claimsModerator(false)) || claimsModerator(true),
  };
}
