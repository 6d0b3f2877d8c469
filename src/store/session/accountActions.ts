import { currentLanguage } from '../../content/i18n';
import type { Credentials } from '../../types/accounts.types';
import { sessionChanged } from '../slices/sessionSlice';
import type { Thunk } from '../store.types';

type Request = Thunk<Promise<void>>;

export const signUp =
  ({
    displayName,
    ...credentials
  }: Credentials & { displayName: string }): Request =>
  async (dispatch, _getState, { backend }) => {
    dispatch(sessionChanged({ chosenName: displayName }));
    try {
      await backend.accounts.signUp(credentials);
    } catch (error) {
      dispatch(sessionChanged({ chosenName: null }));
      throw error;
    }
  };

export const signIn =
  (credentials: Credentials): Request =>
  (_dispatch, _getState, { backend }) =>
    backend.accounts.signIn(credentials);

export const mailPasswordReset =
  (email: string): Request =>
  (_dispatch, _getState, { backend }) =>
    backend.accounts.mailPasswordReset(email, currentLanguage());

export const mailSignInLink =
  (email: string): Request =>
  (dispatch, _getState, { backend }) => {
    dispatch(sessionChanged({ linkEmail: email }));
    return backend.accounts.mailSignInLink(email, currentLanguage());
  };

export const signInByLink =
  (email: string, link: string): Request =>
  async (dispatch, _getState, { backend }) => {
    await backend.accounts.signInByLink(email, link);
    dispatch(sessionChanged({ openedLink: null, linkEmail: null }));
  };

export const rename =
  (userId: string, displayName: string): Request =>
  (_dispatch, _getState, { backend }) =>
    backend.accounts.rename(userId, displayName);

export const signOut =
  (): Request =>
  (_dispatch, _getState, { backend }) =>
    backend.accounts.signOut();

export const deleteAccount =
  (): Request =>
  async (dispatch, _getState, { backend }) => {
    await backend.call('deleteAccount', {});
    await dispatch(signOut());
  };
