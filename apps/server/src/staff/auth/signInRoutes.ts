import type { CookieSerializeOptions } from '@fastify/cookie';
import { signInRequestSchema, type SignInRequest } from '@fitness/api-contract';
import { currentStaffSchema, signInVerificationSchema } from '@fitness/api-contract/staff';
import { type } from 'arktype';
import { consumeEmailedCode, requestEmailedCode } from '../../credentials/emailedCodes';
import { verifyPassword } from '../../credentials/passwords';
import { runTransaction, type Database } from '../../database/database';
import type { Dependencies } from '../../dependencies';
import { publicAccess } from '../../http/accessRules';
import { ApiError } from '../../http/ApiError';
import type { Server } from '../../http/server';
import { consumeRateLimit, limitSignInAttempts, type RateLimit } from '../../rateLimits/rateLimits';
import { authenticateStaff, STAFF_COOKIE_NAME } from './staffAccess';
import {
  createStaffSignIn,
  deleteStaffSignIn,
  findStaffByEmail,
  SIGN_IN_LIFETIME_SECONDS,
  type StaffUserRow,
} from './staffSignIns';

/** Separate from the limit on reset mail, which anyone can use up without knowing the password. */
const SIGN_IN_MAILS_PER_EMAIL: RateLimit = { name: 'staffSignInMail', points: 10, durationSeconds: 15 * 60 };

function verifyCredentials(
  database: Database,
  { email, password }: SignInRequest,
  address: string,
): Promise<StaffUserRow> {
  return limitSignInAttempts(database, { realm: 'staff', email, address }, async () => {
    const staffUser = await findStaffByEmail(database, email);
    const isCorrect = await verifyPassword(staffUser?.passwordHash, password);
    if (!staffUser || !isCorrect) throw new ApiError(401, 'invalidCredentials');
    return staffUser;
  });
}

export function registerSignInRoutes(server: Server, dependencies: Dependencies): void {
  const { database, clock } = dependencies;
  const config = { access: publicAccess };
  const cookieOptions: CookieSerializeOptions = {
    path: '/staff',
    httpOnly: true,
    sameSite: 'strict',
    secure: dependencies.config.publicUrl.startsWith('https:'),
  };

  server.post(
    '/staff/auth/signin',
    {
      config,
      schema: {
        summary: 'Check the password and mail a sign-in code',
        body: signInRequestSchema,
        response: { 204: type.undefined },
      },
    },
    async ({ body, ip: address }, reply) => {
      const { email } = await verifyCredentials(database, body, address);
      await consumeRateLimit(database, SIGN_IN_MAILS_PER_EMAIL, email);
      await runTransaction(database, (transaction) =>
        requestEmailedCode(transaction, { purpose: 'staffSignIn', email }),
      );
      return reply.code(204).send();
    },
  );

  server.post(
    '/staff/auth/verify',
    {
      config,
      schema: {
        summary: 'Sign in with the password and the emailed code',
        body: signInVerificationSchema,
        response: { 200: currentStaffSchema },
      },
    },
    async ({ body, ip: address }, reply) => {
      const { id, email } = await verifyCredentials(database, body, address);
      const isCorrect = await consumeEmailedCode(
        database,
        { purpose: 'staffSignIn', email, code: body.code },
        clock.now(),
      );
      if (!isCorrect) throw new ApiError(400, 'invalidEmailedCode');

      const token = await createStaffSignIn(database, id, clock.now());
      const { staff, today } = await authenticateStaff(dependencies, token);
      reply.setCookie(STAFF_COOKIE_NAME, token, { ...cookieOptions, maxAge: SIGN_IN_LIFETIME_SECONDS });
      return { ...staff, today };
    },
  );

  server.post(
    '/staff/auth/signout',
    { config, schema: { summary: "End this browser's sign-in", response: { 204: type.undefined } } },
    async (request, reply) => {
      const token = request.cookies[STAFF_COOKIE_NAME];
      if (token) await deleteStaffSignIn(database, token);
      return reply.clearCookie(STAFF_COOKIE_NAME, cookieOptions).code(204).send();
    },
  );
}
