import {
  ACKNOWLEDGEMENT,
  acknowledgementSchema,
  passwordResetConfirmationSchema,
  passwordResetRequestSchema,
} from '@fitness/api-contract';
import type { Dependencies } from '../dependencies';
import { publicAccess } from '../http/accessRules';
import { ApiError } from '../http/ApiError';
import type { Server } from '../http/server';
import { enqueueJob } from '../jobs/enqueueJob';
import { limitMailRequests, limitResetAttempts } from '../rateLimits/rateLimits';
import { confirmPasswordReset } from './passwordReset';

export function registerPasswordResetRoutes(server: Server, { database, clock }: Dependencies): void {
  const config = { access: publicAccess };

  server.post(
    '/auth/password-reset',
    {
      config,
      schema: {
        summary: 'Mail a reset code, if the address has an account',
        body: passwordResetRequestSchema,
        response: { 202: acknowledgementSchema },
      },
    },
    async ({ body: { email }, ip: address }, reply) => {
      await limitMailRequests(database, { realm: 'member', email, address });
      await enqueueJob(database, 'startPasswordReset', { email });
      return reply.code(202).send(ACKNOWLEDGEMENT);
    },
  );

  server.post(
    '/auth/password-reset/confirm',
    {
      config,
      schema: {
        summary: 'Set a new password with the emailed code, and end every sign-in',
        body: passwordResetConfirmationSchema,
        response: { 200: acknowledgementSchema },
      },
    },
    ({ body, ip: address }) =>
      limitResetAttempts(database, address, async () => {
        if (!(await confirmPasswordReset(database, body, clock.now()))) throw new ApiError(400, 'invalidEmailedCode');
        return ACKNOWLEDGEMENT;
      }),
  );
}
