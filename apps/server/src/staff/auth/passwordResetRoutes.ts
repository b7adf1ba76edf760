import { passwordResetConfirmationSchema, passwordResetRequestSchema } from '@fitness/api-contract';
import { type } from 'arktype';
import type { Dependencies } from '../../dependencies';
import { publicAccess } from '../../http/accessRules';
import { ApiError } from '../../http/ApiError';
import type { Server } from '../../http/server';
import { enqueueJob } from '../../jobs/enqueueJob';
import { limitMailRequests, limitResetAttempts } from '../../rateLimits/rateLimits';
import { confirmStaffPasswordReset } from './passwordReset';

export function registerPasswordResetRoutes(server: Server, { database, clock }: Dependencies): void {
  const config = { access: publicAccess };

  server.post(
    '/staff/auth/password-reset',
    {
      config,
      schema: {
        summary: "Mail a code for setting a password, if the address is a staff user's",
        body: passwordResetRequestSchema,
        response: { 204: type.undefined },
      },
    },
    async ({ body: { email }, ip: address }, reply) => {
      await limitMailRequests(database, { realm: 'staff', email, address });
      await enqueueJob(database, 'startStaffPasswordReset', { email });
      return reply.code(204).send();
    },
  );

  server.post(
    '/staff/auth/password-reset/confirm',
    {
      config,
      schema: {
        summary: 'Set a password with the emailed code, and end every sign-in',
        body: passwordResetConfirmationSchema,
        response: { 204: type.undefined },
      },
    },
    async ({ body, ip: address }, reply) => {
      await limitResetAttempts(database, address, async () => {
        if (!(await confirmStaffPasswordReset(database, body, clock.now())))
          throw new ApiError(400, 'invalidEmailedCode');
      });
      return reply.code(204).send();
    },
  );
}
