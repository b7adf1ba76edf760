import { auditPageSchema, memberParamsSchema, pageNumberQuerySchema } from '@fitness/api-contract/staff';
import type { Server } from '../../http/server';
import { clinicianAccess, getStaffContext } from '../auth/staffAccess';
import { listAuditEntries } from './auditLogQueries';

export function registerAuditLogRoutes(server: Server): void {
  server.get(
    '/staff/members/:memberId/audit-log',
    {
      config: { access: clinicianAccess },
      schema: {
        summary: "List who viewed or exported a member's record",
        params: memberParamsSchema,
        querystring: pageNumberQuerySchema,
        response: { 200: auditPageSchema },
      },
    },
    (request) => listAuditEntries(getStaffContext(request), request.params.memberId, request.query),
  );
}
