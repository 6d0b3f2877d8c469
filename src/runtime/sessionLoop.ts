import { RefusalError } from '../../domain/contracts/refusal';
import { SECOND_MS } from '../../domain/time/durations';
import { accountErased } from '../store/slices/outboxSlice';
import { serverData } from '../store/slices/serverData';
import {
  accountChanged,
  selectAccount,
  selectProfile,
  sessionChanged,
} from '../store/slices/sessionSlice';
import type { Unsubscribe } from '../types/device.types';
import { every, together } from '../utils/disposables';
import type { Loop } from './runtime.types';
import { follow } from './subscriptions';

const RETRY_MS = 15 * SECOND_MS;

/** Repeats `attempt` until it answers true. */
function untilDone(attempt: () => Promise<boolean>): Unsubscribe {
  const tryOnce = async () => {
    if (await attempt().catch(() => false)) {
      stop();
    }
  };
  const stop = every(RETRY_MS, tryOnce);
  void tryOnce();
  return stop;
}

/** Follows who is signed in, their profile and their role. */
export const sessionLoop: Loop = (store, { backend, device }) => {
  const { accounts } = backend;
  const chosenName = () => store.getState().session.chosenName;

  function leaveDeletedAccount(userId: string) {
    store.dispatch(accountErased(userId));
    return accounts.signOut();
  }

  /** Creates the profile if need be, and puts its name on the user's reports. */
  async function openProfile(userId: string) {
    const displayName = chosenName();
    try {
      await backend.call('openProfile', { displayName });
      if (chosenName() === displayName) {
        store.dispatch(sessionChanged({ chosenName: null }));
      }
    } catch (error) {
      if (!(
        error instanceof RefusalError &&
        error.refusal.reason === 'accountDeleted'
      )) {
        throw error;
      }
      await leaveDeletedAccount(userId);
    }
    return true;
  }

  function followProfile(userId: string) {
    let stopCreating: Unsubscribe | undefined;
    return together(
      follow(store, chosenName, name =>
        name ? untilDone(() => openProfile(userId)) : undefined,
      ),
      accounts.observeProfile(userId, profile => {
        if (profile) {
          store.dispatch(sessionChanged({ profile }));
        } else if (selectProfile(store.getState())) {
          void leaveDeletedAccount(userId);
        } else if (!chosenName()) {
          stopCreating ??= untilDone(() => openProfile(userId));
        }
      }),
      () => stopCreating?.(),
      () => store.dispatch(serverData.util.resetApiState()),
    );
  }

  async function fetchClaim() {
    const hasModeratorClaim = await accounts.hasModeratorClaim();
    store.dispatch(sessionChanged({ hasModeratorClaim }));
    return hasModeratorClaim;
  }

  return together(
    accounts.observe(account => store.dispatch(accountChanged(account))),
    follow(
      store,
      state => selectAccount(state)?.id,
      userId => (userId ? followProfile(userId) : undefined),
    ),
    follow(
      store,
      state => selectProfile(state)?.role,
      role => (role === 'moderator' ? untilDone(fetchClaim) : undefined),
    ),
    device.observeLinks(link => {
      if (accounts.isSignInLink(link)) {
        store.dispatch(sessionChanged({ openedLink: link }));
      }
    }),
  );
};
