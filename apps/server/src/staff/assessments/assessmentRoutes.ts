import { uuidSchema } from '@fitness/api-contract';
import {
  assessmentRequestInputSchema,
  assessmentRequestPageSchema,
  assessmentRequestQuerySchema,
  bulkResultSchema,
  memberAssessmentsSchema,
  memberParamsSchema,
} from '@fitness/api-contract/staff';
import { type } from 'arktype';
import type { Server } from '../../http/server';
import { auditRead } from '../auditLog/auditRead';
import { clinicianAccess, getStaffContext } from '../auth/staffAccess';
import { getMemberAssessments, listAssessmentRequests } from './assessmentRequestQueries';
import { cancelAssessmentRequest, requestAssessments } from './assessmentRequestService';

export function registerAssessmentRoutes(server: Server): void {
  const config = { access: clinicianAccess };

  server.get(
    '/staff/assessment-requests',
    {
      config,
      schema: {
        summary: 'List assessment requests with their results',
        querystring: assessmentRequestQuerySchema,
        response: { 200: assessmentRequestPageSchema },
      },
    },
    async (request) => {
      const page = await listAssessmentRequests(getStaffContext(request), request.query);
      const members = page.items.map((item) => item.member);
      await auditRead(request, 'list', members);
      return page;
    },
  );

  server.post(
    '/staff/assessment-requests',
    {
      config,
      schema: {
        summary: 'Request an assessment from one or many members',
        body: assessmentRequestInputSchema,
        response: { 200: bulkResultSchema },
      },
    },
    (request) => requestAssessments(getStaffContext(request), request.body),
  );

  server.delete(
    '/staff/assessment-requests/:requestId',
    {
      config,
      schema: {
        summary: 'Cancel an open assessment request',
        params: type({ requestId: uuidSchema }),
        response: { 204: type.undefined },
      },
    },
    async (request, reply) => {
      await cancelAssessmentRequest(getStaffContext(request), request.params.requestId);
      return reply.code(204).send();
    },
  );

  server.get(
    '/staff/members/:memberId/assessments',
    {
      config,
      schema: {
        summary: "Get a member's assessment results and open requests",
        params: memberParamsSchema,
        response: { 200: memberAssessmentsSchema },
      },
    },
    (request) => getMemberAssessments(getStaffContext(request), request.params.memberId),
  );
}
