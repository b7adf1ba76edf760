import {
  assessmentIdsSchema,
  assessmentPageSchema,
  assessmentSchema,
  assessmentTaskListSchema,
  hasValidChecksum,
  pageQuerySchema,
  uploadReceiptSchema,
} from '@fitness/api-contract';
import { getSignedInMember, memberAccess } from '../auth/memberAccess';
import { assessments } from '../database/schema';
import type { Dependencies } from '../dependencies';
import { readHistoryPage } from '../history/revisions';
import { ApiError } from '../http/ApiError';
import type { Server } from '../http/server';
import { insertAssessment, listAssessmentIds, listAssessments, listOpenAssessmentTasks } from './assessmentQueries';

export function registerAssessmentRoutes(server: Server, { database, clock }: Dependencies): void {
  const config = { access: memberAccess };

  server.post(
    '/assessments',
    {
      config,
      schema: { summary: 'Upload an assessment', body: assessmentSchema, response: { 201: uploadReceiptSchema } },
    },
    async (request, reply) => {
      if (!hasValidChecksum(request.body)) throw new ApiError(422, 'checksumMismatch');
      const { memberId } = getSignedInMember(request);
      const isInserted = await insertAssessment(database, memberId, request.body, clock.now());
      if (!isInserted) throw new ApiError(409, 'alreadyExists');
      return reply.code(201).send({ id: request.body.id });
    },
  );

  server.get(
    '/assessments',
    {
      config,
      schema: {
        summary: 'List assessments in upload order',
        querystring: pageQuerySchema,
        response: { 200: assessmentPageSchema },
      },
    },
    (request) => {
      const { memberId } = getSignedInMember(request);
      return readHistoryPage(database, { ...request.query, table: assessments, memberId }, listAssessments);
    },
  );

  server.get(
    '/assessments/ids',
    { config, schema: { summary: 'List the ids of the stored assessments', response: { 200: assessmentIdsSchema } } },
    async (request) => ({ ids: await listAssessmentIds(database, getSignedInMember(request).memberId) }),
  );

  server.get(
    '/assessment-tasks',
    { config, schema: { summary: 'List the open assessment tasks', response: { 200: assessmentTaskListSchema } } },
    async (request) => ({ items: await listOpenAssessmentTasks(database, getSignedInMember(request).memberId) }),
  );
}
