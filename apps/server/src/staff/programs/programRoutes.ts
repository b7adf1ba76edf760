import {
  bulkResultSchema,
  memberParamsSchema,
  memberProgramSchema,
  programAssignmentInputSchema,
  programInputSchema,
  programVersionSchema,
} from '@fitness/api-contract/staff';
import { type } from 'arktype';
import type { Server } from '../../http/server';
import { clinicianAccess, getStaffContext } from '../auth/staffAccess';
import { deleteDraft, getMemberProgram, saveDraft } from './programQueries';
import { assignTemplate, publishProgram } from './programService';

export function registerProgramRoutes(server: Server): void {
  const config = { access: clinicianAccess };
  const params = memberParamsSchema;

  server.get(
    '/staff/members/:memberId/program',
    {
      config,
      schema: {
        summary: "Get a member's program versions and your draft",
        params,
        response: { 200: memberProgramSchema },
      },
    },
    (request) => getMemberProgram(getStaffContext(request), request.params.memberId),
  );

  server.put(
    '/staff/members/:memberId/program/draft',
    {
      config,
      schema: { summary: 'Save your draft', params, body: programInputSchema, response: { 204: type.undefined } },
    },
    async (request, reply) => {
      await saveDraft(getStaffContext(request), request.params.memberId, request.body);
      return reply.code(204).send();
    },
  );

  server.delete(
    '/staff/members/:memberId/program/draft',
    { config, schema: { summary: 'Discard your draft', params, response: { 204: type.undefined } } },
    async (request, reply) => {
      const { database, staff } = getStaffContext(request);
      await deleteDraft(database, staff.id, request.params.memberId);
      return reply.code(204).send();
    },
  );

  server.post(
    '/staff/members/:memberId/program/versions',
    {
      config,
      schema: {
        summary: 'Publish a new program version',
        params,
        body: programInputSchema,
        response: { 201: programVersionSchema },
      },
    },
    async (request, reply) =>
      reply.code(201).send(await publishProgram(getStaffContext(request), request.params.memberId, request.body)),
  );

  server.post(
    '/staff/program-assignments',
    {
      config,
      schema: {
        summary: 'Assign a template to members who have no program',
        body: programAssignmentInputSchema,
        response: { 200: bulkResultSchema },
      },
    },
    (request) => assignTemplate(getStaffContext(request), request.body),
  );
}
