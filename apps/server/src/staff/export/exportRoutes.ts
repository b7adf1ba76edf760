import { exportQuerySchema, memberParamsSchema } from '@fitness/api-contract/staff';
import { type } from 'arktype';
import type { Server } from '../../http/server';
import { clinicianAccess, getStaffContext } from '../auth/staffAccess';
import { exportMemberData } from './memberExport';

export const EXPORT_ROUTE = '/staff/members/:memberId/export';

export function registerExportRoutes(server: Server): void {
  server.get(
    EXPORT_ROUTE,
    {
      config: { access: clinicianAccess },
      schema: {
        summary: "Download one part of a member's record as CSV",
        produces: ['text/csv'],
        params: memberParamsSchema,
        querystring: exportQuerySchema,
        response: { 200: type.string },
      },
    },
    async (request, reply) => {
      const { fileName, csv } = await exportMemberData(
        getStaffContext(request),
        request.params.memberId,
        request.query.dataset,
      );
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', `attachment; filename="${fileName}"`)
        .send(csv);
    },
  );
}
