import { acknowledgementSchema } from '@fitness/api-contract';
import type { LocalStore } from '../database/LocalStore';
import type { Clock } from '../services/Clock';
import type { ApiClient } from '../sync/api/apiClient';
import type { Account, AccountState } from './Account';
import { deleteAccount } from './deleteAccount';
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

  return {
    ...createSignedOutActions(apiClient, signInManager, clock),
    getState,
    clearSignOutReason() {
      if (!signInManager.getMember()) void signInManager.endSignIn(null);
    },
    signOut,
    deleteAccount: () => deleteAccount(store, signInManager).catch(() => ({ kind: 'failed' })),
  };
}
