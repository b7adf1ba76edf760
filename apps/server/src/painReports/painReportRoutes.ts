import {
  pageQuerySchema,
  painReportPageSchema,
  painReportUploadSchema,
  uploadReceiptSchema,
} from '@fitness/api-contract';
import { getSignedInMember, memberAccess } from '../auth/memberAccess';
import { painReports } from '../database/schema';
import type { Dependencies } from '../dependencies';
import { readHistoryPage } from '../history/revisions';
import type { Server } from '../http/server';
import { listPainReports, savePainReport } from './painReportQueries';

export function registerPainReportRoutes(server: Server, { database, clock }: Dependencies): void {
  const config = { access: memberAccess };

  server.post(
    '/pain-reports',
    {
      config,
      schema: {
        summary: 'Upload a pain report, or add details to one',
        body: painReportUploadSchema,
        response: { 201: uploadReceiptSchema },
      },
    },
    async (request, reply) => {
      await savePainReport(database, getSignedInMember(request).memberId, request.body, clock.now());
      return reply.code(201).send({ id: request.body.id });
    },
  );

  server.get(
    '/pain-reports',
    {
      config,
      schema: {
        summary: 'List pain reports in the order of their last change',
        querystring: pageQuerySchema,
        response: { 200: painReportPageSchema },
      },
    },
    (request) => {
      const { memberId } = getSignedInMember(request);
      return readHistoryPage(database, { ...request.query, table: painReports, memberId }, listPainReports);
    },
  );
}
