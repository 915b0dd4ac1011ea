/**
 * The session is stored in two places: its status in SQLite and its token in the keychain. A token
 * whose status is not `signedIn` is waiting to be revoked. Each transition interrupts the sync
 * worker, so that no run spans two accounts.
 */
import type { SignInResult } from '../api/generated';
import { sendRequest } from '../api/http';
import type { AppContext } from '../context';
import { hasErrorCode } from '../errors';
import { invalidateMatches } from '../localApi';
import { updateProfile, updateSettings } from '../preferences/preferences';
import { reconcileProfile } from '../sync/syncProfile';
import {
  activateAccount,
  findLastAccount,
  releaseAccount,
  setSessionStatus,
  unshareUnclaimedMatches,
} from './accountTable';
import { selectSession, selectToken, sessionEnded, sessionStarted } from './sessionSlice';

export async function loadSession({ gateways, dispatch }: AppContext): Promise<void> {
  const account = await findLastAccount(gateways.database);
  if (account === null || account.sessionStatus === 'signedOut') {
    dispatch(sessionEnded({ status: 'signedOut' }));
    return;
  }
  // An unreadable keychain must not keep the player from their matches. Each sync run tries again.
  const token =
    account.sessionStatus === 'signedIn'
      ? await gateways.tokenStorage.getToken().catch(() => null)
      : null;
  const identity = { accountId: account.id, email: account.email };
  dispatch(
    token === null
      ? sessionEnded({ status: 'expired', ...identity })
      : sessionStarted({ ...identity, token }),
  );
}

/** Revokes and removes the token in the keychain, if there is one. */
export async function revokeStoredToken(
  { gateways }: AppContext,
  signal?: AbortSignal,
): Promise<void> {
  const token = await gateways.tokenStorage.getToken();
  if (token === null) return;
  try {
    await sendRequest(
      gateways.network,
      { method: 'POST', url: '/auth/sign-out' },
      { token, signal },
    );
  } catch (error) {
    if (!hasErrorCode(error, 'unauthorized', 'account_deleted')) throw error;
  }
  await gateways.tokenStorage.clearToken();
}

function resetSharingSettings(context: AppContext): Promise<void> {
  return updateSettings(context, { defaultVisibility: 'private', sharingPromptAnswered: false });
}

export async function startSession(
  context: AppContext,
  { token, account }: SignInResult,
): Promise<void> {
  const { gateways, workers, dispatch } = context;
  await workers.sync.interrupt(async () => {
    if (selectToken(context.getState())) dispatch(sessionEnded({ status: 'signedOut' }));
    // The keychain holds one token, so this is the last chance to revoke the previous one.
    await revokeStoredToken(context).catch(() => gateways.tokenStorage.clearToken());
    // The choice to share was made for the teams of the previous account.
    const previousAccount = await findLastAccount(gateways.database);
    const isAccountChange = previousAccount !== null && previousAccount.id !== account.id;
    if (isAccountChange) await resetSharingSettings(context);
    await gateways.database.runTransaction(async transaction => {
      if (isAccountChange) await unshareUnclaimedMatches(transaction);
      await activateAccount(transaction, account, () => gateways.device.createUuid());
    });
    invalidateMatches(context);
    await gateways.tokenStorage.setToken(token);
    dispatch(sessionStarted({ accountId: account.id, email: account.email, token }));
    await reconcileProfile(context, account);
  });
  void workers.sync.requestRun();
}

/** Works offline: the sync worker revokes the token when it can reach the server. */
export async function signOut({ gateways, workers, dispatch }: AppContext): Promise<void> {
  try {
    await workers.sync.interrupt(async () => {
      await setSessionStatus(gateways.database, 'signedOut');
      dispatch(sessionEnded({ status: 'signedOut' }));
    });
  } finally {
    void workers.sync.requestRun();
  }
}

/** Ends the session of an account that the server has deleted, and keeps its matches. */
export function forgetDeletedAccount(context: AppContext, accountId: string): Promise<void> {
  const { gateways, workers, dispatch } = context;
  dispatch(sessionEnded({ status: 'signedOut' }));
  return workers.sync.interrupt(async () => {
    await gateways.database.runTransaction(transaction =>
      releaseAccount(transaction, accountId, () => gateways.device.createUuid()),
    );
    invalidateMatches(context);
    await gateways.tokenStorage.clearToken();
    await updateProfile(context, profile =>
      profile?.accountId === accountId ? { ...profile, accountId: null } : profile,
    );
    await resetSharingSettings(context);
  });
}

function expireSession(
  context: AppContext,
  accountId: string,
  email: string | null,
): Promise<void> {
  const { gateways, workers, dispatch } = context;
  dispatch(sessionEnded({ status: 'expired', accountId, email }));
  return workers.sync.interrupt(async () => {
    await setSessionStatus(gateways.database, 'expired');
    await gateways.tokenStorage.clearToken();
  });
}

/**
 * Handles a 401 for `token`, unless a later session has replaced it. It does not wait for the
 * stored state, because the caller can be the sync run that the transition has to wait for.
 */
export function endRejectedSession(
  context: AppContext,
  token: string,
  isAccountDeleted: boolean,
): void {
  const session = selectSession(context.getState());
  if (session.status !== 'signedIn' || selectToken(context.getState()) !== token) return;
  const transition = isAccountDeleted
    ? forgetDeletedAccount(context, session.accountId)
    : expireSession(context, session.accountId, session.email);
  transition.catch(() => {
    // The stored token is rejected again at its next use, which repeats the transition.
  });
}
