import { uuidSchema } from '@fitness/api-contract';
import {
  invitePageSchema,
  inviteQuerySchema,
  inviteSchema,
  issuedInvitesSchema,
  memberSelectionSchema,
} from '@fitness/api-contract/staff';
import { type } from 'arktype';
import type { Server } from '../../http/server';
import { clinicianAccess, getStaffContext } from '../auth/staffAccess';
import { listInvites } from './inviteQueries';
import { issueInvites, reissueInvite, revokeInvite } from './inviteService';

export function registerInviteRoutes(server: Server): void {
  const config = { access: clinicianAccess };
  const params = type({ inviteId: uuidSchema });

  server.get(
    '/staff/invites',
    {
      config,
      schema: {
        summary: 'List invite codes, newest first',
        querystring: inviteQuerySchema,
        response: { 200: invitePageSchema },
      },
    },
    (request) => listInvites(getStaffContext(request), request.query),
  );

  server.post(
    '/staff/invites',
    {
      config,
      schema: {
        summary: 'Issue invite codes to one or many members',
        body: memberSelectionSchema,
        response: { 201: issuedInvitesSchema },
      },
    },
    async (request, reply) =>
      reply.code(201).send(await issueInvites(getStaffContext(request), request.body.memberIds)),
  );

  server.post(
    '/staff/invites/:inviteId/revoke',
    {
      config,
      schema: {
        summary: 'Revoke a code, which signs out the account that redeemed it',
        params,
        response: { 204: type.undefined },
      },
    },
    async (request, reply) => {
      await revokeInvite(getStaffContext(request), request.params.inviteId);
      return reply.code(204).send();
    },
  );

  server.post(
    '/staff/invites/:inviteId/reissue',
    {
      config,
      schema: { summary: "Revoke a member's codes and issue a new one", params, response: { 201: inviteSchema } },
    },
    async (request, reply) =>
      reply.code(201).send(await reissueInvite(getStaffContext(request), request.params.inviteId)),
  );
}
