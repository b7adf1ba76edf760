import {
  ACKNOWLEDGEMENT,
  acknowledgementSchema,
  refreshTokenRequestSchema,
  signInRequestSchema,
  signInResponseSchema,
  signUpRequestSchema,
  tokenPairSchema,
  type SignInResponse,
} from '@fitness/api-contract';
import { verifyPassword } from '../credentials/passwords';
import type { Dependencies } from '../dependencies';
import { publicAccess } from '../http/accessRules';
import { ApiError } from '../http/ApiError';
import type { Server } from '../http/server';
import { getProfile } from '../profile/profileQueries';
import { limitInviteAttempts, limitSignInAttempts } from '../rateLimits/rateLimits';
import { findAccountByEmail, type AccountCredentials } from './accountQueries';
import { assertAccountEnabled } from './memberAccess';
import { findAccountStatus, revokeRefreshToken, rotateTokens } from './refreshTokens';
import { createSignIn } from './signIns';
import { signUp } from './signUp';

export function registerAuthRoutes(server: Server, { database, clock }: Dependencies): void {
  const config = { access: publicAccess };

  async function createSignInResponse(account: AccountCredentials): Promise<SignInResponse> {
    const tokens = await createSignIn(database, account, clock.now());
    if (!tokens) throw new ApiError(401, 'invalidCredentials');
    return { ...tokens, profile: await getProfile(database, account.memberId) };
  }

  server.post(
    '/auth/signup',
    {
      config,
      schema: {
        summary: 'Create an account with an invite code, or restore one with a reissued code',
        body: signUpRequestSchema,
        response: { 201: signInResponseSchema },
      },
    },
    async ({ body, ip: address }, reply) => {
      const account = await limitInviteAttempts(database, address, () =>
        limitSignInAttempts(database, { realm: 'member', email: body.email, address }, async () => {
          const result = await signUp(database, body, clock.now());
          if (result.kind === 'refused') throw new ApiError(result.code === 'inviteNotFound' ? 404 : 409, result.code);
          return result.account;
        }),
      );
      return reply.code(201).send(await createSignInResponse(account));
    },
  );

  server.post(
    '/auth/signin',
    { config, schema: { summary: 'Sign in', body: signInRequestSchema, response: { 200: signInResponseSchema } } },
    ({ body: { email, password }, ip: address }) =>
      limitSignInAttempts(database, { realm: 'member', email, address }, async () => {
        const account = await findAccountByEmail(database, email);
        const isCorrect = await verifyPassword(account?.passwordHash, password);
        if (!account || !isCorrect) throw new ApiError(401, 'invalidCredentials');
        assertAccountEnabled(account);
        return createSignInResponse(account);
      }),
  );

  server.post(
    '/auth/refresh',
    {
      config,
      schema: { summary: 'Replace both tokens', body: refreshTokenRequestSchema, response: { 200: tokenPairSchema } },
    },
    async ({ body: { refreshToken } }) => {
      const accountStatus = await findAccountStatus(database, refreshToken);
      if (accountStatus) assertAccountEnabled(accountStatus);
      const tokens = await rotateTokens(database, refreshToken, clock.now());
      if (!tokens) throw new ApiError(401, 'invalidRefreshToken');
      return tokens;
    },
  );

  server.post(
    '/auth/signout',
    {
      config,
      schema: { summary: 'End one sign-in', body: refreshTokenRequestSchema, response: { 200: acknowledgementSchema } },
    },
    async ({ body }) => {
      await revokeRefreshToken(database, body.refreshToken);
      return ACKNOWLEDGEMENT;
    },
  );
}
