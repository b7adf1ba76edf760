import { inviteDepartmentSchema, redeemInviteRequestSchema } from '@fitness/api-contract';
import type { Dependencies } from '../dependencies';
import { publicAccess } from '../http/accessRules';
import { ApiError } from '../http/ApiError';
import type { Server } from '../http/server';
import { limitInviteAttempts } from '../rateLimits/rateLimits';
import { findInviteDetails } from './inviteQueries';
import { getInviteRefusal } from './inviteRefusal';

export function registerInviteRoutes(server: Server, { database, clock }: Dependencies): void {
  server.post(
    '/invites/redeem',
    {
      config: { access: publicAccess },
      schema: {
        summary: 'Validate an invite code without using it up',
        body: redeemInviteRequestSchema,
        response: { 200: inviteDepartmentSchema },
      },
    },
    (request) =>
      limitInviteAttempts(database, request.ip, async () => {
        const details = await findInviteDetails(database, request.body.code);
        if (!details) throw new ApiError(404, 'inviteNotFound');
        const refusal = getInviteRefusal(details, clock.now());
        if (refusal) throw new ApiError(409, refusal);
        return { departmentId: details.department.id, departmentName: details.department.name };
      }),
  );
}
