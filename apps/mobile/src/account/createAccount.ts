import { acknowledgementSchema } from '@fitness/api-contract';
import type { LocalStore } from '../database/LocalStore';
import { updateSyncProgress } from '../database/repositories/syncProgress';
import { findUser } from '../database/repositories/users';
import type { Clock } from '../services/Clock';
import type { ApiClient } from '../sync/api/apiClient';
import type { Account, AccountState, DeleteAccountResult } from './Account';
import { getRequestFailure } from './requestFailures';
import { SAFETY_NOTICE_VERSION } from './safetyNoticeVersion';
import { createSignedOutActions } from './signedOutActions';
import type { SignInManager } from './signInManager';

interface AccountOptions {
  store: LocalStore;
  apiClient: ApiClient;
  signInManager: SignInManager;
  clock: Clock;
}

export function createAccount({ store, apiClient, signInManager, clock }: AccountOptions): Account {
  function getState(): AccountState {
    const member = signInManager.getMember();
    if (!member) return { kind: 'signedOut', reason: signInManager.getSignOutReason() };
    const isNoticeAccepted = member.memberData.getProfile().safetyAcceptedVersion >= SAFETY_NOTICE_VERSION;
    return { kind: isNoticeAccepted ? 'ready' : 'safetyNoticeDue' };
  }

  async function signOut(): Promise<void> {
    const refreshToken = signInManager.getMember()?.memberClient.getRefreshToken();
    if (refreshToken === undefined) return;
    // The response is not awaited, because signing out must work offline.
    void apiClient.sendRequest({
      responseSchema: acknowledgementSchema,
      callEndpoint: (client, init) => client.POST('/auth/signout', { ...init, body: { refreshToken } }),
    });
    await signInManager.endSignIn(null);
  }

  async function deleteAccount(): Promise<DeleteAccountResult> {
    const member = signInManager.getMember();
    if (!member) return { kind: 'failed' };
    const { userId, memberClient } = member;

    const result = await memberClient.sendRequest({
      responseSchema: acknowledgementSchema,
      callEndpoint: (client, init) => client.DELETE('/me', init),
    });
    if (result.kind === 'ok') {
      await signInManager.eraseSignedInMember();
      return { kind: 'deleted' };
    }
    // If an earlier request deleted the account, this one's refused tokens have already erased the local copy.
    if (!store.read((database) => findUser(database, userId))) return { kind: 'deleted' };
    store.write((transaction) => updateSyncProgress(transaction, userId, { isDeletionUnconfirmed: true }));
    return getRequestFailure(result);
  }

  return {
    ...createSignedOutActions(apiClient, signInManager, clock),
    getState,
    clearSignOutReason() {
      if (!signInManager.getMember()) void signInManager.endSignIn(null);
    },
    signOut,
    deleteAccount: () => deleteAccount().catch(() => ({ kind: 'failed' })),
  };
}
