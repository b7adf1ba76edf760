import {
  memberInputSchema,
  memberParamsSchema,
  memberRecordSchema,
  memberSummarySchema,
  memberUpdateSchema,
} from '@fitness/api-contract/staff';
import { type } from 'arktype';
import type { Server } from '../../http/server';
import { clinicianAccess, getStaffContext } from '../auth/staffAccess';
import { getMemberRecord } from './memberRecord';
import { createMember, updateMember } from './memberService';

export function registerMemberRoutes(server: Server): void {
  const config = { access: clinicianAccess };

  server.post(
    '/staff/members',
    { config, schema: { summary: 'Add a member', body: memberInputSchema, response: { 201: memberSummarySchema } } },
    async (request, reply) => reply.code(201).send(await createMember(getStaffContext(request), request.body)),
  );

  server.get(
    '/staff/members/:memberId',
    {
      config,
      schema: { summary: "Get a member's record", params: memberParamsSchema, response: { 200: memberRecordSchema } },
    },
    (request) => getMemberRecord(getStaffContext(request), request.params.memberId),
  );

  server.patch(
    '/staff/members/:memberId',
    {
      config,
      schema: {
        summary: "Change a member's details, active state or shift schedule",
        params: memberParamsSchema,
        body: memberUpdateSchema,
        response: { 204: type.undefined },
      },
    },
    async (request, reply) => {
      await updateMember(getStaffContext(request), request.params.memberId, request.body);
      return reply.code(204).send();
    },
  );
}
