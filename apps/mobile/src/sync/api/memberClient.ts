import { tokenPairSchema, type ErrorCode } from '@fitness/api-contract';
import type { SignOutReason } from '../../account/Account';
import type { Credentials, TokenStore } from '../../services/storage';
import type { ApiClient, ApiRequest } from './apiClient';
import type { ApiFailure, ApiResult } from './ApiResult';

/** Sends requests as one signed-in member. */
export interface MemberClient {
  sendRequest: <Data>(request: ApiRequest<Data>) => Promise<ApiResult<Data>>;
  getRefreshToken: () => string;
  /** From now on every request, including those in progress, fails with `signedOut`. */
  close: () => void;
}

interface MemberClientOptions {
  apiClient: ApiClient;
  tokenStore: TokenStore;
  credentials: Credentials;
  onAccessEnded: (reason: SignOutReason) => Promise<void>;
}

const SIGNED_OUT: ApiFailure = { kind: 'retryable', error: 'signedOut' };
const SERVER_ERROR: ApiFailure = { kind: 'retryable', error: 'serverError' };

const SIGN_OUT_REASONS: Partial<Record<ErrorCode, SignOutReason>> = {
  inviteRevoked: 'inviteRevoked',
  accountDisabled: 'accountDisabled',
  invalidRefreshToken: 'signInExpired',
};

function isUnauthenticated(result: ApiResult<unknown>): boolean {
  return result.kind === 'refused' && result.code === 'unauthenticated';
}

export function createMemberClient(options: MemberClientOptions): MemberClient {
  const { apiClient, tokenStore, onAccessEnded } = options;
  let { credentials } = options;
  let pendingRefresh: Promise<ApiFailure | null> | null = null;
  let isClosed = false;

  async function refreshCredentials(): Promise<ApiFailure | null> {
    const { userId, refreshToken } = credentials;
    const result = await apiClient.sendRequest({
      responseSchema: tokenPairSchema,
      callEndpoint: (client, init) => client.POST('/auth/refresh', { ...init, body: { refreshToken } }),
    });
    if (isClosed) return SIGNED_OUT;
    if (result.kind !== 'ok') return result;

    // The old refresh token works until the new pair is first used, so the new pair is stored before that.
    const newCredentials = { userId, token: result.data.token, refreshToken: result.data.refreshToken };
    try {
      await tokenStore.saveCredentials(newCredentials);
    } catch {
      return { kind: 'retryable', error: 'storageError' };
    }
    credentials = newCredentials;
    return null;
  }

  async function sendWithRefresh<Data>(request: ApiRequest<Data>): Promise<ApiResult<Data>> {
    const { token } = credentials;
    const result = await apiClient.sendRequest(request, token);
    if (!isUnauthenticated(result) || isClosed) return result;

    if (credentials.token === token) {
      pendingRefresh ??= refreshCredentials().finally(() => (pendingRefresh = null));
      const refreshFailure = await pendingRefresh;
      if (refreshFailure) return refreshFailure;
    }
    const retryResult = await apiClient.sendRequest(request, credentials.token);
    return isUnauthenticated(retryResult) ? SERVER_ERROR : retryResult;
  }

  return {
    async sendRequest(request) {
      if (isClosed) return SIGNED_OUT;
      const result = await sendWithRefresh(request);
      if (isClosed) return SIGNED_OUT;

      const signOutReason = result.kind === 'refused' ? SIGN_OUT_REASONS[result.code] : undefined;
      if (!signOutReason) return result;
      await onAccessEnded(signOutReason);
      return SIGNED_OUT;
    },
    getRefreshToken: () => credentials.refreshToken,
    close() {
      isClosed = true;
    },
  };
}
