import { banRefusal } from '../../../domain/accounts/bans';
import { RefusalError } from '../../../domain/contracts/refusal';
import type { Profile } from '../../../domain/records/profile';
import { currentLanguage } from '../../content/i18n';
import type { Credentials } from '../../types/accounts.types';
import { selectUserId } from '../selectors/outboxSelectors';
import { accountErased } from '../slices/outboxSlice';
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
  (dispatch, _getState, { backend }) => {
    // One may be left from asking for a link.
    dispatch(sessionChanged({ chosenName: null }));
    return backend.accounts.signIn(credentials);
  };

export const mailPasswordReset =
  (email: string): Request =>
  (_dispatch, _getState, { backend }) =>
    backend.accounts.mailPasswordReset(email, currentLanguage());

export const mailSignInLink =
  (email: string, chosenName: string | null): Request =>
  (dispatch, _getState, { backend }) => {
    dispatch(sessionChanged({ linkEmail: email, chosenName }));
    return backend.accounts.mailSignInLink(email, currentLanguage());
  };

export const signInByLink =
  (email: string, link: string): Request =>
  (dispatch, getState, { backend }) => {
    if (email !== getState().session.linkEmail) {
      dispatch(sessionChanged({ chosenName: null }));
    }
    return backend.accounts.signInByLink(email, link);
  };

export const rename =
  (profile: Profile, displayName: string): Request =>
  async (dispatch, _getState, { backend }) => {
    // The security rules refuse this too, but cannot say why.
    const ban = banRefusal(profile, Date.now());
    if (ban) {
      throw new RefusalError(ban);
    }
    await backend.accounts.rename(profile.id, displayName);
    dispatch(sessionChanged({ chosenName: displayName }));
  };

export const signOut =
  (): Request =>
  (_dispatch, _getState, { backend }) =>
    backend.accounts.signOut();

export const deleteAccount =
  (): Request =>
  async (dispatch, getState, { backend }) => {
    const userId = selectUserId(getState());
    await backend.call('deleteAccount', {});
    dispatch(accountErased(userId));
    await dispatch(signOut());
  };
