import {
  acknowledgementSchema,
  inviteDepartmentSchema,
  signInResponseSchema,
  type SignInResponse,
} from '@fitness/api-contract';
import type { Clock } from '../services/Clock';
import type { ApiClient } from '../sync/api/apiClient';
import type { Account, PasswordResetResult, RedeemResult, SignInResult, SignUpResult } from './Account';
import { getRequestFailure, mapFailure } from './requestFailures';
import type { SignInManager } from './signInManager';

type SignedOutActions = Pick<Account, 'redeemInvite' | 'signUp' | 'signIn' | 'requestPasswordReset' | 'resetPassword'>;

const INVITE_REFUSALS = {
  inviteNotFound: { kind: 'inviteNotFound' },
  inviteUsed: { kind: 'inviteUsed' },
  inviteExpired: { kind: 'inviteExpired' },
  inviteRevoked: { kind: 'inviteRevoked' },
} as const;

export function createSignedOutActions(
  apiClient: ApiClient,
  signInManager: SignInManager,
  clock: Clock,
): SignedOutActions {
  async function completeSignIn(response: SignInResponse): Promise<{ kind: 'signedIn' } | { kind: 'failed' }> {
    try {
      await signInManager.startSignIn(response);
      return { kind: 'signedIn' };
    } catch {
      return { kind: 'failed' };
    }
  }

  return {
    async redeemInvite(code) {
      const result = await apiClient.sendRequest({
        responseSchema: inviteDepartmentSchema,
        callEndpoint: (client, init) => client.POST('/invites/redeem', { ...init, body: { code } }),
      });
      if (result.kind === 'ok') return { kind: 'redeemed', departmentName: result.data.departmentName };
      return mapFailure<RedeemResult>(result, { ...INVITE_REFUSALS, invalidRequest: { kind: 'inviteNotFound' } });
    },

    async signUp(form) {
      const body = { ...form, timeZone: clock.getTimeZone() };
      const result = await apiClient.sendRequest({
        responseSchema: signInResponseSchema,
        callEndpoint: (client, init) => client.POST('/auth/signup', { ...init, body }),
      });
      if (result.kind === 'ok') return completeSignIn(result.data);
      return mapFailure<SignUpResult>(result, {
        ...INVITE_REFUSALS,
        emailTaken: { kind: 'emailTaken' },
        accountMismatch: { kind: 'invalidCredentials' },
      });
    },

    async signIn({ email, password }) {
      const result = await apiClient.sendRequest({
        responseSchema: signInResponseSchema,
        callEndpoint: (client, init) => client.POST('/auth/signin', { ...init, body: { email, password } }),
      });
      if (result.kind === 'ok') return completeSignIn(result.data);
      return mapFailure<SignInResult>(result, {
        invalidCredentials: { kind: 'invalidCredentials' },
        inviteRevoked: { kind: 'inviteRevoked' },
        accountDisabled: { kind: 'accountDisabled' },
      });
    },

    async requestPasswordReset(email) {
      const result = await apiClient.sendRequest({
        responseSchema: acknowledgementSchema,
        callEndpoint: (client, init) => client.POST('/auth/password-reset', { ...init, body: { email } }),
      });
      return result.kind === 'ok' ? { kind: 'requested' } : getRequestFailure(result);
    },

    async resetPassword(body) {
      const result = await apiClient.sendRequest({
        responseSchema: acknowledgementSchema,
        callEndpoint: (client, init) => client.POST('/auth/password-reset/confirm', { ...init, body }),
      });
      if (result.kind === 'ok') return { kind: 'passwordChanged' };
      return mapFailure<PasswordResetResult>(result, { invalidEmailedCode: { kind: 'invalidCode' } });
    },
  };
}
