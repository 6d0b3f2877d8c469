import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { profileSchema } from '../../../domain/records/profile';
import type { AuthUser } from '../../types/accounts.types';
import type { KeyValueStorage } from '../../types/device.types';
import { persisted } from '../persistence/persisted';

const storedSchema = z.object({
  profile: profileSchema.nullable().catch(null),
  /** Where this phone last had a sign-in link sent. */
  linkEmail: z.string().nullable().catch(null),
  /** Typed at sign-up or in a rename, and kept until `openProfile` has had it. */
  chosenName: z.string().nullable().catch(null),
});

interface SessionState extends z.output<typeof storedSchema> {
  /** False while Firebase is still finding out who is signed in. */
  isKnown: boolean;
  account: AuthUser | null;
  hasModeratorClaim: boolean;
  /** A sign-in link that opened the app and is yet to be dealt with. */
  openedLink: string | null;
}

const initialState: SessionState = {
  ...storedSchema.parse({}),
  isKnown: false,
  account: null,
  hasModeratorClaim: false,
  openedLink: null,
};

const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    accountChanged(
      state,
      { payload: account }: PayloadAction<AuthUser | null>,
    ) {
      const hasJustSignedIn = state.isKnown && account !== null;
      if (hasJustSignedIn) {
        state.openedLink = null;
        state.linkEmail = null;
      }
      if (state.account && !account) {
        state.chosenName = null;
      }
      state.isKnown = true;
      state.account = account;
      if (state.profile?.id !== account?.id) {
        state.profile = null;
        state.hasModeratorClaim = false;
      }
    },
    sessionChanged(state, { payload }: PayloadAction<Partial<SessionState>>) {
      Object.assign(state, payload);
    },
  },
  selectors: {
    selectIsSessionKnown: session => session.isKnown,
    selectAccount: session => session.account,
    /** May be null for a while after signing in. */
    selectProfile: session => session.account && session.profile,
    selectIsModerator: session =>
      session.hasModeratorClaim && session.profile?.role === 'moderator',
  },
});

export const { accountChanged, sessionChanged } = sessionSlice.actions;
export const {
  selectIsSessionKnown,
  selectAccount,
  selectProfile,
  selectIsModerator,
} = sessionSlice.selectors;

export const sessionReducer = (storage: KeyValueStorage) =>
  persisted(sessionSlice, storedSchema, storage);
