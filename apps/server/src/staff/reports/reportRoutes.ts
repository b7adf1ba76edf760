import { departmentReportSchema, overviewSchema } from '@fitness/api-contract/staff';
import type { Server } from '../../http/server';
import { clinicianAccess, getStaffContext, staffAccess } from '../auth/staffAccess';
import { getDepartmentReport } from './departmentReport';
import { getOverview } from './overview';

export function registerReportRoutes(server: Server): void {
  server.get(
    '/staff/overview',
    {
      config: { access: clinicianAccess },
      schema: { summary: "Get the department's current totals", response: { 200: overviewSchema } },
    },
    (request) => getOverview(getStaffContext(request)),
  );

  server.get(
    '/staff/report',
    {
      config: { access: staffAccess },
      schema: { summary: 'Get rounded totals for finished weeks', response: { 200: departmentReportSchema } },
    },
    (request) => getDepartmentReport(getStaffContext(request)),
  );
}
