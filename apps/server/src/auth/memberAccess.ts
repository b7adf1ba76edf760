import type { FastifyRequest } from 'fastify';
import type { AccessRule } from '../http/accessRules';
import { ApiError } from '../http/ApiError';
import type { AccountStatus } from './accountQueries';
import { invalidatePreviousRefreshToken } from './refreshTokens';
import { findSignIn, type SignIn } from './signInLookup';

export type SignedInMember = Pick<SignIn, 'memberId' | 'timeZone' | 'revision'>;

export function assertAccountEnabled({ isActive, inviteStatus }: AccountStatus): void {
  if (!isActive) throw new ApiError(403, 'accountDisabled');
  if (inviteStatus === 'revoked') throw new ApiError(403, 'inviteRevoked');
}

export const memberAccess: AccessRule = {
  name: 'member',
  securityScheme: 'memberToken',
  async authorize(request, { database, clock }) {
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    const signIn = token && (await findSignIn(database, token, clock.now()));
    if (!signIn) throw new ApiError(401, 'unauthenticated');
    assertAccountEnabled(signIn);
    // The use of this token shows that the phone received the response of the last refresh.
    if (signIn.hasPreviousRefreshToken) await invalidatePreviousRefreshToken(database, token);
    request.setDecorator<SignedInMember>('signedInMember', signIn);
  },
};

/** For the handler of a route with `memberAccess`. */
export function getSignedInMember(request: FastifyRequest): SignedInMember {
  return request.getDecorator<SignedInMember>('signedInMember');
}
